import type { Rotation } from '../../src/core/player/plan';
import type { Tuning } from '../../src/core/records/types';
import type { Outcome, Slot } from '../../src/core/records/vocabulary';
import type { Policy } from '../background/policy';
import { createChannel } from './channel';

export interface PlayView {
    kind: 'play';
    tuning: Tuning;
    rotation: Rotation;
    reason: Policy['reason'];
    /** A name rule blocked the site. Always false in a private window, because a suggestion stores the domain. */
    guessed: boolean;
    /** False for a panic. */
    hasSite: boolean;
}

export type PlainView =
    // The test address has no site to go on to.
    { kind: 'unlock'; hasSite: boolean } | { kind: 'openInApp'; link: string } | { kind: 'check' | 'over' | 'failed' };

/** What the interruption or panic page shows. A page learns an address only when it is to go there. */
export type View = PlayView | PlainView | { kind: 'continue'; url: string };

export const interruptionChannel = createChannel<{
    open(slot: Slot): View;
    itemShown(itemId: string): void;
    decide(outcome: Outcome): void;
    /** Asks for the one page load that "Open anyway" and Unlock give. */
    proceed(): View;
    suggest(): void;
    leave(): void;
}>('interruption');
