import type { Slot } from '../core/records/vocabulary';

/** The address lives only in navigation state, which is never stored. */
export interface SiteVisit {
    url: string;
    /** The native interruption that a pass is asked for. */
    interruptionId: string;
}

export type PlayRequest =
    | { kind: 'panic'; source: 'panic_app' | 'widget' }
    | ({ kind: 'site' } & SiteVisit)
    | { kind: 'app'; interruptionId: string }
    | { kind: 'preview'; slot: Slot };
