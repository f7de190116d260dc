import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the system asks for reduced motion. True until it answers, so that nothing moves unasked. */
export const useStillness = (): boolean => {
    const [still, setStill] = useState(true);
    useEffect(() => {
        void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    }, []);
    return still;
};
