import { getClassKey } from '@rehal/functions/domain/roster/classPlan';
import { ROSTER_MAX_ROWS } from '@rehal/functions/domain/roster/schemas';
import { NAME_MAX_LENGTH } from '@rehal/functions/domain/schemas';
import { countFilledCells, isMajority } from '../imports/cells.js';
import { applyColumnChoices } from '../imports/columns.js';
import { ImportError } from '../imports/importErrors.js';
import { createMessage, createQuestion } from '../imports/messages.js';
import { detectRosterColumns } from './detectRosterColumns.js';
import { fillRepeatedCells } from './fillRepeatedCells.js';
import { findRosterRows } from './findRosterRows.js';
import { isScientificNotation, parsePhone } from './parsePhone.js';

// Leaves room for titles and other sheets, and refuses a huge table before any cell is parsed.
const TABLE_MAX_ROWS = 2 * ROSTER_MAX_ROWS;
const UNUSED_ROW_MAX_CELLS = 2;

const PLACEHOLDER_PATTERN = /^([-–—?.0]+|n\/?a|none|nil|null|unknown|tb[acd])$/i;
const SPREADSHEET_ERROR_PATTERN = /^#([A-Z/0]+[!?]|N\/A)/;
const LIST_MARKER_PATTERN = /^(\p{Nd}{1,4} ?[.)-]|•) ?(?=\p{L})/u;
// An e-mail address, a phone number, a label such as "Teacher: ", or a heading within the list.
const NOT_A_NAME_PATTERN = /@|\d{5}|^[\p{L} ]+:( |$)|^(boys|girls)$/iu;
const LOST_LETTERS_PATTERN = /\uFFFD|\?\?|\?\p{L}/u;

function assertRowCount(rowCount, maximum) {
    if (rowCount <= maximum) return;
    throw new ImportError(`rowCount ${rowCount} exceeds ${maximum}`, 'roster.errors.tooManyRows', {
        maximum: ROSTER_MAX_ROWS,
    });
}

/** Class "5" and section "A" are the class "5 A". A class such as "5A" names its section already. */
function addSection(className, section) {
    if (!className || !section || getClassKey(className).endsWith(` ${getClassKey(section)}`))
        return className;
    return `${className} ${section}`;
}

function readFields({ cells }, mapping) {
    const getCell = (field) => cells[mapping[field]] ?? '';
    const getOptionalCell = (field) =>
        LOST_LETTERS_PATTERN.test(getCell(field))
            ? getCell(field)
            : getCell(field).replace(PLACEHOLDER_PATTERN, '');
    return {
        name:
            getCell('name') &&
            `${getCell('name')} ${getCell('lastName')}`.trim().replace(LIST_MARKER_PATTERN, ''),
        className: addSection(getOptionalCell('className'), getOptionalCell('section')),
        guardianName: `${getOptionalCell('guardianName')} ${getOptionalCell('guardianLastName')}`.trim(),
        phoneText: getOptionalCell('guardianPhone') || getOptionalCell('otherPhone'),
    };
}

/** Returns [fault, text], or null. */
function findFault({ name, className, guardianName, phoneText }) {
    if (name === '') return ['missingName', ''];
    for (const text of [name, className, guardianName]) {
        if (LOST_LETTERS_PATTERN.test(text)) return ['lostLetters', text];
        if (SPREADSHEET_ERROR_PATTERN.test(text)) return ['spreadsheetError', text];
        if (text.length > NAME_MAX_LENGTH) return ['tooLong', text];
    }
    if (!/\p{L}/u.test(name) || NOT_A_NAME_PATTERN.test(name)) return ['notAName', name];
    if (isScientificNotation(phoneText)) return ['shortenedPhone', phoneText];
    return phoneText && !parsePhone(phoneText) ? ['notAPhone', phoneText] : null;
}

