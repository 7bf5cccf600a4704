import { addDays, countDaysBetween, getWeekday } from '@rehal/functions/domain/time';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { countFilledCells, isMajority, listTopScoring } from '../imports/cells.js';
import { createMessage, createQuestion } from '../imports/messages.js';
import { listDateWords, listWeekdays } from './calendarNames.js';
import { completeDates, inferFirstMonth } from './completeDates.js';
import { countConsecutiveDates } from './detectDateColumns.js';
import {
    isCongregationLabel,
    isDateHeading,
    isHijriHeading,
    isHijriTitle,
    isTimeHeading,
} from './headings.js';
import { DATE_ORDERS, parseDateCells, parseMonth, parseTitle, swapStoredDates } from './parseDate.js';
import { isTime } from './parseTime.js';

const HIJRI_MONTH_MAX_DAYS = 30;
const MIN_DAY_ROW_CELL_COUNT = 3;
const ACCEPT_DATES_OPTION = { value: true, reason: 'timetable.questions.acceptDates' };

export function isRealDay(day) {
    return !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day;
}

/** A row with few readable times is still a day if it is filled in like one. */
function isDayRow(row) {
    return row.hasTimes || (countFilledCells(row) >= MIN_DAY_ROW_CELL_COUNT && row.cells.some(isTime));
}

/** A timetable runs day by day, so the order that yields the most consecutive dates is the right one. */
function readDateCells(cells, choices) {
    const readings = [cells, swapStoredDates(cells)].filter(Boolean).flatMap((dateCells) =>
        (choices.dateOrder ? [choices.dateOrder] : DATE_ORDERS).map((dateOrder) => ({
            dateOrder,
            partsList: parseDateCells(dateCells, dateOrder),
        })),
    );
    const [best, rival] = listTopScoring(
        readings,
        ({ partsList }) => partsList.filter(Boolean).length + countConsecutiveDates(partsList),
    );
    const ambiguousCell =
        rival?.dateOrder === 'monthFirst' &&
        cells.find((cell, index) => best.partsList[index]?.date !== rival.partsList[index]?.date);
    if (!ambiguousCell) return { partsList: best.partsList, questions: [] };
    const options = [best, rival].map(({ dateOrder }) => ({
        value: dateOrder,
        reason: `timetable.questions.${dateOrder}`,
    }));
    const message = createMessage('timetable.questions.dateOrder', { text: ambiguousCell });
    return { partsList: best.partsList, questions: [createQuestion('dateOrder', message, options)] };
}

function addMonthAndYearCells(parts, { cells }, mapping) {
    if (parts === null || parts.month !== null || !cells[mapping.month]) return parts;
    const month = parseMonth(cells[mapping.month]);
    const year = /^20\d\d$/.test(cells[mapping.year]) ? Number(cells[mapping.year]) : null;
    return month && { ...parts, month, year };
}

function addTitleDate(parts, titleDates) {
    const monthTitle =
        titleDates.find(({ month, year }) => month && year) ?? titleDates.find(({ month }) => month);
    const month = parts.month ?? monthTitle?.month ?? null;
    const yearTitle = titleDates.find((title) => title.year && [month, null].includes(title.month));
    return { ...parts, month, year: parts.year ?? yearTitle?.year ?? null };
}

function parseTitles(titles, visibleMonth) {
    return titles.map((title) => ({ title, ...parseTitle(title, Number(visibleMonth.slice(0, 4))) }));
}

const listFirstTitles = (rows) => rows.find((row) => row.hasTimes).titles;
const listFooters = (rows) =>
    rows.slice(rows.findLastIndex(isDayRow) + 1).map((row) => row.cells.join(' ').trim());

