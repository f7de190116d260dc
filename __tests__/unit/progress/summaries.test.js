import fc from 'fast-check';
import { DAY, HOUR } from '../../../src/core/days/units';
import { toWallTime } from '../../../src/core/days/wallClock';
import { cleanDays, dayLedger, daysOfMonth, stateOfDay } from '../../../src/core/progress/calendar';
import { milestoneReminders, milestonesOf, nextMilestone } from '../../../src/core/progress/milestones';
import { busiestStretch, patternsOf } from '../../../src/core/progress/patterns';
import { bestRunDays, pastRuns } from '../../../src/core/progress/runs';
import { statsFor } from '../../../src/core/progress/stats';
import { streakAt } from '../../../src/core/progress/streak';
import { aSlip, anEvent } from '../../support/records';

const at = Date.parse;
const day = date => at(date) / DAY;
const slipAt = (time, changes) => aSlip({ occurredAt: at(time), timezone: 'UTC', ...changes });
const eventAt = (time, changes) => anEvent({ startedAt: at(time), ...changes });
const origin = { quitStartAt: at('2026-05-01'), timezone: 'UTC' };
const now = at('2026-06-15T12:00Z');

describe('the calendar', () => {
    test('a slip stays on the date it was logged when the account moves to another zone', () => {
        const slip = slipAt('2026-06-10T01:00+08:00', { timezone: 'Asia/Singapore' });
        const [singapore, angeles] = ['Asia/Singapore', 'America/Los_Angeles'].map(timezone => ({
            ...origin,
            timezone,
        }));
        const ledger = dayLedger(angeles, [slip], now);
        expect([day('2026-06-09'), day('2026-06-10')].map(date => stateOfDay(date, ledger))).toEqual([
            'clean',
            'slipped',
        ]);
        expect(streakAt(angeles, [slip], now)).toEqual(streakAt(singapore, [slip], now));
    });

    test('only finished days from the quit date on are clean', () => {
        const ledger = dayLedger(origin, [], now);
        const states = ['2026-04-30', '2026-05-01', '2026-06-15', '2026-06-16'].map(date =>
            stateOfDay(day(date), ledger),
        );
        expect(states).toEqual(['outside', 'clean', 'open', 'outside']);
    });

    test('stepping back from the 31st lands in a short month', () => {
        const days = daysOfMonth(day('2028-03-31'), -1);
        expect([days[0], days.length]).toEqual([day('2028-02-01'), 29]);
    });
});

test('a slip does not erase the work', () => {
    const slips = [slipAt('2026-06-10T08:00Z'), slipAt('2026-06-10T20:00Z'), slipAt('2026-05-20', { deleted: true })];
    const ledger = dayLedger(origin, slips, now);
    const runs = pastRuns(origin, slips);
    expect(runs.map(run => run.days)).toEqual([40]);
    expect(bestRunDays(streakAt(origin, slips, now), runs)).toBe(40);
    expect(cleanDays(ledger, 30)).toEqual({ clean: 29, of: 30 });
    expect(cleanDays(ledger)).toEqual({ clean: 44, of: 45 });
});

test('the 7 day range is today and the six days before it', () => {
    const events = [
        eventAt('2026-06-08T23:59+02:00'),
        eventAt('2026-06-09T00:00+02:00'),
        eventAt('2026-06-15T09:00Z', { outcome: 'bypassed' }),
        eventAt('2026-06-15T09:00Z', { outcome: 'abandoned' }),
        eventAt('2026-06-15T09:00Z', { deleted: true }),
    ];
    const history = { events, slips: [slipAt('2026-06-08T12:00Z'), slipAt('2026-06-09T12:00Z')] };
    expect(statsFor(7, history, 'Europe/Berlin', now)).toEqual({
        resisted: 1,
        bypassed: 1,
        slips: 1,
        minutesSaved: 20,
    });
    expect(statsFor('all', history, 'Europe/Berlin', now)).toEqual({
        resisted: 2,
        bypassed: 1,
        slips: 2,
        minutesSaved: 40,
    });
});

describe('milestones', () => {
    test('a quit date 214 days ago has reached 180, and only 365 is left to announce', () => {
        const streak = streakAt({ ...origin, quitStartAt: now - 214 * DAY }, [], now);
        const reached = milestonesOf(streak, [], 'UTC').filter(milestone => milestone.reachedAt !== null);
        expect(reached.map(milestone => milestone.days)).toEqual([1, 3, 7, 14, 30, 60, 90, 180]);
        expect(nextMilestone(streak).days).toBe(365);
        expect(milestoneReminders(streak.startedAt, { account: 'UTC', device: 'UTC' }, now)).toEqual([
            { days: 365, at: now + 151 * DAY },
        ]);
    });

    test('a reminder comes within half a day after its milestone, and never at night where the phone is', () => {
        const zone = fc.constantFrom('UTC', 'America/Los_Angeles', 'Asia/Kolkata', 'Europe/London');
        fc.assert(
            fc.property(
                fc.noBias(fc.integer({ min: now, max: now + 365 * DAY })),
                zone,
                zone,
                (start, account, device) => {
                    const reminders = milestoneReminders(start, { account, device }, start);
                    expect(reminders).toHaveLength(9);
                    for (const reminder of reminders) {
                        const hour = (toWallTime(reminder.at, device) % DAY) / HOUR;
                        const streak = streakAt({ quitStartAt: start, timezone: account }, [], reminder.at);
                        expect([hour >= 9 && hour < 21, streak.days, streak.hours <= 13]).toEqual([
                            true,
                            reminder.days,
                            true,
                        ]);
                    }
                },
            ),
            { seed: 5 },
        );
    });
});

describe('patterns', () => {
    test('urges are counted by local hour, weekday, week and style', () => {
        const events = [
            eventAt('2026-06-14T23:30+02:00'),
            eventAt('2026-06-15T00:30+02:00', { outcome: 'bypassed' }),
            eventAt('2026-06-01T00:10+02:00', { style: 'ick' }),
            eventAt('2026-06-02T10:00+02:00', { deleted: true }),
        ];
        const patterns = patternsOf(events, 'Europe/Berlin', day('2026-06-15'));
        expect([patterns.urges, patterns.byHour[23], patterns.byHour[0]]).toEqual([3, 1, 2]);
        expect(patterns.byWeekday).toEqual([2, 0, 0, 0, 0, 0, 1]);
        expect(patterns.weeks.map(week => week.urges)).toEqual([1, 0, 2]);
        expect(patterns.styles).toContainEqual({ style: 'stoic', plays: 2, resisted: 1 });
    });

    test('the busiest stretch may wrap around', () => {
        expect(busiestStretch([5, 0, 0, 6, 0, 4], 2)).toBe(5);
    });
});
