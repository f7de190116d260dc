import type { Entitlement } from '../../src/core/records/types';
import type { Receipt } from '../../src/core/sync/protocol';

export interface Subscription {
    /** The same through every renewal. */
    id: string;
    /** The `id` of a subscription that this one took over, as after a change of plan. */
    replaces?: string;
    entitlement: Entitlement;
    /** Present while the store waits to hear that the purchase was granted. */
    acknowledge?(): Promise<void>;
}

/**
 * Asks a store about a token. Rejects with `purchase-invalid`, `purchase-pending` or `store-unavailable`. Apple answers
 * with all of a customer's subscriptions, of which the longest-running one that `isWanted` is taken.
 */
export type Verifier = (token: string, now: number, isWanted?: (id: string) => boolean) => Promise<Subscription>;

export type Verifiers = Record<Receipt['store'], Verifier>;
