import { memoryStorage } from '../../../dev/memoryStorage';
import { DAY, HOUR, MINUTE } from '../../../src/core/days/units';
import { DEFAULT_REASON, defaultProfile } from '../../../src/core/records/defaults';
import { edited } from '../../../src/core/records/merge';
import { LIMITS } from '../../../src/core/records/vocabulary';
import { accountOfRecords, peekAccount } from '../../../src/core/sync/account';
import { ServerError } from '../../../src/core/sync/failures';
import { SYNC_LIMITS } from '../../../src/core/sync/protocol';
import storedState from '../../fixtures/formats/sync-state-v1.json';
import { memoryServer } from '../../support/memoryServer';
import { anEvent, aProfile, aReason, aRule, aSlip } from '../../support/records';
import { byKey, openDevice } from '../../support/syncDevice';

const BROWSER = 'link-browser';

let backend;
beforeEach(() => {
    backend = memoryServer();
});

const open = async ({ linkId = null, ...options } = {}) => {
    const direct = backend.serverFor(linkId);
    const server = Object.fromEntries(Object.entries(direct).map(([name, call]) => [name, jest.fn(call)]));
    return { ...(await openDevice({ server, accountId: linkId ?? 'owner', ...options })), server, direct };
};

const synced = async (...records) => {
    const device = await open();
    await device.save(...records);
    await device.sync();
    return device;
};

const change = (device, { type, id }, changes) => device.save(edited(device.store.get(type, id), changes, backend.now));
const pushedBy = device => device.server.pushChanges.mock.calls.flatMap(([request]) => request.records);
const setCounts = counts => {
    backend.account = { ...backend.account, counts: { ...backend.account.counts, ...counts } };
};

describe('a new device', () => {
    test('gets 4,300 rules in pages, and the sender does not pull them back', async () => {
        const rules = Array.from({ length: 4300 }, (_, n) => aRule(`site-${n}.example`));
        const first = await synced(...rules);
        const second = await synced();

        expect(second.records()).toEqual(rules);
        expect(first.server.pushChanges).toHaveBeenCalledTimes(9);
        expect(second.server.pullChanges).toHaveBeenCalledTimes(5);
        await first.sync();
        expect((await first.server.pullChanges.mock.results[1].value).records).toEqual([]);
    });

    test.each([
        ['chosen', aProfile()],
        ['default', defaultProfile(1000, 'Asia/Tokyo')],
    ])("takes the account's %s quit date over its own default", async (_, profile) => {
        await synced(profile);
        const second = await synced(defaultProfile(backend.now, 'UTC'));

        expect(second.records()).toEqual([profile]);
        expect(pushedBy(second)).toEqual([]);
    });

    test('can ask whether the account has records without moving any', async () => {
        const slip = aSlip();
        const { direct } = await open();
        expect(await peekAccount(direct)).toMatchObject({ hasRecords: false });
        const phone = await synced(slip);
        expect(await peekAccount(direct)).toMatchObject({ hasRecords: true });
        await change(phone, slip, { deleted: true });
        await phone.sync();
        expect(await peekAccount(direct)).toMatchObject({ hasRecords: false });
    });

    test("never sends one account's records to another", async () => {
        const before = await open({ accountId: 'someone-else' });
        await before.save(aSlip());
        expect(await accountOfRecords(before.storage)).toBe('someone-else');

        const after = await open({ storage: before.storage });
        await after.sync();
        expect([...after.records(), ...backend.records()]).toEqual([]);
    });
});

describe('without Pro', () => {
    test('only deletions travel, and upgrading brings the backlog both ways', async () => {
        const [old, mine, theirs] = [aSlip(), aSlip(), aRule('theirs.example')];
        const phone = await synced(old);
        const tablet = await synced(theirs);
        backend.setPro(false);

        await phone.save(mine);
        await change(tablet, old, { deleted: true });
        await tablet.sync();
        expect(await phone.sync()).toMatchObject({ waiting: 1, error: null });
        expect(phone.client.hasChangesToSend()).toBe(false);
        expect(pushedBy(phone)).toEqual([old]);
        expect(phone.records()).toEqual([expect.objectContaining({ id: old.id, deleted: true, note: null }), mine]);

        backend.setPro(true);
        await phone.sync();
        await tablet.sync();
        expect(phone.records()).toContainEqual(theirs);
        expect(byKey(tablet.records())).toEqual(byKey(phone.records()));
        expect(phone.entitlements.map(({ proStatus }) => proStatus)).toEqual(['active', 'expired', 'active']);
    });

    test('emptying the reason erases it from the account', async () => {
        const phone = await synced(aReason());
        backend.setPro(false);
        await change(phone, DEFAULT_REASON, { text: '', nextAction: '' });
        await phone.sync();
        expect(backend.records()).toMatchObject([{ text: '', nextAction: '' }]);
    });

    test('a browser forgets a shared reason until Pro is back', async () => {
        const reason = aReason({ shareWithBrowsers: true });
        await synced(reason);
        const browser = await open({ linkId: BROWSER });
        for (const pro of [true, false, true]) {
            backend.setPro(pro);
            await browser.sync();
            expect(browser.records()).toEqual([pro ? reason : DEFAULT_REASON]);
        }
    });
});

