import { HOUR } from '../days/units';
import type { Entitlement, SyncedRecord } from '../records/types';
import { createInTurn } from '../storage/inTurn';
import { ServerError, type RecordRefusal } from './failures';
import { FIRST_CURSOR, isLinkId, SYNC_LIMITS, type Cursor, type ReplyOf } from './protocol';
import { afterPull, afterPush, backInOutbox, isUnchanged, withClampedOutbox } from './reconcile';
import { openSyncState, type SyncState } from './syncState';
import { isDeletion } from './travel';
import type { SyncClient, SyncOptions, SyncStatus } from './types';

const HEARTBEAT_EVERY = HOUR;
const OFFER_REFUSED_AFTER = HOUR;

/** The one sync client of phone and extensions. A round pulls, then pushes; any step of it is safe to repeat. */
export const openSyncClient = async (options: SyncOptions): Promise<SyncClient> => {
    const { accountId, server, store } = options;
    const state = await openSyncState(options.storage);
    const remember = (changes: Partial<SyncState>) => state.update(current => ({ ...current, ...changes }));

    if (state.get().accountId !== accountId) {
        if (state.get().accountId !== null) {
            // In this order, a kill leaves neither a cursor past missing records nor records without their owner's name.
            await remember({ cursor: FIRST_CURSOR });
            await store.clear();
            await state.clear();
        }
        await remember({ accountId });
    }

    const stopping = new AbortController();
    const { signal } = stopping;
    const writes = createInTurn();
    const rounds = createInTurn();
    const listeners = new Set<(status: SyncStatus) => void>();
    const refusals = new Map<SyncedRecord, { reason: RecordRefusal; at: number }>();
    let pro = true;
    let mayLackRecords = store.openedIncomplete;
    let savedEntitlement = '';
    let isPulledEntitlementStale = false;
    let nextRound: Promise<SyncStatus> | null = null;
    let status: SyncStatus = {
        syncing: false,
        lastSyncedAt: state.get().lastSyncedAt,
        waiting: store.pendingCount(),
        refused: [],
        error: null,
        ended: null,
    };

    const announce = (changes: Partial<SyncStatus> = {}) => {
        if (!signal.aborted) {
            const refused = [...refusals]
                .filter(([record]) => isUnchanged(store, record))
                .map(([record, { reason }]) => ({ record, reason }));
            status = { ...status, ...changes, refused, waiting: store.pendingCount() - refused.length };
            listeners.forEach(listener => listener(status));
        }
    };

    const write = (job: () => unknown) =>
        writes(async () => {
            if (signal.aborted) {
                throw new Error('Sync has stopped.');
            }
            await job();
        });

    const moveCursor = async (cursor: Cursor) => {
        const before = state.get().cursor;
        if (cursor.records !== before.records || cursor.deletions !== before.deletions) {
            await remember({ cursor });
        }
    };

    const sendable = () => store.pending().filter(record => !refusals.has(record) && (pro || isDeletion(record)));

    const saveEntitlement = async (entitlement: Entitlement) => {
        await options.saveEntitlement(entitlement);
        savedEntitlement = JSON.stringify(entitlement);
    };

    const savePage = async ({ entitlement, profile, records, cursor }: ReplyOf<'pullChanges'>) => {
        if (!isPulledEntitlementStale && JSON.stringify(entitlement) !== savedEntitlement) {
            await saveEntitlement(entitlement);
        }
        // Only a server that was restored from a backup moves a cursor back. A browser's copies are partial.
        if (cursor.deletions < state.get().cursor.deletions && !isLinkId(accountId)) {
            await store.transact(() => backInOutbox(store));
        }
        await store.transact(() => afterPull(store, profile ? [profile, ...records] : records));
        await moveCursor(cursor);
    };

    /** Resolves with the server's time. */
    const pull = async (): Promise<number> => {
        if (mayLackRecords || state.get().damagedCopies !== store.damagedCopies()) {
            await write(() => remember({ cursor: FIRST_CURSOR, damagedCopies: store.damagedCopies() }));
            mayLackRecords = false;
        }
        isPulledEntitlementStale = false;
        const page = await server.pullChanges({ cursor: state.get().cursor }, signal);
        await write(() => savePage(page));
        pro = page.pro;
        return page.more ? pull() : page.serverTime;
    };

    const pushPage = async (records: SyncedRecord[], serverTime: number) => {
        const reply = await server.pushChanges({ records, cursor: state.get().cursor }, signal);
        const reasons = new Map(reply.refused.map(({ index, reason }) => [index, reason]));
        records.forEach((record, index) => {
            const reason = reasons.get(index);
            if (reason === 'pro-required') {
                pro = false;
            } else if (reason) {
                refusals.set(record, { reason, at: serverTime });
            }
        });
        const confirmed = records.filter((_, index) => !reasons.has(index));
        await write(async () => {
            await store.transact(() => afterPush(store, confirmed, reply.corrections));
            await moveCursor(reply.cursor);
        });
    };

    const push = async (serverTime: number) => {
        refusals.forEach(({ at }, record) => serverTime - at >= OFFER_REFUSED_AFTER && refusals.delete(record));
        await write(() => store.transact(() => withClampedOutbox(store, serverTime)));
        const outbox = sendable()
            // What was saved since the clamping goes in the next round.
            .filter(record => record.updatedAt <= serverTime)
            // Deletions go first, since they make room under the limits.
            .sort((a, b) => Number(isDeletion(b)) - Number(isDeletion(a)));
        while (outbox.length > 0) {
            const page = outbox.splice(0, SYNC_LIMITS.recordsPerPush).filter(record => isUnchanged(store, record));
            await pushPage(page, serverTime);
        }
    };

    const beat = async (serverTime: number) => {
        const heartbeat = pro && (await options.readHeartbeat?.());
        const reported = store.get('device', accountId);
        if (
            heartbeat &&
            (reported?.extensionEnabled !== heartbeat.extensionEnabled ||
                reported.coversPrivateWindows !== heartbeat.coversPrivateWindows ||
                serverTime - reported.lastSeenAt >= HEARTBEAT_EVERY)
        ) {
            await server.sendHeartbeat(heartbeat, signal);
        }
    };

    const runRound = async (): Promise<SyncStatus> => {
        nextRound = null;
        if (signal.aborted || status.ended) {
            return status;
        }
        announce({ syncing: true });
        try {
            const serverTime = await pull();
            await push(serverTime);
            await beat(serverTime);
            const lastSyncedAt = options.now();
            await write(() => remember({ lastSyncedAt }));
            announce({ syncing: false, error: null, lastSyncedAt });
        } catch (thrown) {
            const error = thrown instanceof ServerError ? thrown.reason : 'storage';
            const ended = error === 'account-deleted' || error === 'link-revoked' ? error : null;
            announce({ syncing: false, error, ended });
        }
        return status;
    };

    const unsubscribe = store.subscribe(() => announce());

    const stop = async () => {
        stopping.abort();
        unsubscribe();
        status = { ...status, syncing: false };
        await writes(async () => undefined);
    };

    return {
        sync: () => (nextRound ??= rounds(runRound)),
        saveVerifiedEntitlement: entitlement =>
            write(async () => {
                isPulledEntitlementStale = true;
                await saveEntitlement(entitlement);
            }),
        hasChangesToSend: () => sendable().length > 0,
        status: () => status,
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        stop,
        erase: async () => {
            await stop();
            await state.clear();
            await store.clear();
        },
    };
};
