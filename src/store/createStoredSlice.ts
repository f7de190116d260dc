import { createAction, type Dispatch, type Reducer } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';
import { openDocument, type StoredDocument } from '../core/storage/document';
import type { StoreContext } from './types';

type Job = (dispatch: Dispatch, getState: unknown, context: StoreContext) => Promise<void>;

interface StoredSlice<State> {
    reducer: Reducer<State>;
    load: Job;
    /** Changes the state only once the change is durable, and rejects if it cannot be stored. */
    update(change: (current: State) => State): Job;
    clear: Job;
}

/** State that stays on this device and is not synced. */
export const createStoredSlice = <State>(name: string, schema: ZodType<State>, initial: State): StoredSlice<State> => {
    const stored = createAction<unknown>(`${name}/stored`);
    const withDocument =
        (use: (document: StoredDocument<State>) => Promise<unknown>): Job =>
        async (dispatch, _getState, { documents }) => {
            const document = documents.get(name) as StoredDocument<State>;
            await use(document);
            dispatch(stored(document.get()));
        };

    return {
        reducer: (state = initial, action) => (stored.match(action) ? (action.payload as State) : state),
        load: async (dispatch, _getState, { documents, services }) => {
            const document = await openDocument(services.storage, name, schema, initial);
            documents.set(name, document);
            dispatch(stored(document.get()));
        },
        update: change => withDocument(document => document.update(change)),
        clear: withDocument(document => document.clear()),
    };
};
