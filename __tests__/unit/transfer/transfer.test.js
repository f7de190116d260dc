import fc from 'fast-check';
import { memoryStorage } from '../../../dev/memoryStorage';
import { DAY } from '../../../src/core/days/units';
import { NO_ENTITLEMENT } from '../../../src/core/entitlement';
import { openRecordStore } from '../../../src/core/storage/recordStore';
import { planImport, recordsToImport } from '../../../src/core/transfer/planImport';
import { readExport } from '../../../src/core/transfer/readExport';
import { exportFileName, writeExport } from '../../../src/core/transfer/writeExport';
import sample from '../../fixtures/formats/export-v1.json';
import { anEvent, aProfile, aRule, aSlip, EARLIER, somePreferences } from '../../support/records';

const now = EARLIER + DAY;
const exported = (onPhone, onServer = []) =>
    writeExport({ account: null, entitlement: NO_ENTITLEMENT, onServer, onPhone, now });
const sampleWith = changes => JSON.stringify({ ...sample, ...changes });
const manyRules = count => Array.from({ length: count }, (_, index) => aRule(`site${index}.example`));

const importAll = async files => {
    const store = await openRecordStore(memoryStorage());
    for (const file of files) {
        await store.save(recordsToImport(planImport(readExport(file).records, store.pending(), now), true));
    }
    return store.pending();
};

const anyRecords = fc.uniqueArray(
    fc.oneof(
        fc.record({ id: fc.uuid(), startedAt: fc.integer({ min: 0, max: now }) }).map(anEvent),
        fc.record({ id: fc.uuid(), note: fc.string({ unit: 'binary' }) }).map(aSlip),
        fc.uuid().map(id => aSlip({ id, note: null, deleted: true })),
        fc.tuple(fc.nat(), fc.boolean()).map(([number, deleted]) => aRule(`s${number}.example`, { deleted })),
    ),
    { selector: record => record.id },
);

test('a version 1 file opens, with every kind of record', () => {
    const { records, unreadable } = readExport(sampleWith({}));
    expect([new Set(records.map(({ type }) => type)).size, unreadable]).toEqual([9, []]);
    expect(records).toContainEqual(anEvent({ id: 'event-1' }));
});

test('any records come back the same, also imported twice or saved with other line ends', () =>
    fc.assert(
        fc.asyncProperty(anyRecords, fc.constantFrom('\n', '\r\n', '\r', '\n\n'), async (records, lineEnd) => {
            const file = `\ufeff${exported(records).replace(/\n/g, lineEnd)}`;
            expect(new Set(await importAll([file, file]))).toEqual(new Set(records));
        }),
        { seed: 8, numRuns: 50 },
    ));

test('a file cut off at any point is refused', () => {
    const file = exported([anEvent(), aSlip()]).trimEnd();
    const cuts = Array.from(file, (_, length) => readExport(file.slice(0, length)).problem);
    expect(new Set(cuts)).toEqual(new Set(['notAnExport', 'damaged']));
});

test.each([
    ['notAnExport', 'null'],
    ['notAnExport', 'a.example\nb.example'],
    ['newerVersion', sampleWith({ version: 2 })],
    ['damaged', sampleWith({ records: {} })],
    ['tooManyRules', exported(manyRules(10_001))],
])('a bad file is named as %s', (problem, text) => expect(readExport(text)).toEqual({ problem }));

test('a bad record is named by its place, and does not hold up the rest', () => {
    const [rule, slip] = JSON.parse(exported([aRule('co.uk', { kind: 'allow' }), aSlip()])).records;
    const records = [
        null,
        rule,
        slip,
        { ...slip, occurredAt: '01/02/2025' },
        { ...slip, occurredAt: '2025-01-02T10:00' },
        { ...slip, occurredAt: '2025-02-30T10:00:00Z' },
    ];
    expect(readExport(sampleWith({ records }))).toMatchObject({
        records: [{ id: slip.id }],
        unreadable: [1, 2, 4, 5, 6],
    });
});

test('a deleted slip stays deleted, whichever file comes first', async () => {
    const slip = aSlip();
    const gone = { ...slip, note: null, deleted: true };
    const files = [exported([slip]), exported([gone])];
    expect([await importAll(files), await importAll(files.toReversed())]).toEqual([[gone], [gone]]);
});

test('the phone’s rules stand, removed ones too, and its list does not overflow', () => {
    const onPhone = [...manyRules(9_999), aRule('removed.example', { deleted: true, updatedAt: 1 })];
    const inFile = ['site0', 'removed', 'fits', 'overflows'].map(name => aRule(`${name}.example`, { kind: 'allow' }));
    expect(planImport(inFile, onPhone, now)).toMatchObject({
        added: [{ domain: 'fits.example' }],
        skipped: { alreadyHere: 1, deleted: 1, listFull: 1 },
    });
});

test('nothing from the future is taken, nor a site name that the phone would not record', () => {
    const inFile = [
        aSlip({ occurredAt: now + 1 }),
        aProfile({ quitStartAt: now + 1 }),
        anEvent({ updatedAt: now + DAY }),
    ];
    expect(planImport(inFile, [somePreferences({ recordSiteNames: false })], now)).toMatchObject({
        added: [{ triggerDomain: null, updatedAt: now }],
        settings: [],
        skipped: { future: 2 },
    });
});

test('an export leaves out the note of a slip that was deleted offline', () => {
    const slip = aSlip({ note: 'Private' });
    expect(exported([{ ...slip, note: null, deleted: true }], [slip])).not.toContain('Private');
});

test('the file is named after the local date', () =>
    expect(exportFileName(Date.UTC(2026, 0, 1, 2), 'America/New_York')).toBe('ebbline-2025-12-31.json'));
