import { dayOf, startOfDay } from '../../src/core/days/calendarDay';
import { HOUR, SECOND } from '../../src/core/days/units';
import type { InterruptionEvent, SlipEvent } from '../../src/core/records/types';
import { CONTENT_STYLES } from '../../src/core/records/vocabulary';
import { seededRandom } from './seededRandom';

const DAYS = 130;
const HOURS = [23, 23, 23, 22, 22, 22, 0, 0, 1, 21, 20, 18, 16, 14, 13, 9, 7];
const SOURCES = ['browser_ext', 'browser_ext', 'desktop_ext', 'panic_app', 'widget'] as const;
const RESIST_RATES = { memes: 0.68, stoic: 0.86, ick: 0.77 };
const SLIPS = [
    { daysAgo: 121, note: null },
    { daysAgo: 104, note: 'Could not sleep.' },
    { daysAgo: 66, note: null },
    { daysAgo: 24, note: 'Tired, and took the phone to bed.' },
];

/** Months of made-up use, the same every time: urges late at night that thin out, and four slips. */
export const sampleHistory = ({ now, timezone, events = 180 }: { now: number; timezone: string; events?: number }) => {
    const random = seededRandom(7);
    const oneOf = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
    const at = (daysAgo: number, hour: number) =>
        startOfDay(dayOf(now, timezone) - daysAgo, timezone) + Math.floor(hour * HOUR);

    const urges = Array.from({ length: events }, (_, index): InterruptionEvent => {
        const startedAt = at(Math.ceil(DAYS * (1 - index / events) ** 0.85), oneOf(HOURS) + random());
        const [source, style] = [oneOf(SOURCES), oneOf(CONTENT_STYLES)];
        return {
            type: 'event',
            id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
            source,
            triggerDomain: source.endsWith('_ext') ? oneOf(['adult.example', 'videos.example']) : null,
            style,
            outcome: random() < RESIST_RATES[style] ? 'resisted' : oneOf(['bypassed', 'abandoned'] as const),
            startedAt,
            endedAt: startedAt + 30 * SECOND,
            deviceId: 'sample-phone',
            deleted: false,
            updatedAt: startedAt,
        };
    });
    const slips = SLIPS.map(({ daysAgo, note }): SlipEvent => {
        const occurredAt = at(daysAgo, 0.5);
        return {
            type: 'slip',
            id: `sample-${daysAgo}`,
            occurredAt,
            timezone,
            note,
            deleted: false,
            updatedAt: occurredAt,
        };
    });
    return { quitStartAt: at(DAYS, 0), records: [...urges, ...slips] };
};
