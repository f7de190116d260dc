import { DAY, HOUR, MINUTE } from '../../src/core/days/units';
import { hasPro, NO_ENTITLEMENT, proEndsAt } from '../../src/core/entitlement';
import type { Entitlement } from '../../src/core/records/types';
import type { Receipt } from '../../src/core/sync/protocol';
import type { Account } from './account';

export const SOONEST_RECHECK = 15 * MINUTE;

/** Both stores go on trying to collect a failed payment for this long. */
const RECOVERY_PERIOD = 60 * DAY;

const SHORTEST_PLAN = 28 * DAY;

export interface Purchase {
    /** Names the subscription across its renewals. */
    key: string;
    /** Its own key and those of the subscriptions that it replaced. No other account may use them. */
    claims: string[];
    receipt: Receipt;
    entitlement: Entitlement;
    /** Start time of the request that fetched `entitlement` from the store. Older documents lack it. */
    checkedAt?: number;
    recheckAt: number | null;
}

/** At the end of the paid period for a renewal, daily for a refund, and hourly while a payment is failing. */
export const nextCheck = ({ proStatus, proExpiresAt }: Entitlement, now: number): number | null => {
    const paidUntil = proExpiresAt ?? 0;
    if (proStatus === 'active') {
        return Math.min(Math.max(paidUntil, now + SOONEST_RECHECK), now + DAY);
    }
    return now < paidUntil + RECOVERY_PERIOD ? now + HOUR : null;
};

/** The one that runs longest comes first, or else the one that ended last. */
export const longestFirst = <Item extends { entitlement: Entitlement }>(
    items: readonly Item[],
    now: number,
): Item[] => {
    const reach = ({ entitlement }: Item) =>
        hasPro(entitlement, now)
            ? (proEndsAt(entitlement) ?? Number.MAX_SAFE_INTEGER)
            : Math.min(entitlement.proExpiresAt ?? 0, now);
    return items.toSorted((a, b) => reach(b) - reach(a));
};

/** An account has the best of its purchases. */
export const standingOf = (purchases: readonly Purchase[], now: number): Pick<Account, 'entitlement' | 'recheckAt'> => {
    const checks = purchases.flatMap(purchase => purchase.recheckAt ?? []);
    return {
        entitlement: longestFirst(purchases, now)[0]?.entitlement ?? NO_ENTITLEMENT,
        recheckAt: checks.length > 0 ? Math.min(...checks) : null,
    };
};

/** Google does not say when a grace period began, so it counts from the paid period that was last on record. */
const datedFrom = (held: Entitlement, told: Entitlement): Entitlement => {
    const gap = (told.proExpiresAt ?? 0) - (held.proExpiresAt ?? 0);
    const isSamePeriod = gap > 0 && gap < SHORTEST_PLAN;
    return told.proStatus === 'grace' && isSamePeriod ? { ...told, proExpiresAt: held.proExpiresAt } : told;
};

/** Applies a store response to `stored`. Responses can arrive out of order, so the later `checkedAt` wins. */
export const mergePurchase = (stored: Purchase, incoming: Purchase): Purchase => {
    const claims = [...new Set([...stored.claims, ...incoming.claims])];
    if ((incoming.checkedAt ?? 0) < (stored.checkedAt ?? 0)) {
        return { ...stored, claims };
    }
    return { ...incoming, claims, entitlement: datedFrom(stored.entitlement, incoming.entitlement) };
};
