import { DAY, HOUR } from '../../src/core/days/units';
import type { Snapshot } from '../../src/core/native/snapshot';
import { countOutcome } from '../../src/core/progress/stats';
import { streakAt, type Streak } from '../../src/core/progress/streak';
import type { Policy } from '../background/policy';
import type { BackgroundState } from '../background/state';
import type { Standing } from './connection';
import type { Product } from './product';

/** What the popup and the first-run page show. It names no site. */
export interface Status {
    product: Product;
    standing: Standing;
    pro: boolean;
    /** The account is known to have no Pro. */
    lapsed: boolean;
    /** Set while a failed payment is being retried. */
    graceEndsAt: number | null;
    categoryOn: boolean;
    checkSeenAt: number | null;
    /** Null until a quit date is known. */
    streak: Streak | null;
    urgesResisted: number;
}

/** A snapshot holds no start, so the start and the hours take each day as 24 hours. */
const streakOfSnapshot = ({ days: written, rollovers }: Snapshot['streak'], now: number): Streak => {
    const passed = rollovers.filter(at => at <= now);
    const dayBegan = passed.at(-1) ?? (rollovers[0] ?? now + DAY) - DAY;
    const beyond = passed.length === rollovers.length ? Math.floor((now - dayBegan) / DAY) : 0;
    return {
        startedAt: dayBegan - (written + passed.length) * DAY,
        days: written + passed.length + beyond,
        hours: Math.max(0, Math.floor((now - dayBegan - beyond * DAY) / HOUR)),
    };
};

const streakOf = ({ appSnapshot, records }: BackgroundState, now: number): Streak | null => {
    const snapshot = appSnapshot.get();
    if (snapshot) {
        return streakOfSnapshot(snapshot.streak, now);
    }
    const profile = records.get('profile', 'profile');
    return profile ? streakAt(profile, records.all('slip'), now) : null;
};

export const statusOf = (
    state: BackgroundState,
    policy: Policy,
    standing: Standing,
    now: number,
): Omit<Status, 'product'> => {
    const snapshot = state.appSnapshot.get();
    const hasSynced = standing.kind === 'linked' && standing.lastSyncedAt !== null;
    return {
        standing,
        pro: policy.pro,
        lapsed: !policy.pro && (snapshot !== null || hasSynced),
        graceEndsAt: policy.pro && state.entitlement.get().proStatus === 'grace' ? policy.proEndsAt : null,
        categoryOn: policy.categoryOn,
        checkSeenAt: state.installation.get().checkSeenAt,
        // Without Pro a linked browser hears of no new slip, so its streak could be wrong.
        streak: snapshot || (policy.pro && hasSynced) ? streakOf(state, now) : null,
        urgesResisted: (snapshot?.urgesResisted ?? 0) + countOutcome(state.records.all('event'), 'resisted'),
    };
};
