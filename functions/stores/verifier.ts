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

/** Asks a store about a token. Rejects with `purchase-invalid`, `purchase-pending` or `store-unavailable`. */
export type Verifier = (token: string, now: number) => Promise<Subscription>;

export type Verifiers = Record<Receipt['store'], Verifier>;
