import Papa from 'papaparse';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
export const BYTE_ORDER_MARK = '\uFEFF';

// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** CSV text without a byte order mark or a final line end. */
export function formatCsvRows(rows) {
    return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

/** Builds the argument of files.shareFile from rows of cells. */
export function buildCsvFile(title, rows) {
    return {
        fileName: `${toFileName(title)}.csv`,
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + formatCsvRows(rows),
    };
}

export function toFileName(title) {
    return title.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
}
