// A table is a list of non-empty rows: { sheet, line, cells }. `sheet` is null unless there are several.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { assertColumnCount, assertFileSize, COLUMN_MAX_COUNT, ImportError } from './importErrors.js';
import { parseDelimitedText } from './parseDelimitedText.js';
import { parseWorkbook } from './parseWorkbook.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

// PDF, PNG, JPEG, and the container of .xls files and password-protected workbooks.
const UNSUPPORTED_SIGNATURES = ['%PDF', '\x89PNG', '\xFF\xD8\xFF', '\xD0\xCF\x11\xE0'];

function hasSignature(bytes, signature) {
    return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

function validateTable(rows) {
    if (rows.length === 0) throw new ImportError('The table has no rows', 'imports.errors.empty');
    rows.forEach(({ cells }) => assertColumnCount(cells.findLastIndex(Boolean) + 1));
    return rows.map((row) => ({ ...row, cells: row.cells.slice(0, COLUMN_MAX_COUNT) }));
}

export function readTextTable(text) {
    assertFileSize(text.length);
    return validateTable(parseDelimitedText(text));
}

/** The content decides the format, because Android reports unreliable MIME types. */
export async function readFileTable(bytes) {
    assertFileSize(bytes.length);
    if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
        throw new ImportError(
            'The file signature is not that of text or .xlsx',
            'imports.errors.unsupported',
        );
    }
    if (!hasSignature(bytes, ZIP_SIGNATURE)) return readTextTable(legacyHookDecode(bytes));
    return validateTable(await parseWorkbook(bytes));
}
