import { isGuessFromName } from '../../src/core/matching/causes';
import { chooseStyle } from '../../src/core/player/plan';
import type { Outcome } from '../../src/core/records/vocabulary';
import { pageUrl } from '../files';
import type { View } from '../messaging/interruptionChannel';
import { MOST_HOPS, replaceStop, savePlay, setPass, type Scene } from './scene';
import type { Stop } from './tabMemory';

type PassHookResult = { openInApp: false } | { openInApp: true; link: string };

/** Runs before "Open anyway" is granted. With `openInApp` the phone app loads the site, and the tab gets no pass. */
export type PassHook = (pass: { id: string; url: string }) => Promise<PassHookResult>;

const OVER: View = { kind: 'over' };

const forgetVisit = ({ engine }: Scene, stop: Stop | undefined) =>
    Promise.allSettled(
        [stop?.url, pageUrl(stop?.url === null ? 'panic' : 'interruption')].map(url => url && engine.forget?.(url)),
    );

/** A reloaded page takes up the play that its tab already has. */
const startPlay = async (scene: Scene, tabId: number, stop: Stop, isPrivate: boolean): Promise<View> => {
    const { tabs, ledger, policy, matcher } = scene;
    if (tabs.closed.has(tabId)) {
        return OVER;
    }
    const verdict = stop.url === null ? null : matcher.matchUrl(stop.url);
    const tuning = policy.styles[verdict ? 'blocked' : 'panic'];
    const play = stop.play ?? {
        id: crypto.randomUUID(),
        source: policy.source,
        triggerDomain: policy.recordSiteNames && verdict && !isPrivate ? verdict.domain : null,
        style: chooseStyle(tuning.style, Math.random),
        startedAt: Date.now(),
        deviceId: policy.deviceId,
    };
    // The interruption waits for no write, and plays on a full disk too.
    void Promise.allSettled([tabs.change(tabId, { stop: { ...stop, play, shown: true } }), ledger('begin', play)]);
    return {
        kind: 'play',
        tuning: { ...tuning, style: play.style },
        rotation: await ledger('rotation'),
        reason: policy.reason,
        guessed: verdict !== null && isGuessFromName(verdict.cause) && !isPrivate,
        hasSite: verdict !== null,
    };
};

export const openPanic = async (scene: Scene, tabId: number, isPrivate: boolean): Promise<View> => {
    const earlier = scene.tabs.get(tabId).stop;
    const stop = earlier?.url === null ? earlier : { url: null };
    if (stop !== earlier) {
        void replaceStop(scene, tabId, stop);
    }
    return stop.outcome ? OVER : startPlay(scene, tabId, stop, isPrivate);
};

export const openInterruption = async (scene: Scene, tabId: number, isPrivate: boolean): Promise<View> => {
    const { engine, ledger, tabs, policy, matcher, headings } = scene;
    const { stop, pass } = tabs.get(tabId);
    if (pass?.loaded === false && pass.hops <= MOST_HOPS) {
        await setPass(scene, tabId, { ...pass, hops: pass.hops + 1 });
        return { kind: 'continue', url: pass.url };
    }
    void setPass(scene, tabId, undefined);
    void forgetVisit(scene, stop);

    const url = headings.get(tabId) ?? (stop?.outcome ? null : stop?.url);
    headings.delete(tabId);
    if (!url) {
        return OVER;
    }
    const { blocked, cause } = matcher.matchUrl(url);
    if (!blocked) {
        await engine.admit?.(url);
        return { kind: 'continue', url };
    }
    if (policy.pro && cause !== 'test') {
        return startPlay(scene, tabId, { ...stop, url }, isPrivate);
    }
    await tabs.change(tabId, { stop: { ...stop, url, shown: true } });
    if (!policy.pro) {
        return { kind: 'unlock', hasSite: cause !== 'test' };
    }
    await Promise.allSettled([ledger('checkSeen')]);
    return { kind: 'check' };
};

/** The first choice stands, however often it is sent. */
export const decide = async (scene: Scene, tabId: number, outcome: Outcome): Promise<void> => {
    const { tabs } = scene;
    const { stop } = tabs.get(tabId);
    if (!stop?.play) {
        throw new Error('This tab has no interruption to save.');
    }
    const decided = { ...stop, outcome: stop.outcome ?? outcome };
    await Promise.all([tabs.change(tabId, { stop: decided }), savePlay(scene, decided), forgetVisit(scene, stop)]);
    if (tabs.get(tabId).stop === decided) {
        await tabs.change(tabId, { stop: { ...decided, saved: true } });
    }
};

export const proceed = async (scene: Scene, tabId: number, beforePass: PassHook): Promise<View> => {
    const { url, play, outcome } = scene.tabs.get(tabId).stop ?? {};
    if (!url || (scene.policy.pro && outcome !== 'bypassed')) {
        return OVER;
    }
    const handedOver = play && (await beforePass({ id: play.id, url }).catch(() => undefined));
    if (handedOver?.openInApp) {
        return { kind: 'openInApp', link: handedOver.link };
    }
    await setPass(scene, tabId, { url, loaded: false, hops: 0 });
    return { kind: 'continue', url };
};

export const suggest = async ({ tabs, matcher, ledger }: Scene, tabId: number): Promise<void> => {
    const { cause, domain } = matcher.matchUrl(tabs.get(tabId).stop?.url ?? '');
    if (!domain || !isGuessFromName(cause)) {
        throw new Error('This tab was not blocked for its name.');
    }
    await ledger('suggest', domain);
};

/** Closing the tab leaves no Back to the site, or to a page that would send the user there again. */
export const leave = async (tabId: number): Promise<void> => {
    const { windowId } = await chrome.tabs.get(tabId);
    if ((await chrome.tabs.query({ windowId })).length === 1) {
        await chrome.tabs.create({ windowId });
    }
    await chrome.tabs.remove(tabId);
};
