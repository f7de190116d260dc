import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over the system's Back while the screen is on top. Without a handler, Back does what it always does. */
export const useAndroidBack = (onBack: (() => void) | undefined): void =>
    useFocusEffect(
        useCallback(() => {
            if (!onBack || Platform.OS !== 'android') {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
