import type { InterruptionEvent, SlipEvent } from '../records/types';

export type HistoryEntry = InterruptionEvent | SlipEvent;

export const timeOfEntry = (entry: HistoryEntry): number =>
    entry.type === 'slip' ? entry.occurredAt : entry.startedAt;

export const newestFirst = (events: readonly InterruptionEvent[], slips: readonly SlipEvent[]): HistoryEntry[] =>
    [...events, ...slips].filter(entry => !entry.deleted).sort((a, b) => timeOfEntry(b) - timeOfEntry(a));
