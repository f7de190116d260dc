import * as z from 'zod';
import { domainSchema, instantSchema, interruptionEventSchema } from '../records/schemas';

/** `browser` is the Safari extension on iOS and the accessibility service on Android. */
export const LAYERS = ['browser', 'filter'] as const;
export type Layer = (typeof LAYERS)[number];

export const QUEUE_VERSION = 1;
const version = z.literal(QUEUE_VERSION);

/** What native code leaves for the app. An entry stays queued until the app has stored it. */
export const queueEntrySchema = z.discriminatedUnion('kind', [
    // An interruption that played inside Safari.
    z.object({ version, kind: z.literal('event'), event: interruptionEventSchema }),
    // A layer saw the test address.
    z.object({ version, kind: z.literal('check'), layer: z.enum(LAYERS), at: instantSchema }),
    // "Not an adult site?" was tapped inside Safari.
    z.object({ version, kind: z.literal('suggestion'), domain: domainSchema, at: instantSchema }),
]);

export type QueueEntry = z.infer<typeof queueEntrySchema>;
