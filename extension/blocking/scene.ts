import type { Matcher } from '../../src/core/matching/matcher';
import type { Ledger } from '../background/ledger';
import type { Policy } from '../background/policy';
import type { Engine } from './engine';
import type { Pass, Stop, TabMemory } from './tabMemory';

/** What the gate and the pages' handlers work with, as it stands at one moment. */
export interface Scene {
    engine: Engine;
    ledger: Ledger;
    tabs: TabMemory;
    policy: Policy;
    matcher: Matcher;
    /** Where each tab that core has not stopped is going. */
    headings: Map<number, string>;
}

export const MOST_HOPS = 6;

export const setPass = async ({ tabs, engine }: Scene, tabId: number, pass: Pass | undefined): Promise<void> => {
    if (pass || tabs.get(tabId).pass) {
        await Promise.all([engine.setPass(tabId, pass), tabs.change(tabId, { pass })]);
    }
};

export const savePlay = async ({ ledger, policy }: Scene, { play, outcome, saved }: Stop): Promise<void> => {
    if (play && !saved) {
        const triggerDomain = policy.recordSiteNames ? play.triggerDomain : null;
        await ledger('settle', { play: { ...play, triggerDomain }, outcome });
    }
};

/** Ends the tab's play, if it has one. */
export const replaceStop = async (scene: Scene, tabId: number, stop: Stop | undefined): Promise<void> => {
    const ended = scene.tabs.get(tabId).stop;
    // A play that cannot be saved now stays begun, and the ledger settles it at a later start.
    await Promise.allSettled([scene.tabs.change(tabId, { stop }), ended && savePlay(scene, ended)]);
};
