import { bundledList } from '../../../src/core/matching/bundledList';
import { createMatcher, type UserRules } from '../../../src/core/matching/matcher';
import type { Outcome } from '../../../src/core/records/vocabulary';
import {
    appPassEndsAt,
    browserLastSeenAt,
    currentStatus,
    enqueue,
    isIos,
    outside,
    raise,
    snapshot,
    snapshotHasPro,
} from './pretendPhone';

export const PLAYING_IN_SAFARI = 'Safari plays the interruption';
const LOADED = 'The page loaded';

let safariAddress = '';

const judge = (url: string, rules: UserRules) => createMatcher(bundledList, rules).matchUrl(url);

/** A visit that only the filter can see, as in a browser that the browser layer does not cover. */
export const visitPastBrowserLayer = (url: string): void => {
    const rules = snapshot.get();
    const { filterState, privateDnsInTheWay, filterBlockCapacity, filterAllowCapacity } = currentStatus();
    if (!rules || filterState !== 'on' || privateDnsInTheWay) {
        return outside.set(LOADED);
    }
    const { blocked, cause } = judge(url, {
        block: rules.block.slice(0, filterBlockCapacity ?? undefined),
        allow: rules.allow.slice(0, filterAllowCapacity ?? undefined),
        categoryOn: rules.categoryOn,
    });
    outside.set(blocked ? 'The filter stopped the page' : LOADED);
    if (cause === 'test' && !isIos()) {
        enqueue({ version: 1, kind: 'check', layer: 'filter', at: Date.now() });
    }
};

/** Decides from the last snapshot alone, as the native side does. Nothing is contacted. */
export const visit = (address: string): void => {
    const url = address.includes('://') ? address : `https://${address}`;
    const rules = snapshot.get();
    if (!rules || currentStatus().browserState !== 'on') {
        return visitPastBrowserLayer(url);
    }
    browserLastSeenAt.set(Date.now());
    const { blocked, cause } = judge(url, rules);
    if (!blocked) {
        visitPastBrowserLayer(url);
    } else if (!snapshotHasPro()) {
        outside.set(isIos() ? 'Safari shows Unlock' : LOADED);
        if (!isIos()) {
            raise({ id: crypto.randomUUID(), kind: 'unlock' });
        }
    } else if (cause === 'test') {
        enqueue({ version: 1, kind: 'check', layer: 'browser', at: Date.now() });
    } else if (isIos()) {
        safariAddress = url;
        outside.set(PLAYING_IN_SAFARI);
    } else {
        outside.set('The tab was taken off the site');
        raise({ id: crypto.randomUUID(), kind: 'site', url });
    }
};

export const chooseInSafari = (outcome: Outcome): void => {
    const rules = snapshot.get()!;
    const { style } = rules.styles.blocked;
    const id = crypto.randomUUID();
    const now = Date.now();
    enqueue({
        version: 1,
        kind: 'event',
        event: {
            type: 'event',
            id,
            source: 'browser_ext',
            triggerDomain: rules.recordSiteNames ? judge(safariAddress, rules).domain : null,
            style: style === 'surprise' ? 'memes' : style,
            outcome,
            startedAt: now,
            endedAt: now,
            deviceId: rules.deviceId,
            deleted: false,
            updatedAt: now,
        },
    });
    const handsOver = outcome === 'bypassed' && currentStatus().filterState === 'on';
    outside.set(outcome === 'bypassed' && !handsOver ? LOADED : null);
    if (handsOver) {
        raise({ id, kind: 'pass', url: safariAddress });
    }
};

export const openPausedApp = (): void => {
    const { pausedAppCount, browserState } = currentStatus();
    const canPause = pausedAppCount > 0 && snapshotHasPro() && (isIos() || browserState === 'on');
    if (canPause && Date.now() >= appPassEndsAt.get()) {
        outside.set('The app is paused');
        raise({ id: crypto.randomUUID(), kind: 'app' });
    } else {
        outside.set('The app opened');
    }
};
