import { combineReducers } from '@reduxjs/toolkit';
import { accountReducer, accountSlices } from './account/state';
import { localSettings } from './localSettings';
import { plays } from './plays';
import { protectionReducer, protectionSlices } from './protection/state';
import { recordsReducer } from './recordsSlice';
import { sessionReducer } from './sessionSlice';

export const rootReducer = combineReducers({
    records: recordsReducer,
    session: sessionReducer,
    settings: localSettings.reducer,
    plays: plays.reducer,
    account: accountReducer,
    protection: protectionReducer,
});

/** Loaded before the first screen, and cleared with the records. */
export const storedSlices = [localSettings, plays, ...accountSlices, ...protectionSlices];
