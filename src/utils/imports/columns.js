// A section is { headings, rows }: the rows under one header. A column is { index, heading, cells, sample }.
import { listUnique } from '@rehal/functions/domain/arrays';
import { assertColumnCount } from './importErrors.js';

export function listSheetNames(rows) {
    return listUnique(rows.map((row) => row.sheet)).filter((sheet) => sheet !== null);
}

export function selectSheetRows(rows, sheetNames) {
    return rows.filter((row) => row.sheet === null || sheetNames.includes(row.sheet));
}

function getWidth(rows) {
    return rows.reduce((width, row) => Math.max(width, row.cells.length), 0);
}

/**
 * One heading a column, from a header of one or more rows. A merged cell is stored as its text and then
 * blanks, so a group heading extends over the blanks that have a heading below them.
 */
export function joinHeaderRows(headerRows, isGroupHeading) {
    let headings = Array(getWidth(headerRows)).fill('');
    for (const { cells } of [...headerRows].reverse()) {
        let groupHeading = '';
        headings = headings.map((lowerHeading, index) => {
            const cell = cells[index] ?? '';
            if (cell) groupHeading = isGroupHeading(cell) ? cell : '';
            return `${cell || (lowerHeading && groupHeading)} ${lowerHeading}`.trim();
        });
    }
    return headings;
}

/** Numbers repeated keys, so that two columns with one heading stay apart. */
function listColumnKeys({ headings, rows }, getHeadingKey) {
    const countsByKey = new Map();
    return Array.from({ length: Math.max(headings.length, getWidth(rows)) }, (_, index) => {
        const key = getHeadingKey(headings[index] ?? '');
        countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
        return `${key}#${countsByKey.get(key)}`;
    });
}

/** Joins sections into { columns, rows }. Columns are matched by heading, since their order may differ. */
export function mergeSections(sections, getHeadingKey) {
    const keysBySection = sections.map((section) => listColumnKeys(section, getHeadingKey));
    const allKeys = listUnique(keysBySection.flat());
    assertColumnCount(allKeys.length);
    const rows = sections.flatMap((section, sectionIndex) => {
        const cellIndexes = allKeys.map((key) => keysBySection[sectionIndex].indexOf(key));
        return section.rows.map((row) => ({
            ...row,
            cells: cellIndexes.map((index) => row.cells[index] ?? ''),
        }));
    });
    const columns = allKeys.map((key, index) => {
        const sectionIndex = keysBySection.findIndex((keys) => keys.includes(key));
        const heading = sections[sectionIndex].headings[keysBySection[sectionIndex].indexOf(key)] ?? '';
        const cells = rows.map((row) => row.cells[index]).filter(Boolean);
        return { index, heading, cells, sample: cells[0] ?? '' };
    });
    return { columns, rows };
}

/** A mapping holds a column index, or null, for each field. The user's choices replace detected ones. */
export function applyColumnChoices(detectedMapping, choices) {
    return Object.fromEntries(
        Object.entries(detectedMapping).map(([field, index]) => [
            field,
            field in choices ? choices[field] : index,
        ]),
    );
}
