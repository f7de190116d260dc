import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useOnBackground } from './useOnForeground';

/** Whether private names are shown. They hide again when the screen or the app is left. */
export const useReveal = (): [boolean, (revealed: boolean) => void] => {
    const [revealed, setRevealed] = useState(false);
    useOnBackground(() => setRevealed(false));
    useFocusEffect(useCallback(() => () => setRevealed(false), []));
    return [revealed, setRevealed];
};
