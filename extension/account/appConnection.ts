import { snapshotSchema, type Snapshot } from '../../src/core/native/snapshot';
import { instantSchema } from '../../src/core/records/schemas';
import type { InterruptionEvent, Suggestion } from '../../src/core/records/types';
import { openDocument } from '../../src/core/storage/document';
import { createInTurn } from '../../src/core/storage/inTurn';
import type { QueueItem } from '../../src/types/protection';
import { browserStorage } from '../background/browserStorage';
import type { BackgroundState } from '../background/state';
import { readAccess } from './access';
import { askApp, ITEMS_PER_MESSAGE, queueItem } from './appMessages';
import type { Connection } from './connection';

type Outgoing = InterruptionEvent | Suggestion;

const itemFor = (record: Outgoing, { deviceId }: Snapshot): QueueItem =>
    queueItem(
        record.type === 'event'
            ? { version: 1, kind: 'event', event: { ...record, source: 'browser_ext', deviceId } }
            : { version: 1, kind: 'suggestion', domain: record.id, at: record.updatedAt },
    );

/** Deleting an event in the app cannot reach Safari's copy, so that copy keeps no site. */
const handedOver = (record: Outgoing): Outgoing =>
    record.type === 'event' ? { ...record, triggerDomain: null } : record;

const enqueue = async (items: QueueItem[]) => {
    if ((await askApp('enqueue', { items })).error === 'storage') {
        throw new Error('The app could not store the entries.');
    }
};

/** Safari on iOS follows the app on the same phone, and never signs in or calls the server. */
export const openAppConnection = async (state: BackgroundState): Promise<Connection> => {
    const { records, appSnapshot, installation } = state;
    const handedCheck = await openDocument(browserStorage, 'handedCheck', instantSchema.nullable(), null);
    const inTurn = createInTurn();
    let answering = true;

    const outbox = () => records.pending().filter(record => record.type === 'event' || record.type === 'suggestion');

    /** The popup adds Safari's events to the app's total, until the app has counted them itself. */
    const stopCountingHandedEvents = () =>
        records.transact(() =>
            records
                .all('event')
                .filter(event => !event.deleted && !records.entry('event', event.id)?.pending)
                .map(event => ({ record: { ...event, deleted: true }, pending: false })),
        );

    const takeSnapshot = async () => {
        const { sites, privateWindows } = await readAccess();
        const { snapshot: text, error } = await askApp('snapshot', { siteAccess: sites, privateWindows });
        if (error) {
            throw new Error(`The app gave no snapshot: ${error}.`);
        }
        const held = appSnapshot.get();
        const snapshot = text === undefined ? null : snapshotSchema.parse(JSON.parse(text));
        if (JSON.stringify(snapshot) === JSON.stringify(held)) {
            return;
        }
        if (!snapshot) {
            await records.clear();
        } else if (snapshot.urgesResisted !== held?.urgesResisted) {
            await stopCountingHandedEvents();
        }
        await appSnapshot.update(() => snapshot);
    };

    const handOver = async () => {
        const snapshot = appSnapshot.get();
        for (const unsent = outbox(); snapshot && unsent.length > 0;) {
            const batch = unsent.splice(0, ITEMS_PER_MESSAGE);
            await enqueue(batch.map(record => itemFor(record, snapshot)));
            await records.transact(() => batch.map(record => ({ record: handedOver(record), pending: false })));
        }
        const at = installation.get().checkSeenAt;
        if (at !== null && at !== handedCheck.get()) {
            await enqueue([queueItem({ version: 1, kind: 'check', layer: 'browser', at })]);
            await handedCheck.update(() => at);
        }
    };

    const attempt = (...steps: (() => Promise<void>)[]) => Promise.allSettled(steps.map(step => inTurn(step)));
    const sync = async () => {
        answering = (await attempt(takeSnapshot, handOver)).every(({ status }) => status === 'fulfilled');
    };

    state.subscribe(() => attempt(handOver));
    // The app cannot push, and its rules may have changed while the background slept.
    void sync();

    return {
        standing: () => ({ kind: 'app', hasSnapshot: appSnapshot.get() !== null, answering }),
        sync,
        used: sync,
        beforePass: async pass => {
            await attempt(handOver);
            const response = await askApp('pass', pass);
            return response.openInApp ? { openInApp: true, link: response.link } : { openInApp: false };
        },
    };
};
