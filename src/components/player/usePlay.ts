import { useEffect, useReducer, type Dispatch } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { advance, sceneOf, startPlay, type Play, type PlayAction } from '../../core/player/machine';
import type { PlayPlan } from '../../core/player/plan';
import type { Tuning } from '../../core/records/types';

const TICK_MS = 100;
const BREATHING_TICK_MS = 33;

const readClock = (): number => Math.round(performance.now());

/** Runs the machine on the monotonic clock, and only while the app or tab is in front. */
export const usePlay = (plan: PlayPlan, tuning: Tuning): [Play, Dispatch<PlayAction>] => {
    const [play, dispatch] = useReducer(advance, startPlay(plan, tuning));
    const { kind } = sceneOf(play);
    const running = play.outcome === null && kind !== 'choice';
    const ticking = running && play.clock !== null;

    useEffect(() => {
        if (!running) {
            return;
        }
        const report = (status: AppStateStatus) =>
            dispatch({ type: status === 'background' || status === 'inactive' ? 'hidden' : 'shown', now: readClock() });
        const subscription = AppState.addEventListener('change', report);
        report(AppState.currentState);
        return () => {
            subscription.remove();
            dispatch({ type: 'hidden', now: readClock() });
        };
    }, [running]);

    useEffect(() => {
        if (!ticking) {
            return;
        }
        const tick = () => dispatch({ type: 'ticked', now: readClock() });
        const timer = setInterval(tick, kind === 'breathing' ? BREATHING_TICK_MS : TICK_MS);
        return () => clearInterval(timer);
    }, [ticking, kind]);

    return [play, dispatch];
};
