import * as z from 'zod';
import { MINUTE } from '../days/units';
import { isTimeZone } from '../days/wallClock';
import {
    deviceSchema,
    entitlementSchema,
    idSchema,
    instantSchema,
    profileSchema,
    syncedRecordSchema,
} from '../records/schemas';
import type { SyncedRecord } from '../records/types';
import { RECORD_REFUSALS } from './failures';

/** Sent with every call as `version`. The server answers any other with `update-required`. */
export const PROTOCOL_VERSION = 1;

export const FUNCTIONS_REGION = 'us-central1';

/** A linked browser's Firebase id, which is also its device id, starts with this. Firebase's own ids hold no dash. */
export const LINK_PREFIX = 'link-';

export const isLinkId = (id: string): boolean => id.startsWith(LINK_PREFIX);

/** True for the deleted device record of a linked browser. The server applies it regardless of `updatedAt`. */
export const isLinkRevocation = (record: SyncedRecord): boolean =>
    record.type === 'device' && record.deleted && isLinkId(record.id);

export const SYNC_LIMITS = {
    requestBytes: 1024 * 1024,
    recordsPerPush: 500,
    recordsPerPull: 1000,
    recordsPerAccount: 200_000,
    linkedBrowsers: 20,
    linkCodeLifetime: 10 * MINUTE,
    wrongCodesPerMinute: 10,
    recentSignIn: 5 * MINUTE,
} as const;

const revisionSchema = z.int().min(0);

/** How far a device has read the account's counter. Deletions travel without Pro, so they can be further on. */
export const cursorSchema = z.strictObject({ records: revisionSchema, deletions: revisionSchema });

const receiptSchema = z.strictObject({
    store: z.enum(['apple', 'google']),
    /** Apple's transaction id or Google's purchase token. */
    token: z.string().min(1).max(2048),
});

const heartbeatSchema = deviceSchema.pick({ extensionEnabled: true, coversPrivateWindows: true });

const userSchema = z.object({
    id: z.string(),
    email: z.string().nullable(),
    createdAt: instantSchema,
    quitStartAt: instantSchema.nullable(),
    timezone: z.string().nullable(),
    ...entitlementSchema.shape,
});

/** The server may know a time zone that an older device does not. Reading it as UTC there keeps its sync going. */
const inKnownZone = (record: unknown): unknown => {
    const { timezone } = Object(record) as { timezone?: unknown };
    return typeof timezone === 'string' && !isTimeZone(timezone) ? { ...Object(record), timezone: 'UTC' } : record;
};

const receivedRecordSchema = z.preprocess(inKnownZone, syncedRecordSchema);

export type OwnedRecord = SyncedRecord & { userId: string };

const ownedRecordSchema = z.custom<OwnedRecord>(value => {
    const { userId, ...record } = Object(value) as Record<string, unknown>;
    return typeof userId === 'string' && receivedRecordSchema.safeParse(record).success;
});

const noArguments = z.strictObject({});
const done = z.object({});

export const CALLS = {
    pushChanges: {
        // Records are checked one by one, so that a bad one does not hold up the rest.
        request: z.strictObject({
            records: z.array(z.unknown()).max(SYNC_LIMITS.recordsPerPush),
            cursor: cursorSchema,
        }),
        reply: z.object({
            /** The account's version of each record that was not stored as it was sent. */
            corrections: z.array(receivedRecordSchema),
            refused: z.array(z.object({ index: z.int(), reason: z.enum(RECORD_REFUSALS) })),
            /** Moved past this push if the sender had read all before it, which saves pulling it back. */
            cursor: cursorSchema,
        }),
    },
    pullChanges: {
        // A null cursor asks about the account and brings no records.
        request: z.strictObject({ cursor: cursorSchema.nullable() }),
        reply: z.object({
            records: z.array(receivedRecordSchema),
            cursor: cursorSchema,
            more: z.boolean(),
            profile: z.preprocess(inKnownZone, profileSchema.nullable()),
            entitlement: entitlementSchema,
            /** By the server's clock, which a device's own may contradict. */
            pro: z.boolean(),
            hasRecords: z.boolean(),
            serverTime: instantSchema,
        }),
    },
    exportData: {
        request: z.strictObject({ after: revisionSchema }),
        reply: z.object({ user: userSchema, records: z.array(ownedRecordSchema), next: revisionSchema.nullable() }),
    },
    deleteAccount: { request: noArguments, reply: done },
    verifyPurchase: { request: receiptSchema, reply: z.object({ entitlement: entitlementSchema }) },
    createLinkCode: { request: noArguments, reply: z.object({ code: z.string(), expiresAt: instantSchema }) },
    redeemLinkCode: {
        request: z.strictObject({ code: z.string().max(100), label: deviceSchema.shape.label }),
        reply: z.object({ customToken: z.string(), deviceId: idSchema }),
    },
    listLinks: { request: noArguments, reply: z.object({ devices: z.array(deviceSchema) }) },
    revokeLink: { request: z.strictObject({ deviceId: idSchema }), reply: done },
    sendHeartbeat: { request: heartbeatSchema, reply: done },
} as const;

export type CallName = keyof typeof CALLS;
export type RequestOf<Name extends CallName> = z.infer<(typeof CALLS)[Name]['request']>;
export type ReplyOf<Name extends CallName> = z.infer<(typeof CALLS)[Name]['reply']>;

/** Every call to the server. Each rejects with a `ServerError`. */
export type Server = {
    [Name in CallName]: (request: RequestOf<Name>, signal?: AbortSignal) => Promise<ReplyOf<Name>>;
};

export type Cursor = z.infer<typeof cursorSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Heartbeat = z.infer<typeof heartbeatSchema>;
export type User = z.infer<typeof userSchema>;

export const FIRST_CURSOR: Cursor = { records: 0, deletions: 0 };
