import * as z from 'zod';
import { NO_ENTITLEMENT } from '../../src/core/entitlement';
import { snapshotSchema, type Snapshot } from '../../src/core/native/snapshot';
import { entitlementSchema, idSchema, instantSchema } from '../../src/core/records/schemas';
import type { Entitlement } from '../../src/core/records/types';
import { openDocument, type StoredDocument } from '../../src/core/storage/document';
import { openRecordStore, type RecordStore } from '../../src/core/storage/recordStore';
import { browserStorage } from './browserStorage';

const installationSchema = z.object({
    /** Stamped on this browser's events. */
    deviceId: idSchema,
    /** When the test address was last stopped. */
    checkSeenAt: instantSchema.nullable(),
});

/** Everything that outlives the browser. Only the main background opens it, so it has one writer. */
export interface BackgroundState {
    records: RecordStore;
    entitlement: StoredDocument<Entitlement>;
    installation: StoredDocument<z.infer<typeof installationSchema>>;
    /** Safari on iOS: while set, it is enforced in place of the records and the entitlement. */
    appSnapshot: StoredDocument<Snapshot | null>;
    /** Hears every write to the records and to these documents. */
    subscribe(listener: () => void): void;
}

export const openState = async (): Promise<BackgroundState> => {
    const listeners: (() => void)[] = [];
    const announce = () => listeners.forEach(listener => listener());
    const announcing = <Value>(document: StoredDocument<Value>): StoredDocument<Value> => ({
        get: document.get,
        update: change => document.update(change).finally(announce),
        clear: () => document.clear().finally(announce),
    });

    const newInstallation = { deviceId: crypto.randomUUID(), checkSeenAt: null };
    const [records, entitlement, installation, appSnapshot] = await Promise.all([
        openRecordStore(browserStorage),
        openDocument(browserStorage, 'entitlement', entitlementSchema, NO_ENTITLEMENT).then(announcing),
        openDocument(browserStorage, 'installation', installationSchema, newInstallation).then(announcing),
        openDocument(browserStorage, 'appSnapshot', snapshotSchema.nullable(), null).then(announcing),
    ]);
    records.subscribe(announce);
    if (installation.get() === newInstallation) {
        // Blocking must start on a full disk too. The id is stored at a later start.
        await installation.update(current => ({ ...current })).catch(() => undefined);
    }

    return { records, entitlement, installation, appSnapshot, subscribe: listener => listeners.push(listener) };
};
