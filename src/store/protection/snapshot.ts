import { lruMemoize } from '@reduxjs/toolkit';
import { proEndsAt } from '../../core/entitlement';
import { SNAPSHOT_VERSION, type Snapshot } from '../../core/native/snapshot';
import { comingRollovers, wholeDaysBetween } from '../../core/progress/streak';
import { tuningSchema } from '../../core/records/schemas';
import {
    selectChosenStyle,
    selectEntitlement,
    selectPreferences,
    selectProfile,
    selectReason,
    selectStreakStart,
    selectUrgesResisted,
} from '../selectors';
import type { AppThunk, RootState } from '../types';
import { selectRuleDomains } from './selectors';
import { handoverEnded } from './state';

const ROLLOVERS_AHEAD = 366;

/** The snapshot is out of date when any of these changes. */
export const SNAPSHOT_SOURCES = [
    (state: RootState) => state.records.rule,
    (state: RootState) => state.records.style,
    selectEntitlement,
    selectPreferences,
    selectProfile,
    selectReason,
    selectStreakStart,
    selectUrgesResisted,
];

const streakFrom = lruMemoize((startedAt: number, days: number, timeZone: string) => ({
    days,
    rollovers: comingRollovers({ startedAt, days, hours: 0 }, timeZone, ROLLOVERS_AHEAD),
}));

const snapshotOf = (state: RootState, deviceId: string, now: number): Snapshot => {
    const { categoryOn, safeSearch, recordSiteNames } = selectPreferences(state);
    const { text, nextAction } = selectReason(state);
    const { timezone } = selectProfile(state);
    const startedAt = selectStreakStart(state);
    return {
        version: SNAPSHOT_VERSION,
        deviceId,
        proEndsAt: proEndsAt(selectEntitlement(state)),
        categoryOn,
        safeSearch,
        recordSiteNames,
        ...selectRuleDomains(state),
        streak: streakFrom(startedAt, wholeDaysBetween(startedAt, now, timezone), timezone),
        urgesResisted: selectUrgesResisted(state),
        styles: {
            blocked: tuningSchema.parse(selectChosenStyle(state, 'blocked')),
            panic: tuningSchema.parse(selectChosenStyle(state, 'panic')),
        },
        reason: text || nextAction ? { text, nextAction } : null,
    };
};

export const handDownSnapshot: AppThunk = async (dispatch, getState, { services, device }) => {
    try {
        await services.protection.writeSnapshot(snapshotOf(getState(), device.id, Date.now()));
        dispatch(handoverEnded({ failed: false }));
    } catch {
        dispatch(handoverEnded({ failed: true }));
    }
};
