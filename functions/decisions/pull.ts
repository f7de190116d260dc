import { hasPro } from '../../src/core/entitlement';
import { DEFAULT_REASON } from '../../src/core/records/defaults';
import { FIRST_CURSOR, SYNC_LIMITS, type Cursor, type ReplyOf } from '../../src/core/sync/protocol';
import type { Account, Revised } from './account';
import { visibleTo } from './browserAccess';

/** The first `limit` records, or deletions, whose revision is past `after`, oldest first. */
export type ReadPage = (feed: keyof Cursor, after: number, limit: number) => Promise<Revised[]>;

export interface Pull {
    cursor: Cursor | null;
    linkId: string | null;
    now: number;
    pageSize?: number;
}

export const answerPull = async (
    account: Account,
    readPage: ReadPage,
    { cursor: asked, linkId, now, pageSize = SYNC_LIMITS.recordsPerPull }: Pull,
): Promise<ReplyOf<'pullChanges'>> => {
    const { profile, entitlement, counts, revision } = account;
    const pro = hasPro(entitlement, now);
    const summary = { profile, entitlement, pro, hasRecords: profile !== null || counts.kept > 0, serverTime: now };
    if (!asked) {
        return { ...summary, records: [], cursor: FIRST_CURSOR, more: false };
    }

    // A cursor past the counter means that the database was restored from a backup.
    const cursor = Math.max(asked.records, asked.deletions) > revision ? FIRST_CURSOR : asked;
    const feed = pro ? 'records' : 'deletions';
    const page = cursor[feed] < revision ? await readPage(feed, cursor[feed], pageSize) : [];
    const last = page.at(-1)?.revision ?? 0;
    const more = page.length === pageSize && last < revision;
    const reached = more ? last : Math.max(last, revision);
    const records = page.flatMap(({ record }) => visibleTo(linkId, record) ?? []);

    if (pro) {
        return {
            ...summary,
            records,
            more,
            cursor: { records: reached, deletions: Math.max(reached, cursor.deletions) },
        };
    }
    // Without Pro a browser would not hear that the reason is no longer shared. So it forgets the reason now, and
    // reads everything again when Pro is back.
    return linkId !== null && cursor.records > 0
        ? { ...summary, records: [...records, DEFAULT_REASON], more, cursor: { records: 0, deletions: reached } }
        : { ...summary, records, more, cursor: { ...cursor, deletions: reached } };
};
