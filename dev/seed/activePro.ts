import type { Entitlement } from '../../src/core/records/types';

export const ACTIVE_PRO: Entitlement = { proStatus: 'active', proExpiresAt: null, willRenew: true };
