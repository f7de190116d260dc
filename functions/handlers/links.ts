import { randomInt, randomUUID } from 'node:crypto';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { MINUTE } from '../../src/core/days/units';
import { recordKey } from '../../src/core/records/merge';
import type { Device } from '../../src/core/records/types';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, readLinkCode } from '../../src/core/sync/linkCode';
import { LINK_PREFIX, SYNC_LIMITS } from '../../src/core/sync/protocol';
import { changeAccount, openAccount, withLedger } from '../accounts';
import type { AnonymousContext, Handler } from '../context';
import { addLink, noteHeartbeat, removeLink, requireRoomForLink } from '../decisions/devices';
import { digest, LINK_CODES, recordFrom, RECORDS, userDocument, WRONG_CODES } from '../documents';
import { accountWithPro } from './purchases';

const randomLetter = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];

export const createLinkCode: Handler<'createLinkCode'> = async (_request, context) => {
    const { db, caller, now } = context;
    await accountWithPro(context);
    const code = readLinkCode(Array.from({ length: LINK_CODE_LENGTH }, randomLetter).join(''))!;
    const expiresAt = now + SYNC_LIMITS.linkCodeLifetime;
    await changeAccount(context, {}, ({ account }, transaction) => {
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

const getRateLimitRef = ({ db, address, now }: AnonymousContext) =>
    db.collection(WRONG_CODES).doc(digest(`${address} ${Math.floor(now / MINUTE)}`));

const getFailureCount = (rateLimitSnapshot: DocumentSnapshot): number => rateLimitSnapshot.get('count') ?? 0;

const enforceRateLimit = (rateLimitSnapshot: DocumentSnapshot): void => {
    if (getFailureCount(rateLimitSnapshot) >= SYNC_LIMITS.wrongCodesPerMinute) {
        throw new ServerError('too-many-tries');
    }
};

const recordFailedAttempt = (context: AnonymousContext): Promise<void> =>
    context.db.runTransaction(async transaction => {
        const rateLimitSnapshot = await transaction.get(getRateLimitRef(context));
        enforceRateLimit(rateLimitSnapshot);
        transaction.set(rateLimitSnapshot.ref, {
            count: getFailureCount(rateLimitSnapshot) + 1,
            expiresAt: Timestamp.fromMillis(context.now + MINUTE),
        });
    });

/** Deletes `code` and links a browser to its account. Returns null if `code` is unknown, used, replaced or expired. */
const consumeLinkCode = async (context: AnonymousContext, code: string, label: string) => {
    const { auth, db, now } = context;
    const codeDigest = digest(code);
    // The query runs outside the transaction, so it locks no other account's code.
    const [match] = (await db.collectionGroup(LINK_CODES).where('digest', '==', codeDigest).get()).docs;
    if (!match) {
        return null;
    }
    const deviceId = LINK_PREFIX + randomUUID();
    const party = { userId: match.get('userId'), linkId: null };
    const documentRefs = [getRateLimitRef(context), match.ref];

    return db.runTransaction(transaction =>
        withLedger({ db, transaction, party }, { documentRefs }, async (ledger, [rateLimitSnapshot, codeSnapshot]) => {
            enforceRateLimit(rateLimitSnapshot!);
            const storedCode = codeSnapshot!.data();
            if (storedCode?.digest !== codeDigest || storedCode.expiresAt.toMillis() <= now) {
                return null;
            }
            addLink(ledger, deviceId, label, now);
            transaction.delete(match.ref);
            // Signed before the commit, so a signing failure rolls back the code deletion and the device record.
            return { customToken: await auth.createCustomToken(deviceId, { owner: party.userId }), deviceId };
        }),
    );
};

export const redeemLinkCode: Handler<'redeemLinkCode', AnonymousContext> = async (request, context) => {
    const code = readLinkCode(request.code);
    if (!code) {
        throw new ServerError('code-invalid');
    }
    // Rejects a rate-limited address before any query or lock. Both transactions repeat the check atomically.
    enforceRateLimit(await getRateLimitRef(context).get());
    const link = await consumeLinkCode(context, code, request.label).catch(error =>
        failedWith(error, 'account-deleted') ? null : Promise.reject(error),
    );
    if (!link) {
        await recordFailedAttempt(context);
        throw new ServerError('code-invalid');
    }
    return link;
};

/** Does not require Pro, so the owner can always find a browser in order to unlink it. */
export const listLinks: Handler<'listLinks'> = async (_request, context) => {
    const { links } = await openAccount(context);
    const records = userDocument(context.db, context.caller.userId).collection(RECORDS);
    const snapshots = await Promise.all(links.map(id => records.doc(recordKey({ type: 'device', id })).get()));
    const devices = snapshots
        .flatMap(snapshot => snapshot.data() ?? [])
        .map(fields => recordFrom(fields).record as Device)
        // A link can be revoked between the two reads.
        .filter(device => !device.deleted);
    return { devices };
};

/** The owner unlinks any browser, and a browser only itself. */
export const revokeLink: Handler<'revokeLink'> = async ({ deviceId }, context) => {
    const { caller, now } = context;
    if (caller.linkId !== null && caller.linkId !== deviceId) {
        throw new ServerError('not-allowed');
    }
    await openAccount(context);
    await changeAccount(context, { recordNames: [{ type: 'device', id: deviceId }] }, ledger =>
        removeLink(ledger, deviceId, now),
    );
    return {};
};

export const sendHeartbeat: Handler<'sendHeartbeat'> = async (heartbeat, context) => {
    const id = context.caller.linkId;
    if (id === null) {
        throw new ServerError('not-allowed');
    }
    await accountWithPro(context);
    await changeAccount(context, { recordNames: [{ type: 'device', id }] }, ledger =>
        noteHeartbeat(ledger, id, heartbeat, context.now),
    );
    return {};
};