/** Titles count only where the day numbers start again. Text in the middle of a month is a note. */
function addTitleDates(partsList, rows, visibleMonth) {
    let previousDate = null;
    return partsList.map((parts, index) => {
        if (parts === null) return null;
        const isFirst = previousDate === null;
        const titles = isFirst || parts.date <= previousDate ? (rows[index].titles ?? []) : [];
        previousDate = parts.date;
        const titleDates = parseTitles(titles, visibleMonth);
        // A title such as "Timetable 2026/27" is repeated after the new year too.
        return addTitleDate(
            parts,
            titleDates.filter(({ month }) => isFirst || month),
        );
    });
}

/** A first month that the user chose replaces the first row's month, and every year that a title gave. */
function omitAssumedStart(partsList) {
    const firstParts = partsList.find(Boolean);
    return partsList.map(
        (parts) => parts && { ...parts, year: null, month: parts === firstParts ? null : parts.month },
    );
}

/** Numbered rows under a title such as "Ramadan 1448" may count the days of that month. */
function countsHijriDays(partsList, { columns, rows }) {
    if (columns.some(({ heading }) => isHijriHeading(heading))) return false;
    const dates = partsList.filter(Boolean);
    const isNumbered = dates.every(
        (parts, index) => parts.month === null && parts.date === dates[0].date + index,
    );
    return (
        isNumbered && dates.at(-1)?.date <= HIJRI_MONTH_MAX_DAYS && listFirstTitles(rows).some(isHijriTitle)
    );
}

function findWeekdayMismatch(datedRows, columns) {
    const listCellWeekdays = (cell = '') => listWeekdays(listDateWords(cell).join(' '));
    const weekdayColumn = columns.find(
        ({ cells, isSparse }) =>
            !isSparse &&
            cells[0] !== cells[1] &&
            isMajority(cells.slice(0, 7), (cell) => listCellWeekdays(cell).length > 0),
    );
    return datedRows.find(({ day, cells, weekdays }) => {
        const statedWeekdays = weekdayColumn ? listCellWeekdays(cells[weekdayColumn.index]) : weekdays;
        return (
            day && isRealDay(day) && statedWeekdays.length > 0 && !statedWeekdays.includes(getWeekday(day))
        );
    });
}

/** Where the year or month was inferred, the file's weekdays show whether it was inferred rightly. */
function listWeekdayQuestions(datedRows, columns) {
    const row = findWeekdayMismatch(datedRows, columns);
    if (!row) return [];
    const message = createMessage('timetable.questions.weekday', { day: row.day }, row);
    return [createQuestion('areWeekdaysIgnored', message, [ACCEPT_DATES_OPTION])];
}

/** Partial dates that jump about may be something else, such as the ranges "1-5" and "6-10". */
function listGapQuestions(datedRows) {
    const days = datedRows.map(({ day }) => day).filter((day) => day && isRealDay(day));
    if (
        days.length < 3 ||
        !isMajority(days.slice(1), (day, index) => Math.abs(countDaysBetween(days[index], day)) > 1)
    )
        return [];
    const message = createMessage('timetable.questions.scatteredDates', { day: days[0] });
    return [createQuestion('areGapsConfirmed', message, [ACCEPT_DATES_OPTION])];
}

/** A month in an address or a note can pass for the title's, so a named month without any row is doubtful. */
function listTitleQuestions(datedRows, tableRows, visibleMonth) {
    const days = datedRows.map(({ day }) => day).filter((day) => day && isRealDay(day));
    const hasRows = (month) => days.some((day) => Number(day.slice(5, 7)) === month);
    const listMonthTexts = (texts) =>
        parseTitles(texts, visibleMonth).filter(({ months }) => months.length > 0);
    const monthTitles = listMonthTexts(listFirstTitles(datedRows));
    // Where no title names a month, a footer may.
    const monthTexts = monthTitles.length > 0 ? monthTitles : listMonthTexts(listFooters(tableRows));
    const conflict = monthTexts.find(({ months }) => !months.some(hasRows));
    if (!conflict || days.length === 0) return [];
    const message = createMessage('timetable.questions.otherMonth', { text: conflict.title, day: days[0] });
    return [createQuestion('areTitlesIgnored', message, [ACCEPT_DATES_OPTION])];
}

