import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { dayOf, type CalendarDay } from '../days/calendarDay';
import { DAY } from '../days/units';
import type { SlipEvent } from '../records/types';
import type { StreakOrigin } from './streak';

dayjs.extend(utc);

export interface DayLedger {
    firstDay: CalendarDay;
    today: CalendarDay;
    slipped: ReadonlySet<CalendarDay>;
}

/** `open` is today without a slip; `outside` is before the quit date or still to come. */
export type DayState = 'clean' | 'slipped' | 'open' | 'outside';

export const slipDay = (slip: SlipEvent): CalendarDay => dayOf(slip.occurredAt, slip.timezone);

export const dayLedger = (origin: StreakOrigin, slips: readonly SlipEvent[], now: number): DayLedger => ({
    firstDay: dayOf(origin.quitStartAt, origin.timezone),
    today: dayOf(now, origin.timezone),
    slipped: new Set(slips.filter(slip => !slip.deleted).map(slipDay)),
});

export const stateOfDay = (day: CalendarDay, { firstDay, today, slipped }: DayLedger): DayState => {
    if (slipped.has(day)) {
        return 'slipped';
    }
    if (day === today) {
        return 'open';
    }
    return day >= firstDay && day < today ? 'clean' : 'outside';
};

/** The days of the month that lies `offset` months from the one holding `day`. */
export const daysOfMonth = (day: CalendarDay, offset: number): CalendarDay[] => {
    const month = dayjs
        .utc(day * DAY)
        .startOf('month')
        .add(offset, 'month');
    return Array.from({ length: month.daysInMonth() }, (_, index) => month.valueOf() / DAY + index);
};

/** Clean days among the last `span` finished days since the quit date. */
export const cleanDays = ({ firstDay, today, slipped }: DayLedger, span = Infinity): { clean: number; of: number } => {
    const from = Math.max(firstDay, today - span);
    const finished = Math.max(0, today - from);
    return { clean: finished - [...slipped].filter(day => day >= from && day < today).length, of: finished };
};
