import type { Background } from '../../extension/background/background';
import { browserStorage } from '../../extension/background/browserStorage';
import { createChannel } from '../../extension/messaging/channel';
import type { Entitlement, RecordType, SyncedRecord } from '../../src/core/records/types';

/** Lets tests and benchmarks set and read the background's state, and cause faults that last until it stops. */
const devChannel = createChannel<{
    ready(): void;
    save(records: SyncedRecord[]): void;
    records(type: RecordType): readonly SyncedRecord[];
    clearRecords(): void;
    setEntitlement(entitlement: Entitlement): void;
    moveClock(byMs: number): void;
    fillStorage(full: boolean): void;
}>('dev');

export const serveDevChannel = ({ state, switchboard, enforced }: Background, seeded: Promise<void>): void => {
    const { now } = Date;
    const { setMany } = browserStorage;
    const untilEnforced = async (change: Promise<unknown>) => {
        await change;
        await enforced();
    };

    switchboard.serve(devChannel, {
        ready: () => untilEnforced(seeded),
        save: async records => untilEnforced((await state).records.save(records)),
        records: async type => (await state).records.all(type),
        clearRecords: async () => untilEnforced((await state).records.clear()),
        setEntitlement: async entitlement => untilEnforced((await state).entitlement.update(() => entitlement)),
        moveClock: byMs => {
            Date.now = () => now() + byMs;
        },
        fillStorage: full => {
            browserStorage.setMany = full ? () => Promise.reject(new Error('The disk is full.')) : setMany;
        },
    });
};
