import { memoryStorage } from '../../../dev/memoryStorage';
import { openSyncState } from '../../../src/core/sync/syncState';
import { countUnsynced } from '../../../src/store/account/sync';
import { storedSlices } from '../../../src/store/rootReducer';
import account from '../../fixtures/formats/account-v1.json';
import stored from '../../fixtures/formats/phone-storage-v1.json';
import protection from '../../fixtures/formats/protection-v1.json';
import { openPhoneStore } from '../../support/phoneStore';
import * as sample from '../../support/records';

test('all that a phone stored in version 1 opens', async () => {
    const storage = memoryStorage(new Map(Object.entries(stored)));
    const phone = await openPhoneStore({ storage });
    const { records, ...state } = phone.getState();

    expect(records).toEqual({
        profile: [sample.aProfile()],
        preferences: [sample.somePreferences({ coolingOffHours: 8 })],
        reason: [sample.aReason()],
        style: [sample.aStyle('blocked', { style: 'ick' })],
        rule: [sample.aRule('adult.example')],
        suggestion: [sample.aSuggestion('art.example')],
        event: [
            sample.anEvent({ id: 'event-1' }),
            sample.anEvent({ id: 'event-2', triggerDomain: null, deleted: true }),
            expect.objectContaining({ id: 'play-1', source: 'widget', outcome: 'abandoned' }),
        ],
        slip: [sample.aSlip({ id: 'slip-1', note: 'Müde 😴\n"again"' })],
        device: [sample.aDevice()],
    });
    expect(state).toMatchObject({
        session: { flash: null },
        settings: { stage: 'main', appearance: 'light', milestoneNotifications: true, declinedTimeZone: 'Asia/Tokyo' },
        plays: { rotation: ['item-1', 'item-2'] },
        account,
        protection: { pending: protection.pendingChanges, notes: protection.protectionNotes },
    });
    // The slip, and the play that the app was killed during.
    expect(await phone.run(countUnsynced)).toBe(2);
    expect((await openSyncState(storage)).get()).toMatchObject({ accountId: 'account-1', cursor: { records: 7 } });
    expect([...storage.values.keys()]).toEqual(Object.keys(stored));
});

test('the sample has a document for every stored slice', async () => {
    const context = { services: { storage: memoryStorage() }, documents: new Map() };
    await Promise.all(storedSlices.map(slice => slice.load(jest.fn(), undefined, context)));
    expect([...context.documents.keys()].filter(name => !stored[`documents/${name}.json`])).toEqual([]);
});
