import * as z from 'zod';
import { instantSchema } from '../records/schemas';

export const PROVIDERS = ['apple', 'google'] as const;

export const accountSchema = z.object({
    id: z.string().min(1),
    email: z.string().nullable(),
    createdAt: instantSchema.nullable(),
    usesApple: z.boolean(),
});

export type Provider = (typeof PROVIDERS)[number];
export type Account = z.infer<typeof accountSchema>;
