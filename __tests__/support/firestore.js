import { userDocument } from '../../functions/documents';
import { auth, db } from '../../scripts/emulators/admin';

export { auth, db };

afterAll(() => db.terminate());

/** Every stored document of a user, by path. */
export const documentsOf = async ({ uid }) => {
    const home = userDocument(db, uid);
    const collections = await Promise.all((await home.listCollections()).map(collection => collection.get()));
    const stored = [await home.get(), ...collections.flatMap(({ docs }) => docs)].filter(({ exists }) => exists);
    return Object.fromEntries(stored.map(document => [document.ref.path, document.data()]));
};

export const hasAuthUser = async uid => (await auth.getUsers([{ uid }])).users.length > 0;

/** The reason that a call is refused with, or "accepted". */
export const outcomeOf = call =>
    call.then(
        () => 'accepted',
        error => error.reason ?? Promise.reject(error),
    );
