import { memoryStorage } from '../../dev/memoryStorage';
import { RECORD_TYPES } from '../../src/core/records/schemas';
import { recordKey } from '../../src/core/records/merge';
import { openRecordStore } from '../../src/core/storage/recordStore';
import { openSyncClient } from '../../src/core/sync/syncClient';

export const byKey = records => Object.fromEntries(records.map(record => [recordKey(record), record]));

/** The real record store and sync client. Opening the same `storage` again is a restart. */
export const openDevice = async ({ storage = memoryStorage(), accountId = 'owner', ...options }) => {
    const store = await openRecordStore(storage);
    const entitlements = [];
    const saveEntitlement = entitlement => entitlements.push(entitlement);
    const client = await openSyncClient({ accountId, storage, store, now: Date.now, saveEntitlement, ...options });
    const records = () => RECORD_TYPES.flatMap(type => store.all(type));
    return { storage, store, client, entitlements, records, sync: client.sync, save: (...saved) => store.save(saved) };
};
