import { randomUUID } from 'node:crypto';
import { callAuth } from '../../dev/emulatorAuth';
import { localPurchase, localReceipt } from '../../dev/localReceipt';
import { handleAuthUserDeletion } from '../../functions/handlers/deletion';
import { redeemLinkCode } from '../../functions/handlers/links';
import { claimsOf } from '../../functions/jwt';
import { addressOf } from '../../functions/requests';
import { MINUTE } from '../../src/core/days/units';
import { DEFAULT_REASON } from '../../src/core/records/defaults';
import { edited } from '../../src/core/records/merge';
import { FIRST_CURSOR, SYNC_LIMITS } from '../../src/core/sync/protocol';
import {
    grantPro,
    linkedBrowser,
    makeLinkCode,
    proAccount,
    pullRecords,
    pushRecords,
    redeemFromUniqueAddress,
    serverFor,
    signedInAccount,
} from '../support/accounts';
import { auth, db, documentsOf, hasAuthUser, outcomeOf } from '../support/firestore';
import {
    aDevice,
    anEvent,
    aProfile,
    aReason,
    aRule,
    aSlip,
    aStyle,
    aSuggestion,
    somePreferences,
} from '../support/records';
import { byKey } from '../support/syncDevice';

const HEARTBEAT = { extensionEnabled: false, coversPrivateWindows: true };

let owner;
beforeEach(async () => {
    owner = await proAccount();
});

const devicesOf = async account => (await pullRecords(account)).filter(({ type }) => type === 'device');

describe('a link code', () => {
    const redeemAt = (now, code, address = randomUUID()) =>
        outcomeOf(redeemLinkCode({ code, label: 'Firefox' }, { auth, db, now, address }));

    test('works once, however it is typed, and is not stored', async () => {
        const code = await makeLinkCode(owner);
        expect(JSON.stringify(await documentsOf(owner))).not.toContain(code);
        expect(await redeemFromUniqueAddress(` ${code.toLowerCase().replaceAll('-', ' ')} `)).toBe('accepted');
        expect(await redeemFromUniqueAddress(code)).toBe('code-invalid');
        expect(await devicesOf(owner)).toMatchObject([{ kind: 'desktop_ext', label: 'Firefox' }]);
    });

    test('links one of two browsers that race for it', async () => {
        const code = await makeLinkCode(owner);
        const outcomes = await Promise.all([redeemAt(Date.now(), code), redeemAt(Date.now(), code)]);
        expect(outcomes.sort()).toEqual(['accepted', 'code-invalid']);
    });

    test('ends after ten minutes, and when a new one is made', async () => {
        const replaced = await makeLinkCode(owner);
        const { code, expiresAt } = await owner.server.createLinkCode({});
        expect(expiresAt).toBeLessThanOrEqual(Date.now() + 10 * MINUTE);
        expect(await redeemAt(Date.now(), replaced)).toBe('code-invalid');
        expect(await redeemAt(expiresAt, code)).toBe('code-invalid');
        expect(await redeemAt(expiresAt - 1, code)).toBe('accepted');
    });

    test('is refused for a minute to an address that has tried ten wrong ones', async () => {
        const [code, address, now] = [await makeLinkCode(owner), randomUUID(), Date.now()];
        for (let tries = 0; tries < SYNC_LIMITS.wrongCodesPerMinute; tries++) {
            expect(await redeemAt(now, '0000-0000-0000', address)).toBe('code-invalid');
        }
        expect(await redeemAt(now, code, address)).toBe('too-many-tries');
        expect(await redeemAt(now, '0000-0000-0000')).toBe('code-invalid');
        expect(await redeemAt(now + MINUTE, code, address)).toBe('accepted');
        expect(addressOf({ rawRequest: new Headers({ 'X-Forwarded-For': `forged, ${address}` }) })).toBe(address);
    });

    test('needs Pro, and room for one more browser', async () => {
        expect(await outcomeOf(makeLinkCode(await signedInAccount()))).toBe('pro-required');
        const code = await makeLinkCode(owner);
        const links = Array.from({ length: SYNC_LIMITS.linkedBrowsers }, (_, n) => `link-${n}`);
        await db.doc(`users/${owner.uid}`).update({ links });
        expect(await outcomeOf(makeLinkCode(owner))).toBe('too-many-links');
        expect(await redeemFromUniqueAddress(code)).toBe('too-many-links');
    });
});

