import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new non-empty `text` to the screen reader. `aria-live` is ignored on iOS and by `Text`. */
export const useAnnouncement = (text: string | null | false | undefined): void =>
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);

/** Announces `text` on iOS only. Use it inside an `aria-live` view, which Android and browsers already announce. */
export const useIosAnnouncement = (text: string): void => useAnnouncement(Platform.OS === 'ios' && text);
