import { hostOfUrl } from '../../src/core/domains/host';
import { safeSearchUrl } from '../../src/core/matching/safeSearch';
import { isPage } from '../files';
import { MOST_HOPS, replaceStop, setPass, type Scene } from './scene';

/** Follows each tab's top-level navigations, and decides them the same way for every browser. */
export interface Gate {
    /** A navigation begins. True if it must be stopped. */
    depart(tabId: number, url: string): boolean;
    /** A server sends the navigation on. True if it must be stopped. */
    redirect(tabId: number, url: string): boolean;
    /** A page has arrived. One that slipped past the engine is interrupted now. */
    arrive(tabId: number, url: string): void;
    /** A navigation ended without a page. True if the tab is still waiting for its interruption. */
    fail(tabId: number, url: string): boolean;
    /** Moves a pass to where its load was sent on and its rules did not reach. True if it is worth another try. */
    carryPass(tabId: number, url: string): boolean;
    close(tabId: number): void;
    /** The tab's page is sending itself on by script. */
    forward(tabId: number, url: string): void;
    /** Interrupts a page that is already in its tab, if it is blocked. True if it may stay. */
    review(tabId: number, url: string): boolean;
    /** For a request that is not a navigation. A service worker's has no tab, so its origin finds the pass. */
    blocksEmbed(tabId: number, url: string, origin: string | undefined): boolean;
    safeSearch(url: string): string | null;
}

const isWeb = (url: string): boolean => hostOfUrl(url) !== null;

// Browsers try https before http, and fall back.
const withoutScheme = (url: string): string => url.replace(/^https?:|#.*/g, '');
const sameAddress = (a: string | undefined, b: string): boolean =>
    a !== undefined && withoutScheme(a) === withoutScheme(b);

export const createGate = (scene: Scene): Gate => {
    const { engine, tabs, policy, matcher, headings } = scene;
    const isBlocked = matcher.blocksUrl;
    const sameSite = (a: string, b: string) => matcher.matchUrl(a).domain === matcher.matchUrl(b).domain;

    const hold = (tabId: number, url: string) => {
        const { stop } = tabs.get(tabId);
        void setPass(scene, tabId, undefined);
        // Trying the same site again during its interruption is the same urge.
        void (stop?.url && !stop.outcome && sameSite(stop.url, url)
            ? tabs.change(tabId, { stop: { url, play: stop.play } })
            : replaceStop(scene, tabId, { url }));
    };

    const judge = (tabId: number, url: string): boolean => {
        if (isBlocked(url)) {
            headings.delete(tabId);
            hold(tabId, url);
            return true;
        }
        if (isWeb(url)) {
            headings.set(tabId, url);
            if (!tabs.get(tabId).stop?.shown) {
                void replaceStop(scene, tabId, undefined);
            }
        }
        return false;
    };

    const review: Gate['review'] = (tabId, url) => {
        if (tabs.get(tabId).pass || !isBlocked(url)) {
            return true;
        }
        hold(tabId, url);
        void engine.interrupt(tabId, true);
        return false;
    };

    return {
        review,

        depart: (tabId, url) => {
            const { pass } = tabs.get(tabId);
            if (pass && sameAddress(pass.forwardsTo, url)) {
                void setPass(scene, tabId, { url, loaded: false, hops: pass.hops + 1 });
                return false;
            }
            if (pass?.loaded === false && isWeb(url)) {
                if (sameAddress(pass.url, url)) {
                    return false;
                }
                void setPass(scene, tabId, undefined);
            }
            return judge(tabId, url);
        },

        redirect: (tabId, url) => tabs.get(tabId).pass?.loaded !== false && judge(tabId, url),

        arrive: (tabId, url) => {
            const { pass, stop } = tabs.get(tabId);
            const usesPass = pass?.loaded === false && isWeb(url);
            if (usesPass || pass?.loaded) {
                void setPass(scene, tabId, usesPass ? { ...pass, loaded: true } : undefined);
            }
            if (isPage(url, stop?.url === null ? 'panic' : 'interruption')) {
                return;
            }
            if (sameAddress(headings.get(tabId), url)) {
                headings.delete(tabId);
            }
            if (review(tabId, url) && stop?.shown) {
                void replaceStop(scene, tabId, undefined);
            }
        },

        fail: (tabId, url) => {
            const { pass, stop } = tabs.get(tabId);
            // A page that forwards itself cuts its own load short, which is no failure of the next one.
            if (pass?.loaded === false && (pass.hops === 0 || sameAddress(pass.url, url))) {
                void setPass(scene, tabId, undefined);
            }
            return stop !== undefined && !stop.shown;
        },

        carryPass: (tabId, url) => {
            const { pass } = tabs.get(tabId);
            const moves = pass?.loaded === false && isBlocked(url) && (pass.hops > 0 || !sameSite(pass.url, url));
            if (moves) {
                void setPass(scene, tabId, { ...pass, url });
            }
            return moves;
        },

        close: tabId => {
            headings.delete(tabId);
            void setPass(scene, tabId, undefined);
            void replaceStop(scene, tabId, undefined);
            tabs.closed.add(tabId);
        },

        forward: (tabId, url) => {
            const { pass } = tabs.get(tabId);
            if (pass && pass.hops < MOST_HOPS) {
                void tabs.change(tabId, { pass: { ...pass, forwardsTo: url } });
            }
        },

        blocksEmbed: (tabId, url, origin) => {
            const covers = (id: number) => {
                const { pass } = tabs.get(id);
                return pass && (tabId < 0 ? origin && sameSite(pass.url, origin) : id === tabId);
            };
            return policy.pro && isBlocked(url) && !tabs.ids().some(covers);
        },

        safeSearch: url =>
            policy.pro && policy.safeSearch && matcher.matchUrl(url).cause !== 'user-allow' ? safeSearchUrl(url) : null,
    };
};
