import type { InterruptionEvent, SlipEvent, SyncedRecord } from './types';

type HistoryRecord = InterruptionEvent | SlipEvent;

export const recordKey = ({ type, id }: Pick<SyncedRecord, 'type' | 'id'>): string => `${type}:${id}`;

const canonical = (record: SyncedRecord): string => JSON.stringify(record, Object.keys(record).sort());

export const sameRecord = (a: SyncedRecord, b: SyncedRecord): boolean => a === b || canonical(a) === canonical(b);

const isHistory = (record: SyncedRecord): record is HistoryRecord => record.type === 'event' || record.type === 'slip';

/** An edit outranks the version it replaces even when the clock has been moved back. */
export const edited = <R extends SyncedRecord>(record: R, changes: Partial<R>, now: number): R => ({
    ...record,
    ...changes,
    updatedAt: Math.max(now, record.updatedAt + 1),
});

/** A deleted event or slip keeps no site and no note. */
export const scrubbed = <R extends SyncedRecord>(record: R): R => {
    if (record.type === 'event' && record.deleted && record.triggerDomain !== null) {
        return { ...record, triggerDomain: null };
    }
    return record.type === 'slip' && record.deleted && record.note !== null ? { ...record, note: null } : record;
};

const replaces = (incoming: SyncedRecord, current: SyncedRecord): boolean => {
    if (isHistory(incoming) && isHistory(current) && incoming.deleted !== current.deleted) {
        return incoming.deleted;
    }
    if (current.type === 'event' && !current.deleted) {
        return false;
    }
    return incoming.updatedAt === current.updatedAt
        ? canonical(incoming) > canonical(current)
        : incoming.updatedAt > current.updatedAt;
};

/**
 * The one conflict rule for phone, extension and server: deleting an event or slip always wins, an event's contents
 * never change, and otherwise the last write wins. Returns `current` itself when nothing changes.
 */
export const mergeRecord = <R extends SyncedRecord>(current: R | undefined, incoming: R): R => {
    const candidate = scrubbed(incoming);
    return !current || replaces(candidate, current) ? candidate : current;
};
