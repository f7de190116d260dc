import { useEffect, useEffectEvent, useState } from 'react';
import type { Outcome } from '../../core/records/vocabulary';

type SaveStatus = 'pending' | 'saved' | 'failed' | 'retrying';

/** Hands the outcome to the host once, and again each time the user retries after a failure. */
export const useSavedOutcome = (
    outcome: Outcome | null,
    save: (outcome: Outcome) => Promise<unknown>,
    onSaved: (outcome: Outcome) => void,
): { status: SaveStatus; retry: () => void } => {
    const [status, setStatus] = useState<SaveStatus>('pending');
    const attempt = useEffectEvent(async (chosen: Outcome) => {
        try {
            await save(chosen);
            setStatus('saved');
        } catch {
            setStatus('failed');
        }
    });
    const finish = useEffectEvent(onSaved);

    useEffect(() => {
        if (outcome === null || status === 'failed') {
            return;
        }
        if (status === 'saved') {
            finish(outcome);
        } else {
            void attempt(outcome);
        }
    }, [outcome, status]);

    return { status, retry: () => setStatus('retrying') };
};
