import { createSelector } from '@reduxjs/toolkit';
import { countOutcome } from '../core/progress/stats';
import { streakStart } from '../core/progress/streak';
import { DEFAULT_PREFERENCES, DEFAULT_REASON, DEFAULT_STYLES, defaultProfile } from '../core/records/defaults';
import type { Slot } from '../core/records/vocabulary';
import type { RootState } from './types';

// Stands in only while the first profile cannot be stored, so that a full disk never keeps Panic away.
const selectUnsavedProfile = createSelector(
    [(state: RootState) => state.session.launchedAt, (state: RootState) => state.session.deviceTimeZone],
    defaultProfile,
);

export const selectProfile = (state: RootState) => state.records.profile[0] ?? selectUnsavedProfile(state);
export const selectPreferences = (state: RootState) => state.records.preferences[0] ?? DEFAULT_PREFERENCES;
export const selectReason = (state: RootState) => state.records.reason[0] ?? DEFAULT_REASON;
export const selectEntitlement = (state: RootState) => state.account.entitlement;

export const selectChosenStyle = (state: RootState, slot: Slot) =>
    state.records.style.find(setting => setting.slot === slot) ?? DEFAULT_STYLES[slot];

/** Events and slips include deleted ones, which core's sums skip. */
export const selectEvents = (state: RootState) => state.records.event;
export const selectSlips = (state: RootState) => state.records.slip;

export const selectStreakStart = createSelector([selectProfile, selectSlips], streakStart);

export const selectUrgesResisted = createSelector([selectEvents], events => countOutcome(events, 'resisted'));

export const selectUrgesResistedThisStreak = createSelector([selectEvents, selectStreakStart], (events, since) =>
    countOutcome(events, 'resisted', since),
);
