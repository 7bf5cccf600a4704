import { toSearchKey } from '@rehal/functions/domain/text';
import { isMajority } from '../imports/cells.js';
import { getHeadingKind } from './headings.js';
import { parsePhone } from './parsePhone.js';

const SAMPLE_ROW_COUNT = 50;
const DATE_PATTERN = /^\d{1,4}[.-]\d\d?[.-]\d{1,4}$/;

const hasMostly = (column, predicate) => isMajority(column.cells.slice(0, SAMPLE_ROW_COUNT), predicate);
const holdsPhones = (column) =>
    hasMostly(column, (cell) => !DATE_PATTERN.test(cell) && parsePhone(cell) !== null);
const holdsText = (column) =>
    hasMostly(column, (cell) => /\p{L}/u.test(cell) && !cell.includes('@')) && !holdsPhones(column);
const holdsNames = (column) => holdsText(column) && hasMostly(column, (cell) => !/\p{N}/u.test(cell));

/** The columns to join into the name. Beside a first name or a surname, "Name" may be the other or the whole. */
function selectNameColumns({ name, firstName, lastName }, rows) {
    const containsPart = (part) =>
        isMajority(rows.slice(0, SAMPLE_ROW_COUNT), ({ cells }) =>
            ` ${toSearchKey(cells[name.index])} `.includes(` ${toSearchKey(cells[part.index])} `),
        );
    if (name && [firstName, lastName].filter(Boolean).every(containsPart)) return [name];
    return [firstName ?? name, lastName ?? name];
}

function detectByHeadings(columns, rows) {
    const listKinds = (...kinds) =>
        kinds.flatMap((kind) => columns.filter(({ heading }) => getHeadingKind(heading) === kind));
    const [name, lastName] = selectNameColumns(
        {
            name: listKinds('name')[0],
            firstName: listKinds('firstName')[0],
            lastName: listKinds('lastName')[0],
        },
        rows,
    );
    const phoneColumns = listKinds('phone', 'contact', 'guardian', 'emergencyPhone');
    return {
        name,
        lastName,
        className: listKinds('class')[0] ?? columns.find(({ labelKey }) => labelKey) ?? listKinds('level')[0],
        guardianName: listKinds('guardian', 'contact').find(holdsText),
        guardianLastName: listKinds('guardianLastName')[0],
        guardianPhone: phoneColumns.find(holdsPhones) ?? listKinds('phone')[0],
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
        guardianName: undefined,
        guardianLastName: undefined,
        guardianPhone: columns.find(holdsPhones),
    };
}

/** Returns { mapping, isCertain }. A guess is uncertain if it leaves a column of text unused. */
export function detectRosterColumns({ columns, rows }) {
    const hasHeadings = columns.some(({ heading }) => heading);
    const columnsByField = hasHeadings ? detectByHeadings(columns, rows) : guessByCells(columns);
    const usedColumns = Object.values(columnsByField);
    return {
        mapping: Object.fromEntries(
            Object.entries(columnsByField).map(([field, column]) => [field, column?.index ?? null]),
        ),
        isCertain: hasHeadings || columns.filter(holdsText).every((column) => usedColumns.includes(column)),
    };
}
