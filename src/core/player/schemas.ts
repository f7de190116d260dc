import * as z from 'zod';
import { interruptionEventSchema } from '../records/schemas';
import type { BegunPlay } from './begunPlay';
import type { Rotation } from './plan';

// Apart from the rules, so that a page can play an interruption without loading zod.

export const rotationSchema = z.array(z.string()) satisfies z.ZodType<Rotation>;

export const begunPlaySchema = interruptionEventSchema.pick({
    id: true,
    source: true,
    triggerDomain: true,
    style: true,
    startedAt: true,
    deviceId: true,
}) satisfies z.ZodType<BegunPlay>;
