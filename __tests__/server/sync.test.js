import { emulatorSettings } from '../../dev/emulators';
import { identifyCaller } from '../../functions/callers';
import { DAY } from '../../src/core/days/units';
import { NO_ENTITLEMENT } from '../../src/core/entitlement';
import { downloadAccount, peekAccount } from '../../src/core/sync/account';
import { FIRST_CURSOR, PROTOCOL_VERSION, SYNC_LIMITS } from '../../src/core/sync/protocol';
import storedAccount from '../fixtures/formats/firestore-v1.json';
import { grantPro, proAccount, pullRecords, pushRecords, serverFor, signedInAccount } from '../support/accounts';
import { auth, db, documentsOf, outcomeOf } from '../support/firestore';
import * as sample from '../support/records';
import { byKey, openDevice } from '../support/syncDevice';

const { anEvent, aProfile, aReason, aRule, aSlip, EARLIER, somePreferences } = sample;

const push = ({ server }, records) => server.pushChanges({ records, cursor: FIRST_CURSOR });

const oneOfEach = () => [
    ...[aProfile(), somePreferences({ coolingOffHours: 4 }), aReason(), sample.aStyle('panic'), aRule('a.example')],
    ...[sample.aSuggestion('b.example'), anEvent(), aSlip(), sample.aDevice()],
];

describe('sync', () => {
    test('every kind of record reaches a second device, and is stored under its owner', async () => {
        const account = await proAccount();
        const records = oneOfEach();
        const phone = await openDevice({ server: account.server });
        const tablet = await openDevice({ server: (await signedInAccount(account.email)).server });
        await phone.save(...records);

        expect(await phone.sync()).toMatchObject({ waiting: 0, error: null });
        await tablet.sync();
        expect(byKey(tablet.records())).toEqual(byKey(records));
        const [user, ...rest] = Object.values(await documentsOf(account));
        expect(user).toMatchObject({
            id: account.uid,
            email: account.email,
            quitStartAt: EARLIER,
            proStatus: 'active',
        });
        expect(new Set(rest.map(({ userId }) => userId))).toEqual(new Set([account.uid]));
    });

    test('pushes at the same moment each get their own revisions', async () => {
        const account = await proAccount();
        await Promise.all([1, 2].map(() => pushRecords(account, [aSlip(), aSlip()])));
        const slips = Object.values(await documentsOf(account)).filter(({ type }) => type === 'slip');
        expect(slips.map(({ revision }) => revision).sort()).toEqual([1, 2, 3, 4]);
    });

    test('a future stamp is clamped, and the sender is told', async () => {
        const account = await proAccount();
        const { corrections } = await push(account, [aRule('a.example', { updatedAt: Date.now() + 400 * DAY })]);
        expect(corrections[0].updatedAt).toBeLessThanOrEqual(Date.now());
        expect(await pullRecords(account)).toEqual(corrections);
    });

    test('an event never changes, and a deletion wins for good and erases the site or note', async () => {
        const account = await proAccount();
        const [event, slip] = [anEvent(), aSlip()];
        await pushRecords(account, [event, slip]);
        const edit = await push(account, [{ ...event, outcome: 'bypassed', updatedAt: EARLIER + 1 }]);
        expect(edit.corrections).toEqual([event]);

        await pushRecords(
            account,
            [event, slip].map(record => ({ ...record, deleted: true, updatedAt: 1 })),
        );
        await pushRecords(
            account,
            [event, slip].map(record => ({ ...record, updatedAt: Date.now() })),
        );
        expect(await pullRecords(account)).toMatchObject([{ deleted: true }, { deleted: true }]);
        expect(JSON.stringify(await documentsOf(account))).not.toMatch(/adult\.example|Tired/);
    });

    test('markup and odd Unicode stay text, and half an emoji holds nothing up', async () => {
        const account = await proAccount();
        const notes = ['<img src=x onerror=alert(1)>', '"\\\0\n\u2028\u202e{{x}}$t(y)', '🌊'.repeat(280), 'cut \ud83c'];
        await pushRecords(
            account,
            notes.map(note => aSlip({ note })),
        );
        expect((await pullRecords(account)).map(({ note }) => note)).toEqual(notes.with(-1, 'cut \ufffd'));
    });

    test('documents of format 1 still open', async () => {
        const account = await signedInAccount();
        await Promise.all(
            Object.entries(storedAccount).map(([path, fields]) =>
                db.doc(path.replace('USER', account.uid)).set(fields),
            ),
        );
        const types = (await pullRecords(account)).map(({ type }) => type);
        expect(types).toEqual(oneOfEach().map(({ type }) => type));
    });
});

