import { NEVER_EDITED } from '../records/defaults';
import { mergeRecord } from '../records/merge';
import type { SyncedRecord } from '../records/types';

/** Deletions travel without Pro. Emptying the reason is how that record is deleted. */
export const isDeletion = (record: SyncedRecord): boolean =>
    record.type === 'reason' ? record.text === '' && record.nextAction === '' : 'deleted' in record && record.deleted;

/** A stamp from the future would outrank every edit until then. Returns `record` itself when it is not ahead. */
export const clamped = <R extends SyncedRecord>(record: R, serverTime: number): R =>
    record.updatedAt > serverTime ? { ...record, updatedAt: serverTime } : record;

/** What the account holds once a device's version meets it. A value nobody chose never replaces the account's. */
export const mergeIntoAccount = <R extends SyncedRecord>(held: R | undefined, offered: R): R =>
    held && offered.updatedAt === NEVER_EDITED && !isDeletion(offered) ? held : mergeRecord(held, offered);
