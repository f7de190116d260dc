import { signInProblemOf } from '../../core/account/signIn';
import { failedWith } from '../../core/sync/failures';
import type { Server } from '../../core/sync/protocol';
import { clearDevice } from '../clearDevice';
import { flashed } from '../sessionSlice';
import type { AppThunk } from '../types';
import { selectAccount } from './selectors';
import { accountServer, eraseSynced, releaseSync } from './sync';

/** A login that cannot be removed now is never used again, and goes at the next launch. */
export const forgetLogin: AppThunk = async (_dispatch, _getState, { services }) =>
    services.auth?.forget().catch(() => undefined);

export const clearAccount: AppThunk = async dispatch => {
    try {
        await dispatch(eraseSynced);
        await dispatch(clearDevice);
    } finally {
        dispatch(releaseSync);
    }
};

export const signOut: AppThunk = async dispatch => {
    await dispatch(clearAccount);
    await dispatch(forgetLogin);
};

/** Sync may have heard of the deletion first, and whatever the phone holds by now is not that account's. */
export const leaveDeletedAccount =
    (accountId: string | undefined, message: 'done' | 'doneButApple' = 'done'): AppThunk =>
    async (dispatch, getState, { i18n }) => {
        try {
            if (selectAccount(getState())?.id === accountId) {
                await dispatch(signOut);
            }
            dispatch(flashed({ text: i18n.t(`account:deletion.${message}`), tone: 'neutral' }));
        } catch {
            dispatch(flashed({ text: i18n.t('account:deletion.notCleared'), tone: 'problem' }));
        }
    };

export type DeletionOutcome = 'deleted' | 'cancelled' | 'needsSignIn' | 'otherAppleAccount' | 'unreachable' | 'failed';

const deleteOn = (server: Server) =>
    server.deleteAccount({}).catch(error => failedWith(error, 'account-deleted') || Promise.reject(error));

/** Apple asks that its sign-in is revoked with the account, which takes a fresh one. */
const deleteWithApple: AppThunk<Promise<DeletionOutcome>> = async (dispatch, getState, { services }) => {
    const login = await services.auth?.signInWith('apple');
    if (!login) {
        return 'cancelled';
    }
    if (login.account.id !== selectAccount(getState())?.id) {
        return 'otherAppleAccount';
    }
    // Apple being out of reach must not keep anyone from deleting their records.
    const [revocation] = await Promise.allSettled([login.revoke?.()]);
    await deleteOn(login.server);
    await dispatch(leaveDeletedAccount(login.account.id, revocation.status === 'fulfilled' ? 'done' : 'doneButApple'));
    return 'deleted';
};

export const deleteAccount: AppThunk<Promise<DeletionOutcome>> = async (dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    try {
        if (account?.usesApple && services.auth?.providers.includes('apple')) {
            return await dispatch(deleteWithApple);
        }
        await deleteOn(dispatch(accountServer));
        await dispatch(leaveDeletedAccount(account?.id));
        return 'deleted';
    } catch (error) {
        if (failedWith(error, 'recent-sign-in-required') || failedWith(error, 'unauthenticated')) {
            return 'needsSignIn';
        }
        return signInProblemOf(error) === 'unreachable' ? 'unreachable' : 'failed';
    }
};
