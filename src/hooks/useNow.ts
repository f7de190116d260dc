import { useEffect, useState } from 'react';
import { SECOND } from '../core/days/units';
import { useOnForeground } from './useOnForeground';

/** The time, fresh enough that days and hours roll over while a screen is open. */
export const useNow = (everyMs = 10 * SECOND): number => {
    const [now, setNow] = useState(Date.now);
    useOnForeground(() => setNow(Date.now()));
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);
    return now;
};
