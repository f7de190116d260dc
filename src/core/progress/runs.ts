import { wholeDaysBetween, type SlipTime, type Streak, type StreakOrigin } from './streak';

export interface Run {
    startedAt: number;
    endedAt: number;
    days: number;
}

/** The runs that a slip ended, newest first. One that did not last a day is not a run. */
export const pastRuns = ({ quitStartAt, timezone }: StreakOrigin, slips: readonly SlipTime[]): Run[] =>
    slips
        .filter(slip => !slip.deleted && slip.occurredAt > quitStartAt)
        .map(slip => slip.occurredAt)
        .sort((a, b) => b - a)
        .map((endedAt, index, ends) => {
            const startedAt = ends[index + 1] ?? quitStartAt;
            return { startedAt, endedAt, days: wholeDaysBetween(startedAt, endedAt, timezone) };
        })
        .filter(run => run.days > 0);

export const bestRunDays = (streak: Streak, earlier: readonly Run[]): number =>
    earlier.reduce((best, run) => Math.max(best, run.days), streak.days);
