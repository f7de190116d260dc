import * as z from 'zod';
import { DAY } from '../src/core/days/units';
import type { Entitlement } from '../src/core/records/types';
import type { Receipt } from '../src/core/sync/protocol';

const localPurchaseSchema = z.object({
    /** A later receipt with the same id changes that subscription. One id serves one account. */
    id: z.string().min(1),
    /** `cancelled` runs until it expires and does not renew. */
    state: z.enum(['active', 'cancelled', 'grace', 'expired']),
    expiresAt: z.coerce.number().int(),
});

export type LocalPurchase = z.infer<typeof localPurchaseSchema>;
export type LocalState = LocalPurchase['state'];

const DAYS_LEFT: Record<LocalState, number> = { active: 30, cancelled: 30, grace: -1, expired: -20 };

export const localPurchase = (id: string, state: LocalState, now: number): LocalPurchase => ({
    id,
    state,
    expiresAt: now + DAYS_LEFT[state] * DAY,
});

export const localEntitlement = ({ state, expiresAt }: LocalPurchase): Entitlement => ({
    proStatus: state === 'cancelled' ? 'active' : state,
    proExpiresAt: expiresAt,
    willRenew: state === 'active' || state === 'grace',
});

export const localReceipt = ({ id, state, expiresAt }: LocalPurchase): Receipt => ({
    store: 'apple',
    token: `local:${state}:${expiresAt}:${id}`,
});

export const readLocalToken = (token: string): LocalPurchase | null => {
    const [, state, expiresAt, id] = /^local:(\w+):(\d+):(.+)$/.exec(token) ?? [];
    return localPurchaseSchema.safeParse({ id, state, expiresAt }).data ?? null;
};
