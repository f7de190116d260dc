import type { BegunPlay } from '../../src/core/player/begunPlay';
import type { Outcome } from '../../src/core/records/vocabulary';

/** Why the interruption or panic page is in a tab. */
export interface Stop {
    /** The blocked address, or null for a panic. */
    url: string | null;
    /** The page has opened. Until then the tab may still report the page before it. */
    shown?: boolean;
    play?: BegunPlay;
    outcome?: Outcome;
    saved?: boolean;
}

/** Leave for one page load. */
export interface Pass {
    url: string;
    /** The page has arrived, so only what it embeds and fetches is still covered. */
    loaded: boolean;
    /** Where the page is sending itself by script, before anyone has touched it. */
    forwardsTo?: string;
    /** How often the load has been carried on, which is bounded so that it cannot go round for ever. */
    hops: number;
}

interface TabState {
    stop?: Stop;
    pass?: Pass;
}

export interface TabMemory {
    ids(): number[];
    get(tabId: number): TabState;
    /** Takes effect at once. Resolves when it would outlive the background. */
    change(tabId: number, changes: TabState): Promise<void>;
    /** A tab's last messages can arrive after it has closed. Nothing more is remembered for these. */
    closed: Set<number>;
}

// `storage.session` is never written to disk, so a full address is safe in it.
const TABS = 'tabs/';

const readTabs = async (prefix: string): Promise<[string, TabState][]> => {
    const keys = (await chrome.storage.session.getKeys()).filter(key => key.startsWith(prefix));
    return Object.entries(await chrome.storage.session.get<Record<string, TabState>>(keys));
};

/** The ids of the plays that either background still has in a tab. */
export const playsInTabs = async (): Promise<Set<string | undefined>> =>
    new Set((await readTabs(TABS)).map(([, tab]) => tab.stop?.play?.id));

export const openTabMemory = async (): Promise<TabMemory> => {
    const prefix = `${TABS}${chrome.extension.inIncognitoContext ? 'private' : 'main'}/`;
    const tabs = new Map((await readTabs(prefix)).map(([key, tab]) => [Number(key.slice(prefix.length)), tab]));
    const closed = new Set<number>();
    return {
        closed,
        ids: () => [...tabs.keys()],
        get: tabId => tabs.get(tabId) ?? {},
        change: async (tabId, changes) => {
            const tab = { ...tabs.get(tabId), ...changes };
            if ((tab.stop || tab.pass) && !closed.has(tabId)) {
                tabs.set(tabId, tab);
                await chrome.storage.session.set({ [prefix + tabId]: tab });
            } else if (tabs.delete(tabId)) {
                await chrome.storage.session.remove(prefix + tabId);
            }
        },
    };
};
