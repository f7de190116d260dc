import { addListener } from '@reduxjs/toolkit';
import { isSignInLink } from '../../core/account/signIn';
import { SECOND } from '../../core/days/units';
import { whenChanged, whenDispatched } from '../listen';
import { cameToForeground, launchedByLink, wentToBackground } from '../sessionSlice';
import type { AppThunk, RootState } from '../types';
import { forgetLogin, leaveDeletedAccount } from './leave';
import { checkStore } from './purchases';
import { selectAccount, selectPurchaseAwaitsServer, selectSyncStatus } from './selectors';
import { openSignInLink } from './signIn';
import { phoneIdentified } from './state';
import { setInUse, syncNow } from './sync';

/** Firebase's SDK loads on the thread that draws, so the first screen gets a head start. */
const AFTER_FIRST_SCREEN = SECOND / 2;

const selectDeleted = (state: RootState) => selectSyncStatus(state).ended === 'account-deleted';
const selectLastSyncedAt = (state: RootState) => selectSyncStatus(state).lastSyncedAt;

export const startAccount: AppThunk<void> = (dispatch, getState, { services, device }) => {
    const { auth, links, network } = services;
    dispatch(phoneIdentified(device.id));
    if (!auth) {
        return;
    }
    const catchUp = (sync: AppThunk) => async () => {
        await Promise.all([dispatch(sync), dispatch(checkStore)]);
    };
    const runIf = (holds: (state: RootState) => boolean, job: AppThunk) => async () => {
        if (holds(getState())) {
            await dispatch(job);
        }
    };
    const leave = () => dispatch(leaveDeletedAccount(selectAccount(getState())?.id));
    const follow = (url: string) => (isSignInLink(url) ? dispatch(openSignInLink(url)) : undefined);

    dispatch(whenDispatched(cameToForeground, catchUp(setInUse(true))));
    dispatch(whenDispatched(wentToBackground, setInUse(false)));
    dispatch(whenChanged([selectDeleted], runIf(selectDeleted, leave)));
    dispatch(whenChanged([selectLastSyncedAt], runIf(selectPurchaseAwaitsServer, checkStore)));
    network.onReconnect(catchUp(syncNow));

    if (selectAccount(getState())) {
        setTimeout(catchUp(setInUse(true)), AFTER_FIRST_SCREEN);
    } else {
        // The iOS keychain outlives the app, so it may hold the login of an earlier install.
        void dispatch(forgetLogin);
    }
    links.subscribe(follow);
    dispatch(addListener({ actionCreator: launchedByLink, effect: ({ payload }) => follow(payload) }));
};
