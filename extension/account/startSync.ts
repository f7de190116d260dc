import type { Server } from '../../src/core/sync/protocol';
import { startSyncScheduler, type SyncScheduler } from '../../src/core/sync/scheduler';
import { openSyncClient } from '../../src/core/sync/syncClient';
import type { SyncClient } from '../../src/core/sync/types';
import { browserStorage } from '../background/browserStorage';
import type { BackgroundState } from '../background/state';
import { readAccess } from './access';

export interface Sync {
    client: SyncClient;
    scheduler: SyncScheduler;
}

/** Sends nothing until there is a change to push or a round is asked for. */
export const startSync = async (state: BackgroundState, server: Server, deviceId: string): Promise<Sync> => {
    await state.installation.update(current => (current.deviceId === deviceId ? current : { ...current, deviceId }));
    const client = await openSyncClient({
        accountId: deviceId,
        server,
        storage: browserStorage,
        store: state.records,
        now: () => Date.now(),
        saveEntitlement: entitlement => state.entitlement.update(() => entitlement),
        readHeartbeat: async () => {
            const { sites, privateWindows } = await readAccess();
            return { extensionEnabled: sites, coversPrivateWindows: privateWindows };
        },
    });
    return { client, scheduler: startSyncScheduler({ client, timers: globalThis, random: Math.random }) };
};
