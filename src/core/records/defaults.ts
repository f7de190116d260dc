import type { Preferences, Profile, Reason, StyleSetting } from './types';
import type { Slot, Style } from './vocabulary';

/** The `updatedAt` of a value nobody chose, so that any real choice wins over it. */
export const NEVER_EDITED = 0;

const defaultStyle = (slot: Slot, style: Style): StyleSetting => ({
    type: 'style',
    id: slot,
    slot,
    style,
    durationSec: 30,
    itemCount: 3,
    soundOn: false,
    openAnywayDelaySec: 5,
    updatedAt: NEVER_EDITED,
});

export const DEFAULT_STYLES: Record<Slot, StyleSetting> = {
    blocked: defaultStyle('blocked', 'stoic'),
    panic: defaultStyle('panic', 'surprise'),
};

export const DEFAULT_PREFERENCES: Preferences = {
    type: 'preferences',
    id: 'preferences',
    categoryOn: true,
    safeSearch: false,
    recordSiteNames: true,
    coolingOffHours: 0,
    updatedAt: NEVER_EDITED,
};

export const DEFAULT_REASON: Reason = {
    type: 'reason',
    id: 'reason',
    text: '',
    nextAction: '',
    shareWithBrowsers: false,
    updatedAt: NEVER_EDITED,
};

export const defaultProfile = (now: number, timezone: string): Profile => ({
    type: 'profile',
    id: 'profile',
    quitStartAt: now,
    timezone,
    updatedAt: NEVER_EDITED,
});
