import { DAY } from '../days/units';
import { NEVER_EDITED } from '../records/defaults';
import type { RecordOf, SyncedRecord } from '../records/types';
import { isLinkRevocation } from '../sync/protocol';

export type Setting = RecordOf<'profile' | 'preferences' | 'reason' | 'style'>;

/** An account has one of each, so two versions of it cannot both be kept. */
export const isSetting = (record: SyncedRecord): record is Setting => !('deleted' in record);

/** Something the person did, as opposed to what the app writes by itself. A day of streak is their doing. */
export const isOwnWork = (record: SyncedRecord, now: number): boolean =>
    record.type === 'profile'
        ? record.updatedAt !== NEVER_EDITED || now - record.quitStartAt >= DAY
        : record.type !== 'device' || isLinkRevocation(record);
