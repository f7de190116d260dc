import { DAY, HOUR } from '../../../src/core/days/units';
import { edited } from '../../../src/core/records/merge';
import { FIRST_CURSOR } from '../../../src/core/sync/protocol';
import { cameToForeground, wentToBackground } from '../../../src/store/sessionSlice';
import { memoryServer } from '../../support/memoryServer';
import { openPhoneStore, settle } from '../../support/phoneStore';
import { aDevice, anEvent } from '../../support/records';

describe('the name given to this phone', () => {
    let backend, phone;
    beforeEach(async () => {
        backend = Object.assign(memoryServer(), { now: Date.now() + DAY });
        phone = await openPhoneStore({ backend });
    });

    const pushElsewhere = record => backend.serverFor(null).pushChanges({ records: [record], cursor: FIRST_CURSOR });

    test('outlasts a reinstall, and the phone is still reported as seen', async () => {
        await pushElsewhere(aDevice({ label: 'Mine' }));
        await phone.signIn();
        await settle();
        expect(backend.records()).toMatchObject([{ label: 'Mine', extensionEnabled: true }]);
    });

    test('holds when it was given on another phone while this one was closed', async () => {
        await phone.signIn();
        await phone.run(wentToBackground());
        await pushElsewhere(edited(backend.records()[0], { label: 'Mine' }, Date.now()));
        const openedAt = Date.now() + 2 * HOUR;
        jest.setSystemTime(openedAt);
        await phone.run(cameToForeground());
        await settle();
        expect(backend.records()).toMatchObject([{ label: 'Mine' }]);
        expect(backend.records()[0].lastSeenAt).toBeGreaterThanOrEqual(openedAt);
    });
});

test('a queued entry of a later version waits for an app that can read it, and a broken one is dropped', async () => {
    const queued = (id, version) => ({ id, json: JSON.stringify({ version, kind: 'event', event: anEvent({ id }) }) });
    const queue = [queued('later', 2), { id: 'broken', json: '{"version":1,' }, queued('current', 1)];
    const phone = await openPhoneStore({ native: { queue } });
    expect(phone.getState().records.event).toMatchObject([{ id: 'current' }]);
    expect(phone.native.queue).toMatchObject([{ id: 'later' }]);
});
