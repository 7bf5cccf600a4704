import { addDays, countDaysBetween, getClockTime, getDay } from '@rehal/functions/domain/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { isolateText } from '../i18n/bidi';
import { DATE_LOCALES } from '../i18n/dateLocales';
import i18n, { getDirection } from '../i18n/i18n';

const DAY_PATTERNS = {
    long: 'EEEE d MMMM',
    medium: 'EEE d MMM',
    short: 'd MMM',
    axisLabel: 'd MMM',
    withYear: 'd MMMM yyyy',
    month: 'LLLL yyyy',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    weekdayNarrow: 'EEEEE',
};
// Arabic does not abbreviate the names of weekdays or months.
const DAY_PATTERN_OVERRIDES = { ar: { medium: 'EEEE d MMM', axisLabel: 'd/M', weekdayShort: 'EEEE' } };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const REFERENCE_SUNDAY = '2023-12-31';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Formats a 'YYYY-MM-DD' day. The device's time zone has no effect on the result. */
export function formatDay(day, style = 'long') {
    const pattern = DAY_PATTERN_OVERRIDES[i18n.language]?.[style] ?? DAY_PATTERNS[style];
    return format(parseISO(day), pattern, { locale: DATE_LOCALES[i18n.language] });
}

export function formatMonth(month) {
    return formatDay(`${month}-01`, 'month');
}

export function formatWeekday(weekday, style = 'weekdayShort') {
    return formatDay(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatRelativeDay(day, today) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, day)];
    return key ? i18n.t(key) : formatDay(day, 'medium');
}

export function formatDateTime(timestamp, timezone) {
    return formatList([formatDay(getDay(timestamp, timezone), 'medium'), getClockTime(timestamp, timezone)]);
}

/** A null fraction means that there are no records, which is not 0%. */
export function formatPercent(fraction) {
    return fraction === null ? '–' : `${Math.round(fraction * 100)}%`;
}

/** The parts follow the direction of the layout, whatever the script of each. */
function joinParts(parts, separator) {
    const isolatedParts = parts.length > 1 ? parts.map((part) => isolateText(part, getDirection())) : parts;
    return isolatedParts.join(separator);
}

export function formatList(items) {
    return joinParts(items, i18n.t('common.listSeparator'));
}

/** Joins the parts of a subtitle, skipping empty ones. */
export function joinDetails(...parts) {
    return joinParts(parts.filter(Boolean), ' · ');
}
