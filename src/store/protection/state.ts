import { combineReducers, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { LAYERS } from '../../core/native/queue';
import { pendingChangeSchema } from '../../core/protection/coolingOff';
import type { LayerStatus } from '../../core/protection/layers';
import { instantSchema } from '../../core/records/schemas';
import { createStoredSlice } from '../createStoredSlice';

export const pendingChanges = createStoredSlice('pendingChanges', z.array(pendingChangeSchema), []);

export const protectionNotes = createStoredSlice(
    'protectionNotes',
    z.object({
        filterChosen: z.boolean(),
        suggestMixedSites: z.boolean(),
        /** When each layer passed its latest test. Null if it did not, or has had none. */
        passedTestAt: z.record(z.enum(LAYERS), instantSchema.nullable()),
    }),
    { filterChosen: false, suggestMixedSites: false, passedTestAt: { browser: null, filter: null } },
);

const native = createSlice({
    name: 'native',
    initialState: { status: null as LayerStatus | null, handoverFailed: false },
    reducers: {
        statusRead: (state, { payload }: PayloadAction<LayerStatus | null>) => {
            state.status = payload;
        },
        handoverEnded: (state, { payload }: PayloadAction<{ failed: boolean }>) => {
            state.handoverFailed = payload.failed;
        },
    },
});

export const { statusRead, handoverEnded } = native.actions;

export const protectionSlices = [pendingChanges, protectionNotes];

export const protectionReducer = combineReducers({
    pending: pendingChanges.reducer,
    notes: protectionNotes.reducer,
    native: native.reducer,
});
