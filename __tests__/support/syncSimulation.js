import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { memoryStorage } from '../../dev/memoryStorage';
import { DAY, HOUR, SECOND } from '../../src/core/days/units';
import { edited } from '../../src/core/records/merge';
import { ServerError } from '../../src/core/sync/failures';
import { memoryServer } from './memoryServer';
import { anEvent, aReason, aRule, aSlip } from './records';
import { openDevice } from './syncDevice';

const BROWSER = 'link-browser';

const CLOCK_ERRORS = [0, 0, 3 * SECOND, -3 * SECOND, 40 * SECOND, HOUR, -HOUR, 400 * DAY, -400 * DAY];
const DOMAINS = ['a.example', 'b.example'];

const WEIGHTS = {
    ...{ log: 5, erase: 3, editRule: 7, editReason: 2 },
    ...{ sync: 10, deliver: 50, loseRequest: 2, loseReply: 5, holdBack: 4, replay: 6 },
    ...{ moveClock: 3, kill: 1, killWhileWriting: 2, changePro: 1 },
};

/** A list of steps, each with a number that settles its choices. */
export const histories = fc.array(
    fc.tuple(
        fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([step, weight]) => Array(weight).fill(step))),
        fc.nat(),
    ),
    { minLength: 1, maxLength: 250, size: 'max' },
);

/** Two phones and a linked browser live through a history. Then the faults end, and all sync until they are quiet. */
export const simulate = async history => {
    const backend = memoryServer({ pageSize: 3 });
    backend.link(BROWSER);
    /** Every attempted write: `{ record, over, confirmed }`. */
    const writes = backend.records().map(record => ({ record, confirmed: true }));
    const inFlight = [];
    const replayable = [];
    let faultsOver = false;
    let chance = 0;

    const pick = options => {
        const picked = options[chance % options.length];
        chance = Math.floor(chance / Math.max(options.length, 1));
        return picked;
    };

    const boot = async device => {
        const life = { writesLeft: Infinity };
        const disk = memoryStorage(device.values);
        const setMany = async entries => {
            for (const [key, text] of Object.entries(entries)) {
                if (--life.writesLeft < 0) {
                    throw new Error('Killed');
                }
                device.values.set(key, text);
            }
        };
        const direct = backend.serverFor(device.linkId);
        const call = name => request =>
            faultsOver
                ? direct[name](request)
                : new Promise((resolve, reject) => {
                      const fail = () => reject(new ServerError('unreachable'));
                      inFlight.push({ name, run: () => direct[name](request), resolve, fail });
                  });
        const server = { pullChanges: call('pullChanges'), pushChanges: call('pushChanges') };
        device.life.writesLeft = 0;
        Object.assign(device, await openDevice({ server, storage: { ...disk, setMany } }), { life });
    };

    const devices = [null, null, BROWSER].map(linkId => ({ linkId, values: new Map(), clockError: 0, life: {} }));
    const phones = devices.slice(0, 2);
    await Promise.all(devices.map(boot));

    const write = async (device, fresh, changes) => {
        const over = device.store.get(fresh.type, fresh.id);
        const record = edited(over ?? { ...fresh, updatedAt: 0 }, changes, backend.now + device.clockError);
        const confirmed = await device.save(record).then(
            () => true,
            () => false,
        );
        writes.push({ record, over, confirmed });
    };

    const takeCall = then => () => {
        const call = pick(inFlight);
        if (call) {
            inFlight.splice(inFlight.indexOf(call), 1);
            replayable.push(...(call.name === 'pushChanges' ? [call] : []));
            return then(call);
        }
    };

    // Each write carries its number in some field, so that the outcome can be traced to it.
    const steps = {
        log: () => {
            const device = pick(devices);
            const id = `n${writes.length}`;
            const event = anEvent({ id, triggerDomain: `secret-${id}.example`, deviceId: device.linkId ?? 'phone' });
            return write(device, device.linkId ? event : pick([event, aSlip({ id, note: `secret-${id}.` })]), {});
        },
        erase: () => {
            const phone = pick(phones);
            const record = pick(
                [...phone.store.all('event'), ...phone.store.all('slip')].filter(kept => !kept.deleted),
            );
            return record && write(phone, record, { deleted: true });
        },
        editRule: () => {
            const device = pick(devices);
            const rule = aRule(pick(DOMAINS));
            const createdAt = writes.length;
            if (!device.linkId) {
                return write(device, rule, { createdAt, kind: pick(['block', 'allow']), deleted: pick([true, false]) });
            }
            const isListed = device.store.get('rule', rule.id)?.deleted === false;
            return isListed || write(device, rule, { createdAt, kind: 'block', deleted: false });
        },
        editReason: () =>
            write(pick(phones), aReason(), { text: `n${writes.length}`, shareWithBrowsers: pick([true, false]) }),
        sync: () => {
            pick(devices).sync();
        },
        // A request and its reply travel separately, so anything can happen between them.
        deliver: takeCall(async call =>
            call.reply ? call.resolve(call.reply) : inFlight.push({ ...call, reply: await call.run() }),
        ),
        loseRequest: takeCall(call => call.fail()),
        loseReply: takeCall(call => call.run().then(call.fail)),
        holdBack: takeCall(call => {
            call.fail();
            inFlight.push(call);
        }),
        replay: () => pick(replayable)?.run(),
        moveClock: () => Object.assign(pick(devices), { clockError: pick(CLOCK_ERRORS) }),
        kill: () => boot(pick(devices)),
        killWhileWriting: () => Object.assign(pick(devices).life, { writesLeft: pick([0, 1, 2, 3, 4, 5]) }),
        changePro: () => backend.setPro(pick([true, true, false])),
    };

    for (const [step, number] of history) {
        chance = number;
        backend.now += SECOND;
        await steps[step]();
        await settle();
        await Promise.all(devices.filter(device => device.life.writesLeft < 0).map(boot));
    }

    faultsOver = true;
    backend.setPro(true);
    await Promise.all(devices.map(boot));
    for (const device of devices) {
        await device.sync();
    }
    for (const call of replayable) {
        await call.run();
    }
    for (const device of devices) {
        await device.sync();
    }
    return { backend, devices, writes };
};
