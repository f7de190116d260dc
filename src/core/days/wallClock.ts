import { DAY, SECOND } from './units';

// dayjs's timezone plugin is slow and wrong around daylight saving, so offsets come from Intl, here alone.
// A "wall time" is a zone's clock reading, written as if that reading were UTC.

interface Zone {
    format: Intl.DateTimeFormat;
    offsetByUtcDay: Map<number, number>;
}

const zones = new Map<string, Zone>();

// Hermes knows only its system's zone names, so one phone may send a name that another still spells the old way.
const FORMER_NAMES = new Map([
    ['America/Nuuk', 'America/Godthab'],
    ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
    ['Asia/Kathmandu', 'Asia/Katmandu'],
    ['Asia/Kolkata', 'Asia/Calcutta'],
    ['Asia/Yangon', 'Asia/Rangoon'],
    ['Europe/Kyiv', 'Europe/Kiev'],
]);

const formatFor = (timeZone: string): Intl.DateTimeFormat => {
    try {
        return new Intl.DateTimeFormat('en-US', {
            timeZone,
            hour12: false,
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            second: 'numeric',
        });
    } catch (error) {
        const formerName = FORMER_NAMES.get(timeZone);
        if (!formerName) {
            throw error;
        }
        return formatFor(formerName);
    }
};

const zoneNamed = (timeZone: string): Zone => {
    let zone = zones.get(timeZone);
    if (!zone) {
        zone = { format: formatFor(timeZone), offsetByUtcDay: new Map() };
        zones.set(timeZone, zone);
    }
    return zone;
};

const exactOffset = (instant: number, { format }: Zone): number => {
    const digits = format.format(instant).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = digits.map(Number);
    // Some engines write midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(instant / SECOND) * SECOND;
};

const offsetAtDayStart = (utcDay: number, zone: Zone): number => {
    let offset = zone.offsetByUtcDay.get(utcDay);
    if (offset === undefined) {
        offset = exactOffset(utcDay * DAY, zone);
        zone.offsetByUtcDay.set(utcDay, offset);
    }
    return offset;
};

// Only a day on which the clocks change needs Intl for each instant, which keeps long histories quick.
const offsetAt = (instant: number, timeZone: string): number => {
    const zone = zoneNamed(timeZone);
    const utcDay = Math.floor(instant / DAY);
    const offset = offsetAtDayStart(utcDay, zone);
    return offset === offsetAtDayStart(utcDay + 1, zone) ? offset : exactOffset(instant, zone);
};

export const toWallTime = (instant: number, timeZone: string): number => instant + offsetAt(instant, timeZone);

/** A reading that happens twice gives its first time; one the clocks skip moves forward with them. */
export const fromWallTime = (wallTime: number, timeZone: string): number => {
    const before = wallTime - offsetAt(wallTime - DAY, timeZone);
    const after = wallTime - offsetAt(wallTime + DAY, timeZone);
    return toWallTime(before, timeZone) !== wallTime && toWallTime(after, timeZone) === wallTime ? after : before;
};

export const isTimeZone = (name: string): boolean => {
    try {
        zoneNamed(name);
        return true;
    } catch {
        return false;
    }
};
