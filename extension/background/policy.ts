import { proEndsAt } from '../../src/core/entitlement';
import type { Snapshot } from '../../src/core/native/snapshot';
import { DEFAULT_PREFERENCES, DEFAULT_STYLES } from '../../src/core/records/defaults';
import type { RuleKind, Source } from '../../src/core/records/vocabulary';
import type { BackgroundState } from './state';

type Settings = Omit<Snapshot, 'version' | 'streak' | 'urgesResisted'>;

/** All that blocking and the interruption need to know. */
export interface Policy extends Settings {
    source: Source;
    /** Whether Pro was on when the policy was made. */
    pro: boolean;
}

/** With storage that cannot be read, the built-in list still stops pages, and Unlock gives a way on. */
export const POLICY_WITHOUT_STATE: Policy = {
    source: 'desktop_ext',
    deviceId: 'unknown',
    pro: false,
    proEndsAt: 0,
    categoryOn: true,
    safeSearch: false,
    recordSiteNames: false,
    block: [],
    allow: [],
    styles: DEFAULT_STYLES,
    reason: null,
};

export const isProAt = (settings: Settings, now: number): boolean => now < (settings.proEndsAt ?? Infinity);

const ownSettings = ({ records, entitlement, installation }: BackgroundState): Settings => {
    const { categoryOn, safeSearch, recordSiteNames } =
        records.get('preferences', 'preferences') ?? DEFAULT_PREFERENCES;
    const reason = records.get('reason', 'reason');
    const domains = (kind: RuleKind) =>
        records.all('rule').flatMap(rule => (rule.kind === kind && !rule.deleted ? [rule.domain] : []));
    return {
        deviceId: installation.get().deviceId,
        proEndsAt: proEndsAt(entitlement.get()),
        categoryOn,
        safeSearch,
        recordSiteNames,
        block: domains('block'),
        allow: domains('allow'),
        styles: {
            blocked: records.get('style', 'blocked') ?? DEFAULT_STYLES.blocked,
            panic: records.get('style', 'panic') ?? DEFAULT_STYLES.panic,
        },
        reason: reason?.shareWithBrowsers ? { text: reason.text, nextAction: reason.nextAction } : null,
    };
};

export const policyOf = (state: BackgroundState, now: number): Policy => {
    const fromApp = state.appSnapshot.get();
    const settings = fromApp ?? ownSettings(state);
    const pro = isProAt(settings, now);
    return {
        ...settings,
        pro,
        styles: pro ? settings.styles : DEFAULT_STYLES,
        source: fromApp ? 'browser_ext' : 'desktop_ext',
    };
};
