import { SECOND_MS } from '@rehal/functions/domain/time';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { cleanCell, countFilledCells } from './cells.js';
import { ImportError } from './importErrors.js';

const XML_MAX_BYTES = 24 * 1024 * 1024;
const GRID_MAX_CELLS = 4_000_000;
const LAST_EXCEL_EPOCH_YEAR = 1904;

// The address of a row or cell. The last group is the slash of an element without content.
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>/]*(\/?)/g;

function assertWithinLimit(name, value, maximum) {
    if (value <= maximum) return;
    throw new ImportError(`${name} ${value} exceeds ${maximum}`, 'imports.errors.workbookTooLarge');
}

/** fflate inflates an entry into a buffer of its declared size, so the declared sizes bound the memory. */
function inflateXmlEntries(bytes) {
    let xmlByteCount = 0;
    return unzipSync(bytes, {
        filter({ name, size, originalSize }) {
            if (!/\.(xml|rels)$/.test(name)) return false;
            xmlByteCount += Math.max(size, originalSize);
            assertWithinLimit('xmlByteCount', xmlByteCount, XML_MAX_BYTES);
            return true;
        },
    });
}

function toColumnNumber(letters) {
    return [...letters].reduce(
        (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
        0,
    );
}

/** read-excel-file allocates every cell up to the furthest value, and every row up to the furthest row. */
function countGridCells(sheetXml) {
    let [lastRow, lastFilledRow, lastFilledColumn] = [0, 0, 0];
    for (const [, letters, digits, emptyMarker] of sheetXml.matchAll(ADDRESS_PATTERN)) {
        lastRow = Math.max(lastRow, Number(digits));
        if (emptyMarker || !letters) continue;
        lastFilledRow = lastRow;
        lastFilledColumn = Math.max(lastFilledColumn, toColumnNumber(letters));
    }
    assertWithinLimit('lastRow', lastRow, GRID_MAX_CELLS);
    return lastFilledRow * lastFilledColumn;
}

async function readSheets(bytes) {
    try {
        const entries = inflateXmlEntries(bytes);
        const gridCellCount = Object.keys(entries)
            .filter((path) => path.includes('worksheets/'))
            .reduce((count, path) => count + countGridCells(strFromU8(entries[path])), 0);
        assertWithinLimit('gridCellCount', gridCellCount, GRID_MAX_CELLS);
        // read-excel-file inflates an entry over 512 KB in a Worker, which Hermes lacks. It needs none
        // for an archive without compression.
        return await readXlsxFile(zipSync(entries, { level: 0 }));
    } catch (error) {
        if (error instanceof ImportError) throw error;
        throw new ImportError(`Invalid workbook: ${error.message}`, 'imports.errors.unsupported');
    }
}

/** A time without a date is stored on the epoch's first day, as a fraction that is not exact. */
function formatDateCell(date) {
    const isoText = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS).toJSON();
    if (isoText === null) return '#VALUE!';
    const [day, clockTime] = [isoText.slice(0, 10), isoText.slice(11, 16)];
    if (date.getUTCFullYear() <= LAST_EXCEL_EPOCH_YEAR) return clockTime;
    return clockTime === '00:00' ? day : `${day} ${clockTime}`;
}

function formatCell(value) {
    if (value === null) return '';
    return value instanceof Date ? formatDateCell(value) : cleanCell(String(value));
}

export async function parseWorkbook(bytes) {
    const sheets = (await readSheets(bytes)).filter(({ data }) => data.length > 0);
    return sheets
        .flatMap(({ sheet, data }) =>
            data.map((values, index) => ({
                sheet: sheets.length > 1 ? sheet : null,
                line: index + 1,
                cells: values.map(formatCell),
            })),
        )
        .filter((row) => countFilledCells(row) > 0);
}
