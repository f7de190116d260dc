import * as z from 'zod';
import { mergeRecord } from '../records/merge';
import { syncedRecordSchema } from '../records/schemas';
import type { RecordOf, RecordType, SyncedRecord } from '../records/types';
import { isDeletion } from '../sync/travel';
import { CHUNK_PREFIX, ChunkSet, typeOfChunk, type Entry } from './chunkSet';
import { createInTurn } from './inTurn';
import type { KeyValueStore } from './keyValueStore';
import { isDamagedCopy, keysUnder, namesIn, readMirrored, writeMirrored } from './mirror';

export type { Entry };

export interface RecordStore {
    /** Deleted records included, in no set order. The array is the same one until a record of the type changes. */
    all<Type extends RecordType>(type: Type): readonly RecordOf<Type>[];
    get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined;
    entry(type: RecordType, id: string): Entry | undefined;
    /** The outbox: records that the server has not confirmed. */
    pending(): SyncedRecord[];
    pendingCount(): number;
    /** Stores this device's edits and puts them in the outbox. Resolves once they are durable. */
    save(records: readonly SyncedRecord[]): Promise<void>;
    /** Stores exactly the entries that `decide` returns. No other write runs between its reading and the write. */
    transact(decide: () => readonly Entry[]): Promise<void>;
    clear(): Promise<void>;
    subscribe(listener: (changed: ReadonlySet<RecordType>) => void): () => void;
    /** Grows with each damaged copy found, which tells sync to pull everything again. */
    damagedCopies(): number;
    /** Both copies of a chunk were damaged at this start, so records may be missing. */
    readonly openedIncomplete: boolean;
}

const entrySchema = z.object({ record: syncedRecordSchema, pending: z.boolean() });

/** The two copies of a chunk may hold two versions of one record. */
const soundEntries = (salvaged: unknown[]): Entry[] => {
    const byId = new Map<string, Entry>();
    for (const entry of salvaged.flatMap(value => entrySchema.safeParse(value).data ?? [])) {
        const other = byId.get(entry.record.id)?.record;
        if (mergeRecord(other, entry.record) !== other) {
            byId.set(entry.record.id, entry);
        }
    }
    return [...byId.values()];
};

/** One storage area takes one writer: a second store on the same area would overwrite the first one's chunks. */
export const openRecordStore = async (storage: KeyValueStore): Promise<RecordStore> => {
    const inTurn = createInTurn();
    const listeners = new Set<(changed: ReadonlySet<RecordType>) => void>();
    const sets = new Map<RecordType, ChunkSet>();
    const setOf = (type: RecordType): ChunkSet => {
        const set = sets.get(type) ?? new ChunkSet(type);
        sets.set(type, set);
        return set;
    };
    const ownKeys = async () => keysUnder(await storage.getAllKeys(), CHUNK_PREFIX);
    const announce = (types: Iterable<RecordType>) => {
        const changed = new Set(types);
        listeners.forEach(listener => listener(changed));
    };

    const readings = await readMirrored(storage, namesIn(await ownKeys()).sort(), soundEntries);
    readings.forEach(({ items }, name) => setOf(typeOfChunk(name)).place(name, items));
    let damagedCopies = (await ownKeys()).filter(isDamagedCopy).length;

    // A damaged copy may still hold the site, note or reason being erased. Its key stays, so the count of them never falls.
    const blankDamagedCopies = async (type: RecordType) => {
        const keys = keysUnder(await storage.getAllKeys(), CHUNK_PREFIX + type).filter(isDamagedCopy);
        await storage.setMany(Object.fromEntries(keys.map(key => [key, ''])));
    };

    const transact: RecordStore['transact'] = decide =>
        inTurn(async () => {
            const entries = decide();
            const types = [...new Set(entries.map(entry => entry.record.type))];
            const chunks = types.flatMap(type => setOf(type).plan(entries.filter(entry => entry.record.type === type)));
            if (damagedCopies > 0) {
                const erasing = entries.map(entry => entry.record).filter(isDeletion);
                await Promise.all([...new Set(erasing.map(record => record.type))].map(blankDamagedCopies));
            }
            if (chunks.length > 0) {
                // Memory changes only after the write, so nothing is shown that a kill could take back.
                await writeMirrored(storage, chunks);
                chunks.forEach(([name, items]) => setOf(typeOfChunk(name)).place(name, items));
                announce(types);
            }
        });

    return {
        all: <Type extends RecordType>(type: Type) => setOf(type).records() as readonly RecordOf<Type>[],
        get: <Type extends RecordType>(type: Type, id: string) => setOf(type).entry(id)?.record as RecordOf<Type>,
        entry: (type, id) => setOf(type).entry(id),
        pending: () => [...sets.values()].flatMap(set => set.pending()),
        pendingCount: () => [...sets.values()].reduce((sum, set) => sum + set.pendingCount, 0),
        transact,
        save: records =>
            transact(() =>
                records.flatMap(incoming => {
                    const current = setOf(incoming.type).entry(incoming.id)?.record;
                    const record = mergeRecord(current, syncedRecordSchema.parse(incoming));
                    return record === current ? [] : [{ record, pending: true }];
                }),
            ),
        clear: () =>
            inTurn(async () => {
                await storage.removeMany(await ownKeys());
                const types = [...sets.keys()];
                sets.clear();
                damagedCopies = 0;
                announce(types);
            }),
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        damagedCopies: () => damagedCopies,
        openedIncomplete: [...readings.values()].some(reading => reading.incomplete),
    };
};
