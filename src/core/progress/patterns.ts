import { dayOf, weekdayOf, type CalendarDay } from '../days/calendarDay';
import { DAY, HOUR } from '../days/units';
import { toWallTime } from '../days/wallClock';
import type { InterruptionEvent } from '../records/types';
import { CONTENT_STYLES, type ContentStyle } from '../records/vocabulary';

/** Below these counts a chart would show chance rather than a habit. */
export const URGES_FOR_A_PATTERN = 10;
export const PLAYS_FOR_A_RATE = 5;

const TREND_WEEKS = 8;

export interface Patterns {
    urges: number;
    byHour: number[];
    /** Monday first. */
    byWeekday: number[];
    /** Seven-day spans, oldest first, the last ending today. Those before the first urge are left out. */
    weeks: { firstDay: CalendarDay; urges: number }[];
    styles: { style: ContentStyle; plays: number; resisted: number }[];
}

const zeros = (length: number) => new Array<number>(length).fill(0);

const tally = (counts: number[], index: number) => {
    const count = counts[index];
    if (count !== undefined) {
        counts[index] = count + 1;
    }
};

export const patternsOf = (events: readonly InterruptionEvent[], timeZone: string, today: CalendarDay): Patterns => {
    const live = events.filter(event => !event.deleted);
    const [byHour, byWeekday, byWeeksAgo] = [zeros(24), zeros(7), zeros(TREND_WEEKS)];
    let oldestWeek = 0;
    for (const { startedAt } of live) {
        const day = dayOf(startedAt, timeZone);
        const weeksAgo = Math.floor((today - day) / 7);
        tally(byHour, Math.floor((toWallTime(startedAt, timeZone) % DAY) / HOUR));
        tally(byWeekday, weekdayOf(day));
        tally(byWeeksAgo, weeksAgo);
        oldestWeek = Math.max(oldestWeek, weeksAgo);
    }
    return {
        urges: live.length,
        byHour,
        byWeekday,
        weeks: byWeeksAgo
            .slice(0, oldestWeek + 1)
            .map((urges, weeksAgo) => ({ firstDay: today - weeksAgo * 7 - 6, urges }))
            .reverse(),
        styles: CONTENT_STYLES.map(style => {
            const plays = live.filter(event => event.style === style);
            return { style, plays: plays.length, resisted: plays.filter(play => play.outcome === 'resisted').length };
        }),
    };
};

/** Where the busiest `width` neighbours of a circular series begin, so that a peak may span midnight. */
export const busiestStretch = (counts: readonly number[], width: number): number => {
    const twice = [...counts, ...counts];
    const sums = counts.map((_, start) => twice.slice(start, start + width).reduce((sum, count) => sum + count, 0));
    return sums.indexOf(Math.max(...sums));
};
