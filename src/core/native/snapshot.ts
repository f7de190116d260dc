import * as z from 'zod';
import { domainSchema, idSchema, instantSchema, tuningSchema } from '../records/schemas';

export const SNAPSHOT_VERSION = 1;

/** All that native code and the iOS Safari extension need in order to work with the app closed. */
export const snapshotSchema = z.object({
    version: z.literal(SNAPSHOT_VERSION),
    deviceId: idSchema,
    /** Protection is on before this time: 0 means off, null means no end. */
    proEndsAt: instantSchema.nullable(),
    categoryOn: z.boolean(),
    safeSearch: z.boolean(),
    recordSiteNames: z.boolean(),
    /** Newest first: a layer with room for only a few rules takes them from the front. */
    block: z.array(domainSchema),
    allow: z.array(domainSchema),
    /** The streak is `days` plus the rollovers that have passed, then one more for each 24 h after the last. */
    streak: z.object({ days: z.int().min(0), rollovers: z.array(instantSchema) }),
    urgesResisted: z.int().min(0),
    styles: z.object({ blocked: tuningSchema, panic: tuningSchema }),
    reason: z.object({ text: z.string(), nextAction: z.string() }).nullable(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