describe('without Pro', () => {
    test('only deletions and the entitlement sync', async () => {
        const account = await proAccount();
        const [kept, dropped] = [aSlip(), anEvent()];
        await pushRecords(account, [kept, dropped]);
        await grantPro(account, 'expired');

        const { refused } = await push(account, [...oneOfEach(), { ...dropped, deleted: true }]);
        expect(refused).toEqual(oneOfEach().map((_, index) => ({ index, reason: 'pro-required' })));
        expect(await account.server.pullChanges({ cursor: FIRST_CURSOR })).toMatchObject({
            records: [{ id: dropped.id, deleted: true, triggerDomain: null }],
            entitlement: { proStatus: 'expired' },
            pro: false,
        });
    });

    test('the export has every record, over more than one page, each with its userId', async () => {
        const account = await proAccount();
        const slips = Array.from({ length: SYNC_LIMITS.recordsPerPull + 1 }, () => aSlip());
        await pushRecords(account, [aProfile(), ...slips]);
        expect(await pullRecords(account)).toHaveLength(slips.length + 1);
        const entitlement = await grantPro(account, 'expired');

        const { uid, email } = account;
        expect(await downloadAccount(account.server)).toEqual({
            user: {
                id: uid,
                email,
                createdAt: expect.any(Number),
                quitStartAt: EARLIER,
                timezone: 'Europe/Berlin',
                ...entitlement,
            },
            records: slips.map(slip => ({ ...slip, userId: uid })),
        });
    });

    test('an owner cannot give themselves Pro or a role', async () => {
        const account = await signedInAccount();
        const extras = [{ proStatus: 'active' }, { proExpiresAt: Date.now() + DAY }, { role: 'admin' }];
        const { refused } = await push(account, [...extras.map(aProfile), { type: 'entitlement', ...extras[0] }]);
        expect(refused.map(({ reason }) => reason)).toEqual(Array(4).fill('malformed'));
        expect(await peekAccount(account.server)).toEqual({
            hasRecords: false,
            profile: null,
            entitlement: NO_ENTITLEMENT,
        });
    });
});

describe('who may call', () => {
    const REQUESTS = {
        pushChanges: { records: [aSlip()], cursor: FIRST_CURSOR },
        pullChanges: { cursor: FIRST_CURSOR },
        exportData: { after: 0 },
        deleteAccount: {},
        verifyPurchase: { store: 'apple', token: '1' },
        createLinkCode: {},
        listLinks: {},
        revokeLink: { deviceId: 'link-1' },
        sendHeartbeat: { extensionEnabled: true, coversPrivateWindows: true },
    };

    test.each(Object.keys(REQUESTS))('%s refuses a signed-out caller and a made-up token', async name => {
        expect(await outcomeOf(serverFor(null)[name](REQUESTS[name]))).toBe('unauthenticated');
        expect(await outcomeOf(serverFor('not.a.token')[name](REQUESTS[name]))).toBe('unauthenticated');
    });

    test("a stranger reads and writes nothing of another's account", async () => {
        const [owner, stranger] = [await proAccount(), await proAccount()];
        const records = oneOfEach();
        await pushRecords(owner, records);
        const before = await documentsOf(owner);

        expect(await pullRecords(stranger)).toEqual([]);
        expect((await downloadAccount(stranger.server)).records).toEqual([]);
        expect(await outcomeOf(stranger.server.pullChanges({ cursor: FIRST_CURSOR, userId: owner.uid }))).toBe(
            'malformed',
        );
        const aimed = [aSlip({ userId: owner.uid }), aSlip({ id: `../../${owner.uid}/records/slip:1` })];
        expect((await push(stranger, aimed)).refused).toHaveLength(2);
        await pushRecords(
            stranger,
            records.map(record => ({ ...record, updatedAt: Date.now() })),
        );
        await stranger.server.deleteAccount({});
        expect(await documentsOf(owner)).toEqual(before);
    });

    // The emulator checks revocation whether it is asked to or not, so only the argument shows that production will.
    test('tokens are checked for revocation', async () => {
        const { uid, idToken, server } = await signedInAccount();
        const verifyIdToken = jest.spyOn(auth, 'verifyIdToken');
        await identifyCaller(auth, `Bearer ${idToken}`);
        expect(verifyIdToken).toHaveBeenCalledWith(idToken, true);

        await auth.updateUser(uid, { disabled: true });
        expect(await outcomeOf(peekAccount(server))).toBe('unauthenticated');
    });
});

describe('a bad call', () => {
    const good = { version: PROTOCOL_VERSION, records: [aSlip()], cursor: FIRST_CURSOR };
    let account, before;
    beforeAll(async () => {
        account = await proAccount();
        before = await documentsOf(account);
    });

    test.each([
        ['too many records', { ...good, records: Array(SYNC_LIMITS.recordsPerPush + 1).fill(aSlip()) }, 'too-large'],
        ['too many bytes', { ...good, records: [aSlip(), 'x'.repeat(SYNC_LIMITS.requestBytes)] }, 'too-large'],
        ['another version', { ...good, version: PROTOCOL_VERSION + 1 }, 'update-required'],
        ['no version', { ...good, version: undefined }, 'malformed'],
        ['no list of records', { ...good, records: 'all' }, 'malformed'],
        ['a negative cursor', { ...good, cursor: { records: -1, deletions: 0 } }, 'malformed'],
        ['an unknown field', { ...good, proStatus: 'active' }, 'malformed'],
        ['nothing', null, 'malformed'],
    ])('with %s is refused by name and changes nothing', async (_, data, reason) => {
        const response = await fetch(`${emulatorSettings.functionsUrl}/pushChanges`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${account.idToken}` },
            body: JSON.stringify({ data }),
        });
        expect([response.status, (await response.json()).error.details.reason]).toEqual([400, reason]);
        expect(await documentsOf(account)).toEqual(before);
    });

    test('with some bad records still stores the good ones', async () => {
        const other = await proAccount();
        const slip = aSlip();
        const bad = [null, aSlip({ note: 'x'.repeat(281) }), anEvent({ triggerDomain: 'adult.example/path?q=1' })];
        const { refused } = await push(other, [...bad, slip]);
        expect(refused).toEqual(bad.map((_, index) => ({ index, reason: 'malformed' })));
        expect(await pullRecords(other)).toEqual([slip]);
    });
});
