import assert from 'node:assert';
import fc from 'fast-check';
import { visibleTo } from '../../../functions/decisions/browserAccess';
import { HOUR } from '../../../src/core/days/units';
import { DEFAULT_REASON } from '../../../src/core/records/defaults';
import { recordKey, scrubbed } from '../../../src/core/records/merge';
import { byKey } from '../../support/syncDevice';
import { histories, simulate } from '../../support/syncSimulation';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 300);

// The stamp is left out, since it may have been clamped on the way.
const contentOf = record => JSON.stringify({ ...scrubbed(record), updatedAt: 0 }, Object.keys(record).sort());

const expectConverged = ({ backend, devices }) =>
    devices.forEach(device => {
        const visible = backend.records().flatMap(record => visibleTo(device.linkId, record) ?? []);
        expect(device.client.status()).toMatchObject({ waiting: 0, refused: [], error: null });
        // A browser whose reason was blanked holds the default, which reads the same as holding none.
        expect(byKey([DEFAULT_REASON, ...device.records()])).toEqual(byKey([DEFAULT_REASON, ...visible]));
        expect(device.records()).toHaveLength(Object.keys(byKey(device.records())).length);
    });

const expectNothingLostOrRevived = ({ backend, devices, writes }) => {
    const final = byKey(backend.records());
    const written = new Set(writes.map(({ record }) => contentOf(record)));
    const disks = devices.flatMap(device => [...device.values.values()]).join();

    backend.records().forEach(record => assert(written.has(contentOf(record)), `Made up: ${contentOf(record)}`));
    for (const { record, over } of writes.filter(write => write.confirmed)) {
        const kept = final[recordKey(record)];
        assert(kept, `Lost: ${contentOf(record)}`);
        assert(!over || contentOf(kept) !== contentOf(over), `Brought back: ${contentOf(kept)}`);
        assert(!kept.deleted || !disks.includes(`secret-${kept.id}.`), `Still on a disk: ${kept.id}`);
    }
};

test(
    `three devices converge through ${HISTORIES} histories of lost, repeated and late calls, wrong clocks and kills`,
    () =>
        fc.assert(
            fc.asyncProperty(histories, async history => {
                const outcome = await simulate(history);
                expectConverged(outcome);
                expectNothingLostOrRevived(outcome);
                expect(outcome.backend.account.counts.stored).toBe(outcome.backend.records().length);
            }),
            { numRuns: HISTORIES, seed: 20, unbiased: true },
        ),
    HOUR,
);
