import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import { countDaysBetween, getMonth } from '@rehal/functions/domain/time';
import { areTimesEqual, PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { TIMETABLE_MAX_DAYS, TIMETABLE_MAX_MONTHS } from '@rehal/functions/domain/timetable/schemas';
import { applyColumnChoices, listSheetNames, selectSheetRows } from '../imports/columns.js';
import { ImportError } from '../imports/importErrors.js';
import { createMessage, createQuestion } from '../imports/messages.js';
import { assignDays, isRealDay } from './assignDays.js';
import { detectDateColumns } from './detectDateColumns.js';
import { detectPrayerColumns } from './detectPrayerColumns.js';
import { findTimetableRows } from './findTimetableRows.js';
import { readDayTimes } from './readDayTimes.js';
import { listTimetableWarnings } from './timetableWarnings.js';

// Leaves room for titles and notes, and refuses a huge table before any cell is parsed.
const TABLE_MAX_ROWS = 2 * TIMETABLE_MAX_DAYS;

function assertCount(name, count, maximum) {
    if (count <= maximum) return;
    throw new ImportError(`${name} ${count} exceeds ${maximum}`, 'timetable.errors.tooManyDays', {
        maxDays: TIMETABLE_MAX_DAYS,
        maxMonths: TIMETABLE_MAX_MONTHS,
    });
}

/** Two rows that disagree about a day are both rejected, since either may be the wrong one. */
function findRowProblem(row, sameDayRows, mapping) {
    if (row.isMisaligned) return createMessage('timetable.problems.misaligned', {}, row);
    if (row.day === null) {
        const text = [row.cells[mapping.date], row.cells[mapping.month]].filter(Boolean).join(' ');
        return createMessage(
            text ? 'timetable.problems.notADate' : 'timetable.problems.missingDate',
            { text },
            row,
        );
    }
    if (!isRealDay(row.day))
        return createMessage('timetable.problems.noSuchDay', { date: Number(row.day.slice(8)) }, row);
    if (row.problem) return row.problem;
    const rival = sameDayRows.find((other) => other.times && !areTimesEqual(other.times, row.times));
    return rival
        ? createMessage('timetable.problems.repeatedDay', { day: row.day, otherLine: rival.line }, row)
        : null;
}

function readDays(datedRows, mapping) {
    const timedRows = readDayTimes(datedRows, mapping);
    const rowsByDay = groupBy(timedRows, (row) => row.day);
    const rows = timedRows.map((row) => ({
        ...row,
        problem: findRowProblem(row, rowsByDay.get(row.day), mapping),
    }));
    const sortedRows = rows
        .filter(({ day }) => day && isRealDay(day))
        .sort((first, second) => countDaysBetween(second.day, first.day));
    const validRows = sortedRows
        .filter((row) => !row.problem)
        .filter((row, index, others) => row.day !== others[index - 1]?.day);
    assertCount(
        'monthCount',
        listUnique(validRows.map(({ day }) => getMonth(day))).length,
        TIMETABLE_MAX_MONTHS,
    );
    return {
        days: validRows.map(({ day, times }) => ({ day, times })),
        problems: rows.map((row) => row.problem).filter(Boolean),
        warnings: listTimetableWarnings(validRows, sortedRows),
    };
}

/**
 * Reads a table of readTable.js as { days: [{ day, times }], problems, warnings, questions, columns, mapping,
 * start, sheetNames }. A file without dates begins in `visibleMonth`. `choices` holds the user's answers
 * and column changes. Nothing may be saved while there are questions.
 */
export function readTimetable(tableRows, { visibleMonth, ...choices }) {
    const sheetNames = choices.sheetNames ?? listSheetNames(tableRows);
    const selectedRows = selectSheetRows(tableRows, sheetNames);
    assertCount('rowCount', selectedRows.length, TABLE_MAX_ROWS);
    const table = findTimetableRows(selectedRows);
    const timeRows = table.rows.filter((row) => row.hasTimes);
    assertCount('dayCount', timeRows.length, TIMETABLE_MAX_DAYS);

    const dateColumns = detectDateColumns(table.columns);
    const dateIndexes = Object.values(dateColumns.mapping);
    const prayerColumns = detectPrayerColumns(
        table.columns.filter(({ index }) => !dateIndexes.includes(index)),
        timeRows,
    );
    const mapping = applyColumnChoices({ ...dateColumns.mapping, ...prayerColumns.mapping }, choices);
    const { rows, start, questions: dayQuestions } = assignDays(table, mapping, visibleMonth, choices);

    const missingColumnQuestions = PRAYERS.filter((prayer) => mapping[prayer] === null).map((prayer) =>
        createQuestion(prayer, createMessage('timetable.questions.missingColumn', { prayer })),
    );
    const openQuestions = [...prayerColumns.questions, ...dateColumns.questions, ...dayQuestions].filter(
        ({ choiceName }) => choices[choiceName] === undefined,
    );
    return {
        ...readDays(missingColumnQuestions.length === 0 ? rows : [], mapping),
        questions: [...missingColumnQuestions, ...openQuestions],
        columns: table.columns,
        mapping,
        start,
        sheetNames,
    };
}
