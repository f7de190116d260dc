import { recordKey, sameRecord } from '../records/merge';
import { RECORD_TYPES } from '../records/schemas';
import type { SyncedRecord } from '../records/types';
import type { Entry, RecordStore } from '../storage/recordStore';
import { isLinkRevocation } from './protocol';
import { clamped, mergeIntoAccount } from './travel';

// Each of these runs inside `store.transact` and returns the entries to write.

/** The account's version replaces ours, unless ours is still to be sent and will win when it is. */
export const afterPull = (store: RecordStore, pulled: readonly SyncedRecord[]): Entry[] =>
    pulled
        .filter(record => {
            const ours = store.entry(record.type, record.id);
            if (!ours) {
                return true;
            }
            // A later rename from another phone must not remove a revocation from the outbox.
            if (ours.pending && isLinkRevocation(ours.record)) {
                return false;
            }
            return ours.pending ? mergeIntoAccount(record, ours.record) === record : !sameRecord(ours.record, record);
        })
        .map(record => ({ record, pending: false }));

/**
 * Stamps from a fast clock take the server's time before they are first sent. Left to the server alone, a repeat of
 * the push would get a newer stamp and undo what another device did in between.
 */
export const withClampedOutbox = (store: RecordStore, serverTime: number): Entry[] =>
    store.pending().flatMap(ours => {
        const record = clamped(ours, serverTime);
        return record === ours ? [] : [{ record, pending: true }];
    });

/** All that the device holds, to be offered again. Devices report themselves. */
export const backInOutbox = (store: RecordStore): Entry[] =>
    RECORD_TYPES.filter(type => type !== 'device')
        .flatMap(type => store.all(type))
        .map(record => ({ record, pending: true }));

export const isUnchanged = (store: RecordStore, record: SyncedRecord): boolean =>
    store.entry(record.type, record.id)?.record === record;

/** Takes confirmed records out of the outbox. One that was edited while on its way stays in. */
export const afterPush = (
    store: RecordStore,
    confirmed: readonly SyncedRecord[],
    corrections: readonly SyncedRecord[],
): Entry[] => {
    const corrected = new Map(corrections.map(record => [recordKey(record), record]));
    return confirmed
        .filter(record => isUnchanged(store, record))
        .map(record => ({ record: corrected.get(recordKey(record)) ?? record, pending: false }));
};
