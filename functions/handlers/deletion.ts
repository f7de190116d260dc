import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { ServerError } from '../../src/core/sync/failures';
import { SYNC_LIMITS } from '../../src/core/sync/protocol';
import { deleteAuthUsers, hasAuthUser } from '../authUsers';
import type { Backend, Handler } from '../context';
import { userDocument } from '../documents';

const DELETIONS_PER_BATCH = 2000;

// The SDK's recursiveDelete holds itself to 500 documents a second, which keeps a large account waiting for minutes.
const deleteAll = async (documents: Query): Promise<void> => {
    const { docs } = await documents.select().limit(DELETIONS_PER_BATCH).get();
    await docs.reduce((batch, { ref }) => batch.delete(ref), documents.firestore.batch()).commit();
    if (docs.length === DELETIONS_PER_BATCH) {
        await deleteAll(documents.startAfter(docs.at(-1)));
    }
};

const getLinkIds = (userSnapshot: DocumentSnapshot): string[] => userSnapshot.get('links') ?? [];

/** Replaces the user document with a `closing` marker, which makes every later write to the account fail. */
const writeClosingMarker = (transaction: Transaction, userSnapshot: DocumentSnapshot): void => {
    transaction.set(userSnapshot.ref, { closing: true, links: getLinkIds(userSnapshot) });
};

/**
 * Deletes the Auth users and documents of an account that has a `closing` marker. It only deletes, so concurrent calls
 * are safe. The marker is deleted last, so an interrupted call can be resumed.
 */
export const purgeAccount = async ({ auth }: Backend, userSnapshot: DocumentSnapshot): Promise<void> => {
    await deleteAuthUsers(auth, getLinkIds(userSnapshot));
    for (const collection of await userSnapshot.ref.listCollections()) {
        await deleteAll(collection);
    }
    await deleteAuthUsers(auth, [userSnapshot.id]);
    await userSnapshot.ref.delete();
};

export const deleteAccount: Handler<'deleteAccount'> = async (_request, context) => {
    const { auth, db, caller, now } = context;
    if (now - caller.signedInAt > SYNC_LIMITS.recentSignIn) {
        throw new ServerError('recent-sign-in-required');
    }
    const userSnapshot = await db.runTransaction(async transaction => {
        const snapshot = await transaction.get(userDocument(db, caller.userId));
        // If neither exists, a concurrent deletion has finished, and no later request would remove a new marker.
        if (snapshot.exists || (await hasAuthUser(auth, caller.userId))) {
            writeClosingMarker(transaction, snapshot);
        }
        return snapshot;
    });
    await purgeAccount(context, userSnapshot);
    return {};
};

/**
 * Handles Auth's `onDelete` trigger. `purgeAccount` fires it too, so the existence check and the write share one
 * transaction: otherwise the marker could recreate a user document that was deleted between them.
 */
export const handleAuthUserDeletion = async (backend: Backend, userId: string): Promise<void> => {
    const userSnapshot = await backend.db.runTransaction(async transaction => {
        const snapshot = await transaction.get(userDocument(backend.db, userId));
        if (snapshot.exists) {
            writeClosingMarker(transaction, snapshot);
        }
        return snapshot;
    });
    if (userSnapshot.exists) {
        await purgeAccount(backend, userSnapshot);
    }
};
