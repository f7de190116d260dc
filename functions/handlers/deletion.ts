import type { Query } from 'firebase-admin/firestore';
import { ServerError } from '../../src/core/sync/failures';
import { SYNC_LIMITS } from '../../src/core/sync/protocol';
import { deleteAuthUsers } from '../authUsers';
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

/** Safe to repeat and to cut short: the mark stops every write, and it is the last thing to go. */
export const eraseAccount = async ({ auth, db }: Backend, userId: string): Promise<void> => {
    const home = userDocument(db, userId);
    const links = await db.runTransaction(async transaction => {
        const linked: string[] = (await transaction.get(home)).get('links') ?? [];
        transaction.set(home, { closing: true, links: linked });
        return linked;
    });
    await deleteAuthUsers(auth, links);
    for (const collection of await home.listCollections()) {
        await deleteAll(collection);
    }
    await deleteAuthUsers(auth, [userId]);
    await home.delete();
};

export const deleteAccount: Handler<'deleteAccount'> = async (_request, context) => {
    if (context.now - context.caller.signedInAt > SYNC_LIMITS.recentSignIn) {
        throw new ServerError('recent-sign-in-required');
    }
    await eraseAccount(context, context.caller.userId);
    return {};
};

/** For a user deleted through Firebase Auth itself: by `deleteUser` on a device, or in the console. */
export const eraseLeftovers = async (backend: Backend, userId: string): Promise<void> => {
    if ((await userDocument(backend.db, userId).get()).exists) {
        await eraseAccount(backend, userId);
    }
};
