import { useState } from 'react';

/** Runs one request to the background at a time, and says whether the last one failed. */
export const useRequest = () => {
    const [step, setStep] = useState<'idle' | 'busy' | 'failed'>('idle');
    const run = (request: () => Promise<unknown>) => {
        if (step !== 'busy') {
            setStep('busy');
            request().then(
                () => setStep('idle'),
                () => setStep('failed'),
            );
        }
    };
    return { run, busy: step === 'busy', failed: step === 'failed' };
};
