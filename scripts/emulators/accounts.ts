import { randomUUID } from 'node:crypto';
import { callAuth, signInByEmail, type EmulatorSession } from '../../dev/emulatorAuth';
import { emulatorSettings } from '../../dev/emulators';
import { localPurchase, localReceipt, type LocalState } from '../../dev/localReceipt';
import type { SyncedRecord } from '../../src/core/records/types';
import { FIRST_CURSOR, SYNC_LIMITS, type Server } from '../../src/core/sync/protocol';
import { createFunctionsClient } from '../../src/services/functionsClient';

// Accounts on the emulators for tests and benchmarks, made through the same calls that the app makes.

interface Calling {
    server: Server;
}

export const serverFor = (idToken: string | null, functionsUrl = emulatorSettings.functionsUrl): Server =>
    createFunctionsClient({ functionsUrl, getToken: async () => idToken });

/** A new account, or a new session of the one with this address. */
export const signedInAccount = async (email = `${randomUUID()}@ebbline.example`, functionsUrl?: string) => {
    const { localId, idToken, refreshToken } = await signInByEmail(email);
    return { uid: localId, email, idToken, refreshToken, functionsUrl, server: serverFor(idToken, functionsUrl) };
};

export type TestAccount = Awaited<ReturnType<typeof signedInAccount>>;

/** Sets the account's one local subscription to this state. */
export const grantPro = async ({ uid, server }: TestAccount, state: LocalState = 'active') =>
    (await server.verifyPurchase(localReceipt(localPurchase(uid, state, Date.now())))).entitlement;

/** Throws if any is refused. */
export const pushRecords = async ({ server }: Calling, records: readonly SyncedRecord[]): Promise<void> => {
    for (const unsent = [...records]; unsent.length > 0;) {
        const page = unsent.splice(0, SYNC_LIMITS.recordsPerPush);
        const { refused } = await server.pushChanges({ records: page, cursor: FIRST_CURSOR });
        if (refused[0]) {
            throw new Error(`Refused as ${refused[0].reason}: ${JSON.stringify(page[refused[0].index])}`);
        }
    }
};

/** All that a new device of this caller would get, the profile included. */
export const pullRecords = async ({ server }: Calling): Promise<SyncedRecord[]> => {
    const records: SyncedRecord[] = [];
    for (let cursor = FIRST_CURSOR; ;) {
        const page = await server.pullChanges({ cursor });
        records.push(...page.records);
        if (!page.more) {
            return page.profile ? [page.profile, ...records] : records;
        }
        cursor = page.cursor;
    }
};

export const makeLinkCode = async ({ server }: Calling): Promise<string> => (await server.createLinkCode({})).code;

/** A linked browser's session, with no browser. */
export const linkedBrowser = async (account: TestAccount, label = 'Chrome on Linux') => {
    const { functionsUrl } = account;
    const code = await makeLinkCode(account);
    const { customToken, deviceId } = await serverFor(null, functionsUrl).redeemLinkCode({ code, label });
    const { idToken, refreshToken } = await callAuth<EmulatorSession>('signInWithCustomToken', {
        token: customToken,
        returnSecureToken: true,
    });
    return { deviceId, customToken, idToken, refreshToken, server: serverFor(idToken, functionsUrl) };
};
