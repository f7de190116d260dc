import type { Policy } from '../background/policy';
import type { Gate } from './gate';
import type { Pass } from './tabMemory';

export const BROWSERS = ['chrome', 'firefox', 'safari'] as const;
export type BrowserName = (typeof BROWSERS)[number];

/** Runs a step once the gate is ready. Steps run in the order they were given. */
export type AtGate = <Result>(step: (gate: Gate) => Result | Promise<Result>) => Promise<Result>;

/** How one browser stops requests. What to stop, and what follows, is the gate's to say. */
export interface Engine {
    browser: BrowserName;
    /** Reports departures, redirects and failures to the gate. Called on the background's first tick. */
    watch(atGate: AtGate): void;
    enforce(policy: Policy): Promise<void>;
    /** Lets through what the pass covers, in place of what the tab's last pass did. */
    setPass(tabId: number, pass: Pass | undefined): Promise<void>;
    /** Lets through the host of an address that the browser's rules hold back and core allows. */
    admit?(url: string): Promise<void>;
    /** Puts the interruption page in the tab. `overSite`: in place of a blocked site that is already there. */
    interrupt(tabId: number, overSite: boolean): Promise<unknown>;
    /** Takes an address out of the browser's history. */
    forget?(url: string): Promise<void>;
}
