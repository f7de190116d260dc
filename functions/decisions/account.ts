import { NO_ENTITLEMENT } from '../../src/core/entitlement';
import type { Entitlement, Profile, SyncedRecord } from '../../src/core/records/types';

export interface Account {
    profile: Profile | null;
    entitlement: Entitlement;
    /** When a store should next be asked about this account's purchases. */
    recheckAt: number | null;
    /** The counter that pulls follow: each stored change takes the next number. */
    revision: number;
    /** `stored` counts deleted records too. `kept` counts what the user made and has not deleted. */
    counts: { stored: number; kept: number; rules: number };
    /** The browsers that may call. */
    links: string[];
}

export interface Revised {
    record: SyncedRecord;
    revision: number;
}

export const NEW_ACCOUNT: Account = {
    profile: null,
    entitlement: NO_ENTITLEMENT,
    recheckAt: null,
    revision: 0,
    counts: { stored: 0, kept: 0, rules: 0 },
    links: [],
};
