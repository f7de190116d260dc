import { isOwnWork } from '../../core/account/ownRecords';
import type { Entitlement } from '../../core/records/types';
import { ServerError } from '../../core/sync/failures';
import type { Server } from '../../core/sync/protocol';
import { startSyncScheduler, type SyncScheduler } from '../../core/sync/scheduler';
import { openSyncClient } from '../../core/sync/syncClient';
import type { SyncClient } from '../../core/sync/types';
import type { AppThunk, StoreContext } from '../types';
import { selectAccount } from './selectors';
import { NOT_SYNCING, storedEntitlement, syncChanged } from './state';

interface Running {
    client: SyncClient;
    scheduler: SyncScheduler;
}

const running = new WeakMap<StoreContext, Promise<Running>>();
const contextsSigningOut = new WeakSet<StoreContext>();

/** Throws when signed out. */
export const accountServer: AppThunk<Server> = (_dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    if (!account || !services.auth) {
        throw new ServerError('unauthenticated');
    }
    return services.auth.serverFor(account.id);
};

const open =
    (accountId: string): AppThunk<Promise<Running>> =>
    async (dispatch, _getState, { services, records }) => {
        const client = await openSyncClient({
            accountId,
            server: dispatch(accountServer),
            storage: services.storage,
            store: records,
            now: () => Date.now(),
            saveEntitlement: entitlement => dispatch(storedEntitlement.update(() => entitlement)),
        });
        dispatch(syncChanged(client.status()));
        client.subscribe(status => dispatch(syncChanged(status)));
        return { client, scheduler: startSyncScheduler({ client, timers: globalThis, random: Math.random }) };
    };

/** Null when signed out. */
const ensureRunning: AppThunk<Promise<Running | null>> = async (dispatch, getState, context) => {
    const account = selectAccount(getState());
    if (!account) {
        return null;
    }
    const opening = running.get(context) ?? dispatch(open(account.id));
    running.set(context, opening);
    return opening;
};

/** Lets sync start afresh. */
export const releaseSync: AppThunk<void> = (_dispatch, _getState, context) => {
    running.delete(context);
    contextsSigningOut.delete(context);
};

/** Never rejects: failures are in the status. */
const withScheduler =
    (job: (scheduler: SyncScheduler) => unknown): AppThunk =>
    async dispatch => {
        await dispatch(ensureRunning).then(
            sync => sync && job(sync.scheduler),
            () => {
                dispatch(releaseSync);
                dispatch(syncChanged({ ...NOT_SYNCING, error: 'storage' }));
            },
        );
    };

export const syncNow = withScheduler(scheduler => scheduler.syncNow());
export const setInUse = (inUse: boolean) => withScheduler(scheduler => scheduler.setInUse(inUse));

/** Writes through the sync client, which orders the write against pulls and rejects it once a sign-out has started. */
export const saveVerifiedEntitlement =
    (entitlement: Entitlement): AppThunk =>
    async dispatch => {
        const sync = await dispatch(ensureRunning);
        await sync?.client.saveVerifiedEntitlement(entitlement);
    };

/** Stops sync until it is released, and clears the records, the cursor and whose they were. */
export const eraseSynced: AppThunk = async (dispatch, _getState, context) => {
    contextsSigningOut.add(context);
    const sync = await dispatch(ensureRunning);
    sync?.scheduler.stop();
    await sync?.client.erase();
    dispatch(syncChanged(NOT_SYNCING));
};

/** True between `eraseSynced` and `releaseSync`. The login is cleared last, so it cannot indicate this state. */
export const isSigningOut: AppThunk<boolean> = (_dispatch, _getState, context) => contextsSigningOut.has(context);

/** How many of the person's changes exist only on this phone. */
export const countUnsynced: AppThunk<number> = (_dispatch, _getState, { records }) =>
    records.pending().filter(record => isOwnWork(record, Date.now())).length;
