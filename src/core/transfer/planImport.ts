import { isSetting, type Setting } from '../account/ownRecords';
import { NEVER_EDITED } from '../records/defaults';
import { edited, mergeRecord, recordKey, sameRecord } from '../records/merge';
import type { RecordOf, SyncedRecord } from '../records/types';
import { LIMITS } from '../records/vocabulary';
import { clamped } from '../sync/travel';

type Entry = RecordOf<'event' | 'slip' | 'rule'>;

export const SKIP_REASONS = ['alreadyHere', 'deleted', 'future', 'listFull', 'deviceBound'] as const;

type SkipReason = (typeof SKIP_REASONS)[number];

export interface ImportPlan {
    added: Entry[];
    /** Events and slips that are here, and that the file shows as deleted. */
    removed: Entry[];
    /** Deletions of what is not here. Keeping them stops an older file from bringing it back. */
    markers: Entry[];
    /** Those that differ from the phone's. They replace something, so the person chooses. */
    settings: Setting[];
    /** The phone already holds some of this history, so its settings are probably the later ones. */
    overlaps: boolean;
    skipped: Record<SkipReason, number>;
}

const timeOf = (record: SyncedRecord): number => {
    switch (record.type) {
        case 'event':
            return record.startedAt;
        case 'slip':
            return record.occurredAt;
        case 'profile':
            return record.quitStartAt;
        default:
            return 0;
    }
};

const byKey = (records: readonly SyncedRecord[]) =>
    records.reduce(
        (map, record) => map.set(recordKey(record), mergeRecord(map.get(recordKey(record)), record)),
        new Map<string, SyncedRecord>(),
    );

export const planImport = (
    inFile: readonly SyncedRecord[],
    onPhone: readonly SyncedRecord[],
    now: number,
): ImportPlan => {
    const held = byKey(onPhone);
    const hidesSites = onPhone.some(record => record.type === 'preferences' && !record.recordSiteNames);
    let roomForRules = LIMITS.rules - onPhone.filter(record => record.type === 'rule' && !record.deleted).length;
    const skipped = { alreadyHere: 0, deleted: 0, future: 0, listFull: 0, deviceBound: 0 };
    const plan: ImportPlan = { added: [], removed: [], markers: [], settings: [], overlaps: false, skipped };

    const placeSetting = (setting: Setting, ours?: Setting): SkipReason | void => {
        const candidate = { ...setting, updatedAt: ours?.updatedAt ?? NEVER_EDITED };
        if (ours && sameRecord(ours, candidate)) {
            return 'alreadyHere';
        }
        plan.settings.push(edited(candidate, {}, now));
    };

    const placeKnown = (entry: Entry, ours: Entry): SkipReason | void => {
        plan.overlaps ||= entry.type !== 'rule';
        if (ours.deleted) {
            return 'deleted';
        }
        // A rule can be added again, so the phone's list is the one that counts.
        if (!entry.deleted || entry.type === 'rule') {
            return 'alreadyHere';
        }
        plan.removed.push(entry);
    };

    const placeNew = (entry: Entry): SkipReason | void => {
        if (entry.deleted) {
            plan.markers.push(entry);
            return 'deleted';
        }
        if (entry.type === 'rule' && --roomForRules < 0) {
            return 'listFull';
        }
        plan.added.push(entry.type === 'event' && hidesSites ? { ...entry, triggerDomain: null } : entry);
    };

    const place = (record: SyncedRecord, ours?: SyncedRecord): SkipReason | void => {
        if (record.type === 'device' || record.type === 'suggestion') {
            return 'deviceBound';
        }
        if (timeOf(record) > now) {
            return 'future';
        }
        if (isSetting(record)) {
            return placeSetting(record, ours as Setting | undefined);
        }
        return ours ? placeKnown(record, ours as Entry) : placeNew(record);
    };

    byKey(inFile).forEach((record, key) => {
        const reason = place(clamped(record, now), held.get(key));
        if (reason) {
            skipped[reason] += 1;
        }
    });
    return plan;
};

export const recordsToImport = (plan: ImportPlan, withSettings: boolean): SyncedRecord[] => [
    ...plan.added,
    ...plan.removed,
    ...plan.markers,
    ...(withSettings ? plan.settings : []),
];
