import type { Auth } from 'firebase-admin/auth';

export const isMissingUser = (error: { code?: string }): boolean => error.code === 'auth/user-not-found';

export const hasAuthUser = async (auth: Auth, uid: string): Promise<boolean> =>
    (await auth.getUsers([{ uid }])).users.length > 0;

/** One at a time, since a whole project may make only one batch deletion a second. Safe to repeat. */
export const deleteAuthUsers = async (auth: Auth, ids: readonly string[]): Promise<void> => {
    for (const id of ids) {
        await auth.deleteUser(id).catch(error => (isMissingUser(error) ? undefined : Promise.reject(error)));
    }
};
