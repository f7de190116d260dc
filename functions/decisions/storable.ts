import type { SyncedRecord } from '../../src/core/records/types';

/** Half of an emoji is not valid UTF-8, which is all that Firestore stores. */
export const storable = (record: SyncedRecord): SyncedRecord =>
    Object.fromEntries(
        Object.entries(record).map(([field, value]) => [
            field,
            typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value,
        ]),
    ) as SyncedRecord;
