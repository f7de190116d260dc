import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { StoredDocument } from '../core/storage/document';
import type { RecordStore } from '../core/storage/recordStore';
import type { Services } from '../types/services';
import type { rootReducer } from './rootReducer';

export interface StoreContext {
    services: Services;
    records: RecordStore;
    /** The opened documents of the stored slices, by name. */
    documents: Map<string, StoredDocument<unknown>>;
    device: { id: string; label: string };
    i18n: i18n;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
