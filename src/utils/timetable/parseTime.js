import { toLatinDigits } from '@rehal/functions/domain/text';

const DAY_MINUTES = 24 * 60;
const HALF_DAY_MINUTES = 12 * 60;

// Each prayer falls within twelve hours of this hour, which settles a time that has no am or pm.
const EARLIEST_HOURS = { fajr: 0, dhuhr: 10, asr: 11, maghrib: 12, isha: 15 };

const SEPARATED_PATTERN = /^(\d{1,2}) ?[:hu;] ?(\d{1,2})(?::\d\d(?:\.\d+)?)?$/;
const DECIMAL_PATTERN = /^(\d{1,2})[.,٫](\d{1,2})(?:\.00)?$/;
const COMPACT_PATTERN = /^(\d{1,2})(\d\d)$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d{3,}$/;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[t ](?!00:00)(\d\d:\d\d)[\d:.]*(?:[+-]\d\d:?\d\d)?$/;

// A meridiem, a zone in brackets, or a footnote mark.
const SUFFIX_PATTERN = / ?([ap]\.? ?m?\.?|[صم]|uhr|hrs?)? ?(\([a-z+\-\d]+\))? ?[*†]*$/;

function toMinutes(hours, minutes) {
    return Number(hours) <= 24 && Number(minutes) < 60
        ? (Number(hours) * 60 + Number(minutes)) % DAY_MINUTES
        : null;
}

/** The minutes after midnight as written, or null. "am" is ignored, since spreadsheets add it to a typed 1:15. */
export function parseTime(cell) {
    // Most cells need none of the cleaning below, and a year's file has thousands.
    const plainMatch = SEPARATED_PATTERN.exec(cell);
    if (plainMatch) return toMinutes(plainMatch[1], plainMatch[2]);

    const fullText = toLatinDigits(cell.normalize('NFKC')).toLowerCase();
    const text = fullText.replace(DATE_TIME_PATTERN, '$1').replace(SUFFIX_PATTERN, '');
    if (DAY_FRACTION_PATTERN.test(text))
        return Math.round(Number(text.replace(',', '.')) * DAY_MINUTES) % DAY_MINUTES;

    const decimalMatch = DECIMAL_PATTERN.exec(text);
    const match = decimalMatch ?? SEPARATED_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
    if (!match) return null;
    // A spreadsheet stores a typed 5.30 as the number 5.3.
    const minutes = toMinutes(match[1], decimalMatch ? match[2].padEnd(2, '0') : match[2]);
    const isAfternoon = /\d ?[pم]/.test(fullText);
    return minutes !== null && isAfternoon && minutes < HALF_DAY_MINUTES
        ? minutes + HALF_DAY_MINUTES
        : minutes;
}

export function isTime(cell) {
    return parseTime(cell) !== null;
}

/** The minutes after the day's midnight at which `prayer` falls, or null. A late Isha exceeds 24 hours. */
export function parsePrayerMinutes(cell, prayer) {
    let minutes = parseTime(cell);
    // A Dhuhr before noon often gets the "pm" of the rest of its column, as in 11:50 pm or 23:50.
    if (prayer === 'dhuhr' && minutes >= DAY_MINUTES - 60) return minutes - HALF_DAY_MINUTES;
    if (minutes === null || minutes >= HALF_DAY_MINUTES + 60) return minutes;
    minutes %= HALF_DAY_MINUTES;
    while (minutes < EARLIEST_HOURS[prayer] * 60) minutes += HALF_DAY_MINUTES;
    return minutes;
}

export function formatClockTime(minutes) {
    const parts = [Math.floor((minutes % DAY_MINUTES) / 60), minutes % 60];
    return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
