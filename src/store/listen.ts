import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

type Effect = AppThunk<void | Promise<void>>;

export const whenChanged = (selectors: ((state: RootState) => unknown)[], effect: Effect) =>
    addAppListener({
        predicate: (_action, state, before) => selectors.some(select => select(state) !== select(before)),
        effect: (_action, { dispatch }) => dispatch(effect),
    });

export const whenDispatched = (creator: { match(action: UnknownAction): boolean }, effect: Effect) =>
    addAppListener({ predicate: action => creator.match(action), effect: (_action, { dispatch }) => dispatch(effect) });
