import * as z from 'zod';
import { eventOfPlay, type BegunPlay } from '../core/player/begunPlay';
import { markShown } from '../core/player/plan';
import { begunPlaySchema, rotationSchema } from '../core/player/schemas';
import type { Outcome } from '../core/records/vocabulary';
import { createStoredSlice } from './createStoredSlice';
import type { AppThunk } from './types';

export const plays = createStoredSlice(
    'plays',
    z.object({ rotation: rotationSchema, begun: z.array(begunPlaySchema) }),
    {
        rotation: [],
        begun: [],
    },
);

// These notes only help later, so a full disk must not get in the way of the play. Saving its outcome reports it.
const note =
    (change: Parameters<typeof plays.update>[0]): AppThunk =>
    dispatch =>
        dispatch(plays.update(change)).catch(() => undefined);

export const beginPlay = (play: BegunPlay) => note(state => ({ ...state, begun: [...state.begun, play] }));

export const noteItemShown = (itemId: string) =>
    note(state => ({ ...state, rotation: markShown(state.rotation, itemId) }));

/** The first outcome to be stored stands, because an event never changes. */
export const endPlay =
    (play: BegunPlay, outcome: Outcome, endedAt: number): AppThunk =>
    async (dispatch, _getState, { records }) => {
        await records.save([eventOfPlay(play, outcome, endedAt)]);
        void dispatch(note(state => ({ ...state, begun: state.begun.filter(({ id }) => id !== play.id) })));
    };

/** Plays that the app was killed during. Any that cannot be stored now wait for the next start. */
export const abandonKilledPlays: AppThunk = async (dispatch, getState) => {
    await Promise.allSettled(getState().plays.begun.map(play => dispatch(endPlay(play, 'abandoned', play.startedAt))));
};
