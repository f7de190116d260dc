import * as z from 'zod';
import { openDocument, type StoredDocument } from '../storage/document';
import type { KeyValueStore } from '../storage/keyValueStore';
import { cursorSchema, FIRST_CURSOR } from './protocol';

const syncStateSchema = z.object({
    /** Whose records the store holds. Null while they are a signed-out user's. */
    accountId: z.string().nullable(),
    cursor: cursorSchema,
    damagedCopies: z.int(),
    lastSyncedAt: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const openSyncState = (storage: KeyValueStore): Promise<StoredDocument<SyncState>> =>
    openDocument(storage, 'sync', syncStateSchema, {
        accountId: null,
        cursor: FIRST_CURSOR,
        damagedCopies: 0,
        lastSyncedAt: null,
    });
