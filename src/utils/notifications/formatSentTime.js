import { countDaysBetween, getClockTime, getDay } from '@rehal/functions/domain/time';
import { formatDay, formatList, formatRelativeDay } from '../format';

const YEARLESS_MAX_AGE_DAYS = 180;

export function formatSentTime(timestamp, timezone, today) {
    const day = getDay(timestamp, timezone);
    if (countDaysBetween(day, today) > YEARLESS_MAX_AGE_DAYS) return formatDay(day, 'withYear');
    return formatList([formatRelativeDay(day, today), getClockTime(timestamp, timezone)]);
}
