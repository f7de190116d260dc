import type { RecordType, SyncedRecord } from '../records/types';

/** The outbox flag sits beside its record, so one write stores both or neither. */
export interface Entry {
    record: SyncedRecord;
    pending: boolean;
}

export const CHUNK_PREFIX = 'records/';
const CHUNK_SIZE = 200;

export const typeOfChunk = (name: string): RecordType => name.split('/')[1] as RecordType;
const numberOfChunk = (name: string): number => Number(name.split('/')[2]);

interface Chunk {
    entries: readonly Entry[];
    records: readonly SyncedRecord[];
    pending: readonly SyncedRecord[];
}

/** The records of one type, in chunks that fill in order of arrival, so that a save rewrites only its own chunk. */
export class ChunkSet {
    pendingCount = 0;
    private readonly type: RecordType;
    private readonly chunks = new Map<string, Chunk>();
    private readonly homes = new Map<string, string>();
    private newest = 0;
    private joined: readonly SyncedRecord[] | null = null;

    constructor(type: RecordType) {
        this.type = type;
    }

    entry(id: string): Entry | undefined {
        return this.chunks.get(this.homes.get(id) ?? '')?.entries.find(({ record }) => record.id === id);
    }

    records(): readonly SyncedRecord[] {
        this.joined ??= ([] as SyncedRecord[]).concat(...[...this.chunks.values()].map(chunk => chunk.records));
        return this.joined;
    }

    pending(): SyncedRecord[] {
        return [...this.chunks.values()].flatMap(chunk => chunk.pending);
    }

    /** The chunks as they would be with these entries. Nothing changes until they are placed. */
    plan(entries: readonly Entry[]): [string, Entry[]][] {
        const drafts = new Map<string, Map<string, Entry>>();
        const draftOf = (name: string) => {
            const draft =
                drafts.get(name) ?? new Map(this.chunks.get(name)?.entries.map(kept => [kept.record.id, kept]));
            drafts.set(name, draft);
            return draft;
        };
        const sizeOf = (name: string) => drafts.get(name)?.size ?? this.chunks.get(name)?.entries.length ?? 0;

        let open = this.newest;
        const openChunk = () => {
            open += sizeOf(this.nameOf(open)) < CHUNK_SIZE ? 0 : 1;
            return this.nameOf(open);
        };
        const lastOfEach = new Map(entries.map(entry => [entry.record.id, entry]));
        lastOfEach.forEach((entry, id) => draftOf(this.homes.get(id) ?? openChunk()).set(id, entry));
        return [...drafts].map(([name, draft]) => [name, [...draft.values()]]);
    }

    place(name: string, entries: readonly Entry[]): void {
        const before = this.chunks.get(name);
        const records = entries.map(entry => entry.record);
        const pending = entries.filter(entry => entry.pending).map(entry => entry.record);
        records.forEach(record => this.homes.set(record.id, name));
        this.chunks.set(name, { entries, records, pending });
        this.pendingCount += pending.length - (before?.pending.length ?? 0);
        this.newest = Math.max(this.newest, numberOfChunk(name));
        if (records.some((record, index) => record !== before?.records[index])) {
            this.joined = null;
        }
    }

    private nameOf(number: number): string {
        return `${CHUNK_PREFIX}${this.type}/${String(number).padStart(5, '0')}`;
    }
}
