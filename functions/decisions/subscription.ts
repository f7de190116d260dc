import { DAY, HOUR, MINUTE } from '../../src/core/days/units';
import { hasPro, NO_ENTITLEMENT, proEndsAt } from '../../src/core/entitlement';
import type { Entitlement } from '../../src/core/records/types';
import type { Receipt } from '../../src/core/sync/protocol';
import type { Account } from './account';

export const SOONEST_RECHECK = 15 * MINUTE;

/** Both stores go on trying to collect a failed payment for this long. */
const RECOVERY_PERIOD = 60 * DAY;

export interface Purchase {
    /** Names the subscription across its renewals. Only one account may hold it. */
    key: string;
    receipt: Receipt;
    entitlement: Entitlement;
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

/** The account has the best of its purchases: the one that runs longest, or else the one that ended last. */
export const standingOf = (purchases: readonly Purchase[], now: number): Pick<Account, 'entitlement' | 'recheckAt'> => {
    const reach = (entitlement: Entitlement) =>
        hasPro(entitlement, now)
            ? (proEndsAt(entitlement) ?? Number.MAX_SAFE_INTEGER)
            : Math.min(entitlement.proExpiresAt ?? 0, now);
    const [best] = purchases.map(purchase => purchase.entitlement).sort((a, b) => reach(b) - reach(a));
    const checks = purchases.flatMap(purchase => purchase.recheckAt ?? []);
    return { entitlement: best ?? NO_ENTITLEMENT, recheckAt: checks.length > 0 ? Math.min(...checks) : null };
};
