import { createHash } from 'node:crypto';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { profileSchema } from '../src/core/records/schemas';
import type { SyncedRecord } from '../src/core/records/types';
import { isDeletion } from '../src/core/sync/travel';
import type { Account, Revised } from './decisions/account';
import type { ReadPage } from './decisions/pull';

// Where things are in Firestore, and in what shape. docs/sync.md has the map.

/** Stamped on the user's document, and covers all that is under it. */
export const DOCUMENT_FORMAT = 1;

export const RECORDS = 'records';
export const PURCHASES = 'purchases';
export const PURCHASE_LOCKS = 'purchaseLocks';
export const LINK_CODES = 'linkCodes';
export const WRONG_CODES = 'wrongCodes';

export const userDocument = (db: Firestore, userId: string) => db.collection('users').doc(userId);

export const digest = (text: string): string => createHash('sha256').update(text).digest('hex');

export const accountFields = ({ profile, entitlement, ...rest }: Account): DocumentData => ({
    ...rest,
    ...entitlement,
    ...(profile && { quitStartAt: profile.quitStartAt, timezone: profile.timezone, updatedAt: profile.updatedAt }),
});

export const accountFrom = (fields: DocumentData): Account => {
    const { quitStartAt, timezone, updatedAt, proStatus, proExpiresAt, willRenew } = fields;
    const { recheckAt, revision, counts, links } = fields;
    // The owner can write the profile directly, and the rules cannot tell a real time zone from a made-up one.
    const profile = profileSchema.safeParse({ type: 'profile', id: 'profile', quitStartAt, timezone, updatedAt });
    const entitlement = { proStatus, proExpiresAt, willRenew };
    return { profile: profile.data ?? null, entitlement, recheckAt, revision, counts, links };
};

// Only deletions have `deletionRevision`, so ordering by it lists them alone.
export const recordFields = (userId: string, { record, revision }: Revised): DocumentData => ({
    ...record,
    userId,
    revision,
    ...(isDeletion(record) && { deletionRevision: revision }),
});

const SERVER_FIELDS = ['userId', 'revision', 'deletionRevision'];

export const recordFrom = (fields: DocumentData): Revised => ({
    record: Object.fromEntries(
        Object.entries(fields).filter(([name]) => !SERVER_FIELDS.includes(name)),
    ) as SyncedRecord,
    revision: fields.revision,
});

export const pageReader =
    (db: Firestore, userId: string): ReadPage =>
    async (feed, after, limit) => {
        const order = feed === 'records' ? 'revision' : 'deletionRevision';
        const records = userDocument(db, userId).collection(RECORDS);
        const page = await records.orderBy(order).startAfter(after).limit(limit).get();
        return page.docs.map(stored => recordFrom(stored.data()));
    };
