import { defaultProfile } from '../core/records/defaults';
import { edited } from '../core/records/merge';
import { syncedRecordSchema } from '../core/records/schemas';
import type {
    InterruptionEvent,
    Preferences,
    Profile,
    Reason,
    SlipEvent,
    SyncedRecord,
    Tuning,
} from '../core/records/types';
import type { Slot } from '../core/records/vocabulary';
import { selectChosenStyle, selectPreferences, selectProfile, selectReason } from './selectors';
import { flashed } from './sessionSlice';
import type { AppThunk, RootState } from './types';

// The record is read inside the store's turn, so two quick edits build on each other.
const change =
    <R extends SyncedRecord>(select: (state: RootState) => R, changes: Partial<NoInfer<R>>): AppThunk =>
    (_dispatch, getState, { records }) =>
        records.transact(() => [
            { record: syncedRecordSchema.parse(edited(select(getState()), changes, Date.now())), pending: true },
        ]);

export const changeProfile = (changes: Partial<Profile>) => change(selectProfile, changes);
export const changePreferences = (changes: Partial<Preferences>) => change(selectPreferences, changes);
export const changeReason = (changes: Partial<Reason>) => change(selectReason, changes);
export const changeStyle = (slot: Slot, changes: Partial<Tuning>) =>
    change((state: RootState) => selectChosenStyle(state, slot), changes);

/** Never rejects: on a full disk the app carries on with an unsaved profile. */
export const ensureProfile: AppThunk = async (dispatch, getState, { records, i18n }) => {
    if (!records.get('profile', 'profile')) {
        await records
            .save([defaultProfile(Date.now(), getState().session.deviceTimeZone)])
            .catch(() => dispatch(flashed({ text: i18n.t('saveFailed'), tone: 'problem' })));
    }
};

export const logSlip =
    (occurredAt: number, note: string): AppThunk =>
    (_dispatch, getState, { records, services }) =>
        records.save([
            {
                type: 'slip',
                id: services.device.newId(),
                occurredAt,
                timezone: selectProfile(getState()).timezone,
                note: note.trim() || null,
                deleted: false,
                updatedAt: Date.now(),
            },
        ]);

export const deleteFromHistory =
    (record: InterruptionEvent | SlipEvent): AppThunk =>
    (_dispatch, _getState, { records }) =>
        records.save([edited(record, { deleted: true }, Date.now())]);
