import { recordKey, sameRecord } from '../../src/core/records/merge';
import type { SyncedRecord } from '../../src/core/records/types';
import { LIMITS } from '../../src/core/records/vocabulary';
import type { RecordRefusal } from '../../src/core/sync/failures';
import { isLinkId, SYNC_LIMITS } from '../../src/core/sync/protocol';
import { isDeletion } from '../../src/core/sync/travel';
import type { Account, Revised } from './account';

const isKept = (record?: SyncedRecord) => record !== undefined && record.type !== 'device' && !isDeletion(record);
const isLiveRule = (record?: SyncedRecord) => record?.type === 'rule' && !record.deleted;

/** The changes of one transaction. Every write goes through here, so the counters and links always agree with them. */
export class Ledger {
    account: Account;
    readonly changes = new Map<string, Revised>();
    private readonly records: Map<string, SyncedRecord>;

    /** `held` has the stored version of each record that the transaction may touch. */
    constructor(account: Account, held: readonly SyncedRecord[]) {
        this.account = account;
        const known = account.profile ? [account.profile, ...held] : held;
        this.records = new Map(known.map(record => [recordKey(record), record]));
    }

    held<R extends SyncedRecord>(name: Pick<R, 'type' | 'id'>): R | undefined {
        return this.records.get(recordKey(name)) as R | undefined;
    }

    limitPassedBy(record: SyncedRecord): RecordRefusal | null {
        const before = this.held(record);
        const { stored, rules } = this.account.counts;
        if (!before && stored >= SYNC_LIMITS.recordsPerAccount) {
            return 'account-full';
        }
        return isLiveRule(record) && !isLiveRule(before) && rules >= LIMITS.rules ? 'too-many-rules' : null;
    }

    put(record: SyncedRecord): void {
        const before = this.held(record);
        if (before && sameRecord(before, record)) {
            return;
        }
        this.records.set(recordKey(record), record);
        if (record.type === 'profile') {
            this.account = { ...this.account, profile: record };
            return;
        }
        const { counts, links } = this.account;
        const revision = this.account.revision + 1;
        this.changes.set(recordKey(record), { record, revision });
        this.account = {
            ...this.account,
            revision,
            counts: {
                stored: counts.stored + Number(!before),
                kept: counts.kept + Number(isKept(record)) - Number(isKept(before)),
                rules: counts.rules + Number(isLiveRule(record)) - Number(isLiveRule(before)),
            },
            links:
                record.type === 'device' && isLinkId(record.id)
                    ? links.filter(id => id !== record.id).concat(record.deleted ? [] : record.id)
                    : links,
        };
    }
}
