// A "day" is 'YYYY-MM-DD' and a "month" is 'YYYY-MM', both in the institution's time zone.
// A "timestamp" is epoch milliseconds. A "clock time" is 'HH:mm'.
import { TZDate, tzOffset } from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isTimeZone(timezone) {
    try {
        new Intl.DateTimeFormat('en-US', { timeZone: timezone });
        return true;
    } catch {
        return false;
    }
}

function toLocalIsoString(timestamp, timezone) {
    // tzOffset would fall back to the device's zone for an undefined timezone.
    const offsetMinutes = timezone ? tzOffset(timezone, new Date(timestamp)) : NaN;
    if (Number.isNaN(offsetMinutes) || !Number.isFinite(timestamp)) {
        throw new RangeError(`Cannot convert timestamp ${timestamp} to timezone "${timezone}"`);
    }
    return new Date(timestamp + offsetMinutes * MINUTE_MS).toISOString();
}

export function getDay(timestamp, timezone) {
    return toLocalIsoString(timestamp, timezone).slice(0, 10);
}

export function getClockTime(timestamp, timezone) {
    return toLocalIsoString(timestamp, timezone).slice(11, 16);
}

export function getMonth(day) {
    return day.slice(0, 7);
}

export function toTimestamp(day, clockTime, timezone) {
    const [year, month, date] = day.split('-').map(Number);
    const [hours, minutes] = clockTime.split(':').map(Number);
    const timestamp = timezone ? new TZDate(year, month - 1, date, hours, minutes, timezone).getTime() : NaN;
    if (Number.isNaN(timestamp)) {
        throw new RangeError(`Cannot convert day "${day}" at "${clockTime}" in timezone "${timezone}"`);
    }
    return timestamp;
}

export function addDays(day, dayCount) {
    return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDay, toDay) {
    return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

export function getDayStart(day, timezone) {
    return toTimestamp(day, '00:00', timezone);
}

/** The exclusive end of the day: the first timestamp of the next one. */
export function getDayEnd(day, timezone) {
    return getDayStart(addDays(day, 1), timezone);
}

/** The ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(day) {
    return new Date(day).getUTCDay() || 7;
}

export function addMonths(month, monthCount) {
    const [year, monthNumber] = month.split('-').map(Number);
    return new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString().slice(0, 7);
}

/** Both ends are inclusive. */
export function listDays(fromDay, toDay) {
    const dayCount = countDaysBetween(fromDay, toDay) + 1;
    return Array.from({ length: dayCount }, (_, index) => addDays(fromDay, index));
}

export function listMonthDays(month) {
    return listDays(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
}
