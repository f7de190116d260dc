import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../core/records/types';

type RecordsState = { readonly [Type in RecordType]: readonly RecordOf<Type>[] };

const empty: RecordsState = {
    profile: [],
    preferences: [],
    reason: [],
    style: [],
    rule: [],
    suggestion: [],
    event: [],
    slip: [],
    device: [],
};

export const recordsChanged = createAction<Partial<RecordsState>>('records/changed');

// A read-only view of the record store. It skips Immer, which would walk the whole history on every save.
export const recordsReducer: Reducer<RecordsState> = (state = empty, action) =>
    recordsChanged.match(action) ? { ...state, ...action.payload } : state;
