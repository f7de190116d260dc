import type { Device } from '../records/types';
import type { RuleKind } from '../records/vocabulary';
import { deviceHealth, isSilent } from './deviceHealth';

export type PhonePlatform = 'ios' | 'android';

/** What the native side reports. `NativeStatus` in src/services/specs says what each field means. */
export interface LayerStatus {
    browserState: 'off' | 'on' | 'stopped';
    browserLastSeenAt: number | null;
    coversPrivateWindows: boolean | null;
    unreadableBrowsers: string[];
    filterState: 'off' | 'on' | 'stopped' | 'permissionNeeded';
    privateDnsInTheWay: boolean;
    filterBlockCapacity: number | null;
    filterAllowCapacity: number | null;
    pausedAppCount: number;
}

/** `needsPro`: set up, and it starts with Pro. `unseen`: enabled, but it has never run. */
export type BrowserHealth =
    'unknown' | 'off' | 'permissionNeeded' | 'stopped' | 'needsPro' | 'unseen' | 'silent' | 'on';
export type FilterHealth = 'unknown' | 'off' | 'permissionNeeded' | 'stopped' | 'needsPro' | 'privateDns' | 'on';

export type Warning =
    | 'handoverFailed'
    | 'browserPermission'
    | 'browserStopped'
    | 'browserSilent'
    | 'filterPermission'
    | 'filterStopped'
    | 'privateDns'
    | 'linkedSilent'
    | 'linkedOff'
    | 'privateWindows';

interface ProtectionFacts {
    /** Null until the native side has answered. */
    status: LayerStatus | null;
    /** The native side reports the filter as off without Pro, whatever was chosen. */
    filterChosen: boolean;
    handoverFailed: boolean;
    devices: readonly Device[];
    pro: boolean;
    now: number;
}

export interface ProtectionHealth {
    browser: BrowserHealth;
    filter: FilterHealth;
    /** Worst first. */
    warnings: Warning[];
    overall: 'locked' | 'warning' | 'on' | 'unknown' | 'almost' | 'off';
}

const browserHealth = ({ status, pro, now }: ProtectionFacts): BrowserHealth => {
    if (!status) {
        return 'unknown';
    }
    const { browserState, browserLastSeenAt } = status;
    if (browserState !== 'on') {
        return browserState === 'off' && browserLastSeenAt !== null ? 'permissionNeeded' : browserState;
    }
    if (!pro) {
        return 'needsPro';
    }
    if (browserLastSeenAt === null) {
        return 'unseen';
    }
    return isSilent(browserLastSeenAt, now) ? 'silent' : 'on';
};

const filterHealth = ({ status, pro, filterChosen }: ProtectionFacts): FilterHealth => {
    if (!status) {
        return 'unknown';
    }
    if (!pro && status.filterState !== 'permissionNeeded') {
        return filterChosen ? 'needsPro' : 'off';
    }
    return status.filterState === 'on' && status.privateDnsInTheWay ? 'privateDns' : status.filterState;
};

const thoseThatHold = <Name extends string>(conditions: Record<Name, boolean>): Name[] =>
    (Object.keys(conditions) as Name[]).filter(name => conditions[name]);

/** How many rules of a kind the filter has room for, newest first. */
export const filterCapacity = (status: LayerStatus | null, kind: RuleKind): number =>
    (kind === 'block' ? status?.filterBlockCapacity : status?.filterAllowCapacity) ?? Infinity;

/** Switched on and, as far as the phone knows, running. */
export const isRunning = (health: BrowserHealth | FilterHealth): boolean =>
    ['on', 'unseen', 'silent', 'privateDns'].includes(health);

export const linkedBrowsers = (devices: readonly Device[]): Device[] =>
    devices.filter(device => device.kind === 'desktop_ext' && !device.deleted);

export const protectionHealth = (facts: ProtectionFacts): ProtectionHealth => {
    const { status, devices, handoverFailed, pro, now } = facts;
    const browser = browserHealth(facts);
    const filter = filterHealth(facts);
    const linked = linkedBrowsers(devices).map(device => deviceHealth(device, pro, now));
    const found = thoseThatHold<Warning>({
        handoverFailed,
        browserPermission: browser === 'permissionNeeded',
        browserStopped: browser === 'stopped',
        browserSilent: browser === 'silent',
        filterPermission: filter === 'permissionNeeded',
        filterStopped: filter === 'stopped',
        privateDns: filter === 'privateDns',
        linkedSilent: linked.includes('silent'),
        linkedOff: linked.includes('blockingOff'),
        privateWindows: browser === 'on' && status?.coversPrivateWindows === false && filter !== 'on',
    });
    const [overall = 'off'] = thoseThatHold({
        locked: !pro,
        warning: found.length > 0,
        on: browser === 'on' || filter === 'on',
        unknown: status === null,
        almost: browser === 'unseen',
    });
    return { browser, filter, warnings: pro ? found : [], overall };
};
