import { DEFAULT_REASON } from '../../src/core/records/defaults';
import type { SyncedRecord } from '../../src/core/records/types';

// A linked browser may be a shared laptop. `linkId` is its id, and null for the account's owner.

/** What the caller may see of a record: all, part or nothing. */
export const visibleTo = (linkId: string | null, record: SyncedRecord): SyncedRecord | null => {
    if (linkId === null) {
        return record;
    }
    switch (record.type) {
        case 'profile':
        case 'preferences':
        case 'style':
        case 'rule':
            return record;
        case 'event':
            return record.deviceId === linkId ? record : { ...record, triggerDomain: null };
        case 'slip':
            return { ...record, note: null };
        case 'reason':
            return record.shareWithBrowsers ? record : DEFAULT_REASON;
        case 'device':
            return record.id === linkId ? record : null;
        case 'suggestion':
            return null;
    }
};

/** A browser adds its own events, block rules and suggestions. It deletes nothing and loosens nothing. */
export const browserMayWrite = (linkId: string, offered: SyncedRecord, held?: SyncedRecord): boolean => {
    switch (offered.type) {
        case 'event':
            return !offered.deleted && (held?.type !== 'event' || held.deviceId === linkId);
        case 'rule':
            return !offered.deleted && offered.kind === 'block';
        case 'suggestion':
            return !offered.deleted;
        default:
            return false;
    }
};

/** Its events carry its own id, whatever they claim, and a rule that is already on either list stays as it is. */
export const asWrittenByBrowser = (linkId: string, offered: SyncedRecord, held?: SyncedRecord): SyncedRecord => {
    if (offered.type === 'event') {
        return { ...offered, deviceId: linkId };
    }
    return held?.type === 'rule' && !held.deleted ? held : offered;
};
