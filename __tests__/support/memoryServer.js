import { ACTIVE_PRO } from '../../dev/seed/activePro';
import { NEW_ACCOUNT } from '../../functions/decisions/account';
import { addLink, noteHeartbeat } from '../../functions/decisions/devices';
import { Ledger } from '../../functions/decisions/ledger';
import { answerPull } from '../../functions/decisions/pull';
import { applyPush, readRecords } from '../../functions/decisions/push';
import { isDeletion } from '../../src/core/sync/travel';

const EXPIRED = { proStatus: 'expired', proExpiresAt: 1, willRenew: false };

const overTheWire = value => JSON.parse(JSON.stringify(value));

/** One account with Pro, run by the server's own decisions over a Map in place of Firestore. */
export const memoryServer = ({ pageSize } = {}) => {
    let stored = new Map();
    const records = () => [...stored.values()].map(({ record }) => record);

    const change = decide => {
        const ledger = new Ledger(backend.account, records());
        const result = decide(ledger);
        ledger.changes.forEach((revised, key) => stored.set(key, revised));
        backend.account = ledger.account;
        return result;
    };

    const readPage = async (feed, after, limit) =>
        [...stored.values()]
            .filter(({ record, revision }) => revision > after && (feed === 'records' || isDeletion(record)))
            .sort((a, b) => a.revision - b.revision)
            .slice(0, limit);

    const backend = {
        now: Date.UTC(2026, 0, 1),
        account: { ...NEW_ACCOUNT, entitlement: ACTIVE_PRO },
        records,
        setPro: on => {
            backend.account = { ...backend.account, entitlement: on ? ACTIVE_PRO : EXPIRED };
        },
        /** Gives the function that restores the backup. */
        backUp: () => {
            const [account, entries] = [backend.account, [...stored]];
            return () => {
                backend.account = account;
                stored = new Map(entries);
            };
        },
        link: linkId => change(ledger => addLink(ledger, linkId, 'Chrome', backend.now)),
        serverFor: linkId => ({
            pullChanges: async ({ cursor }) =>
                overTheWire(
                    await answerPull(backend.account, readPage, { cursor, linkId, now: ++backend.now, pageSize }),
                ),
            pushChanges: async ({ records: sent, cursor }) => {
                const push = { records: readRecords(sent), cursor, linkId, now: ++backend.now };
                return overTheWire(change(ledger => applyPush(ledger, push)));
            },
            sendHeartbeat: async heartbeat => change(ledger => noteHeartbeat(ledger, linkId, heartbeat, ++backend.now)),
        }),
    };
    return backend;
};
