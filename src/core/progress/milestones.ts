import { DAY, HOUR } from '../days/units';
import { fromWallTime, toWallTime } from '../days/wallClock';
import type { Run } from './runs';
import { dayCompletedAt, type Streak } from './streak';

const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365] as const;

const WAKING_HOURS = { from: 9 * HOUR, until: 21 * HOUR };

export interface Milestone {
    days: number;
    /** When the current streak reached it. */
    reachedAt: number | null;
    timesReachedBefore: number;
}

export const milestonesOf = (streak: Streak, earlier: readonly Run[], timeZone: string): Milestone[] =>
    MILESTONE_DAYS.map(days => ({
        days,
        reachedAt: streak.days >= days ? dayCompletedAt(streak.startedAt, days, timeZone) : null,
        timesReachedBefore: earlier.filter(run => run.days >= days).length,
    }));

/** Null once the last one is passed. `progress` runs from 0 at the streak's start to 1 at the milestone. */
export const nextMilestone = (streak: Streak): { days: number; progress: number } | null => {
    const days = MILESTONE_DAYS.find(milestone => milestone > streak.days);
    return days === undefined ? null : { days, progress: Math.min(1, (streak.days + streak.hours / 24) / days) };
};

const inWakingHours = (instant: number, timeZone: string): number => {
    const wallTime = toWallTime(instant, timeZone);
    const timeOfDay = wallTime % DAY;
    if (timeOfDay >= WAKING_HOURS.from && timeOfDay < WAKING_HOURS.until) {
        return instant;
    }
    const midnight = wallTime - timeOfDay + (timeOfDay < WAKING_HOURS.from ? 0 : DAY);
    return fromWallTime(midnight + WAKING_HOURS.from, timeZone);
};

/** Days tick in the account's zone, but night is wherever the phone is. */
export const milestoneReminders = (
    streakStartedAt: number,
    zones: { account: string; device: string },
    now: number,
): { days: number; at: number }[] =>
    MILESTONE_DAYS.map(days => ({
        days,
        at: inWakingHours(dayCompletedAt(streakStartedAt, days, zones.account), zones.device),
    })).filter(({ at }) => at > now);
