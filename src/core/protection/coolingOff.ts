import * as z from 'zod';
import { HOUR } from '../days/units';
import { mergeRecord, recordKey } from '../records/merge';
import { instantSchema } from '../records/schemas';
import type { SyncedRecord } from '../records/types';
import {
    applyChanges,
    changeKey,
    changeSchema,
    changesIn,
    currentValue,
    loosens,
    preferencesIn,
    strictness,
    type Change,
    type Lookup,
} from './changes';

export const pendingChangeSchema = z.object({
    change: changeSchema,
    /** How strict the thing was when the change was asked for. */
    from: z.int(),
    dueAt: instantSchema,
});

export type PendingChange = z.infer<typeof pendingChangeSchema>;

export interface Decision {
    /** To store now. */
    records: SyncedRecord[];
    held: PendingChange[];
}

const mustWait = (change: Change, get: Lookup): boolean =>
    preferencesIn(get).coolingOffHours > 0 && loosens(change, get);

const hold = (changes: readonly Change[], get: Lookup, now: number): PendingChange[] =>
    changes
        .filter(change => mustWait(change, get))
        .map(change => ({
            change,
            from: strictness(currentValue(change, get)),
            dueAt: now + preferencesIn(get).coolingOffHours * HOUR,
        }));

export const decideChanges = (changes: readonly Change[], get: Lookup, now: number): Decision => {
    const instant = changes.filter(change => !mustWait(change, get));
    return { records: applyChanges(instant, get, now), held: hold(changes, get, now) };
};

/** Merges whole records by the usual conflict rule, and holds back only the parts of the winners that loosen. */
export const decideRecords = (incoming: readonly SyncedRecord[], get: Lookup, now: number): Decision => {
    const merged = new Map<string, SyncedRecord>();
    for (const record of incoming) {
        const key = recordKey(record);
        merged.set(key, mergeRecord(merged.get(key) ?? get(record.type, record.id), record));
    }
    const winners = [...merged.values()].filter(record => record !== get(record.type, record.id));
    const held = hold(winners.flatMap(changesIn), get, now);
    const waitsWhole = (record: SyncedRecord) =>
        record.type === 'rule' && changesIn(record).some(change => mustWait(change, get));
    const asTheyWere = held.map(({ change }) => ({ ...change, value: currentValue(change, get) }) as Change);
    const storable = winners.filter(record => !waitsWhole(record));
    return { records: applyChanges(asTheyWere, get, now, storable), held };
};

/** A request replaces what was waiting for the same thing. The wait starts again only if it asks for more. */
export const afterRequest = (
    pending: readonly PendingChange[],
    requested: readonly Change[],
    held: readonly PendingChange[],
): PendingChange[] => {
    const earlier = new Map(pending.map(entry => [changeKey(entry.change), entry]));
    const next = new Map(earlier);
    requested.forEach(change => next.delete(changeKey(change)));
    for (const entry of held) {
        const key = changeKey(entry.change);
        const before = earlier.get(key);
        const asksNoMore = before && strictness(entry.change.value) >= strictness(before.change.value);
        next.set(key, asksNoMore ? { ...entry, dueAt: Math.min(before.dueAt, entry.dueAt) } : entry);
    }
    return [...next.values()];
};

/** False once the thing has been tightened, or is that loose already, on this device or another. */
export const stillStands = ({ change, from }: PendingChange, get: Lookup): boolean =>
    loosens(change, get) && strictness(currentValue(change, get)) <= from;

export const dueChanges = (pending: readonly PendingChange[], get: Lookup, now: number): Change[] =>
    pending.filter(entry => entry.dueAt <= now && stillStands(entry, get)).map(entry => entry.change);
