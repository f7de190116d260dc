import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeQueueItem = { id: string; json: string };

/** The snapshot goes down and the queue comes up; both formats are in src/core/native. */
export interface Spec extends TurboModule {
    /** Stores it, then applies it to every layer and the widget. */
    writeSnapshot(json: string): Promise<void>;
    readQueue(): Promise<NativeQueueItem[]>;
    acknowledge(ids: string[]): Promise<void>;
    /** Forgets the snapshot, the queue and the paused apps, lifts every layer and blanks the widget. */
    clear(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EbblineHandover');
