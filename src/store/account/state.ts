import { combineReducers, createAction, type Reducer } from '@reduxjs/toolkit';
import * as z from 'zod';
import { accountSchema } from '../../core/account/account';
import type { SignInProblem } from '../../core/account/signIn';
import { NO_ENTITLEMENT } from '../../core/entitlement';
import { entitlementSchema } from '../../core/records/schemas';
import { CALLS } from '../../core/sync/protocol';
import type { SyncStatus } from '../../core/sync/types';
import { createStoredSlice } from '../createStoredSlice';

/** `merge`: records made signed out meet an account that has its own. `switch`: they are another account's. */
export type Question = 'merge' | 'switch';

export type SignInStep =
    | { name: 'idle' | 'working' | 'saving' | 'done' }
    | { name: 'failed'; problem: SignInProblem | 'storage' }
    | { name: 'needsEmail'; link: string; wrongEmail: string | null }
    | { name: 'asking'; question: Question; email: string | null };

export const storedEntitlement = createStoredSlice('entitlement', entitlementSchema, NO_ENTITLEMENT);

/** This, and not Firebase, says who is signed in. So a launch needs no network, and a reinstall starts signed out. */
export const storedLogin = createStoredSlice(
    'login',
    z.object({ account: accountSchema.nullable(), linkSentTo: z.string().nullable() }),
    { account: null, linkSentTo: null },
);

export const storedPurchase = createStoredSlice(
    'purchase',
    z.object({
        /** The store's latest word. */
        latest: entitlementSchema.extend({ receipt: CALLS.verifyPurchase.request }).nullable(),
        awaitsServer: z.boolean(),
    }),
    { latest: null, awaitsServer: false },
);

export const signInMoved = createAction<SignInStep>('account/signInMoved');
export const syncChanged = createAction<SyncStatus>('account/syncChanged');
export const phoneIdentified = createAction<string>('account/phoneIdentified');

export const NOT_SYNCING: SyncStatus = {
    syncing: false,
    lastSyncedAt: null,
    waiting: 0,
    refused: [],
    error: null,
    ended: null,
};

const latestOf =
    <Value>(creator: { type: string }, initial: Value): Reducer<Value> =>
    (state = initial, action) =>
        action.type === creator.type ? (action.payload as Value) : state;

export const accountSlices = [storedEntitlement, storedLogin, storedPurchase];

export const accountReducer = combineReducers({
    entitlement: storedEntitlement.reducer,
    login: storedLogin.reducer,
    purchase: storedPurchase.reducer,
    signIn: latestOf<SignInStep>(signInMoved, { name: 'idle' }),
    sync: latestOf(syncChanged, NOT_SYNCING),
    phoneId: latestOf(phoneIdentified, ''),
});
