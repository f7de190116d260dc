import { ServerError } from '../../src/core/sync/failures';
import { SYNC_LIMITS } from '../../src/core/sync/protocol';
import { isMissingUser } from '../callers';
import type { Backend, Handler } from '../context';
import { userDocument } from '../documents';

/** Safe to repeat and to cut short: the mark stops every write, and it is the last thing to go. */
export const eraseAccount = async ({ auth, db }: Backend, userId: string): Promise<void> => {
    const home = userDocument(db, userId);
    const links = await db.runTransaction(async transaction => {
        const linked: string[] = (await transaction.get(home)).get('links') ?? [];
        transaction.set(home, { closing: true, links: linked });
        return linked;
    });
    if (links.length > 0) {
        await auth.deleteUsers(links);
    }
    for (const collection of await home.listCollections()) {
        await db.recursiveDelete(collection);
    }
    await auth.deleteUser(userId).catch(error => (isMissingUser(error) ? undefined : Promise.reject(error)));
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