/** Without dates, skipping a row such as "TBC" in every column would move each later row to the wrong day. */
function listUndatedDayRows(rows) {
    const [firstIndex, lastIndex] = [rows.findIndex(isDayRow), rows.findLastIndex(isDayRow)];
    return rows
        .slice(firstIndex, lastIndex + 1)
        .filter((row) => isDayRow(row) || countFilledCells(row) >= PRAYERS.length)
        .filter((row) => !isCongregationLabel(row.cells.find(Boolean)));
}

function assignConsecutiveDays({ columns, rows }, visibleMonth, choices) {
    const dayRows = listUndatedDayRows(rows);
    const firstParts = addTitleDates([{ year: null, month: null, date: 1 }], dayRows, visibleMonth);
    const firstDay = choices.firstDay ?? `${inferFirstMonth(firstParts, visibleMonth)}-01`;
    const datedRows = dayRows.map((row, index) => ({ ...row, day: addDays(firstDay, index), weekdays: [] }));
    const hasUnreadDates = columns.some(
        ({ heading, sample }) =>
            !isTimeHeading(heading) && (isDateHeading(heading) || !isTime(sample)) && /\p{N}/u.test(sample),
    );
    const needsFirstDay = hasUnreadDates && !choices.firstDay;
    return {
        rows: datedRows,
        start: { firstDay: needsFirstDay ? null : firstDay },
        questions: needsFirstDay
            ? [createQuestion('firstDay', createMessage('timetable.questions.firstDay'))]
            : [
                  ...listTitleQuestions(datedRows, rows, visibleMonth),
                  ...listWeekdayQuestions(datedRows, columns),
              ],
    };
}

function createHijriQuestion(dateIndex) {
    return createQuestion('date', createMessage('timetable.questions.hijriNumbers'), [
        { value: dateIndex, reason: 'timetable.questions.gregorianDays' },
        { value: null, reason: 'timetable.questions.hijriDays' },
    ]);
}

/**
 * Returns { rows, start, questions }. Each row gains `day`, which is null if its date is unreadable.
 * `start` is what was assumed: { firstMonth, hasMonths }, { firstDay }, or {} if the file has full dates.
 */
export function assignDays(table, mapping, visibleMonth, choices) {
    if (mapping.date === null) return assignConsecutiveDays(table, visibleMonth, choices);
    const { columns, rows } = table;
    const { partsList: cellParts, questions } = readDateCells(
        rows.map((row) => row.cells[mapping.date]),
        choices,
    );
    const rowParts = cellParts.map((parts, index) => addMonthAndYearCells(parts, rows[index], mapping));
    const titledParts = addTitleDates(rowParts, rows, visibleMonth);
    const partsList = choices.firstMonth ? omitAssumedStart(titledParts) : titledParts;
    const firstMonth = choices.firstMonth ?? inferFirstMonth(partsList, visibleMonth);
    const days = completeDates(partsList, firstMonth);
    const datedRows = rows
        .map((row, index) => ({ ...row, day: days[index], weekdays: partsList[index]?.weekdays ?? [] }))
        .filter((row) => row.day !== null || isDayRow(row));
    if (rowParts.find(Boolean)?.year) return { rows: datedRows, start: {}, questions };

    const hasMonths = rowParts.some((parts) => parts?.month);
    const titleQuestions = hasMonths ? [] : listTitleQuestions(datedRows, rows, visibleMonth);
    const hijriQuestions = countsHijriDays(rowParts, table) ? [createHijriQuestion(mapping.date)] : [];
    return {
        // A perpetual timetable lists 29 February for the years that have one.
        rows: datedRows.filter(({ day }) => !day?.endsWith('-02-29') || isRealDay(day)),
        start: { firstMonth, hasMonths },
        questions: [
            ...questions,
            ...hijriQuestions,
            ...titleQuestions,
            ...listGapQuestions(datedRows),
            ...listWeekdayQuestions(datedRows, columns),
        ],
    };
}
