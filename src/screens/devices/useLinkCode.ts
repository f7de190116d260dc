import { useCallback, useEffect, useState } from 'react';
import { SECOND } from '../../core/days/units';
import { failedWith } from '../../core/sync/failures';
import { SYNC_LIMITS } from '../../core/sync/protocol';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { accountServer, syncNow } from '../../store/account/sync';

const EXPLAINED = ['unreachable', 'unauthenticated', 'pro-required', 'too-many-links'] as const;
const LOOK_FOR_BROWSER_EVERY = 4 * SECOND;

type NoCode = { state: 'making' } | { state: 'failed'; problem: (typeof EXPLAINED)[number] | 'expired' | 'other' };
type Code<Timing> = { state: 'ready'; code: string } & Timing;

/** A code from the server, and a function that makes another. While one is live, sync runs often. */
export const useLinkCode = (): [NoCode | Code<{ secondsLeft: number }>, () => void] => {
    const dispatch = useAppDispatch();
    const now = useNow(SECOND);
    const [made, setMade] = useState<NoCode | Code<{ askedAt: number }>>({ state: 'making' });

    const make = useCallback(() => {
        // Counted from here, since the phone's clock may not agree with the server's.
        const askedAt = Date.now();
        setMade({ state: 'making' });
        dispatch(accountServer)
            .createLinkCode({})
            .then(
                ({ code }) => setMade({ state: 'ready', code, askedAt }),
                error =>
                    setMade({ state: 'failed', problem: EXPLAINED.find(known => failedWith(error, known)) ?? 'other' }),
            );
    }, [dispatch]);
    useEffect(make, [make]);

    const left = made.state === 'ready' ? SYNC_LIMITS.linkCodeLifetime - Math.max(0, now - made.askedAt) : 0;
    const isLive = left > 0;
    useEffect(() => {
        const timer = isLive ? setInterval(() => dispatch(syncNow), LOOK_FOR_BROWSER_EVERY) : undefined;
        return () => clearInterval(timer);
    }, [isLive, dispatch]);

    if (made.state !== 'ready') {
        return [made, make];
    }
    return [
        isLive ? { ...made, secondsLeft: Math.ceil(left / SECOND) } : { state: 'failed', problem: 'expired' },
        make,
    ];
};
