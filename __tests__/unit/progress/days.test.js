import fc from 'fast-check';
import { dayOf, startOfDay, weekdayOf } from '../../../src/core/days/calendarDay';
import { DAY, HOUR } from '../../../src/core/days/units';
import { fromWallTime, toWallTime } from '../../../src/core/days/wallClock';
import { comingRollovers, quitStartFor, streakAt } from '../../../src/core/progress/streak';
import { aSlip } from '../../support/records';

const seeded = { seed: 11, numRuns: 400 };
const zone = fc.constantFrom(
    'UTC',
    'America/New_York',
    'Europe/Berlin',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Pacific/Kiritimati',
);
const anyTime = fc.noBias(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }));
const nearAClockChange = fc
    .tuple(
        fc.constantFrom('2026-03-08', '2026-03-29', '2026-04-05', '2026-09-06', '2026-10-25', '2026-11-01'),
        fc.noBias(fc.integer({ min: -2 * DAY, max: DAY })),
    )
    .map(([date, shift]) => Date.parse(date) + shift);
const instant = fc.oneof(anyTime, nearAClockChange);

const daysAt = (start, timezone, now, slips = []) =>
    streakAt({ quitStartAt: Date.parse(start), timezone }, slips, Date.parse(now)).days;

test('a slip at 23:59 gives 0 just after midnight and 1 a whole day later', () => {
    const slips = [aSlip({ occurredAt: Date.parse('2026-06-01T23:59Z') })];
    expect(daysAt('2026-01-01', 'UTC', '2026-06-02T00:01Z', slips)).toBe(0);
    expect(daysAt('2026-01-01', 'UTC', '2026-06-02T23:59Z', slips)).toBe(1);
});

test.each([
    ['2026-10-31T12:00-04:00', '2026-11-01T11:59-05:00', '2026-11-01T12:00-05:00'],
    ['2026-03-07T12:00-05:00', '2026-03-08T11:59-04:00', '2026-03-08T12:00-04:00'],
])('a New York day begun at %s ends at noon, whatever the clocks did', (start, before, noon) => {
    expect(daysAt(start, 'America/New_York', before)).toBe(0);
    expect(daysAt(start, 'America/New_York', noon)).toBe(1);
});

test('deleted slips, slips before the quit date and a clock set back do no harm', () => {
    const slips = [
        aSlip({ occurredAt: Date.parse('2026-01-05'), deleted: true }),
        aSlip({ occurredAt: Date.parse('2025-12-01') }),
    ];
    expect(daysAt('2026-01-01', 'UTC', '2026-01-11', slips)).toBe(10);
    expect(streakAt({ quitStartAt: 5 * DAY, timezone: 'UTC' }, [], DAY)).toMatchObject({ days: 0, hours: 0 });
});

test('a quit date of today is now, an earlier one is its midnight, and a later one is refused', () => {
    const now = Date.parse('2026-06-10T15:30+02:00');
    const today = dayOf(now, 'Europe/Berlin');
    expect([0, -1, 1].map(shift => quitStartFor(today + shift, 'Europe/Berlin', now))).toEqual([
        now,
        Date.parse('2026-06-09T00:00+02:00'),
        null,
    ]);
});

test('wall times and weekdays agree with Intl', () => {
    fc.assert(
        fc.property(instant, zone, (time, timeZone) => {
            const written = new Date(toWallTime(time, timeZone)).toISOString().slice(0, 19).replace('T', ' ');
            expect(written).toBe(new Date(time).toLocaleString('sv', { timeZone }));
            const weekday = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'][weekdayOf(dayOf(time, timeZone))];
            expect(weekday).toBe(new Date(time).toLocaleString('en', { timeZone, weekday: 'short' }));
        }),
        seeded,
    );
});

test('a wall time leads back to its instant, or to the first of two that share it', () => {
    fc.assert(
        fc.property(instant, zone, (time, timeZone) => {
            const back = fromWallTime(toWallTime(time, timeZone), timeZone);
            expect(toWallTime(back, timeZone)).toBe(toWallTime(time, timeZone));
            expect([0, HOUR / 2, HOUR]).toContain(time - back);
        }),
        seeded,
    );
});

test('a day starts at its first instant, also where the clocks skip midnight', () => {
    fc.assert(
        fc.property(instant, zone, (time, timeZone) => {
            const day = dayOf(time, timeZone);
            const start = startOfDay(day, timeZone);
            expect([dayOf(start - 1, timeZone), dayOf(start, timeZone)]).toEqual([day - 1, day]);
        }),
        seeded,
    );
});

test('the streak gains exactly one day at each coming rollover', () => {
    fc.assert(
        fc.property(instant, zone, fc.nat(20 * DAY), (quitStartAt, timezone, age) => {
            const at = now => streakAt({ quitStartAt, timezone }, [], now);
            const streak = at(quitStartAt + age);
            comingRollovers(streak, timezone, 4).forEach((rollover, index) => {
                expect([at(rollover - 1).days, at(rollover).days]).toEqual([
                    streak.days + index,
                    streak.days + index + 1,
                ]);
            });
        }),
        seeded,
    );
});
