import fc from 'fast-check';
import { edited, mergeRecord } from '../../src/core/records/merge';
import { aRule, aSlip, anEvent } from '../support/records';

const mergeAll = versions => versions.reduce((current, incoming) => mergeRecord(current, incoming), undefined);
const common = { updatedAt: fc.nat(3), deleted: fc.boolean() };

test.each([
    [
        'rule',
        fc.record({ ...common, kind: fc.constantFrom('block', 'allow') }).map(changes => aRule('a.example', changes)),
    ],
    [
        'slip',
        fc.record({ ...common, note: fc.constantFrom('a', 'b') }).map(changes => aSlip({ id: 'one', ...changes })),
    ],
])('the versions of a %s merge alike in any order and any number of times', (_, version) => {
    fc.assert(
        fc.property(fc.array(version, { minLength: 1 }), versions => {
            expect(mergeAll([...versions, ...versions].reverse())).toEqual(mergeAll(versions));
        }),
        { seed: 9 },
    );
});

test('an event never changes, but its deletion wins for good and erases the site', () => {
    const event = anEvent({ updatedAt: 5 });
    const rewritten = { ...event, outcome: 'bypassed', updatedAt: 9 };
    expect(mergeAll([event, rewritten])).toBe(event);
    expect(mergeAll([event, { ...event, deleted: true, updatedAt: 1 }, rewritten])).toMatchObject({
        deleted: true,
        triggerDomain: null,
    });
});

test('an edit made after the clock was set back still wins', () => {
    const rule = aRule('a.example');
    expect(mergeRecord(rule, edited(rule, { kind: 'allow' }, 0)).kind).toBe('allow');
});
