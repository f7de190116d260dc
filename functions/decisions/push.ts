import { hasPro } from '../../src/core/entitlement';
import { sameRecord } from '../../src/core/records/merge';
import { syncedRecordSchema } from '../../src/core/records/schemas';
import type { Device, SyncedRecord } from '../../src/core/records/types';
import type { RecordRefusal } from '../../src/core/sync/failures';
import { isLinkId, type Cursor, type ReplyOf } from '../../src/core/sync/protocol';
import { clamped, isDeletion, mergeIntoAccount } from '../../src/core/sync/travel';
import { asWrittenByBrowser, browserMayWrite, visibleTo } from './browserAccess';
import { mergeDevice } from './devices';
import type { Ledger } from './ledger';
import { storable } from './storable';

export interface Push {
    /** Null in the place of each malformed one. */
    records: readonly (SyncedRecord | null)[];
    cursor: Cursor;
    linkId: string | null;
    now: number;
}

export const readRecords = (sent: readonly unknown[]): Push['records'] =>
    sent.map(record => syncedRecordSchema.safeParse(record).data ?? null);

/** Only redeeming a code makes a link. */
const ownerMayWrite = (offered: SyncedRecord, held?: SyncedRecord) =>
    offered.type !== 'device' || !isLinkId(offered.id) || held !== undefined;

const take = (ledger: Ledger, sent: SyncedRecord, { linkId, now }: Push): RecordRefusal | null => {
    const held = ledger.held(sent);
    if (!(linkId === null ? ownerMayWrite(sent, held) : browserMayWrite(linkId, sent, held))) {
        return 'not-allowed';
    }
    if (!isDeletion(sent) && !hasPro(ledger.account.entitlement, now)) {
        return 'pro-required';
    }
    const cleaned = clamped(storable(sent), now);
    const offered = linkId === null ? cleaned : asWrittenByBrowser(linkId, cleaned, held);
    const merged =
        offered.type === 'device'
            ? mergeDevice(ledger.held<Device>(offered), offered, now)
            : mergeIntoAccount(held, offered);
    const limit = ledger.limitPassedBy(merged);
    if (!limit) {
        ledger.put(merged);
    }
    return limit;
};

export const applyPush = (ledger: Ledger, push: Push): ReplyOf<'pushChanges'> => {
    const before = ledger.account.revision;
    const refused: ReplyOf<'pushChanges'>['refused'] = [];
    const corrections: SyncedRecord[] = [];

    push.records.forEach((sent, index) => {
        const reason = sent && take(ledger, sent, push);
        if (!sent || reason) {
            refused.push({ index, reason: reason ?? 'malformed' });
            return;
        }
        const kept = visibleTo(push.linkId, ledger.held(sent) ?? sent);
        if (kept && !sameRecord(kept, sent)) {
            corrections.push(kept);
        }
    });

    const moved = (read: number) => (read === before ? ledger.account.revision : read);
    return {
        corrections,
        refused,
        cursor: { records: moved(push.cursor.records), deletions: moved(push.cursor.deletions) },
    };
};
