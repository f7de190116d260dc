import type { TFunction } from 'i18next';
import type { CalendarDay } from '../core/days/calendarDay';
import { DAY, HOUR, MINUTE } from '../core/days/units';
import { toWallTime } from '../core/days/wallClock';

const SHAPES = {
    date: { day: 'numeric', month: 'short', year: 'numeric' },
    dayAndMonth: { day: 'numeric', month: 'short' },
    fullDate: { weekday: 'long', day: 'numeric', month: 'long' },
    month: { month: 'long', year: 'numeric' },
    weekday: { weekday: 'long' },
    weekdayLetter: { weekday: 'narrow' },
    time: { hour: 'numeric', minute: '2-digit' },
    hour: { hour: 'numeric' },
    dateAndTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Shape = keyof typeof SHAPES;

const formats: Partial<Record<Shape, Intl.DateTimeFormat>> = {};

const formatWallTime = (wallTime: number, shape: Shape): string =>
    (formats[shape] ??= new Intl.DateTimeFormat(undefined, { ...SHAPES[shape], timeZone: 'UTC' })).format(wallTime);

export const formatInstant = (instant: number, timeZone: string, shape: Shape): string =>
    formatWallTime(toWallTime(instant, timeZone), shape);

export const formatDay = (day: CalendarDay, shape: Shape): string => formatWallTime(day * DAY, shape);

export const formatHour = (hour: number): string => formatWallTime(hour * HOUR, 'hour').replace(' ', '\u00A0');

const A_MONDAY: CalendarDay = 4;

/** 0 is Monday. */
export const formatWeekday = (weekday: number, shape: 'weekday' | 'weekdayLetter'): string =>
    formatDay(A_MONDAY + weekday, shape);

export const formatMinutes = (total: number, t: TFunction): string => {
    const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
    if (parts.hours === 0) {
        return t('span.minutes', parts);
    }
    return parts.minutes === 0 || parts.hours >= 100 ? t('span.hours', parts) : t('span.both', parts);
};

export const formatAgo = (elapsed: number, t: TFunction): string => {
    if (elapsed < MINUTE) {
        return t('ago.now');
    }
    if (elapsed < HOUR) {
        return t('ago.minutes', { count: Math.floor(elapsed / MINUTE) });
    }
    return elapsed < 2 * DAY
        ? t('ago.hours', { count: Math.floor(elapsed / HOUR) })
        : t('ago.days', { count: Math.floor(elapsed / DAY) });
};

/** "America/Los_Angeles" reads as "Los Angeles". */
export const formatZone = (timeZone: string): string => timeZone.replace(/^(?!Etc).*\//, '').replace(/_/g, ' ');
