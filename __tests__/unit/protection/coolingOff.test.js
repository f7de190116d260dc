import fc from 'fast-check';
import { HOUR } from '../../../src/core/days/units';
import { applyChanges, currentValue, ruleChange, strictness } from '../../../src/core/protection/changes';
import { afterRequest, decideChanges, decideRecords, dueChanges } from '../../../src/core/protection/coolingOff';
import { recordKey } from '../../../src/core/records/merge';
import { syncedRecordSchema } from '../../../src/core/records/schemas';
import { aRule, aSlip, aStyle, EARLIER, somePreferences } from '../../support/records';

const NOW = EARLIER + 1000 * HOUR;
const SEEDED = { seed: 8, numRuns: 300 };
const delay = value => ({ subject: 'delay', slot: 'blocked', value });

const phoneWith = (coolingOffHours, records = []) => {
    const stored = new Map();
    const store = batch => batch.forEach(record => stored.set(recordKey(record), syncedRecordSchema.parse(record)));
    const get = (type, id) => stored.get(recordKey({ type, id }));
    store([somePreferences({ coolingOffHours }), ...records]);
    const phone = {
        get,
        store,
        pending: [],
        valueOf: change => currentValue(change, get),
        request: (change, now = NOW) => {
            const decision = decideChanges([change], get, now);
            store(decision.records);
            phone.pending = afterRequest(phone.pending, [change], decision.held);
        },
        settle: now => store(applyChanges(dueChanges(phone.pending, get, now), get, now)),
    };
    return phone;
};

const anyDomain = fc.constantFrom('a.example', 'b.example');
const anyChange = fc.oneof(
    fc.tuple(anyDomain, fc.constantFrom('block', 'allow', null)).map(pair => ruleChange(...pair)),
    fc.nat(30).map(delay),
    fc.record({ subject: fc.constantFrom('categoryOn', 'safeSearch'), value: fc.boolean() }),
    fc.nat(24).map(value => ({ subject: 'coolingOffHours', value })),
);

test('no run of requests loosens anything before the wait is over', () => {
    fc.assert(
        fc.property(fc.array(anyChange, { maxLength: 20 }), changes => {
            const phone = phoneWith(2);
            const levels = () => changes.map(change => strictness(phone.valueOf(change)));
            for (const change of changes) {
                const before = levels();
                phone.request(change);
                phone.settle(NOW + 2 * HOUR - 1);
                expect(levels().filter((level, index) => level < before[index])).toEqual([]);
            }
        }),
        SEEDED,
    );
});

test('once every wait is over, each thing is as it was last asked for', () => {
    fc.assert(
        fc.property(fc.array(anyChange, { maxLength: 20 }), fc.constantFrom(0, 2), (changes, hours) => {
            const phone = phoneWith(hours);
            const direct = phoneWith(hours);
            changes.forEach(change => phone.request(change));
            phone.settle(NOW + 24 * HOUR);
            direct.store(applyChanges(changes, direct.get, NOW));
            expect(changes.map(phone.valueOf)).toEqual(changes.map(direct.valueOf));
        }),
        SEEDED,
    );
});

test('asking for more starts the wait again, and asking for less does not', () => {
    const phone = phoneWith(2);
    phone.request(delay(3));
    phone.request(delay(4), NOW + HOUR);
    expect(phone.pending).toMatchObject([{ change: delay(4), dueAt: NOW + 2 * HOUR }]);
    phone.request(delay(0), NOW + HOUR);
    expect(phone.pending).toMatchObject([{ change: delay(0), dueAt: NOW + 3 * HOUR }]);
});

test('a block from another device calls off an allow rule that is waiting', () => {
    const phone = phoneWith(2);
    phone.request(ruleChange('a.example', 'allow'));
    phone.store([aRule('a.example')]);
    phone.settle(NOW + 2 * HOUR);
    expect(phone.get('rule', 'a.example').kind).toBe('block');
});

describe('a batch of records', () => {
    test('is stored but for the parts that loosen', () => {
        const phone = phoneWith(2, [aRule('kept.example')]);
        const newer = { updatedAt: NOW };
        const { records, held } = decideRecords(
            [
                aSlip(),
                aRule('new.example'),
                aRule('open.example', { kind: 'allow' }),
                aRule('kept.example', { deleted: true, ...newer }),
                aStyle('blocked', { style: 'ick', openAnywayDelaySec: 0 }),
                somePreferences({ categoryOn: false, safeSearch: true, ...newer }),
            ],
            phone.get,
            NOW,
        );
        expect(records).toMatchObject([
            { type: 'slip' },
            { id: 'new.example' },
            { style: 'ick', openAnywayDelaySec: 5 },
            { categoryOn: true, safeSearch: true, coolingOffHours: 2 },
        ]);
        expect(held.map(({ change }) => change.subject)).toEqual([
            'rule',
            'rule',
            'delay',
            'categoryOn',
            'coolingOffHours',
        ]);
    });

    test('holds nothing that would have lost to a newer edit', () => {
        const phone = phoneWith(2, [aRule('a.example', { updatedAt: NOW })]);
        expect(decideRecords([aRule('a.example', { kind: 'allow' })], phone.get, NOW)).toEqual({
            records: [],
            held: [],
        });
    });

    test('never loosens a rule at once, whatever its order and repeats', () => {
        const anyRule = fc
            .tuple(
                anyDomain,
                fc.record({ kind: fc.constantFrom('block', 'allow'), deleted: fc.boolean(), updatedAt: fc.nat(3) }),
            )
            .map(pair => aRule(...pair));
        fc.assert(
            fc.property(anyRule, fc.array(anyRule), (rule, incoming) => {
                const phone = phoneWith(2, [rule]);
                const level = () => strictness(phone.valueOf(ruleChange(rule.domain, null)));
                const before = level();
                phone.store(decideRecords(incoming, phone.get, NOW).records);
                expect(level()).toBeGreaterThanOrEqual(before);
            }),
            SEEDED,
        );
    });
});

test('asking again ends a wait that a fast clock had put far in the future', () => {
    const phone = phoneWith(2);
    phone.request(delay(0), NOW + 9000 * HOUR);
    phone.request(delay(0));
    expect(phone.pending).toMatchObject([{ dueAt: NOW + 2 * HOUR }]);
});
