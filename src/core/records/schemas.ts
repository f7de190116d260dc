import * as z from 'zod';
import { isTimeZone } from '../days/wallClock';
import {
    CONTENT_STYLES,
    DEVICE_KINDS,
    LIMITS,
    OUTCOMES,
    PRO_STATUSES,
    RULE_KINDS,
    SLOTS,
    SOURCES,
    STORABLE_DOMAIN,
    STYLES,
    TUNING_RANGES,
    textLength,
} from './vocabulary';

/** Every time in a record is in milliseconds since the Unix epoch. */
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const domainSchema = z.string().max(253).regex(STORABLE_DOMAIN);

const timeZone = z.string().max(64).refine(isTimeZone, 'Unknown time zone');
const text = (limit: number) => z.string().refine(value => textLength(value) <= limit, `Over ${limit} characters`);
const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);

export const tuningSchema = z.object({
    style: z.enum(STYLES),
    durationSec: within(TUNING_RANGES.durationSec),
    itemCount: within(TUNING_RANGES.itemCount),
    soundOn: z.boolean(),
    openAnywayDelaySec: within(TUNING_RANGES.openAnywayDelaySec),
});

export const entitlementSchema = z.object({
    proStatus: z.enum(PRO_STATUSES),
    proExpiresAt: instantSchema.nullable(),
    willRenew: z.boolean(),
});

// A record names no owner: it belongs to the store it is in, and the server takes the owner from the token.
const record = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
    z.strictObject({ type: z.literal(type), ...shape, updatedAt: instantSchema });

export const profileSchema = record('profile', {
    id: z.literal('profile'),
    quitStartAt: instantSchema,
    timezone: timeZone,
});

export const preferencesSchema = record('preferences', {
    id: z.literal('preferences'),
    categoryOn: z.boolean(),
    safeSearch: z.boolean(),
    recordSiteNames: z.boolean(),
    /** 0 turns cooling-off off. */
    coolingOffHours: within({ min: 0, max: LIMITS.coolingOffHours }),
});

export const reasonSchema = record('reason', {
    id: z.literal('reason'),
    text: text(LIMITS.reason),
    nextAction: text(LIMITS.nextAction),
    shareWithBrowsers: z.boolean(),
});

export const styleSettingSchema = record('style', {
    id: z.enum(SLOTS),
    slot: z.enum(SLOTS),
    ...tuningSchema.shape,
}).refine(setting => setting.id === setting.slot, 'A style is keyed by its slot');

// Keying by domain makes two offline devices that add one domain end with one rule.
export const blockRuleSchema = record('rule', {
    id: domainSchema,
    domain: domainSchema,
    kind: z.enum(RULE_KINDS),
    createdAt: instantSchema,
    deleted: z.boolean(),
}).refine(rule => rule.id === rule.domain, 'A rule is keyed by its domain');

/** Left by "Not an adult site?". It allows nothing until the user confirms it in the block list editor. */
export const suggestionSchema = record('suggestion', {
    id: domainSchema,
    deleted: z.boolean(),
});

export const interruptionEventSchema = record('event', {
    id: idSchema,
    source: z.enum(SOURCES),
    triggerDomain: domainSchema.nullable(),
    style: z.enum(CONTENT_STYLES),
    outcome: z.enum(OUTCOMES),
    startedAt: instantSchema,
    endedAt: instantSchema,
    deviceId: idSchema,
    deleted: z.boolean(),
});

export const slipEventSchema = record('slip', {
    id: idSchema,
    occurredAt: instantSchema,
    /** The zone it was logged in, so its calendar date never moves. */
    timezone: timeZone,
    note: text(LIMITS.note).nullable(),
    deleted: z.boolean(),
});

export const deviceSchema = record('device', {
    id: idSchema,
    kind: z.enum(DEVICE_KINDS),
    label: text(LIMITS.deviceLabel),
    lastSeenAt: instantSchema,
    extensionEnabled: z.boolean(),
    /** Null where the device cannot tell. */
    coversPrivateWindows: z.boolean().nullable(),
    deleted: z.boolean(),
});

export const syncedRecordSchema = z.discriminatedUnion('type', [
    profileSchema,
    preferencesSchema,
    reasonSchema,
    styleSettingSchema,
    blockRuleSchema,
    suggestionSchema,
    interruptionEventSchema,
    slipEventSchema,
    deviceSchema,
]);

export const RECORD_TYPES = syncedRecordSchema.options.map(schema => schema.shape.type.value);
