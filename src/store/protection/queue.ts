import { QUEUE_VERSION, queueEntrySchema, type Layer, type QueueEntry } from '../../core/native/queue';
import type { SyncedRecord } from '../../core/records/types';
import { selectPreferences } from '../selectors';
import type { AppThunk } from '../types';
import { protectionNotes } from './state';

export const noteTestResult = (layer: Layer, passedAt: number | null): AppThunk =>
    protectionNotes.update(notes => ({ ...notes, passedTestAt: { ...notes.passedTestAt, [layer]: passedAt } }));

const parsed = (json: string): { version?: unknown } => {
    try {
        return Object(JSON.parse(json));
    } catch {
        return {};
    }
};

const recordsOf = (entry: QueueEntry, recordSiteNames: boolean): SyncedRecord[] => {
    switch (entry.kind) {
        case 'event':
            return [recordSiteNames ? entry.event : { ...entry.event, triggerDomain: null }];
        case 'suggestion':
            return [{ type: 'suggestion', id: entry.domain, deleted: false, updatedAt: entry.at }];
        case 'check':
            return [];
    }
};

/** Rejects, leaving the queue as it was, if it cannot store. A broken entry is dropped; a later version's stays. */
export const drainQueue: AppThunk = async (dispatch, getState, { services: { protection }, records }) => {
    const items = (await protection.readQueue())
        .map(({ id, json }) => ({ id, entry: parsed(json) }))
        .filter(({ entry }) => !(Number(entry.version) > QUEUE_VERSION));
    if (items.length === 0) {
        return;
    }
    const entries = items.flatMap(({ entry }) => queueEntrySchema.safeParse(entry).data ?? []);
    const { recordSiteNames } = selectPreferences(getState());
    await records.save(entries.flatMap(entry => recordsOf(entry, recordSiteNames)));
    for (const { layer, at } of entries.filter(entry => entry.kind === 'check').sort((a, b) => a.at - b.at)) {
        await dispatch(noteTestResult(layer, at));
    }
    await protection.acknowledge(items.map(item => item.id));
};
