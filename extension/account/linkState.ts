import * as z from 'zod';
import { idSchema, instantSchema } from '../../src/core/records/schemas';
import { openDocument, type StoredDocument } from '../../src/core/storage/document';
import type { KeyValueStore } from '../../src/core/storage/keyValueStore';

/** `untold`: it was unlinked here while the server was out of reach, so the phone still lists it. */
const endingSchema = z.enum(['here', 'untold', 'elsewhere']);

const linkStateSchema = z.discriminatedUnion('stage', [
    z.object({ stage: z.literal('unlinked'), ending: endingSchema.nullable() }),
    z.object({
        stage: z.literal('linked'),
        deviceId: idSchema,
        refreshToken: z.string(),
        idToken: z.object({ value: z.string(), renewAt: instantSchema }).nullable(),
    }),
    // The account's data may still be here. A background that starts at this stage finishes the erasing.
    z.object({ stage: z.literal('forgetting'), ending: endingSchema }),
]);

export type Ending = z.infer<typeof endingSchema>;
export type LinkState = z.infer<typeof linkStateSchema>;

export const openLinkState = (storage: KeyValueStore): Promise<StoredDocument<LinkState>> =>
    openDocument(storage, 'link', linkStateSchema, { stage: 'unlinked', ending: null });
