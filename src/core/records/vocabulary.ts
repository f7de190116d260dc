export const CONTENT_STYLES = ['memes', 'stoic', 'ick'] as const;
export const STYLES = [...CONTENT_STYLES, 'surprise'] as const;
export const SLOTS = ['blocked', 'panic'] as const;
export const OUTCOMES = ['resisted', 'bypassed', 'abandoned'] as const;
export const SOURCES = ['browser_ext', 'filter_layer', 'desktop_ext', 'panic_app', 'widget'] as const;
export const RULE_KINDS = ['block', 'allow'] as const;
export const DEVICE_KINDS = ['phone', 'browser_ext', 'desktop_ext'] as const;
export const PRO_STATUSES = ['none', 'active', 'grace', 'expired'] as const;

export type ContentStyle = (typeof CONTENT_STYLES)[number];
export type Style = (typeof STYLES)[number];
export type Slot = (typeof SLOTS)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type Source = (typeof SOURCES)[number];
export type RuleKind = (typeof RULE_KINDS)[number];
export type ProStatus = (typeof PRO_STATUSES)[number];

export const STORABLE_DOMAIN = /^[a-z0-9-]{1,63}(\.[a-z0-9-]{1,63})+$/;

export const TUNING_RANGES = {
    durationSec: { min: 10, max: 120 },
    itemCount: { min: 1, max: 10 },
    openAnywayDelaySec: { min: 0, max: 30 },
} as const;

/** Text limits count code points, so an emoji is not charged twice. */
export const LIMITS = {
    note: 280,
    reason: 140,
    nextAction: 80,
    deviceLabel: 60,
    coolingOffHours: 24,
    rules: 10_000,
} as const;

export const textLength = (text: string): number => Array.from(text).length;
