import { snapshotSchema } from '../../src/core/native/snapshot';
import { comingRollovers, streakAt } from '../../src/core/progress/streak';
import rolloverCases from '../fixtures/cases/rollover.json';
import storedSnapshot from '../fixtures/formats/snapshot-v1.json';

test('the stored sample of a version 1 snapshot opens with nothing left out', () => {
    expect(snapshotSchema.parse(storedSnapshot)).toEqual(storedSnapshot);
});

describe.each(rolloverCases)('the widget case "$name"', ({ timezone, startedAt, writtenAt, streak, readings }) => {
    const origin = { quitStartAt: startedAt, timezone };

    test('holds the streak that core hands down', () => {
        const current = streakAt(origin, [], writtenAt);
        const rollovers = comingRollovers(current, timezone, streak.rollovers.length);
        expect({ days: current.days, rollovers }).toEqual(streak);
    });

    test.each(readings)('expects what Home shows at $when', ({ at, days }) => {
        expect(streakAt(origin, [], at).days).toBe(days);
    });
});
