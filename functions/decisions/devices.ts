import { edited, mergeRecord } from '../../src/core/records/merge';
import type { Device } from '../../src/core/records/types';
import { ServerError } from '../../src/core/sync/failures';
import { isLinkId, SYNC_LIMITS, type Heartbeat } from '../../src/core/sync/protocol';
import type { Account } from './account';
import type { Ledger } from './ledger';
import { storable } from './storable';

const withReportOf = ({ lastSeenAt, extensionEnabled, coversPrivateWindows }: Device, device: Device): Device => ({
    ...device,
    lastSeenAt,
    extensionEnabled,
    coversPrivateWindows,
});

/** An owner's edit never rolls back what the device last reported, and unlinking a browser is one-way. */
export const mergeDevice = (held: Device | undefined, sent: Device, now: number): Device => {
    const offered = { ...sent, lastSeenAt: Math.min(sent.lastSeenAt, now) };
    if (!held) {
        return offered;
    }
    const winner = mergeRecord(held, offered);
    if (isLinkId(held.id)) {
        return withReportOf(held, { ...winner, kind: held.kind, deleted: held.deleted || offered.deleted });
    }
    const loser = winner === held ? offered : held;
    return loser.lastSeenAt > winner.lastSeenAt ? withReportOf(loser, winner) : winner;
};

export const requireRoomForLink = ({ links }: Account): void => {
    if (links.length >= SYNC_LIMITS.linkedBrowsers) {
        throw new ServerError('too-many-links');
    }
};

export const addLink = (ledger: Ledger, id: string, label: string, now: number): void => {
    requireRoomForLink(ledger.account);
    ledger.put(
        storable({
            type: 'device',
            id,
            kind: 'desktop_ext',
            label,
            lastSeenAt: now,
            extensionEnabled: true,
            coversPrivateWindows: null,
            deleted: false,
            updatedAt: now,
        }),
    );
};

export const removeLink = (ledger: Ledger, id: string, now: number): void => {
    const device = ledger.held<Device>({ type: 'device', id });
    if (device && ledger.account.links.includes(id)) {
        ledger.put(edited(device, { deleted: true }, now));
    }
};

/** Leaves `updatedAt` alone, so that a rename made offline before this heartbeat still wins when it arrives. */
export const noteHeartbeat = (ledger: Ledger, id: string, heartbeat: Heartbeat, now: number): void => {
    const device = ledger.held<Device>({ type: 'device', id });
    if (device) {
        ledger.put({ ...device, ...heartbeat, lastSeenAt: now });
    }
};
