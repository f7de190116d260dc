import { hasPro } from '../../core/entitlement';
import type { LayerStatus } from '../../core/protection/layers';
import { recordOfSighting, type Sighting } from '../../core/protection/ownDevices';
import { selectEntitlement } from '../selectors';
import type { AppThunk } from '../types';
import { drainQueue } from './queue';
import { protectionNotes, statusRead } from './state';

const noteOwnDevices =
    (status: LayerStatus): AppThunk =>
    async (_dispatch, getState, { records, services, device, i18n }) => {
        const now = Date.now();
        // These records are for the account's other devices, which only Pro reaches.
        if (!hasPro(selectEntitlement(getState()), now)) {
            return;
        }
        const browserOn = status.browserState === 'on';
        const filterOn = status.filterState === 'on' && !status.privateDnsInTheWay;
        const sightings: Sighting[] = [
            {
                ...device,
                kind: 'phone',
                lastSeenAt: now,
                extensionEnabled: browserOn || filterOn,
                coversPrivateWindows: null,
            },
        ];
        if (services.protection.platform === 'ios' && status.browserLastSeenAt !== null) {
            sightings.push({
                id: `${device.id}-safari`,
                kind: 'browser_ext',
                label: i18n.t('safariOn', { ns: 'protection', phone: device.label }),
                lastSeenAt: Math.floor(status.browserLastSeenAt),
                extensionEnabled: browserOn,
                // The filter leaves Safari with no private tabs to cover.
                coversPrivateWindows: filterOn || status.coversPrivateWindows,
            });
        }
        await records.save(sightings.flatMap(seen => recordOfSighting(seen, records.get('device', seen.id)) ?? []));
    };

export const readStatus: AppThunk<Promise<LayerStatus | null>> = async (dispatch, _getState, { services }) =>
    dispatch(statusRead(await services.protection.getStatus().catch(() => null))).payload;

/** Takes in all that the native side has to tell. Whatever cannot be stored now is taken in the next time. */
export const checkLayers: AppThunk = async dispatch => {
    const status = await dispatch(readStatus);
    await Promise.allSettled([dispatch(drainQueue), status && dispatch(noteOwnDevices(status))]);
};

export const switchFilter =
    (on: boolean): AppThunk =>
    async (dispatch, _getState, { services }) => {
        try {
            const filterChosen = (await services.protection.setFilterEnabled(on)) && on;
            await dispatch(protectionNotes.update(notes => ({ ...notes, filterChosen })));
        } finally {
            await dispatch(checkLayers);
        }
    };

export const pauseApps =
    (ids: string[]): AppThunk =>
    async (dispatch, _getState, { services }) => {
        await services.protection.setPausedApps(ids);
        await dispatch(readStatus);
    };
