import type { Entitlement } from '../core/records/types';
import type { Receipt } from '../core/sync/protocol';

export interface Plan {
    id: string;
    period: 'month' | 'year';
    price: number;
    /** An ISO 4217 code. */
    currency: string;
}

/** The store's word. It turns nothing on until the server has checked the receipt. */
export interface StoreEntitlement extends Entitlement {
    receipt: Receipt;
}

type PurchaseResult = { outcome: 'purchased'; entitlement: StoreEntitlement } | { outcome: 'cancelled' | 'refused' };

/** The app store's own billing. Each call rejects when the store cannot be reached. */
export interface BillingService {
    getPlans(): Promise<Plan[]>;
    purchase(planId: string): Promise<PurchaseResult>;
    /** May ask the person to sign in to the store. Null if they never subscribed. */
    restore(): Promise<StoreEntitlement | null>;
    /** Never prompts. */
    getEntitlement(): Promise<StoreEntitlement | null>;
}
