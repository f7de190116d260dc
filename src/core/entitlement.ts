import { DAY } from './days/units';
import { DEFAULT_STYLES } from './records/defaults';
import type { Entitlement, StyleSetting } from './records/types';
import type { ProStatus } from './records/vocabulary';

const GRACE_DAYS = 16;

export const NO_ENTITLEMENT: Entitlement = { proStatus: 'none', proExpiresAt: null, willRenew: false };

/**
 * When Pro stops unless the server says otherwise: 0 if it is off, null if it has no end. A subscription that is set
 * to renew has none, so someone who never opens the app stays protected.
 */
export const proEndsAt = ({ proStatus, proExpiresAt, willRenew }: Entitlement): number | null => {
    if (proStatus === 'active') {
        return willRenew ? null : proExpiresAt;
    }
    return proStatus === 'grace' && proExpiresAt !== null ? proExpiresAt + GRACE_DAYS * DAY : 0;
};

export const hasPro = (entitlement: Entitlement, now: number): boolean => now < (proEndsAt(entitlement) ?? Infinity);

export const proStatusAt = (entitlement: Entitlement, now: number): ProStatus =>
    entitlement.proStatus === 'none' || hasPro(entitlement, now) ? entitlement.proStatus : 'expired';

/** Style picks are kept without Pro, and take effect with it. */
export const styleInEffect = (chosen: StyleSetting, entitlement: Entitlement, now: number): StyleSetting =>
    hasPro(entitlement, now) ? chosen : DEFAULT_STYLES[chosen.slot];