/** An unquoted separator inside a value pushes the row's last cell into a column that few rows fill. */
function listOverflowColumns({ columns, rows }) {
    const lastHeadingIndex = columns.findLastIndex(({ heading }) => heading);
    if (lastHeadingIndex === -1) return [];
    return columns
        .slice(lastHeadingIndex + 1)
        .filter(({ cells, labelKey }) => !labelKey && cells.length <= rows.length / 2);
}

function listWarnings(table, validRows) {
    const overflowColumns = listOverflowColumns(table);
    const hasDetailedRows = isMajority(table.rows, (row) => countFilledCells(row) > 1);
    return validRows.flatMap((row) => {
        const values = { name: row.fields.name };
        if (overflowColumns.some(({ index }) => row.cells[index]))
            return [createMessage('roster.warnings.extraCells', values, row)];
        return hasDetailedRows && countFilledCells(row) === 1
            ? [createMessage('roster.warnings.onlyName', values, row)]
            : [];
    });
}

/** A class keeps its first spelling, and a list of "Khan, Maryam" is turned round. */
function buildEntries(validRows) {
    const isSurnameFirst = isMajority(validRows, ({ fields }) => fields.name.includes(','));
    const classNamesByKey = new Map();
    return validRows.map(({ fields, line, sheet }) => {
        const classKey = getClassKey(fields.className);
        if (!classNamesByKey.has(classKey)) classNamesByKey.set(classKey, fields.className);
        return {
            line,
            sheet,
            name: isSurnameFirst ? fields.name.replace(/^([^,]+?) ?, ?([^,]+)$/, '$2 $1') : fields.name,
            className: classNamesByKey.get(classKey),
            guardianName: fields.guardianName,
            guardianPhone: parsePhone(fields.phoneText) ?? '',
        };
    });
}

/** A register's spare rows hold only a running number, or a formula's result. */
function isUnusedRow(row, mapping) {
    return (
        countFilledCells(row) <= UNUSED_ROW_MAX_CELLS &&
        Object.values(mapping).every((index) => !row.cells[index])
    );
}

function readEntries(table, mapping) {
    const usedRows = table.rows.filter((row) => !isUnusedRow(row, mapping));
    const rows = fillRepeatedCells(usedRows, mapping)
        .map((row) => ({ ...row, fields: readFields(row, mapping) }))
        .map((row) => ({ ...row, fault: findFault(row.fields) }));
    const validRows = rows.filter((row) => !row.fault);
    const toProblem = ({ fault: [fault, text], ...row }) =>
        createMessage(
            `roster.problems.${fault}`,
            { text: text.slice(0, NAME_MAX_LENGTH), maximum: NAME_MAX_LENGTH },
            row,
        );
    return {
        entries: buildEntries(validRows),
        problems: rows.filter((row) => row.fault).map(toProblem),
        warnings: listWarnings(table, validRows),
    };
}

function listQuestions(mapping, columnQuestions, choices) {
    if (mapping.name === null) return [createQuestion('name', createMessage('roster.questions.nameColumn'))];
    return columnQuestions.filter(({ choiceName }) => choices[choiceName] === undefined);
}

/**
 * Reads a table of readTable.js as { entries, problems, warnings, questions, columns, mapping, sheetNames }.
 * An entry is { line, sheet, name, className, guardianName, guardianPhone }.
 */
export function readRoster(tableRows, choices = {}) {
    assertRowCount(tableRows.length, TABLE_MAX_ROWS);
    const table = findRosterRows(tableRows, choices.sheetNames);
    assertRowCount(table.rows.length, ROSTER_MAX_ROWS);
    if (table.rows.length === 0)
        throw new ImportError('The table has no data rows', 'roster.errors.noPupils');

    const { mapping: detectedMapping, questions: columnQuestions } = detectRosterColumns(table);
    const mapping = applyColumnChoices(detectedMapping, choices);
    return {
        ...readEntries(mapping.name === null ? { ...table, rows: [] } : table, mapping),
        questions: listQuestions(mapping, columnQuestions, choices),
        columns: table.columns,
        mapping,
        sheetNames: table.sheetNames,
    };
}
