import { createAction } from '@reduxjs/toolkit';
import { ensureProfile } from './edits';
import { storedSlices } from './rootReducer';
import type { AppThunk } from './types';

export const deviceCleared = createAction('device/cleared');

/** Leaves the app as it was when installed. Sync must be stopped first. */
export const clearDevice: AppThunk = async (dispatch, _getState, { records }) => {
    await records.clear();
    await Promise.all(storedSlices.map(slice => dispatch(slice.clear)));
    await dispatch(ensureProfile);
    dispatch(deviceCleared());
};
