import Papa from 'papaparse';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Builds the argument of files.shareFile from rows of cells. */
export function buildCsvFile(title, rows) {
    return {
        fileName: `${toFileName(title)}.csv`,
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN }),
    };
}

export function toFileName(title) {
    return title.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
}
