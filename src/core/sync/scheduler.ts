import { MINUTE, SECOND } from '../days/units';
import type { SyncClient, SyncStatus } from './types';

const AFTER_CHANGE = SECOND / 2;
const WHILE_IN_USE = 20 * SECOND;
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY_IN_USE = 30 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;

interface SchedulerOptions {
    client: SyncClient;
    timers: Pick<typeof globalThis, 'setTimeout' | 'clearTimeout'>;
    random(): number;
}

export interface SyncScheduler {
    /** For launch, reconnect, an alarm or a tap. It does not wait out a backoff. */
    syncNow(): Promise<SyncStatus>;
    /** Coming into use syncs at once, and then on a timer. A scheduler starts out of use. */
    setInUse(inUse: boolean): void;
    /** Ends the timers. The client has its own `stop`. */
    stop(): void;
}

export const startSyncScheduler = ({ client, timers, random }: SchedulerOptions): SyncScheduler => {
    let inUse = false;
    let stopped = false;
    let failures = 0;
    let wasSyncing = false;
    let timer: { purpose: Purpose; id: ReturnType<typeof timers.setTimeout> } | null = null;

    // Chance spreads devices out, so that they do not all come back at once after an outage.
    const delays = {
        change: () => AFTER_CHANGE,
        poll: () => WHILE_IN_USE * (1 - random() / 4),
        retry: () =>
            Math.min(FIRST_RETRY * 2 ** (failures - 1), inUse ? LONGEST_RETRY_IN_USE : LONGEST_RETRY) *
            (1 - random() / 2),
    };
    type Purpose = keyof typeof delays;

    const nextPurpose = (): Purpose | null => {
        const { syncing, ended } = client.status();
        if (stopped || syncing || ended) {
            return null;
        }
        const hasChanges = client.hasChangesToSend();
        if (!hasChanges && !inUse) {
            return null;
        }
        if (failures > 0) {
            return 'retry';
        }
        return hasChanges ? 'change' : 'poll';
    };

    const plan = () => {
        const purpose = nextPurpose();
        if (purpose !== timer?.purpose) {
            timers.clearTimeout(timer?.id);
            timer = purpose && { purpose, id: timers.setTimeout(client.sync, delays[purpose]()) };
        }
    };

    const unsubscribe = client.subscribe(({ syncing, error }) => {
        if (wasSyncing && !syncing) {
            failures = error ? failures + 1 : 0;
        }
        wasSyncing = syncing;
        plan();
    });
    plan();

    const syncNow = () => {
        failures = 0;
        return client.sync();
    };

    return {
        syncNow,
        setInUse: next => {
            if (next && !inUse && !stopped) {
                void syncNow();
            }
            inUse = next;
            plan();
        },
        stop: () => {
            stopped = true;
            unsubscribe();
            plan();
        },
    };
};
