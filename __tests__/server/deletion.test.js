import { callAuth } from '../../dev/emulatorAuth';
import { deleteAccount, handleAuthUserDeletion } from '../../functions/handlers/deletion';
import { pushChanges } from '../../functions/handlers/sync';
import { FIRST_CURSOR, SYNC_LIMITS } from '../../src/core/sync/protocol';
import {
    grantPro,
    linkedBrowser,
    makeLinkCode,
    proAccount,
    pullRecords,
    pushRecords,
    redeemFromUniqueAddress,
    signedInAccount,
} from '../support/accounts';
import { auth, db, documentsOf, hasAuthUser, outcomeOf } from '../support/firestore';
import { anEvent, aProfile, aReason, aSlip } from '../support/records';

let account, browser, code;
beforeEach(async () => {
    account = await proAccount();
    await pushRecords(account, [aProfile(), aReason(), aSlip(), anEvent()]);
    browser = await linkedBrowser(account);
    code = await makeLinkCode(account);
});

afterEach(() => jest.restoreAllMocks());

const home = () => db.doc(`users/${account.uid}`);

const contextSignedInAt = signedInAt => ({
    auth,
    db,
    now: Date.now(),
    caller: { userId: account.uid, linkId: null, signedInAt },
});

const expectNothingLeft = async () => {
    expect(await documentsOf(account)).toEqual({});
    expect([await hasAuthUser(account.uid), await hasAuthUser(browser.deviceId)]).toEqual([false, false]);
};

test('deletion needs no Pro and leaves nothing, and stale devices recreate nothing', async () => {
    await grantPro(account, 'expired');
    await account.server.deleteAccount({});
    await expectNothingLeft();

    expect(await outcomeOf(pullRecords(account))).toBe('account-deleted');
    expect(await outcomeOf(pushRecords(account, [aSlip({ deleted: true })]))).toBe('account-deleted');
    expect(await outcomeOf(grantPro(account))).toBe('account-deleted');
    expect(await outcomeOf(pushRecords(browser, [anEvent()]))).toBe('link-revoked');
    expect(await redeemFromUniqueAddress(code)).toBe('code-invalid');
    await expectNothingLeft();
    expect(await pullRecords(await signedInAccount(account.email))).toEqual([]);
});

test('a call whose token was checked just before the deletion recreates nothing', async () => {
    const admitted = contextSignedInAt(Date.now());
    await account.server.deleteAccount({});
    const push = { records: [aSlip({ deleted: true })], cursor: FIRST_CURSOR };
    expect(await outcomeOf(pushChanges(push, admitted))).toBe('account-deleted');
    await expectNothingLeft();
});

test('deletion asks for a recent sign-in', async () => {
    const before = await documentsOf(account);
    const stale = contextSignedInAt(Date.now() - SYNC_LIMITS.recentSignIn - 1);
    expect(await outcomeOf(deleteAccount({}, stale))).toBe('recent-sign-in-required');
    expect(await documentsOf(account)).toEqual(before);
});

test('a deletion that was cut short is finished at the next contact', async () => {
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Killed'));
    await expect(deleteAccount({}, contextSignedInAt(Date.now()))).rejects.toThrow('Killed');
    expect(await outcomeOf(pullRecords(account))).toBe('account-deleted');
    await expectNothingLeft();
});

test('a duplicate deletion that fails midway does not recreate the user document', async () => {
    const duplicateContext = contextSignedInAt(Date.now());
    await account.server.deleteAccount({});
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth unavailable'));

    await expect(deleteAccount({}, duplicateContext)).rejects.toThrow('Auth unavailable');

    await expectNothingLeft();
});

test('the Auth trigger does not recreate a user document that a concurrent deletion removes', async () => {
    const runTransaction = db.runTransaction.bind(db);
    let documentsAfterTransaction;
    jest.spyOn(db, 'runTransaction').mockImplementationOnce(async updateFunction => {
        await account.server.deleteAccount({});
        const result = await runTransaction(updateFunction);
        documentsAfterTransaction = await documentsOf(account);
        return result;
    });

    await handleAuthUserDeletion({ auth, db }, account.uid);

    expect(documentsAfterTransaction).toEqual({});
});

test("deleting the user through Firebase Auth alone also erases the account's documents", async () => {
    await callAuth('delete', { idToken: account.idToken });
    await new Promise((resolve, reject) => {
        const stopWatching = home().onSnapshot(({ exists }) => exists || resolve(stopWatching()), reject);
    });
    await expectNothingLeft();
});
