import { recordKey } from '../records/merge';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { OwnedRecord, ReplyOf, Server, User } from './protocol';
import { openSyncState } from './syncState';

export type AccountSummary = Pick<ReplyOf<'pullChanges'>, 'hasRecords' | 'profile' | 'entitlement'>;

/** Moves no record either way, so the phone can ask before it merges. */
export const peekAccount = async (server: Server): Promise<AccountSummary> => {
    const { hasRecords, profile, entitlement } = await server.pullChanges({ cursor: null });
    return { hasRecords, profile, entitlement };
};

/** The account that this device's records belong to, or null if they were made signed out. */
export const accountOfRecords = async (storage: KeyValueStore): Promise<string | null> =>
    (await openSyncState(storage)).get().accountId;

/** All that the server holds of the account, deleted records included. */
export const downloadAccount = async (server: Server): Promise<{ user: User; records: OwnedRecord[] }> => {
    // A record that changes during the download comes again on a later page.
    const records = new Map<string, OwnedRecord>();
    for (let after = 0; ;) {
        const page = await server.exportData({ after });
        page.records.forEach(record => records.set(recordKey(record), record));
        if (page.next === null) {
            return { user: page.user, records: [...records.values()] };
        }
        after = page.next;
    }
};