describe('a refused record', () => {
    test('holds up no other, stays on the device, and is offered again after an hour', async () => {
        const [rule, slip] = [aRule('over.example'), aSlip()];
        setCounts({ rules: LIMITS.rules });
        const phone = await synced(rule, slip);

        expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [{ record: rule, reason: 'too-many-rules' }] });
        expect(backend.records()).toEqual([slip]);
        expect(phone.server.pushChanges).toHaveBeenCalledTimes(1);

        setCounts({ rules: 0 });
        backend.now += HOUR;
        expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [] });
        expect(backend.records()).toContainEqual(rule);
    });

    test('is avoided when a deletion in the same outbox makes room', async () => {
        const [kept, dropped] = [aRule('kept.example', { deleted: true }), aRule('dropped.example')];
        const phone = await synced(kept, dropped);
        setCounts({ rules: LIMITS.rules });
        await change(phone, kept, { deleted: false });
        await change(phone, dropped, { deleted: true });
        expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [] });
    });

    test('is never a deletion of something that a full account holds', async () => {
        const [old, extra] = [aSlip(), aSlip()];
        const phone = await synced(old);
        setCounts({ stored: SYNC_LIMITS.recordsPerAccount });
        await phone.save(extra);
        await change(phone, old, { deleted: true });
        expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [{ record: extra, reason: 'account-full' }] });
    });
});

describe('faults', () => {
    test('a push from a fast clock, repeated after a lost reply, does not undo a later deletion', async () => {
        const rule = aRule('a.example', { updatedAt: backend.now + 400 * DAY });
        const fast = await open();
        await fast.save(rule);
        fast.server.pushChanges.mockImplementationOnce(async request => {
            await fast.direct.pushChanges(request);
            throw new ServerError('unreachable');
        });
        expect(await fast.sync()).toMatchObject({ error: 'unreachable', waiting: 1, lastSyncedAt: null });

        const other = await synced();
        await change(other, rule, { deleted: true });
        await other.sync();
        expect(await fast.sync()).toMatchObject({ error: null, waiting: 0 });
        expect(fast.records()).toMatchObject([{ deleted: true }]);
    });

    test('an edit made while its record is on the way stays in the outbox', async () => {
        const rule = aRule('a.example');
        const phone = await open();
        await phone.save(rule);
        phone.server.pushChanges.mockImplementationOnce(async request => {
            await change(phone, rule, { kind: 'allow' });
            return phone.direct.pushChanges(request);
        });
        expect(await phone.sync()).toMatchObject({ waiting: 1 });
        await phone.sync();
        expect(backend.records()).toMatchObject([{ kind: 'allow' }]);
    });

    test('damaged records are pulled again, and nothing syncs as a deletion', async () => {
        const rules = ['a.example', 'b.example', 'c.example'].map(domain => aRule(domain));
        const { storage } = await synced(...rules);
        storage.values.forEach((text, key) => key.includes('records/') && storage.values.set(key, text.slice(0, 200)));

        const restarted = await open({ storage });
        expect(restarted.records()).toHaveLength(1);
        await restarted.sync();
        expect(restarted.records()).toEqual(rules);
        expect(pushedBy(restarted)).toEqual([]);
    });

    test('a server restored from a backup gets back what it lost, and revives no deleted slip', async () => {
        const [old, recent] = [aSlip(), aSlip({ note: null })];
        const phone = await synced(old);
        const restore = backend.backUp();
        await phone.save(recent);
        await change(phone, old, { deleted: true });
        await phone.sync();
        const browser = await open({ linkId: BROWSER });
        await browser.sync();
        const confirmed = byKey(backend.records());

        restore();
        expect(await browser.sync()).toMatchObject({ waiting: 0, refused: [] });
        expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [] });
        await browser.sync();
        [backend, phone, browser].forEach(holder => expect(byKey(holder.records())).toEqual(confirmed));
    });

    test('a kill halfway through saving a deletion leaves no copy of the note', async () => {
        const slip = aSlip();
        const phone = await synced(slip);
        const tablet = await synced();
        await change(phone, slip, { deleted: true });
        await phone.sync();
        jest.spyOn(tablet.storage, 'setMany').mockImplementationOnce(async entries => {
            tablet.storage.values.set(...Object.entries(entries)[0]);
            throw new Error('Killed');
        });
        await tablet.sync();

        await (await open({ storage: tablet.storage })).sync();
        expect([...tablet.storage.values.values()].join()).not.toContain(slip.note);
    });

    test('a full disk is reported, and the page comes again', async () => {
        const slip = aSlip();
        await synced(slip);
        const phone = await open();
        jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('No space left'));

        expect(await phone.sync()).toMatchObject({ error: 'storage' });
        expect(await phone.sync()).toMatchObject({ error: null });
        expect(phone.records()).toEqual([slip]);
    });

    test('a reply that comes after sign-out lands nowhere', async () => {
        await synced(aSlip());
        const phone = await open();
        await phone.save(anEvent());
        const listener = jest.fn();
        phone.server.pullChanges.mockImplementationOnce(async request => {
            await phone.client.erase();
            phone.client.subscribe(listener);
            return phone.direct.pullChanges(request);
        });

        await phone.sync();
        expect([...phone.storage.values, ...phone.entitlements, ...pushedBy(phone)]).toEqual([]);
        expect(listener).not.toHaveBeenCalled();
    });

    test.each(['account-deleted', 'link-revoked'])('%s ends the client', async reason => {
        const phone = await open();
        phone.server.pullChanges.mockRejectedValue(new ServerError(reason));
        await phone.sync();
        expect(await phone.sync()).toMatchObject({ ended: reason });
        expect(phone.server.pullChanges).toHaveBeenCalledTimes(1);
    });
});

