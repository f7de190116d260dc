import { randomInt, randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE } from '../../src/core/days/units';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, readLinkCode } from '../../src/core/sync/linkCode';
import { LINK_PREFIX, SYNC_LIMITS } from '../../src/core/sync/protocol';
import { changeAccount, openAccount, withLedger } from '../accounts';
import type { AnonymousContext, Handler } from '../context';
import { addLink, noteHeartbeat, removeLink, requireRoomForLink } from '../decisions/devices';
import { digest, LINK_CODES, userDocument, WRONG_CODES } from '../documents';
import { accountWithPro } from './purchases';

const randomLetter = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];

export const createLinkCode: Handler<'createLinkCode'> = async (_request, context) => {
    const { db, caller, now } = context;
    await accountWithPro(context);
    const code = readLinkCode(Array.from({ length: LINK_CODE_LENGTH }, randomLetter).join(''))!;
    const expiresAt = now + SYNC_LIMITS.linkCodeLifetime;
    await changeAccount(context, [], ({ account }, transaction) => {
        requireRoomForLink(account);
        // An account has one code at a time, so a new one ends the last.
        transaction.set(userDocument(db, caller.userId).collection(LINK_CODES).doc('current'), {
            userId: caller.userId,
            digest: digest(code),
            expiresAt: Timestamp.fromMillis(expiresAt),
        });
    });
    return { code, expiresAt };
};

export const redeemLinkCode: Handler<'redeemLinkCode', AnonymousContext> = async (request, context) => {
    const { auth, db, address, now } = context;
    const code = readLinkCode(request.code);
    if (!code) {
        throw new ServerError('code-invalid');
    }
    const deviceId = LINK_PREFIX + randomUUID();
    const tally = db.collection(WRONG_CODES).doc(digest(`${address} ${Math.floor(now / MINUTE)}`));

    const redeeming = db.runTransaction(async transaction => {
        const wrongCodes: number = (await transaction.get(tally)).get('count') ?? 0;
        if (wrongCodes >= SYNC_LIMITS.wrongCodesPerMinute) {
            throw new ServerError('too-many-tries');
        }
        // Only the one document is locked, so that other accounts' codes are not held up.
        const [found] = (await db.collectionGroup(LINK_CODES).where('digest', '==', digest(code)).get()).docs;
        const match = found && (await transaction.get(found.ref));
        if (!match || match.get('digest') !== digest(code) || match.get('expiresAt').toMillis() <= now) {
            transaction.set(tally, { count: wrongCodes + 1, expiresAt: Timestamp.fromMillis(now + MINUTE) });
            return null;
        }
        const party = { userId: match.get('userId'), linkId: null };
        await withLedger({ db, transaction, party }, [], ledger => addLink(ledger, deviceId, request.label, now));
        transaction.delete(match.ref);
        // Signed before the commit, so a failure leaves the code unused and no device behind.
        return auth.createCustomToken(deviceId, { owner: party.userId });
    });
    const customToken = await redeeming.catch(error =>
        failedWith(error, 'account-deleted') ? null : Promise.reject(error),
    );
    if (!customToken) {
        throw new ServerError('code-invalid');
    }
    return { customToken, deviceId };
};

/** The owner unlinks any browser, and a browser only itself. */
export const revokeLink: Handler<'revokeLink'> = async ({ deviceId }, context) => {
    const { caller, now } = context;
    if (caller.linkId !== null && caller.linkId !== deviceId) {
        throw new ServerError('not-allowed');
    }
    await openAccount(context);
    await changeAccount(context, [{ type: 'device', id: deviceId }], ledger => removeLink(ledger, deviceId, now));
    return {};
};

export const sendHeartbeat: Handler<'sendHeartbeat'> = async (heartbeat, context) => {
    const id = context.caller.linkId;
    if (id === null) {
        throw new ServerError('not-allowed');
    }
    await accountWithPro(context);
    await changeAccount(context, [{ type: 'device', id }], ledger => noteHeartbeat(ledger, id, heartbeat, context.now));
    return {};
};
