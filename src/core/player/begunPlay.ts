import type { InterruptionEvent } from '../records/types';
import type { Outcome } from '../records/vocabulary';

/** What a host saves as a play starts. One that is still there after a kill or a closed tab ends as `abandoned`. */
export type BegunPlay = Pick<InterruptionEvent, 'id' | 'source' | 'triggerDomain' | 'style' | 'startedAt' | 'deviceId'>;

/** The event takes the play's id, so saving it twice still makes one event. */
export const eventOfPlay = (play: BegunPlay, outcome: Outcome, now: number): InterruptionEvent => ({
    type: 'event',
    id: play.id,
    source: play.source,
    triggerDomain: play.triggerDomain,
    style: play.style,
    outcome,
    startedAt: play.startedAt,
    // The wall clock may have been set back during the play.
    endedAt: Math.max(play.startedAt, now),
    deviceId: play.deviceId,
    deleted: false,
    updatedAt: now,
});
