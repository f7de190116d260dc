import type { Entitlement, SyncedRecord } from '../records/types';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { RecordStore } from '../storage/recordStore';
import type { Failure, RecordRefusal } from './failures';
import type { Heartbeat, Server } from './protocol';

export interface SyncOptions {
    /** The Firebase id that this device is signed in under. Records of any other are erased on opening. */
    accountId: string;
    server: Server;
    storage: KeyValueStore;
    store: RecordStore;
    now(): number;
    /** Called with the first entitlement that the server reports, and with each change. */
    saveEntitlement(entitlement: Entitlement): unknown;
    /** Only for a linked browser, which reports when this changes and otherwise hourly. */
    readHeartbeat?(): Promise<Heartbeat>;
}

export interface SyncStatus {
    syncing: boolean;
    lastSyncedAt: number | null;
    /** Records in the outbox, the refused ones aside. Without Pro they wait for it. */
    waiting: number;
    /** These stay on the device, and are offered again after an edit, a restart or an hour. */
    refused: readonly { record: SyncedRecord; reason: RecordRefusal }[];
    /** Why the last round failed. `storage` means that this device could not save what it got. */
    error: Failure | 'storage' | null;
    /** Final: the client does no more, and its owner should call `erase`. */
    ended: 'account-deleted' | 'link-revoked' | null;
}

export interface SyncClient {
    /** Resolves after a round that began after this call. It never rejects: failures are in the status. */
    sync(): Promise<SyncStatus>;
    /** Saves an entitlement from another server call. A pull in flight cannot overwrite it. Rejects after `stop`. */
    saveVerifiedEntitlement(entitlement: Entitlement): Promise<void>;
    /** Whether a round would have anything to push. */
    hasChangesToSend(): boolean;
    /** The same object until something changes. */
    status(): SyncStatus;
    subscribe(listener: (status: SyncStatus) => void): () => void;
    /** Once this resolves, nothing more is sent, written or announced, whatever replies are still on their way. */
    stop(): Promise<void>;
    /** Stops, then clears the cursor and the records, on a full disk too. Forget the login only after it resolves. */
    erase(): Promise<void>;
}
