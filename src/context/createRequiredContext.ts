import { createContext, useContext, type Context } from 'react';

/** A context with no default, because only an entry point can supply its value. */
export const createRequiredContext = <Value>(name: string): [Context<Value | null>, () => Value] => {
    const context = createContext<Value | null>(null);
    const useValue = () => {
        const value = useContext(context);
        if (value === null) {
            throw new Error(`${name} must be handed in by the entry point.`);
        }
        return value;
    };
    return [context, useValue];
};