describe('a linked browser', () => {
    let browser;
    beforeEach(async () => {
        browser = await linkedBrowser(owner);
    });

    const push = records => browser.server.pushChanges({ records, cursor: FIRST_CURSOR });

    test("reads what it needs, and no note, email, reason or other device's site", async () => {
        const shared = [aProfile(), somePreferences(), aStyle('blocked'), aRule('a.example')];
        const [event, slip] = [anEvent(), aSlip()];
        await pushRecords(owner, [...shared, event, slip, aReason(), aDevice(), aSuggestion('adult.example')]);

        const own = (await devicesOf(owner)).find(({ id }) => id === browser.deviceId);
        const reduced = [{ ...event, triggerDomain: null }, { ...slip, note: null }, DEFAULT_REASON];
        expect(byKey(await pullRecords(browser))).toEqual(byKey([...shared, ...reduced, own]));
        const identity = [claimsOf(browser.idToken), await callAuth('lookup', { idToken: browser.idToken })];
        expect(JSON.stringify(identity)).not.toContain(owner.email);
    });

    test('gets the reason while it is shared, and a blank one after', async () => {
        const reason = aReason({ shareWithBrowsers: true });
        await pushRecords(owner, [reason]);
        const { records, cursor } = await browser.server.pullChanges({ cursor: FIRST_CURSOR });
        expect(records).toContainEqual(reason);

        await pushRecords(owner, [edited(reason, { shareWithBrowsers: false }, Date.now())]);
        expect((await browser.server.pullChanges({ cursor })).records).toEqual([DEFAULT_REASON]);
    });

    test('writes events under its own id, new block rules, suggestions and its heartbeat', async () => {
        const [event, rule, suggestion] = [
            anEvent({ deviceId: 'phone' }),
            aRule('a.example'),
            aSuggestion('b.example'),
        ];
        await pushRecords(browser, [event, rule, suggestion]);
        await browser.server.sendHeartbeat(HEARTBEAT);

        const { deviceId } = browser;
        expect(await pullRecords(owner)).toMatchObject([
            { ...event, deviceId },
            rule,
            suggestion,
            { id: deviceId, ...HEARTBEAT },
        ]);
        expect(await pullRecords(browser)).toContainEqual({ ...event, deviceId });
    });

    test('writes nothing else, and learns nothing by trying', async () => {
        const [event, slip, blocked, allowed] = [
            anEvent(),
            aSlip(),
            aRule('a.example'),
            aRule('b.example', { kind: 'allow' }),
        ];
        await pushRecords(owner, [event, slip, blocked, allowed, aReason()]);
        const before = await documentsOf(owner);

        const forbidden = [
            ...[aProfile(), somePreferences({ categoryOn: false }), aReason({ shareWithBrowsers: true })],
            ...[aStyle('blocked'), aSlip(), event, aDevice(), aDevice({ id: browser.deviceId })],
            ...[blocked, aRule('c.example')].map(rule => ({ ...rule, kind: 'allow' })),
            ...[event, slip, blocked, aSuggestion('d.example')].map(record => ({ ...record, deleted: true })),
        ].map(record => ({ ...record, updatedAt: Date.now() }));
        expect(await push(forbidden)).toMatchObject({
            corrections: [],
            refused: forbidden.map((_, index) => ({ index, reason: 'not-allowed' })),
        });
        expect((await push([edited(allowed, { kind: 'block' }, Date.now())])).corrections).toEqual([allowed]);
        expect(await documentsOf(owner)).toEqual(before);
    });

    test('cannot export, delete, buy, make a code, or list or unlink other browsers', async () => {
        const { server } = browser;
        const other = await linkedBrowser(owner);
        const calls = [
            server.exportData({ after: 0 }),
            server.deleteAccount({}),
            server.verifyPurchase(localReceipt(localPurchase(owner.uid, 'expired', Date.now()))),
            server.createLinkCode({}),
            server.listLinks({}),
            server.revokeLink({ deviceId: other.deviceId }),
        ];
        expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => 'not-allowed'));
    });

    test('gains nothing through Firebase Auth', async () => {
        const { idToken } = browser;
        const before = await documentsOf(owner);
        await expect(callAuth('update', { idToken, customAttributes: '{"owner":"other"}' })).rejects.toThrow(
            'INSUFFICIENT_PERMISSION',
        );

        const login = { email: `${randomUUID()}@ebbline.example`, password: 'a long password' };
        await callAuth('signUp', { idToken, ...login });
        const withoutClaim = await callAuth('signInWithPassword', login);
        expect(withoutClaim.localId).toBe(browser.deviceId);
        expect(await outcomeOf(serverFor(withoutClaim.idToken).exportData({ after: 0 }))).toBe('link-revoked');

        expect((await signedInAccount(login.email)).uid).not.toBe(browser.deviceId);
        expect(await documentsOf({ uid: browser.deviceId })).toEqual({});
        expect(await documentsOf(owner)).toEqual(before);
    });

    test('that deletes its own Firebase id deletes nothing of the owner', async () => {
        await pushRecords(owner, [aSlip()]);
        await callAuth('delete', { idToken: browser.idToken });
        // The emulator runs the trigger asynchronously, so its handler is also awaited here.
        await handleAuthUserDeletion({ auth, db }, browser.deviceId);
        expect(await outcomeOf(pullRecords(browser))).toBe('link-revoked');
        expect(await pullRecords(owner)).toHaveLength(2);
    });

    test.each([
        ['by the owner', ({ id }) => owner.server.revokeLink({ deviceId: id })],
        ['by itself', ({ id }) => browser.server.revokeLink({ deviceId: id })],
        ['by deleting its record', device => pushRecords(owner, [{ ...device, deleted: true, updatedAt: 1 }])],
    ])('is unlinked for good %s, without Pro too', async (_, unlink) => {
        const [device] = await devicesOf(owner);
        await grantPro(owner, 'expired');
        await unlink(device);
        expect(await hasAuthUser(device.id)).toBe(false);

        await grantPro(owner);
        await pushRecords(owner, [edited(device, { label: 'Back again' }, Date.now())]);
        expect(await devicesOf(owner)).toMatchObject([{ deleted: true }]);
        expect(await outcomeOf(push([anEvent()]))).toBe('link-revoked');

        const again = await callAuth('signInWithCustomToken', { token: browser.customToken });
        expect(await outcomeOf(pullRecords({ server: serverFor(again.idToken) }))).toBe('link-revoked');
        expect(await hasAuthUser(device.id)).toBe(false);
    });

    test('is listed for an owner without Pro', async () => {
        await pushRecords(owner, [aDevice()]);
        const expected = (await devicesOf(owner)).find(({ id }) => id === browser.deviceId);
        await grantPro(owner, 'expired');
        expect(await owner.server.listLinks({})).toEqual({ devices: [expected] });
    });

    test('is not pulled by an owner without Pro', async () => {
        await grantPro(owner, 'expired');
        expect(await pullRecords(owner)).toEqual([]);
    });

    test('is not listed after it is unlinked', async () => {
        await owner.server.revokeLink({ deviceId: browser.deviceId });
        expect(await owner.server.listLinks({})).toEqual({ devices: [] });
    });

    test('is not listed for another account', async () => {
        const otherAccount = await signedInAccount();
        expect(await otherAccount.server.listLinks({})).toEqual({ devices: [] });
    });

    test('cannot be unlinked or claimed by a stranger', async () => {
        const stranger = await proAccount();
        await stranger.server.revokeLink({ deviceId: browser.deviceId });
        await expect(pushRecords(stranger, [aDevice({ id: browser.deviceId })])).rejects.toThrow('not-allowed');
        expect(await outcomeOf(browser.server.sendHeartbeat(HEARTBEAT))).toBe('accepted');
    });

    test('hears that Pro has ended, and sends nothing more', async () => {
        await grantPro(owner, 'expired');
        expect(await browser.server.pullChanges({ cursor: FIRST_CURSOR })).toMatchObject({
            records: [],
            entitlement: { proStatus: 'expired' },
        });
        expect((await push([anEvent()])).refused).toMatchObject([{ reason: 'pro-required' }]);
        expect(await outcomeOf(browser.server.sendHeartbeat(HEARTBEAT))).toBe('pro-required');
    });
});
