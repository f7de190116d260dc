import { createSelector } from '@reduxjs/toolkit';
import { bundledList } from '../../core/matching/bundledList';
import { createMatcher } from '../../core/matching/matcher';
import { selectPreferences } from '../selectors';
import type { RootState } from '../types';
import { selectRuleDomains } from './selectors';

export const selectMatcher = createSelector(
    [selectRuleDomains, (state: RootState) => selectPreferences(state).categoryOn],
    (domains, categoryOn) => createMatcher(bundledList, { ...domains, categoryOn }),
);
