import { createSelector } from '@reduxjs/toolkit';
import { edited } from '../../core/records/merge';
import type { Device } from '../../core/records/types';
import type { AppThunk, RootState } from '../types';
import { accountServer } from './sync';

const selectPhoneId = (state: RootState) => state.account.phoneId;

/** Safari's record on an iPhone is named after the phone's. */
const belongsTo = (phoneId: string, device: Device): boolean => device.id.startsWith(phoneId);

export const selectIsOnThisPhone = (state: RootState, device: Device) => belongsTo(selectPhoneId(state), device);

/** This phone first, then by name. */
export const selectLinkedDevices = createSelector(
    [(state: RootState) => state.records.device, selectPhoneId],
    (devices, phoneId) =>
        devices
            .filter(device => !device.deleted)
            .sort(
                (a, b) =>
                    Number(belongsTo(phoneId, b)) - Number(belongsTo(phoneId, a)) || a.label.localeCompare(b.label),
            ),
);

/** Returns the account's linked browsers from the server, sorted by label. Stores nothing and does not require Pro. */
export const fetchLinkedBrowsers: AppThunk<Promise<Device[]>> = async dispatch => {
    const { devices } = await dispatch(accountServer).listLinks({});
    return devices.sort((a, b) => a.label.localeCompare(b.label));
};

/** Deleting a browser's record unlinks it, which therefore works offline and without Pro. */
export const changeDevice =
    (device: Device, changes: Partial<Pick<Device, 'label' | 'deleted'>>): AppThunk =>
    async (_dispatch, _getState, { records }) => {
        // A device from `fetchLinkedBrowsers` has no local record.
        const latest = records.get('device', device.id) ?? device;
        await records.save([edited<Device>(latest, changes, Date.now())]);
    };
