import { applyChanges, type Change, type Lookup } from '../../core/protection/changes';
import {
    afterRequest,
    decideChanges,
    decideRecords,
    dueChanges,
    stillStands,
    type Decision,
    type PendingChange,
} from '../../core/protection/coolingOff';
import { syncedRecordSchema } from '../../core/records/schemas';
import type { SyncedRecord } from '../../core/records/types';
import type { AppThunk } from '../types';
import { pendingChanges } from './state';

/** Resolves with the changes that cooling-off held back. */
type Request = AppThunk<Promise<PendingChange[]>>;

const carryOut =
    (decide: (get: Lookup, now: number) => Decision, requested: readonly Change[] = []): Request =>
    async (dispatch, _getState, { records }) => {
        let held: PendingChange[] = [];
        await records.transact(() => {
            const decision = decide(records.get, Date.now());
            held = decision.held;
            return decision.records.map(record => ({ record: syncedRecordSchema.parse(record), pending: true }));
        });
        await dispatch(
            pendingChanges.update(pending => {
                const next = afterRequest(pending, requested, held).filter(entry => stillStands(entry, records.get));
                return held.length === 0 && next.length === pending.length ? pending : next;
            }),
        );
        return held;
    };

export const requestChanges = (changes: readonly Change[]): Request =>
    carryOut((get, now) => decideChanges(changes, get, now), changes);

/** As the record store's `save`, except that whatever loosens protection waits for cooling-off. */
export const saveWithCoolingOff = (incoming: readonly SyncedRecord[]): Request =>
    carryOut((get, now) => decideRecords(incoming, get, now));

export const cancelPending = (changes: readonly Change[]): AppThunk =>
    pendingChanges.update(pending => afterRequest(pending, changes, []));

/** Makes each due change an ordinary edit, and forgets those that a later edit has overtaken. */
export const settlePending: Request = (dispatch, getState) =>
    dispatch(
        carryOut((get, now) => ({
            records: applyChanges(dueChanges(getState().protection.pending, get, now), get, now),
            held: [],
        })),
    );
