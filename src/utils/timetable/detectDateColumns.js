import { isMajority, listTopScoring } from '../imports/cells.js';
import { createMessage, createQuestion } from '../imports/messages.js';
import { listDateWords } from './calendarNames.js';
import { getHeadingTags, isHijriHeading, isMonthHeading, isTimeHeading } from './headings.js';
import { DATE_ORDERS, parseDateCells } from './parseDate.js';

const SAMPLE_CELL_COUNT = 40;

export function countConsecutiveDates(partsList) {
    return partsList.filter((parts, index) => parts && parts.date - 1 === partsList[index - 1]?.date).length;
}

function getHeadingRank(heading) {
    const tags = getHeadingTags(heading);
    if (tags.has('date') || isMonthHeading(heading)) return 2;
    return tags.has('day') ? 1 : 0;
}

/** Null unless the column holds dates. Without a year or a heading to say so, they must count upwards. */
function toCandidate(column) {
    const cells = column.cells.slice(0, SAMPLE_CELL_COUNT);
    const readings = DATE_ORDERS.map((dateOrder) => parseDateCells(cells, dateOrder)).filter((reading) =>
        isMajority(reading, Boolean),
    );
    const [partsList] = listTopScoring(readings, countConsecutiveDates);
    if (!partsList) return null;
    const hasYears = partsList.some((parts) => parts?.year);
    const hasMonths = partsList.some((parts) => parts?.month);
    const headingRank = getHeadingRank(column.heading);
    const countsUpwards = countConsecutiveDates(partsList) >= (cells.length - 1) / 2;
    if (!hasYears && headingRank === 0 && !countsUpwards) return null;
    return {
        column,
        headingRank,
        precision: Number(hasYears) + Number(hasMonths),
        firstDate: partsList.find(Boolean),
    };
}

/** Unlike day numbers, month numbers mostly repeat from one row to the next. */
function holdsMonthNumbers(cells) {
    return (
        cells.every((cell) => /^(0?[1-9]|1[0-2])$/.test(cell)) &&
        isMajority(cells, (cell, index) => cell === cells[index - 1])
    );
}

function isMonthColumn({ heading, cells }) {
    const isMonthName = (cell) => listDateWords(cell).length === 1 && isMonthHeading(cell);
    const tags = getHeadingTags(heading);
    if (tags.has('month') && tags.size === 1) return true;
    return (
        isMajority(cells.slice(0, SAMPLE_CELL_COUNT), isMonthName) ||
        (heading === '' && holdsMonthNumbers(cells))
    );
}

function isYearColumn({ heading, sample }) {
    return getHeadingTags(heading).has('year') && /^20\d\d$/.test(sample);
}

/** Returns { mapping: { date, month, year }, questions }. Few files have the last two columns. */
export function detectDateColumns(allColumns) {
    const columns = allColumns.filter(({ heading }) => !isTimeHeading(heading) && !isHijriHeading(heading));
    const monthColumn = columns.find(isMonthColumn);
    const candidates = columns
        .filter((column) => column !== monthColumn && !column.isSparse)
        .map(toCandidate)
        .filter(Boolean);
    const mostPrecise = listTopScoring(candidates, ({ precision }) => precision);
    const bestCandidates = listTopScoring(mostPrecise, ({ headingRank }) => headingRank);
    const isAmbiguous = bestCandidates.some(({ firstDate }) =>
        ['year', 'month', 'date'].some((part) => firstDate[part] !== bestCandidates[0].firstDate[part]),
    );
    const options = bestCandidates.map(({ column }) => ({ value: column.index, column }));
    return {
        mapping: {
            date: options[0]?.value ?? null,
            month: monthColumn?.index ?? null,
            year: columns.find(isYearColumn)?.index ?? null,
        },
        questions: isAmbiguous
            ? [createQuestion('date', createMessage('timetable.questions.whichDate'), options)]
            : [],
    };
}
