import { isMajority, resolveDittoMarks } from '../imports/cells.js';

/** A class merged down its pupils' rows is stored once, with blanks below it. */
function isMergedDown(cells) {
    const classNames = cells.filter(Boolean);
    return (
        Boolean(cells[0]) &&
        classNames.length > 1 &&
        new Set(classNames).size === classNames.length &&
        isMajority(cells, (cell) => cell === '')
    );
}

function listColumnCells(rows, index, mapping) {
    const cells = rows.map((row) => row.cells[index]);
    const isMerged = index === mapping.className && isMergedDown(cells);
    return resolveDittoMarks(isMerged ? cells.map((cell) => cell || '〃') : cells);
}

/** Writes out the values that the mapped columns repeat with a ditto mark or a merged cell. */
export function fillRepeatedCells(rows, mapping) {
    const indexes = Object.values(mapping).filter((index) => index !== null && index !== mapping.name);
    const cellsByIndex = new Map(indexes.map((index) => [index, listColumnCells(rows, index, mapping)]));
    return rows.map((row, rowIndex) => ({
        ...row,
        cells: row.cells.map((cell, index) => cellsByIndex.get(index)?.[rowIndex] ?? cell),
    }));
}
