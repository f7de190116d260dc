import { useMemo } from 'react';
import { dayLedger } from '../core/progress/calendar';
import { pastRuns } from '../core/progress/runs';
import { streakAt } from '../core/progress/streak';
import { selectProfile, selectSlips } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useNow } from './useNow';

/** The streak, the runs before it and the state of each day, as they stand now. */
export const useDayProgress = () => {
    const profile = useAppSelector(selectProfile);
    const slips = useAppSelector(selectSlips);
    const now = useNow();
    const earlierRuns = useMemo(() => pastRuns(profile, slips), [profile, slips]);
    return {
        now,
        timeZone: profile.timezone,
        streak: streakAt(profile, slips, now),
        ledger: dayLedger(profile, slips, now),
        earlierRuns,
    };
};
