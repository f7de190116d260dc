import type { RootState } from '../types';

export const selectAccount = (state: RootState) => state.account.login.account;
export const selectLinkSentTo = (state: RootState) => state.account.login.linkSentTo;
export const selectSignInStep = (state: RootState) => state.account.signIn;
export const selectSyncStatus = (state: RootState) => state.account.sync;
export const selectPurchaseAwaitsServer = (state: RootState) => state.account.purchase.awaitsServer;

/** The account may well exist, but this phone can no longer prove that it belongs to it. */
export const selectLoginLost = (state: RootState) => state.account.sync.error === 'unauthenticated';
