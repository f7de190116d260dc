import fc from 'fast-check';
import * as z from 'zod';
import { memoryStorage } from '../../../dev/memoryStorage';
import { edited } from '../../../src/core/records/merge';
import { openDocument } from '../../../src/core/storage/document';
import { openRecordStore } from '../../../src/core/storage/recordStore';
import { aReason, aRule, aSlip, anEvent } from '../../support/records';

const events = (count, from = 0) => Array.from({ length: count }, (_, index) => anEvent({ id: `e${from + index}` }));
const idsIn = store => store.all('event').map(event => event.id);

const storageWith = async records => {
    const storage = memoryStorage();
    await (await openRecordStore(storage)).save(records);
    return storage;
};

test('saving one event rewrites one chunk, not the history', async () => {
    const storage = await storageWith(events(2001));
    const store = await openRecordStore(storage);
    const writes = jest.spyOn(storage, 'setMany');
    await store.save(events(1, 2001));
    expect(writes.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
        'spare/records/event/00010',
        'records/event/00010',
    ]);
    expect((await openRecordStore(storage)).pendingCount()).toBe(2002);
});

test('a kill part-way through any write loses nothing that was confirmed, and doubles nothing', async () => {
    const batches = fc.array(fc.integer({ min: 1, max: 260 }), { minLength: 1, maxLength: 4 });
    await fc.assert(
        fc.asyncProperty(batches, fc.nat(12), fc.nat(9000), async (sizes, keysBeforeKill, tornAt) => {
            const disk = memoryStorage();
            let left = keysBeforeKill;
            const setMany = async entries =>
                Object.entries(entries).forEach(([key, text]) => {
                    if (left >= 0) {
                        disk.values.set(key, left === 0 ? text.slice(0, tornAt) : text);
                    }
                    if (left-- <= 0) {
                        throw new Error('Killed');
                    }
                });
            const store = await openRecordStore({ ...disk, setMany });
            const saves = sizes.map((size, index) => events(size, index * 1000));
            const results = await Promise.allSettled(saves.map(store.save));
            const confirmed = saves.filter((_, index) => results[index].status === 'fulfilled').flat();

            const found = idsIn(await openRecordStore(disk));
            expect(confirmed.filter(event => !found.includes(event.id))).toEqual([]);
            expect(new Set(found).size).toBe(found.length);
        }),
        { seed: 21, numRuns: 60 },
    );
});

test('any damage to one stored value loses nothing', async () => {
    const records = events(450);
    const intact = await storageWith(records);
    const harms = {
        cut: (text, at) => text.slice(0, at),
        changed: (text, at) => `${text.slice(0, at)}${text[at] === '7' ? '8' : '7'}${text.slice(at + 1)}`,
        gone: () => null,
    };
    const key = fc.constantFrom(...intact.values.keys());
    await fc.assert(
        fc.asyncProperty(key, fc.constantFrom(...Object.keys(harms)), fc.nat(9000), async (name, harm, at) => {
            const storage = memoryStorage(new Map(intact.values));
            const text = harms[harm](storage.values.get(name), at);
            await (text === null ? storage.removeMany([name]) : storage.setMany({ [name]: text }));
            const store = await openRecordStore(storage);
            expect(store.all('event')).toEqual(records);
            expect(store.openedIncomplete).toBe(false);
        }),
        { seed: 22, numRuns: 40 },
    );
});

test('when both copies are cut short, whole records are saved, the copies are kept and nothing reads as deleted', async () => {
    const storage = await storageWith(['a', 'b', 'c'].map(name => aRule(`${name}.example`)));
    storage.values.forEach((text, key) => storage.values.set(key, text.slice(0, -40)));
    const store = await openRecordStore(storage);
    expect(store.all('rule')).toEqual([aRule('a.example'), aRule('b.example')]);
    expect([store.openedIncomplete, store.damagedCopies()]).toEqual([true, 2]);
    expect((await openRecordStore(storage)).openedIncomplete).toBe(false);
});

test('two damaged copies that disagree give each record once, and bring no deleted one back', async () => {
    const [slip, last] = [aSlip(), aSlip()];
    const storage = await storageWith([slip, last]);
    const older = storage.values.get('records/slip/00000');
    await (await openRecordStore(storage)).save([{ ...slip, deleted: true }]);
    storage.values.set('records/slip/00000', older);
    storage.values.forEach((text, key) => storage.values.set(key, text.slice(0, -40)));
    expect((await openRecordStore(storage)).all('slip')).toEqual([{ ...slip, deleted: true, note: null }]);
});

test('what a later version of the app stored is refused and left as it is', async () => {
    const storage = await storageWith(events(3));
    await (await openDocument(storage, 'note', z.string(), '')).update(() => 'kept');
    storage.values.forEach((text, key) => storage.values.set(key, text.replace(/^1/, '2')));
    const stored = new Map(storage.values);
    await expect(openRecordStore(storage)).rejects.toThrow('later version');
    await expect(openDocument(storage, 'note', z.string(), '')).rejects.toThrow('later version');
    expect(storage.values).toEqual(stored);
});

test('a failed or invalid save changes nothing, and the next one works', async () => {
    const storage = memoryStorage();
    const store = await openRecordStore(storage);
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
    await expect(store.save(events(1))).rejects.toThrow('Disk full');
    await expect(store.save([...events(1, 1), anEvent({ triggerDomain: 'adult.example/page' })])).rejects.toThrow();
    await store.save(events(1, 2));
    expect(idsIn(store)).toEqual(['e2']);
});

test.each([
    ['deleting a slip', aSlip({ note: 'Private words' }), { deleted: true }],
    ['emptying the reason', aReason({ text: 'Private words' }), { text: '', nextAction: '' }],
])('%s erases its words from every copy on disk, a damaged one too', async (_, record, deletion) => {
    const storage = await storageWith([record]);
    const key = `records/${record.type}/00000`;
    storage.values.set(key, storage.values.get(key).slice(0, -1));
    await (await openRecordStore(storage)).save([edited(record, deletion, Date.now())]);
    expect([...storage.values.values()].join()).not.toContain('Private words');
});

test('clearing leaves no key behind', async () => {
    const storage = await storageWith(events(300));
    storage.values.set('records/event/00000', 'damaged');
    const note = await openDocument(storage, 'note', z.string(), '');
    await note.update(() => 'kept');
    await (await openRecordStore(storage)).clear();
    expect((await openDocument(storage, 'note', z.string(), '')).get()).toBe('kept');
    await note.clear();
    expect([...storage.values.keys()]).toEqual([]);
});

test('any text survives being stored', async () => {
    await fc.assert(
        fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 270 }), async text => {
            const slip = aSlip({ note: `${text},\n]\uD83D` });
            expect((await openRecordStore(await storageWith([slip]))).all('slip')).toEqual([slip]);
        }),
        { seed: 23 },
    );
});
