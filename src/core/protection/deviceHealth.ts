import { HOUR } from '../days/units';
import type { Device } from '../records/types';

const LONGEST_SILENCE = 48 * HOUR;

/** `locked`: there is no Pro, so nothing blocks and no heartbeat is due. */
export type DeviceHealth = 'locked' | 'silent' | 'blockingOff' | 'privateWindowsUncovered' | 'protected';

export const isSilent = (lastSeenAt: number, now: number): boolean => now - lastSeenAt >= LONGEST_SILENCE;

export const deviceHealth = (device: Device, pro: boolean, now: number): DeviceHealth => {
    if (!pro) {
        return 'locked';
    }
    // What a silent device last said of itself may no longer be true.
    if (isSilent(device.lastSeenAt, now)) {
        return 'silent';
    }
    if (!device.extensionEnabled) {
        return 'blockingOff';
    }
    return device.coversPrivateWindows === false ? 'privateWindowsUncovered' : 'protected';
};
