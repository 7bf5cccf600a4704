import { toLatinDigits } from '@rehal/functions/domain/text';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { isMajority } from '../imports/cells.js';
import { joinHeaderRows, mergeSections } from '../imports/columns.js';
import { ImportError } from '../imports/importErrors.js';
import { listWords } from '../imports/words.js';
import {
    getHeadingTags,
    isHijriHeading,
    isPrayerHeading,
    isQualifierHeading,
    isTimeHeading,
} from './headings.js';
import { parseDate, parseMonth } from './parseDate.js';
import { isTime } from './parseTime.js';

const MIN_TIME_COUNT = 3;
const MIN_PRAYER_NAME_COUNT = 3;
const EMBEDDED_TIME_PATTERN = /(?:^|[ /]+)(\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]m)?)(?=[ /]|$)/i;

const hasTimes = (cells) => cells.filter(isTime).length >= MIN_TIME_COUNT;

function splitAtTimes(cell) {
    const pieces = toLatinDigits(cell)
        .split(EMBEDDED_TIME_PATTERN)
        .map((piece) => piece.trim())
        .filter(Boolean);
    return pieces.length < 2 || isTime(cell) || parseDate(cell)?.year ? [cell] : pieces;
}

/** Text copied from a PDF has spaces between its columns. An occasional time inside a note is left alone. */
function splitJoinedCells(rows) {
    const splitRows = rows.map((row) => {
        const cells = row.cells.flatMap(splitAtTimes);
        return hasTimes(cells)
            ? { ...row, cells, hasTimes: true, isSplit: cells.length > row.cells.length }
            : row;
    });
    if (
        isMajority(
            splitRows.filter((row) => row.hasTimes),
            (row) => row.isSplit,
        )
    )
        return splitRows;
    return splitRows.map((row, index) =>
        row.isSplit ? { ...rows[index], hasTimes: hasTimes(rows[index].cells) } : row,
    );
}

function namesPrayers(text) {
    const tags = getHeadingTags(text);
    return PRAYERS.filter((prayer) => tags.has(prayer)).length >= MIN_PRAYER_NAME_COUNT;
}

/** The last row that names prayers, with the rows such as "Begins, Jama'ah" directly above and below it. */
function findHeaderRows(textRows) {
    const mainIndex = textRows.findLastIndex((row) => namesPrayers(row.cells.join(' ')));
    if (mainIndex === -1) return [];
    const qualifiesColumns = (row) => row.cells.slice(1).some(isQualifierHeading);
    return textRows.filter(
        (row, index) => index === mainIndex || (Math.abs(index - mainIndex) === 1 && qualifiesColumns(row)),
    );
}

/**
 * Copying from a PDF or a web page drops merged and empty header cells, which shifts the rest. Such headings
 * are used only if there is exactly one for each time.
 */
function alignHeadings(headerRows, firstRow) {
    const headings = joinHeaderRows(headerRows, (cell) => isPrayerHeading(cell) || isQualifierHeading(cell));
    const timeIndexes = firstRow.cells.flatMap((cell, index) => (isTime(cell) ? [index] : []));
    if (!firstRow.isSplit && timeIndexes.at(-1) < headings.length) return headings;
    const timeHeadings = (headings.length === 1 ? headings[0].split(' ') : headings).filter(isTimeHeading);
    if (headerRows.length > 1 || timeHeadings.length !== timeIndexes.length) return [];
    return firstRow.cells.map((cell, index) => timeHeadings[timeIndexes.indexOf(index)] ?? '');
}

/** The texts above a row of times that may name its month, nearest first. */
function listTitles(textRows, headerRows) {
    return textRows
        .flatMap((row) => (headerRows.includes(row) ? row.cells : [row.cells.join(' ')]))
        .reverse();
}

function splitIntoSections(rows) {
    const sections = [];
    let textRows = [];
    let previousSheet;
    for (const row of rows) {
        if (!row.hasTimes) {
            textRows.push(row);
            continue;
        }
        const isNewSheet = row.sheet !== previousSheet;
        const sheetTextRows = textRows.filter(({ sheet }) => sheet === row.sheet);
        const headerRows = findHeaderRows(sheetTextRows);
        const headerEnd = textRows.indexOf(headerRows.at(-1)) + 1;
        sections.at(-1)?.rows.push(...textRows.slice(0, headerEnd - headerRows.length));
        if (headerRows.length > 0 || sections.length === 0) {
            sections.push({ headings: alignHeadings(headerRows, row), rows: [] });
        }
        const titles = [...listTitles(sheetTextRows, headerRows), isNewSheet && row.sheet].filter(Boolean);
        sections.at(-1).rows.push(...textRows.slice(headerEnd), { ...row, titles });
        textRows = [];
        previousSheet = row.sheet;
    }
    sections.at(-1)?.rows.push(...textRows);
    return sections;
}

/** Each month's header may put that month's name, Gregorian or Hijri, over the same column. */
function getHeadingKey(heading) {
    if (!isTimeHeading(heading) && isHijriHeading(heading)) return 'hijri';
    return parseMonth(heading) ? 'month name' : listWords(heading).join(' ');
}

/**
 * Returns { columns, rows }, without the header rows. A row of times has `hasTimes` and `titles`. The other
 * rows are notes, or days whose times are missing.
 */
export function findTimetableRows(tableRows) {
    const sideHeadings = tableRows.filter((row) => isTime(row.cells[1] ?? '')).map((row) => row.cells[0]);
    if (namesPrayers(sideHeadings.slice(0, PRAYERS.length * 2).join(' '))) {
        throw new ImportError('The first column holds prayer names', 'timetable.errors.transposed');
    }
    const sections = splitIntoSections(splitJoinedCells(tableRows));
    if (sections.length === 0)
        throw new ImportError(`No row has ${MIN_TIME_COUNT} times`, 'timetable.errors.noTimes');
    const { columns, rows } = mergeSections(sections, getHeadingKey);
    const timeRows = rows.filter((row) => row.hasTimes);
    const omitNotes = (column) => {
        const cells = timeRows.map((row) => row.cells[column.index]).filter(Boolean);
        return { ...column, cells, sample: cells[0] ?? '' };
    };
    return { columns: columns.map(omitNotes), rows };
}
