import { HOUR, MINUTE, SECOND } from '../../../src/core/days/units';
import { ServerError } from '../../../src/core/sync/failures';
import { startSyncScheduler } from '../../../src/core/sync/scheduler';
import { memoryServer } from '../../support/memoryServer';
import { aSlip } from '../../support/records';
import { openDevice } from '../../support/syncDevice';

let backend, device, scheduler, failure, secondsOfPulls;

const pass = time => jest.advanceTimersByTimeAsync(time);

beforeEach(async () => {
    jest.useFakeTimers({ now: 0 });
    backend = memoryServer();
    failure = null;
    secondsOfPulls = [];
    const direct = backend.serverFor(null);
    const pullChanges = request => {
        secondsOfPulls.push(Date.now() / SECOND);
        return failure ? Promise.reject(new ServerError(failure)) : direct.pullChanges(request);
    };
    device = await openDevice({ server: { ...direct, pullChanges } });
    scheduler = startSyncScheduler({ client: device.client, timers: globalThis, random: () => 0 });
});

afterEach(() => jest.useRealTimers());

test('a burst of changes is one round, and a device out of use makes no other', async () => {
    await device.save(aSlip());
    await pass(SECOND / 4);
    await device.save(aSlip());
    await pass(HOUR);
    expect(secondsOfPulls).toEqual([0.5]);
    expect(backend.records()).toHaveLength(2);
});

test('coming into use syncs at once and then every 20 seconds', async () => {
    scheduler.setInUse(true);
    await pass(MINUTE);
    scheduler.setInUse(false);
    await pass(HOUR);
    expect(secondsOfPulls).toEqual([0, 20, 40, 60]);
});

test('retries back off to five minutes, and reconnecting does not wait', async () => {
    failure = 'unreachable';
    await device.save(aSlip());
    await pass(20 * MINUTE);
    const gaps = secondsOfPulls.slice(1).map((second, index) => second - secondsOfPulls[index]);
    expect(gaps).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

    failure = null;
    expect(await scheduler.syncNow()).toMatchObject({ waiting: 0, error: null });
    expect(jest.getTimerCount()).toBe(0);
});

test('in use, a change goes out within 30 seconds of the end of an outage', async () => {
    failure = 'server-error';
    scheduler.setInUse(true);
    await device.save(aSlip());
    await pass(10 * MINUTE);
    failure = null;
    await pass(30 * SECOND);
    expect(backend.records()).toHaveLength(1);
});

test('records that wait for Pro cause no further rounds', async () => {
    backend.setPro(false);
    await device.save(aSlip());
    await pass(HOUR);
    await device.save(aSlip());
    await pass(HOUR);
    expect(secondsOfPulls).toHaveLength(1);
});

test('no timer is left after the account is deleted', async () => {
    failure = 'account-deleted';
    scheduler.setInUse(true);
    await pass(HOUR);
    expect(secondsOfPulls).toEqual([0]);
});

test('no timer is left after a stop', async () => {
    await device.save(aSlip());
    scheduler.stop();
    scheduler.setInUse(true);
    await pass(HOUR);
    expect(secondsOfPulls).toEqual([]);
});
