import type { QueueEntry } from '../../../src/core/native/queue';
import type { Snapshot } from '../../../src/core/native/snapshot';
import type { LayerStatus, PhonePlatform } from '../../../src/core/protection/layers';
import type { QueueItem, WaitingInterruption } from '../../../src/types/protection';
import { createKnob } from '../knob';

export const platform = createKnob<PhonePlatform>('platform', 'android');
export const browserLayer = createKnob<LayerStatus['browserState']>('browserLayer', 'off');
export const browserLastSeenAt = createKnob<number | null>('browserLastSeenAt', null);
export const filterLayer = createKnob<LayerStatus['filterState']>('filterLayer', 'off');
export const privateDns = createKnob<'automatic' | 'named host'>('privateDns', 'automatic');
export const privateTabs = createKnob<'covered' | 'uncovered'>('privateTabs', 'covered');
export const otherBrowser = createKnob<'none' | 'unreadable'>('otherBrowser', 'none');
export const pausedApps = createKnob<string[]>('pausedApps', []);
export const appPassEndsAt = createKnob('appPassEndsAt', 0);
export const sitePass = createKnob<string[]>('sitePass', []);
export const snapshot = createKnob<Snapshot | null>('snapshot', null);
export const queue = createKnob<QueueItem[]>('queue', []);
/** What the user would be looking at outside Ebbline. */
export const outside = createKnob<string | null>('outside', null);

const listeners = new Set<() => void>();
const announce = () => listeners.forEach(listener => listener());
[platform, browserLayer, browserLastSeenAt, filterLayer, privateDns, privateTabs, otherBrowser, pausedApps].forEach(
    knob => knob.subscribe(announce),
);

export const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

export const enqueue = (entry: QueueEntry): void => {
    queue.set([...queue.get(), { id: crypto.randomUUID(), json: JSON.stringify(entry) }]);
    announce();
};

// As on a phone, an address is only ever in memory.
let waiting: WaitingInterruption | null = null;

export const raise = (interruption: WaitingInterruption): void => {
    waiting = interruption;
    announce();
};

export const takeWaiting = (): WaitingInterruption | null => {
    const taken = waiting;
    waiting = null;
    return taken;
};

export const isIos = (): boolean => platform.get() === 'ios';

export const snapshotHasPro = (): boolean => {
    const latest = snapshot.get();
    return latest !== null && Date.now() < (latest.proEndsAt ?? Infinity);
};

export const switchBrowserLayer = (state: LayerStatus['browserState']): void => {
    if (state === 'on') {
        browserLastSeenAt.set(Date.now());
    }
    browserLayer.set(state);
};

export const currentStatus = (): LayerStatus => {
    const filterState = snapshotHasPro() || filterLayer.get() === 'permissionNeeded' ? filterLayer.get() : 'off';
    return {
        browserState: browserLayer.get(),
        browserLastSeenAt: !isIos() && browserLayer.get() === 'on' ? Date.now() : browserLastSeenAt.get(),
        coversPrivateWindows: isIos() ? privateTabs.get() === 'covered' : null,
        unreadableBrowsers: !isIos() && otherBrowser.get() === 'unreadable' ? ['Pocket Browser'] : [],
        filterState,
        privateDnsInTheWay: !isIos() && filterState === 'on' && privateDns.get() === 'named host',
        filterBlockCapacity: isIos() ? 49 : null,
        filterAllowCapacity: isIos() ? 48 : null,
        pausedAppCount: pausedApps.get().length,
    };
};