describe("a browser's heartbeat", () => {
    let report, browser;
    beforeEach(async () => {
        backend.link(BROWSER);
        report = { extensionEnabled: true, coversPrivateWindows: false };
        browser = await open({ linkId: BROWSER, readHeartbeat: async () => report });
    });

    test('goes out when its report changes and hourly, and not without Pro', async () => {
        const beatsAfter = async time => {
            backend.now += time;
            await browser.sync();
            return browser.server.sendHeartbeat.mock.calls.length;
        };
        expect(await beatsAfter(0)).toBe(1);
        expect(await beatsAfter(MINUTE)).toBe(1);
        report = { ...report, coversPrivateWindows: true };
        expect(await beatsAfter(MINUTE)).toBe(2);
        expect(await beatsAfter(HOUR)).toBe(3);
        backend.setPro(false);
        expect(await beatsAfter(DAY)).toBe(3);
        backend.setPro(true);
        expect(await beatsAfter(0)).toBe(4);
    });

    test('and a rename made offline before it both hold', async () => {
        const phone = await synced();
        await change(phone, { type: 'device', id: BROWSER }, { label: 'Work laptop' });
        backend.now += DAY;
        await browser.sync();
        const lastSeenAt = backend.now;

        for (const device of [phone, browser]) {
            await device.sync();
            expect(device.records()).toMatchObject([{ label: 'Work laptop', lastSeenAt, ...report }]);
        }
    });
});

test('an offline unlink is still sent after another phone has renamed the browser', async () => {
    const browserRecord = { type: 'device', id: BROWSER };
    backend.link(BROWSER);
    const [offlinePhone, otherPhone] = [await synced(), await synced()];
    await change(offlinePhone, browserRecord, { deleted: true });
    backend.now += MINUTE;
    await change(otherPhone, browserRecord, { label: 'Shared laptop' });
    await otherPhone.sync();

    await offlinePhone.sync();

    expect(backend.account.links).toEqual([]);
});

test('the stored cursor of format 1 still opens', async () => {
    const phone = await open({ storage: memoryStorage(new Map(Object.entries(storedState))) });
    expect(phone.client.status().lastSyncedAt).toBe(Date.UTC(2026, 0, 1));
    await phone.sync();
    expect(phone.server.pullChanges.mock.calls[0][0]).toEqual({ cursor: { records: 7, deletions: 9 } });
});
