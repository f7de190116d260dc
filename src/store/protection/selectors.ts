import { createSelector } from '@reduxjs/toolkit';
import { changeKey, type Change } from '../../core/protection/changes';
import type { RootState } from '../types';

export const selectLayerStatus = (state: RootState) => state.protection.native.status;
export const selectProtectionNotes = (state: RootState) => state.protection.notes;
export const selectPending = (state: RootState) => state.protection.pending;

const selectPendingByKey = createSelector(
    [selectPending],
    pending => new Map(pending.map(entry => [changeKey(entry.change), entry])),
);

/** The change that is waiting for the same thing as this one, whatever its value. */
export const selectPendingFor = (state: RootState, change: Change) => selectPendingByKey(state).get(changeKey(change));

/** Newest first. */
export const selectLiveRules = createSelector([(state: RootState) => state.records.rule], rules =>
    rules.filter(rule => !rule.deleted).sort((a, b) => b.createdAt - a.createdAt),
);

export const selectRuleDomains = createSelector([selectLiveRules], rules => ({
    block: rules.filter(rule => rule.kind === 'block').map(rule => rule.domain),
    allow: rules.filter(rule => rule.kind === 'allow').map(rule => rule.domain),
}));

export const selectSuggestions = createSelector([(state: RootState) => state.records.suggestion], suggestions =>
    suggestions.filter(suggestion => !suggestion.deleted),
);
