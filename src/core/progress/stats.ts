import { dayOf, startOfDay } from '../days/calendarDay';
import type { InterruptionEvent, SlipEvent } from '../records/types';
import type { Outcome } from '../records/vocabulary';
import { slipDay } from './calendar';

/** The assumed length of a session that did not happen. */
export const MINUTES_PER_URGE = 20;

export const STAT_RANGES = [7, 30, 'all'] as const;
export type StatRange = (typeof STAT_RANGES)[number];

export interface Stats {
    resisted: number;
    bypassed: number;
    slips: number;
    minutesSaved: number;
}

type CountedEvent = Pick<InterruptionEvent, 'outcome' | 'startedAt' | 'deleted'>;

export const countOutcome = (events: readonly CountedEvent[], outcome: Outcome, since = 0): number => {
    let count = 0;
    for (const event of events) {
        if (event.outcome === outcome && event.startedAt >= since && !event.deleted) {
            count++;
        }
    }
    return count;
};

/** The 7 and 30 day ranges are calendar days and include today. */
export const statsFor = (
    range: StatRange,
    history: { events: readonly CountedEvent[]; slips: readonly SlipEvent[] },
    timeZone: string,
    now: number,
): Stats => {
    const firstDay = range === 'all' ? -1 : dayOf(now, timeZone) - range + 1;
    const since = startOfDay(firstDay, timeZone);
    const resisted = countOutcome(history.events, 'resisted', since);
    return {
        resisted,
        bypassed: countOutcome(history.events, 'bypassed', since),
        slips: history.slips.filter(slip => !slip.deleted && slipDay(slip) >= firstDay).length,
        minutesSaved: resisted * MINUTES_PER_URGE,
    };
};
