import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

const useOnAppState = (wanted: AppStateStatus, listener: () => void): void => {
    const notify = useEffectEvent(listener);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', state => state === wanted && notify());
        return () => subscription.remove();
    }, [wanted]);
};

export const useOnForeground = (listener: () => void): void => useOnAppState('active', listener);
export const useOnBackground = (listener: () => void): void => useOnAppState('background', listener);
