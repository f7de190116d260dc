import { createAction } from '@reduxjs/toolkit';
import { storedLogin } from './account/state';
import { ensureProfile } from './edits';
import { localSettings } from './localSettings';
import { storedSlices } from './rootReducer';
import type { AppThunk } from './types';

export const deviceCleared = createAction('device/cleared');

/** A kill part-way leaves the phone signed in, so nothing of the account's can pass as made signed out. */
const CLEARED_LAST: typeof storedSlices = [storedLogin, localSettings];

/** Leaves the app as it was when installed. Sync must be stopped first. */
export const clearDevice: AppThunk = async (dispatch, _getState, { records, services }) => {
    // The native queue and waiting changes turn into records, so they go first. The layers are cleared again at the end.
    await services.protection.clear().catch(() => undefined);
    await Promise.all(storedSlices.filter(slice => !CLEARED_LAST.includes(slice)).map(slice => dispatch(slice.clear)));
    await records.clear();
    for (const slice of CLEARED_LAST) {
        await dispatch(slice.clear);
    }
    await dispatch(ensureProfile);
    dispatch(deviceCleared());
};
