import { dayOf, startOfDay, type CalendarDay } from '../days/calendarDay';
import { DAY, HOUR } from '../days/units';
import { fromWallTime, toWallTime } from '../days/wallClock';
import type { Profile, SlipEvent } from '../records/types';

export type StreakOrigin = Pick<Profile, 'quitStartAt' | 'timezone'>;
export type SlipTime = Pick<SlipEvent, 'occurredAt' | 'deleted'>;

export interface Streak {
    startedAt: number;
    days: number;
    /** Whole hours into the current day. */
    hours: number;
}

/** When a run completes its nth day: at the start's clock time, however long daylight saving made the days. */
export const dayCompletedAt = (startedAt: number, days: number, timeZone: string): number =>
    days === 0 ? startedAt : fromWallTime(toWallTime(startedAt, timeZone) + days * DAY, timeZone);

export const wholeDaysBetween = (from: number, to: number, timeZone: string): number => {
    let days = Math.max(0, Math.floor((to - from) / DAY) + 1);
    while (days > 0 && dayCompletedAt(from, days, timeZone) > to) {
        days--;
    }
    return days;
};

export const streakStart = ({ quitStartAt }: StreakOrigin, slips: readonly SlipTime[]): number =>
    slips.reduce((latest, slip) => (slip.deleted ? latest : Math.max(latest, slip.occurredAt)), quitStartAt);

export const streakAt = (origin: StreakOrigin, slips: readonly SlipTime[], now: number): Streak => {
    const startedAt = streakStart(origin, slips);
    const days = wholeDaysBetween(startedAt, now, origin.timezone);
    const hours = Math.max(0, Math.floor((now - dayCompletedAt(startedAt, days, origin.timezone)) / HOUR));
    return { startedAt, days, hours };
};

/** The next times at which the streak gains a day. */
export const comingRollovers = ({ startedAt, days }: Streak, timeZone: string, count: number): number[] =>
    Array.from({ length: count }, (_, index) => dayCompletedAt(startedAt, days + index + 1, timeZone));

/** Today means now and an earlier date means its midnight. A future date gives null. */
export const quitStartFor = (day: CalendarDay, timeZone: string, now: number): number | null => {
    const today = dayOf(now, timeZone);
    if (day > today) {
        return null;
    }
    return day === today ? now : startOfDay(day, timeZone);
};
