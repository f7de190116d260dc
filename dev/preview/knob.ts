import { useSyncExternalStore } from 'react';

/** A stand-in's state, which the controls can see and change. Like a phone's own settings, it outlasts a restart. */
export interface Knob<Value> {
    get(): Value;
    set(value: Value): void;
    subscribe(listener: () => void): () => void;
}

export const createKnob = <Value>(name: string, initial: Value): Knob<Value> => {
    const key = `preview/${name}`;
    const listeners = new Set<() => void>();
    const stored = localStorage.getItem(key);
    let value = stored === null ? initial : (JSON.parse(stored) as Value);
    return {
        get: () => value,
        set: next => {
            value = next;
            localStorage.setItem(key, JSON.stringify(next));
            listeners.forEach(listener => listener());
        },
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
};

export const useKnob = <Value>(knob: Knob<Value>): Value => useSyncExternalStore(knob.subscribe, knob.get);
