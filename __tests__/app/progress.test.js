import { DAY, HOUR, MINUTE } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';
import { aProfile, aSlip, anEvent } from '../support/records';

const openPhone = setUpPhones();

const now = Date.parse('2026-06-15T12:00Z');
const quitDaysAgo = (days, records = [], options = {}) =>
    openPhone({
        now,
        records: [aProfile({ quitStartAt: now - days * DAY - HOUR, timezone: 'UTC' }), ...records],
        ...options,
    });

const logSlip = async phone => {
    await phone.tap('I slipped');
    await phone.tap('Save');
    await phone.see('Logged. Fresh start today.');
};

test('check 6: a slip resets the streak and marks today', async () => {
    const phone = await quitDaysAgo(10);
    await phone.see('10 days clean');
    await logSlip(phone);
    await phone.see('0 days clean');
    await phone.tap('Progress');
    await phone.see('Monday, June 15, Today, Slipped');
    expect(await phone.shows('Dismiss')).toBe(false);
    expect(await phone.shows('Sunday, June 14, Clean')).toBe(true);
});

test('check 7: deleting the slip brings the streak back', async () => {
    const phone = await quitDaysAgo(10);
    await logSlip(phone);
    for (const control of ['Progress', 'History', /^Delete: Slip/, 'Delete', 'Home']) {
        await phone.tap(control);
    }
    await phone.see('10 days clean');
    expect(await phone.stored('slip')).toMatchObject([{ deleted: true }]);
});

test('the slip sheet refuses the future and a long note, and loses nothing that was typed', async () => {
    const note = `<img src=x onerror=alert(1)> ${'🧦'.repeat(251)}`;
    const phone = await quitDaysAgo(10);
    await phone.tap('I slipped');
    await phone.fill('Time', '23:00');
    await phone.see(/hasn’t happened yet/);
    await phone.seeDisabled('Save');
    await phone.fill('Date', '2026-06-12');
    await phone.fill('Note (optional)', `${note}!`);
    await phone.see('1 character too long');
    await phone.fill('Note (optional)', note);
    await phone.tap('Cancel');
    await phone.tap('Keep writing');
    await phone.control('Storage: full');
    await phone.tap('Save');
    await phone.see(/couldn’t be saved/);
    await phone.control('Storage: free');
    await phone.tap('Save');
    await phone.see('2 days clean');

    await phone.tap('Progress');
    await phone.tap('History');
    await phone.see('Slip');
    expect(await phone.shows(note)).toBe(false);
    await phone.tap('Show sites and notes');
    await phone.see(note);
    await phone.leave();
    await phone.seeGone(note);
});

test('the streak rolls over while Home is open, at the clock time it began', async () => {
    const timezone = 'America/New_York';
    const records = [aProfile({ quitStartAt: Date.parse('2026-10-31T12:00-04:00'), timezone })];
    const phone = await openPhone({ timezone, records, now: Date.parse('2026-11-01T11:58-05:00') });
    await phone.see('0 days clean');
    await phone.pass(2 * MINUTE);
    await phone.see('1 day clean');
    expect(await phone.shows('Next milestone: 3 days')).toBe(true);
});

test('after a flight the slip keeps its date and the streak does not jump', async () => {
    const home = 'Asia/Singapore';
    const records = [
        aProfile({ timezone: home }),
        aSlip({ occurredAt: Date.parse('2026-06-10T01:00+08:00'), timezone: home }),
    ];
    const phone = await openPhone({ now, records, timezone: 'America/Los_Angeles' });
    await phone.see('5 days clean');
    expect(await phone.stored('profile')).toMatchObject([{ timezone: home }]);
    await phone.tap('Use Los Angeles');
    await phone.seeGone('Use Los Angeles');
    expect(await phone.shows('5 days clean')).toBe(true);
    await phone.tap('Progress');
    await phone.see('Wednesday, June 10, Slipped');
});

test('a slip does not erase the work, and stats follow their range', async () => {
    const events = [1, 20, 40].map(days => anEvent({ startedAt: now - days * DAY }));
    const phone = await quitDaysAgo(45, [...events, aSlip({ occurredAt: now - 4.25 * DAY, timezone: 'UTC' })]);
    await phone.see('44 clean days in all. Best run: 40 days.');
    expect(await phone.shows('Urges resisted: 3. 1 this streak')).toBe(true);
    await phone.tap('Progress');
    await phone.see('Clean days: 44. 29 of the last 30');
    await phone.see('3 days to go · Earned once before');
    await phone.see('Urges resisted: 1');
    await phone.tap('30 days');
    await phone.see('Time saved: 40 min');
    await phone.tap('All time');
    await phone.see('Time saved: 1 h');
    await phone.tap('Previous month');
    await phone.see('Friday, May 1, Clean');
    await phone.seeDisabled('Previous month');
});

test('patterns name the hours, the day and the style, and say where there is too little to tell', async () => {
    const sundayNights = Array.from({ length: 10 }, (_, week) =>
        anEvent({
            startedAt: now - week * 7 * DAY - (13 + (week % 3)) * HOUR,
            outcome: week < 8 ? 'resisted' : 'bypassed',
        }),
    );
    const phone = await quitDaysAgo(90, sundayNights);
    await phone.tap('Progress');
    await phone.tap('Patterns');
    await phone.see(/between 9\sPM and 12\sAM/);
    for (const finding of [
        'Sunday has had the most.',
        '1 in the last 7 days, 1 in the 7 before.',
        '80% · 8 of 10',
        'Too few plays to say',
    ]) {
        expect([finding, await phone.shows(finding)]).toEqual([finding, true]);
    }
});

test('when two weekdays tie, the chart stresses neither', async () => {
    const weekends = Array.from({ length: 10 }, (_, index) => anEvent({ startedAt: now - (1 + (index % 2)) * DAY }));
    const phone = await quitDaysAgo(9, weekends);
    await phone.tap('Progress');
    await phone.tap('Patterns');
    await phone.see('No single day stands out.');
    const fills = await (
        await phone.see(/^Monday: 0/)
    ).$$eval('div', parts => parts.map(part => getComputedStyle(part).backgroundColor));
    expect(new Set(fills.filter(fill => fill.startsWith('rgb('))).size).toBe(1);
});

test('a damaged chunk is mended without a word, and losing both copies is told', async () => {
    const chunk = 'records/event/00000';
    const phone = await quitDaysAgo(3, [anEvent(), anEvent()]);
    await phone.storage.setMany({ [chunk]: '1 0\n[{"rec' });
    await phone.restart();
    await phone.see(/^Urges resisted: 2/);
    expect(await phone.shows(/was damaged/)).toBe(false);
    await phone.storage.setMany({ [chunk]: '', [`spare/${chunk}`]: '' });
    await phone.restart();
    await phone.see(/was damaged/);
    await phone.see('3 days clean');
});
