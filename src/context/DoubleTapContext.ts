import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Told of each tap, it answers whether that was the second half of a double tap. */
type DoubleTapWatch = (tap: GestureResponderEvent) => boolean;

const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

export const watchForDoubleTaps = (): DoubleTapWatch => {
    let last = { at: -Infinity, x: 0, y: 0 };
    // A phone's touch has its own time, which holds however long the first tap kept the app busy.
    return ({ timeStamp, nativeEvent: { pageX: x, pageY: y, timestamp: at = timeStamp } }) => {
        // A press by keyboard or screen reader has no place.
        const doubled =
            y > 0 && Math.abs(at - last.at) < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
        if (!doubled) {
            last = { at, x, y };
        }
        return doubled;
    };
};

export const DoubleTapContext = createContext<DoubleTapWatch>(() => false);
