import { MINUTE, SECOND } from '../days/units';
import type { Tuning } from '../records/types';
import type { Outcome } from '../records/vocabulary';
import type { ContentItem } from './content';
import type { PlayPlan } from './plan';

/** All spans are in milliseconds of visible time since the play began. */
export interface Play {
    plan: PlayPlan;
    itemsEnd: number;
    unlocksAt: number;
    watched: number;
    /** The monotonic clock's last reading, or null while the player is out of sight. */
    clock: number | null;
    failedIds: string[];
    extraMinuteFrom: number | null;
    outcome: Outcome | null;
}

export type PlayAction =
    | { type: 'shown' | 'ticked' | 'hidden'; now: number }
    | { type: 'mediaFailed'; itemId: string }
    | { type: 'minuteAdded' }
    | { type: 'chose'; outcome: Outcome };

export type Scene =
    | { kind: 'item'; item: ContentItem }
    | { kind: 'breathing'; elapsed: number; secondsLeft: number }
    | { kind: 'choice' };

export const startPlay = (plan: PlayPlan, tuning: Pick<Tuning, 'durationSec' | 'openAnywayDelaySec'>): Play => ({
    plan,
    itemsEnd: tuning.durationSec * SECOND,
    unlocksAt: tuning.openAnywayDelaySec * SECOND,
    watched: 0,
    clock: null,
    failedIds: [],
    extraMinuteFrom: null,
    outcome: null,
});

const secondsUntil = (play: Play, moment: number): number => Math.max(0, Math.ceil((moment - play.watched) / SECOND));

/** Zero once "I'm good" and "Open anyway" work. */
export const secondsLocked = (play: Play): number => secondsUntil(play, play.unlocksAt);

/** How far through its items the play is, from 0 to 1. */
export const progressOf = (play: Play): number => Math.min(1, play.watched / play.itemsEnd);

const breathing = (play: Play, from: number, until: number): Scene =>
    play.watched < until
        ? { kind: 'breathing', elapsed: play.watched - from, secondsLeft: secondsUntil(play, until) }
        : { kind: 'choice' };

export const sceneOf = (play: Play): Scene => {
    const { plan, itemsEnd, unlocksAt, watched, failedIds, extraMinuteFrom } = play;
    if (extraMinuteFrom !== null) {
        return breathing(play, extraMinuteFrom, extraMinuteFrom + MINUTE);
    }

    const count = plan.items.length;
    const position = Math.floor((watched * count) / itemsEnd);
    const planned = plan.items[position];
    if (!planned) {
        return breathing(play, count === 0 ? 0 : itemsEnd, Math.max(itemsEnd, unlocksAt));
    }

    const item = failedIds.includes(planned.id) ? plan.spares[failedIds.indexOf(planned.id)] : planned;
    return item
        ? { kind: 'item', item }
        : breathing(play, (position * itemsEnd) / count, ((position + 1) * itemsEnd) / count);
};

const watchUntil = (play: Play, now: number): Play =>
    play.clock === null ? play : { ...play, watched: play.watched + now - play.clock, clock: now };

export const advance = (play: Play, action: PlayAction): Play => {
    if (play.outcome !== null) {
        return play;
    }
    switch (action.type) {
        case 'shown':
            return { ...watchUntil(play, action.now), clock: action.now };
        case 'ticked':
            return watchUntil(play, action.now);
        case 'hidden':
            return { ...watchUntil(play, action.now), clock: null };
        case 'mediaFailed':
            return { ...play, failedIds: [...new Set(play.failedIds).add(action.itemId)] };
        case 'minuteAdded':
            return sceneOf(play).kind === 'choice' ? { ...play, extraMinuteFrom: play.watched } : play;
        case 'chose':
            return action.outcome === 'abandoned' || secondsLocked(play) === 0
                ? { ...play, outcome: action.outcome }
                : play;
    }
};
