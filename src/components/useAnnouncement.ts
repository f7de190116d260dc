import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new non-empty `text` to the screen reader. `aria-live` is ignored on iOS and by `Text`. */
export const useAnnouncement = (text: string | null | false | undefined): void =>
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
