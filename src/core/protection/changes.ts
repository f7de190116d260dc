import * as z from 'zod';
import { DEFAULT_PREFERENCES, DEFAULT_STYLES } from '../records/defaults';
import { edited, recordKey } from '../records/merge';
import { domainSchema, preferencesSchema, tuningSchema } from '../records/schemas';
import type { BlockRule, RecordOf, RecordType, SyncedRecord } from '../records/types';
import { RULE_KINDS, SLOTS, type RuleKind, type Slot } from '../records/vocabulary';

/** A new value for one of the things that decide how strict protection is. A rule's null takes it off the list. */
export const changeSchema = z.discriminatedUnion('subject', [
    z.object({ subject: z.literal('rule'), domain: domainSchema, value: z.enum(RULE_KINDS).nullable() }),
    z.object({ subject: z.literal('delay'), slot: z.enum(SLOTS), value: tuningSchema.shape.openAnywayDelaySec }),
    z.object({ subject: z.enum(['categoryOn', 'safeSearch']), value: z.boolean() }),
    z.object({ subject: z.literal('coolingOffHours'), value: preferencesSchema.shape.coolingOffHours }),
]);

export type Change = z.infer<typeof changeSchema>;
export type Lookup = <Type extends RecordType>(type: Type, id: string) => RecordOf<Type> | undefined;

export const ruleChange = (domain: string, value: RuleKind | null): Change => ({ subject: 'rule', domain, value });

/** The same for any two changes to the same thing. */
export const changeKey = (change: Change): string => {
    switch (change.subject) {
        case 'rule':
            return `rule:${change.domain}`;
        case 'delay':
            return `delay:${change.slot}`;
        default:
            return change.subject;
    }
};

const RULE_STRICTNESS = { allow: -1, block: 1 };

export const strictness = (value: Change['value']): number =>
    typeof value === 'string' ? RULE_STRICTNESS[value] : Number(value);

export const preferencesIn = (get: Lookup) => get('preferences', 'preferences') ?? DEFAULT_PREFERENCES;
const styleIn = (get: Lookup, slot: Slot) => get('style', slot) ?? DEFAULT_STYLES[slot];
const kindOf = (rule: BlockRule | undefined) => (rule && !rule.deleted ? rule.kind : null);

/** What the change would replace. */
export const currentValue = (change: Change, get: Lookup): Change['value'] => {
    switch (change.subject) {
        case 'rule':
            return kindOf(get('rule', change.domain));
        case 'delay':
            return styleIn(get, change.slot).openAnywayDelaySec;
        default:
            return preferencesIn(get)[change.subject];
    }
};

export const loosens = (change: Change, get: Lookup): boolean =>
    strictness(change.value) < strictness(currentValue(change, get));

/** What storing this record would set. */
export const changesIn = (record: SyncedRecord): Change[] => {
    switch (record.type) {
        case 'rule':
            return [ruleChange(record.domain, kindOf(record))];
        case 'style':
            return [{ subject: 'delay', slot: record.slot, value: record.openAnywayDelaySec }];
        case 'preferences':
            return [
                { subject: 'categoryOn', value: record.categoryOn },
                { subject: 'safeSearch', value: record.safeSearch },
                { subject: 'coolingOffHours', value: record.coolingOffHours },
            ];
        default:
            return [];
    }
};

const recordAfter = (change: Change, get: Lookup, now: number): SyncedRecord => {
    switch (change.subject) {
        case 'rule': {
            const { domain, value } = change;
            const fields = value ? { kind: value, createdAt: now, deleted: false } : { deleted: true };
            const unlisted = { id: domain, domain, createdAt: now, deleted: true, updatedAt: 0 };
            return edited<BlockRule>(get('rule', domain) ?? { type: 'rule', kind: 'block', ...unlisted }, fields, now);
        }
        case 'delay':
            return edited(styleIn(get, change.slot), { openAnywayDelaySec: change.value }, now);
        default:
            return edited(preferencesIn(get), { [change.subject]: change.value }, now);
    }
};

/** The records to store: `base`, with the changes made on top of it and of what is stored already. */
export const applyChanges = (
    changes: readonly Change[],
    get: Lookup,
    now: number,
    base: readonly SyncedRecord[] = [],
): SyncedRecord[] => {
    const written = new Map(base.map(record => [recordKey(record), record]));
    const latest: Lookup = (type, id) =>
        (written.get(recordKey({ type, id })) as RecordOf<typeof type>) ?? get(type, id);
    for (const change of changes) {
        if (change.value !== currentValue(change, latest)) {
            const record = recordAfter(change, latest, now);
            written.set(recordKey(record), record);
        }
    }
    return [...written.values()];
};
