import { toSearchKey } from '@rehal/functions/domain/text';
import { isMajority, listTopScoring } from '../imports/cells.js';
import { createColumnConfirmation, createMessage, createQuestion } from '../imports/messages.js';
import { getHeadingKind, hasUnknownWord, isEmergencyHeading, isPupilHeading } from './headings.js';
import { parsePhone } from './parsePhone.js';

const SAMPLE_ROW_COUNT = 50;
const DATE_PATTERN = /^\d{1,4}[.-]\d\d?[.-]\d{1,4}$/;

const hasMostly = (column, predicate) => isMajority(column.cells.slice(0, SAMPLE_ROW_COUNT), predicate);
const holdsPhones = (column) =>
    hasMostly(column, (cell) => !DATE_PATTERN.test(cell) && parsePhone(cell) !== null);
const holdsText = (column) =>
    hasMostly(column, (cell) => /\p{L}/u.test(cell) && !cell.includes('@')) && !holdsPhones(column);
const holdsNames = (column) => holdsText(column) && hasMostly(column, (cell) => !/\p{N}/u.test(cell));
const holdsSectionCodes = (column) => hasMostly(column, (cell) => /^[\p{L}\p{N}]$/u.test(cell));

/** The columns to join into the name. Beside a first name or a surname, "Name" may be the other or the whole. */
function selectNameColumns({ name, firstName, lastName }, rows) {
    const containsPart = (part) =>
        isMajority(rows.slice(0, SAMPLE_ROW_COUNT), ({ cells }) =>
            ` ${toSearchKey(cells[name.index])} `.includes(` ${toSearchKey(cells[part.index])} `),
        );
    const isPupilColumn = (column) => column && isPupilHeading(column.heading) && holdsNames(column);
    // A form asks for the parent's "First name" and "Last name", and then for the "Child's name".
    if (isPupilColumn(name) && firstName && lastName && !isPupilColumn(firstName)) return [name];
    if (name && [firstName, lastName].filter(Boolean).every(containsPart)) return [name];
    return [firstName ?? name, lastName ?? name];
}

/** The first of `columns` that holds names and is headed as the pupil's, or else comes closest to that. */
function findNameColumn(columns) {
    const withNames = listTopScoring(columns, (column) => Number(holdsNames(column)));
    return withNames.find(({ heading }) => isPupilHeading(heading)) ?? withNames[0];
}

function detectByHeadings(columns, rows) {
    const listKinds = (...kinds) =>
        kinds.flatMap((kind) => columns.filter(({ heading }) => getHeadingKind(heading) === kind));
    const [name, lastName] = selectNameColumns(
        {
            name: findNameColumn(listKinds('name')),
            firstName: findNameColumn(listKinds('firstName')),
            lastName: findNameColumn(listKinds('lastName')),
        },
        rows,
    );
    const className =
        listKinds('class').find(({ heading }) => !hasUnknownWord(heading)) ??
        listKinds('class')[0] ??
        columns.find(({ labelKey }) => labelKey) ??
        listKinds('level', 'section')[0];
    const phoneColumns = listKinds('phone', 'contact', 'guardian', 'emergencyPhone').filter(holdsPhones);
    const [guardianPhone, ...otherPhones] = listTopScoring(phoneColumns, ({ heading }) =>
        Number(!isPupilHeading(heading)),
    );
    return {
        name,
        lastName,
        className,
        section: listKinds('section').find((column) => column !== className && holdsSectionCodes(column)),
        guardianName: listKinds('guardian', 'contact').find(holdsText),
        guardianLastName: listKinds('guardianLastName')[0],
        guardianPhone: guardianPhone ?? listKinds('phone')[0],
        otherPhone: otherPhones.find(({ heading }) => !isEmergencyHeading(heading)),
    };
}

function guessByCells(columns) {
    const name = columns.find(holdsNames) ?? columns.find(holdsText);
    const holdsClasses = (column) =>
        column !== name &&
        holdsText(column) &&
        (!holdsNames(column) || new Set(column.cells).size <= column.cells.length / 3);
    return {
        name,
        lastName: undefined,
        className: columns.find(({ labelKey }) => labelKey) ?? columns.find(holdsClasses),
        section: undefined,
        guardianName: undefined,
        guardianLastName: undefined,
        guardianPhone: columns.find(holdsPhones),
        otherPhone: undefined,
    };
}

function listSameHeadingColumns(column, columns) {
    return columns.filter(({ heading, sample }) => heading && sample && heading === column?.heading);
}

/** A question for each field whose heading appears more than once. */
function listRepeatedHeadingQuestions(columnsByField, columns) {
    return Object.entries(columnsByField).flatMap(([field, fieldColumn]) => {
        const options = listSameHeadingColumns(fieldColumn, columns).map((column) => ({
            value: column.index,
            column,
        }));
        if (options.length < 2) return [];
        const message = createMessage('roster.questions.repeatedHeading', { text: fieldColumn.heading });
        return [createQuestion(field, message, options)];
    });
}

function toMapping(columnsByField) {
    return Object.fromEntries(
        Object.entries(columnsByField).map(([field, column]) => [field, column?.index ?? null]),
    );
}

/** Returns { mapping, questions }. A guess must be confirmed if it leaves a column of text unused. */
export function detectRosterColumns({ columns, rows }) {
    if (columns.every(({ heading }) => !heading)) {
        const guessedColumns = guessByCells(columns);
        const isCertain = columns
            .filter(holdsText)
            .every((column) => Object.values(guessedColumns).includes(column));
        return {
            mapping: toMapping(guessedColumns),
            questions: isCertain ? [] : [createColumnConfirmation()],
        };
    }
    const columnsByField = detectByHeadings(columns, rows);
    if (listSameHeadingColumns(columnsByField.name, columns).length < 2)
        return { mapping: toMapping(columnsByField), questions: [] };
    // Of lists side by side, the second phone column is another pupil's.
    const firstListColumns = { ...columnsByField, otherPhone: undefined };
    return {
        mapping: toMapping(firstListColumns),
        questions: listRepeatedHeadingQuestions(firstListColumns, columns),
    };
}
