import { createSelector } from '@reduxjs/toolkit';
import { bundledList } from '../../core/matching/bundledList';
import { createMatcher } from '../../core/matching/matcher';
import type { RuleKind } from '../../core/records/vocabulary';
import { selectPreferences } from '../selectors';
import type { RootState } from '../types';

export const selectMatcher = createSelector(
    [(state: RootState) => state.records.rule, (state: RootState) => selectPreferences(state).categoryOn],
    (rules, categoryOn) => {
        const domainsTo = (kind: RuleKind) =>
            rules.filter(rule => rule.kind === kind && !rule.deleted).map(rule => rule.domain);
        return createMatcher(bundledList, { block: domainsTo('block'), allow: domainsTo('allow'), categoryOn });
    },
);
