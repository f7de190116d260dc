import type { Layer } from '../core/native/queue';
import type { Snapshot } from '../core/native/snapshot';
import type { LayerStatus, PhonePlatform } from '../core/protection/layers';

export type WaitingInterruption =
    { id: string; kind: 'site' | 'pass'; url: string } | { id: string; kind: 'app' | 'unlock' };

export interface LauncherApp {
    id: string;
    label: string;
    iconUri: string | null;
    paused: boolean;
}

export interface QueueItem {
    id: string;
    json: string;
}

/** The phone's own blocking. The specs in src/services/specs say how each call behaves. */
export interface ProtectionService {
    readonly platform: PhonePlatform;
    getStatus(): Promise<LayerStatus>;
    /** Resolves false when the permission is refused. */
    setFilterEnabled(enabled: boolean): Promise<boolean>;
    openSystemSettings(page: 'browserLayer' | 'privateDns'): Promise<void>;
    openTestAddress(layer: Layer): Promise<void>;

    listApps(): Promise<LauncherApp[]>;
    setPausedApps(ids: string[]): Promise<void>;
    /** Resolves false when the permission is refused. */
    presentAppPicker(): Promise<boolean>;

    takeInterruption(): Promise<WaitingInterruption | null>;
    /** `domains` are those the in-app browser will load; none for a paused app. */
    beginPass(interruptionId: string, domains: string[]): Promise<void>;
    endPass(): Promise<void>;

    writeSnapshot(snapshot: Snapshot): Promise<void>;
    readQueue(): Promise<QueueItem[]>;
    acknowledge(ids: string[]): Promise<void>;
    clear(): Promise<void>;

    /** The status, the queue or the waiting interruption changed. */
    subscribe(listener: () => void): () => void;
}
