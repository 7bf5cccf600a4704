import { groupBy } from '@rehal/functions/domain/arrays';
import { toLatinDigits } from '@rehal/functions/domain/text';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { isMajority, listTopScoring } from '../imports/cells.js';
import { joinHeaderRows, mergeSections } from '../imports/columns.js';
import { ImportError } from '../imports/importErrors.js';
import {
    getHeadingKey,
    getHeadingTags,
    isPrayerHeading,
    isQualifierHeading,
    isTimeHeading,
} from './headings.js';
import { parseDate } from './parseDate.js';
import { isTime } from './parseTime.js';

const MIN_TIME_COUNT = 3;
const MIN_PRAYER_NAME_COUNT = 3;
const EMBEDDED_TIME_PATTERN = /(?:^|[ /]+)(\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]m)?|〃)(?=[ /]|$)/i;

const hasTimes = (cells) => cells.filter(isTime).length >= MIN_TIME_COUNT;

function splitAtTimes(cell) {
    if (!/[ /]/.test(cell) || isTime(cell)) return [cell];
    const pieces = toLatinDigits(cell)
        .split(EMBEDDED_TIME_PATTERN)
        .map((piece) => piece.trim())
        .filter(Boolean);
    return pieces.length < 2 || parseDate(cell)?.year ? [cell] : pieces;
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
function listTitles(textRows, headerRows, timeRow) {
    const listDateHeadings = ({ cells }) =>
        cells.filter((cell, index) => !isTime(timeRow.cells[index] ?? ''));
    return textRows
        .flatMap((row) => (headerRows.includes(row) ? listDateHeadings(row) : [row.cells.join(' ')]))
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
        const titles = [...listTitles(sheetTextRows, headerRows, row), isNewSheet && row.sheet].filter(
            Boolean,
        );
        sections.at(-1).rows.push(...textRows.slice(headerEnd), { ...row, titles });
        textRows = [];
        previousSheet = row.sheet;
    }
    sections.at(-1)?.rows.push(...textRows);
    return sections;
}

/**
 * A row with a cell too few or too many has its later times under the wrong prayers. That happens when
 * a web page merges congregation times down a column, or a PDF adds a time on Fridays.
 */
function markMisalignedRows({ headings, rows }) {
    const rowsByWidth = groupBy(
        rows.filter((row) => row.hasTimes),
        (row) => row.cells.length,
    );
    const [usualWidth] = listTopScoring([...rowsByWidth.keys()], (width) => rowsByWidth.get(width).length);
    const minWidth = headings.findLastIndex(isPrayerHeading) + 1;
    function isMisaligned({ cells, isSplit }) {
        if (headings.length === 0) return cells.length !== usualWidth;
        if (isSplit) return cells.length !== headings.length;
        return cells.length < minWidth || cells.slice(headings.length).some(isTime);
    }
    return {
        headings,
        rows: rows.map((row) => ({ ...row, isMisaligned: row.hasTimes && isMisaligned(row) })),
    };
}

/**
 * Returns { columns, rows }, without the header rows. A row of times has `hasTimes` and `titles`. The other
 * rows are notes, or days whose times are missing. A column `isSparse` if most days leave it empty.
 */
export function findTimetableRows(tableRows) {
    const sideHeadings = tableRows.filter((row) => isTime(row.cells[1] ?? '')).map((row) => row.cells[0]);
    if (namesPrayers(sideHeadings.slice(0, PRAYERS.length * 2).join(' '))) {
        throw new ImportError('The first column holds prayer names', 'timetable.errors.transposed');
    }
    const sections = splitIntoSections(splitJoinedCells(tableRows));
    if (sections.length === 0)
        throw new ImportError(`No row has ${MIN_TIME_COUNT} times`, 'timetable.errors.noTimes');
    const { columns, rows } = mergeSections(sections.map(markMisalignedRows), getHeadingKey);
    const timeRows = rows.filter((row) => row.hasTimes);
    const omitNotes = (column) => {
        const cells = timeRows.map((row) => row.cells[column.index]).filter(Boolean);
        return { ...column, cells, sample: cells[0] ?? '', isSparse: cells.length < timeRows.length / 2 };
    };
    return { columns: columns.map(omitNotes), rows };
}
