import { HOUR } from '../days/units';
import { NEVER_EDITED } from '../records/defaults';
import { edited } from '../records/merge';
import type { Device } from '../records/types';
import { LIMITS } from '../records/vocabulary';

export type Sighting = Omit<Device, 'type' | 'deleted' | 'updatedAt'>;

/**
 * The record to store, if any: a device that is only still there is noted hourly. It takes no time from the clock, so
 * it outranks only the version that it was made on, and never a rename that this phone has yet to pull.
 */
export const recordOfSighting = (sighting: Sighting, known: Device | undefined): Device | null => {
    if (!known) {
        const label = Array.from(sighting.label).slice(0, LIMITS.deviceLabel).join('');
        return { type: 'device', ...sighting, label, deleted: false, updatedAt: NEVER_EDITED };
    }
    const isNews =
        known.deleted ||
        known.extensionEnabled !== sighting.extensionEnabled ||
        known.coversPrivateWindows !== sighting.coversPrivateWindows ||
        Math.abs(sighting.lastSeenAt - known.lastSeenAt) >= HOUR;
    return isNews ? edited<Device>(known, { ...sighting, label: known.label, deleted: false }, NEVER_EDITED) : null;
};
