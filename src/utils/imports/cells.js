// Joiners are kept, because Persian and Urdu spelling depends on them.
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// Longer than any name or line of times, and short enough to keep every pattern match fast.
const CELL_MAX_LENGTH = 500;

const DITTO_PATTERN = /^(["“”„〃]+|''|,,|ditto|(same )?as above)$/i;

export function cleanCell(text) {
    return text
        .normalize('NFC')
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .slice(0, CELL_MAX_LENGTH);
}

/** One column's cells, with each ditto mark replaced by the cell above it. */
export function resolveDittoMarks(cells) {
    const resolvedCells = [];
    for (const cell of cells)
        resolvedCells.push(DITTO_PATTERN.test(cell) ? (resolvedCells.at(-1) ?? cell) : cell);
    return resolvedCells;
}

export function countFilledCells(row) {
    return row.cells.filter(Boolean).length;
}

export function isMajority(items, predicate) {
    return items.filter(predicate).length > items.length / 2;
}

/** The items that share the highest score, in their original order. */
export function listTopScoring(items, getScore) {
    const scores = items.map(getScore);
    const topScore = Math.max(...scores);
    return items.filter((item, index) => scores[index] === topScore);
}
