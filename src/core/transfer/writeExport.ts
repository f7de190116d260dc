import type { Account } from '../account/account';
import { toWallTime } from '../days/wallClock';
import { proStatusAt } from '../entitlement';
import { recordKey } from '../records/merge';
import type { Entitlement, SyncedRecord } from '../records/types';
import { mergeIntoAccount } from '../sync/travel';
import { EXPORT_FORMAT, EXPORT_VERSION, mapTimes } from './format';

interface ExportContents {
    account: Account | null;
    entitlement: Entitlement;
    onServer: readonly SyncedRecord[];
    onPhone: readonly SyncedRecord[];
    now: number;
}

const toIso = (time: unknown) => (typeof time === 'number' ? new Date(time).toISOString() : time);

const byTypeThenTime = (a: SyncedRecord, b: SyncedRecord): number =>
    a.type === b.type ? a.updatedAt - b.updatedAt : Number(a.type > b.type) - Number(a.type < b.type);

export const writeExport = ({ account, entitlement, onServer, onPhone, now }: ExportContents): string => {
    const byKey = new Map(onServer.map(record => [recordKey(record), record]));
    onPhone.forEach(record => byKey.set(recordKey(record), mergeIntoAccount(byKey.get(recordKey(record)), record)));
    const records = [...byKey.values()].sort(byTypeThenTime);
    const profile = records.find(record => record.type === 'profile');
    const userId = account?.id ?? null;

    const user = {
        id: userId,
        email: account?.email ?? null,
        createdAt: account?.createdAt ?? null,
        quitStartAt: profile?.quitStartAt ?? null,
        timezone: profile?.timezone ?? null,
        proStatus: proStatusAt(entitlement, now),
        proExpiresAt: entitlement.proExpiresAt,
    };
    const file = {
        format: EXPORT_FORMAT,
        version: EXPORT_VERSION,
        exportedAt: toIso(now),
        user: mapTimes(user, toIso),
        records: records.map(record => mapTimes({ ...record, userId }, toIso)),
    };
    return `${JSON.stringify(file, null, 2)}\n`;
};

export const exportFileName = (now: number, timeZone: string): string =>
    `ebbline-${new Date(toWallTime(now, timeZone)).toISOString().slice(0, 10)}.json`;
