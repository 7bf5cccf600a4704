// "Date parts" are { year, month, date, weekdays }. The year and month are null where the text omits them.
import { toLatinDigits } from '@rehal/functions/domain/text';
import { addDays } from '@rehal/functions/domain/time';
import { isNumber } from '../imports/words.js';
import { getMonthNumber, isFullMonthName, listDateWords, listWeekdays } from './calendarNames.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

const EXCEL_EPOCH_DAY = '1899-12-30';
const EXCEL_SERIAL_PATTERN = /^[3-6]\d{4}$/;
const SWAPPABLE_DATE_PATTERN = /^(\d{4})-(\d\d)-(0\d|1[0-2])$/;
const TYPED_DATE_PATTERN = /^\d\d?[./-]\d\d?([./-]\d+)?$/;
const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'er', 'of', 'de', 'م']);
const TIMETABLE_TITLE_PATTERN = /times|table|calendar|schedule/i;
const YEAR_SPAN_PATTERN = /20\d\d ?[/–-] ?(20)?\d\d(?!\d)/;

// A late hour in UTC, as in 23:00Z, may be the next day's local midnight, so such a date stays unreadable.
const TRAILING_TIME_PATTERN = /[T ](?![12]\d:[\d:.]*Z)\d{1,2}:\d\d[\d:.+-]*Z?( ?[AP]M)?$/i;

// "Printed on 3 May 2027" and "Updated May 2027", but not "Printable timetable for May 2027".
const TIMESTAMP_PATTERN =
    /\b(export|generat|print|updat|creat|download|issued)(.*\b\d\d?(?!\d).*|\w*:? \w+ 20\d\d$)/i;

// The two-digit years from 40 are Hijri: 47 is 1447.
const GREGORIAN_YEAR_PATTERN = /^(199\d|20\d\d|[0-3]\d)$/;

function buildParts(yearText, month, date) {
    if (yearText !== undefined && !GREGORIAN_YEAR_PATTERN.test(yearText)) return null;
    const year = yearText === undefined ? null : Number(yearText.padStart(4, '20'));
    const isValid = (month === null || (month >= 1 && month <= 12)) && date >= 1 && date <= 31;
    return isValid ? { year, month: month === null ? null : Number(month), date: Number(date) } : null;
}

/** Drops a time of day and a note in brackets, and spells out 20270131 and a spreadsheet's serial number. */
function cleanDateText(cell) {
    const text = toLatinDigits(cell)
        .replace(/\([^(]*\)$/, '')
        .replace(TRAILING_TIME_PATTERN, '')
        .replace(/^(\d+)\.0$/, '$1')
        .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
    return EXCEL_SERIAL_PATTERN.test(text) ? addDays(EXCEL_EPOCH_DAY, Number(text)) : text;
}

function parseNumbers(numbers, dateOrder) {
    const [first, second, third] = numbers;
    if (numbers.length === 1) return buildParts(undefined, null, first);
    if (numbers.length === 3 && (first.length === 4 || dateOrder === 'yearFirst'))
        return buildParts(first, second, third);
    return dateOrder === 'dayFirst' ? buildParts(third, second, first) : buildParts(third, first, second);
}

function parseNumbersWithMonth(numbers, month) {
    if (numbers.length > 2) return null;
    const [first, second] = numbers;
    return first.length === 4 ? buildParts(first, month, second) : buildParts(second, month, first);
}

/** Date parts, or null. With `hasMonthNames` false, "mar" is the French Tuesday and not March. */
export function parseDate(cell, { dateOrder = 'dayFirst', hasMonthNames = true } = {}) {
    const text = cleanDateText(cell);
    const words = listDateWords(text);
    const numbers = words.filter(isNumber);
    if (numbers.length === 0 || numbers.length > 3 || text.includes(':')) return null;

    const names = words.filter((word) => !isNumber(word) && !FILLER_WORDS.has(word));
    const monthName = hasMonthNames ? names.filter(getMonthNumber).at(-1) : undefined;
    const weekdayLists = names.filter((name) => name !== monthName).map(listWeekdays);
    if (weekdayLists.some((weekdays) => weekdays.length === 0)) return null;
    // In "18 Wed 1", the second number is the Hijri day and not a month.
    if (!monthName && numbers.length === 2 && !/\d[./-]\d/.test(text)) return null;

    const parts = monthName
        ? parseNumbersWithMonth(numbers, getMonthNumber(monthName))
        : parseNumbers(numbers, dateOrder);
    return parts && { ...parts, weekdays: weekdayLists.flat() };
}

export function parseDateCells(cells, dateOrder) {
    const partsList = cells.map((cell) => parseDate(cell, { dateOrder }));
    const namedMonths = partsList.filter((parts) => parts?.month);
    const isMarchAWeekday =
        partsList.some((parts) => parts?.month === null && parts.weekdays.length > 0) &&
        namedMonths.every((parts) => parts.weekdays.length === 0);
    return isMarchAWeekday
        ? cells.map((cell) => parseDate(cell, { dateOrder, hasMonthNames: false }))
        : partsList;
}

/**
 * A spreadsheet set to the other date order stores a typed 10/02 as 2 October, and leaves 13/02 as text.
 * Returns `cells` with the stored dates swapped back, or null unless they hold both forms.
 */
export function swapStoredDates(cells) {
    const hasBothForms = [SWAPPABLE_DATE_PATTERN, TYPED_DATE_PATTERN].every((pattern) =>
        cells.some((cell) => pattern.test(cell)),
    );
    return hasBothForms ? cells.map((cell) => cell.replace(SWAPPABLE_DATE_PATTERN, '$1-$3-$2')) : null;
}

/** A cell of a month column, as a number from 1 to 12, or null. */
export function parseMonth(cell) {
    const [word = ''] = listDateWords(cell);
    return isNumber(word) && word >= 1 && word <= 12 ? Number(word) : getMonthNumber(word);
}

/**
 * The { year, month } at which a title such as "February / March 2026" starts, and all its `months`. The
 * first two may be null. A short word ("may") counts only before another part of a date, or at either end of
 * a timetable's name. A distant year ("Est. 2004") or a span ("2026/27") counts only with a month.
 */
export function parseTitle(title, currentYear) {
    const words = listDateWords(title.replace(TIMESTAMP_PATTERN, ''));
    const isDatePart = (word = '') => isNumber(word) || getMonthNumber(word) !== null;
    const isCertainName = (word, index) =>
        words.length === 1 ||
        (word.length > 3 && isFullMonthName(word)) ||
        isDatePart(words[index + 1]) ||
        ([0, words.length - 1].includes(index) && TIMETABLE_TITLE_PATTERN.test(title));
    const months = words.filter(isCertainName).map(getMonthNumber).filter(Boolean);
    const isCertainYear = (word) =>
        months.length > 0 || (Math.abs(word - currentYear) <= 1 && !YEAR_SPAN_PATTERN.test(title));
    const years = words.filter((word) => /^20\d\d$/.test(word) && isCertainYear(word)).map(Number);
    const startsInPreviousYear = years.length === 1 && months[0] > months.at(-1);
    return {
        year: startsInPreviousYear ? years[0] - 1 : (years[0] ?? null),
        month: months[0] ?? null,
        months,
    };
}
