import { DAY } from './units';
import { fromWallTime, toWallTime } from './wallClock';

/** A date with no zone, counted in days from 1 January 1970. */
export type CalendarDay = number;

export const dayOf = (instant: number, timeZone: string): CalendarDay =>
    Math.floor(toWallTime(instant, timeZone) / DAY);

export const startOfDay = (day: CalendarDay, timeZone: string): number => fromWallTime(day * DAY, timeZone);

/** 0 is Monday. 1 January 1970 was a Thursday. */
export const weekdayOf = (day: CalendarDay): number => (day + 3) % 7;
