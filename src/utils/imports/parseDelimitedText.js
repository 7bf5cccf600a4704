import { groupBy } from '@rehal/functions/domain/arrays';
import Papa from 'papaparse';
import { cleanCell, countFilledCells, isMajority, listTopScoring } from './cells.js';
import { ImportError } from './importErrors.js';

const DELIMITERS = ['\t', ';', ',', '|', '،', '؛'];
const SAMPLE_ROW_COUNT = 60;

// Excel's separator hint, a Markdown fence, and a rule drawn under a heading.
const MARKUP_LINE_PATTERN = /^(sep=.|```\w*|[-=+|: ]{3,})$/gm;

// In cells copied from a web page, a lone quotation mark is a ditto mark and opens no quoted field.
const PASTED_DITTO_PATTERN = /\t"(?=\t|$)/gm;

/** Papa's own guess goes by the first ten rows, so title rows mislead it. */
function detectDelimiter(text) {
    const candidates = DELIMITERS.map((delimiter) => {
        const { data } = Papa.parse(text, { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: true });
        const splitRows = data.filter((cells) => cells.length > 1);
        const rowGroups = [...groupBy(splitRows, (cells) => cells.length).values()];
        const [equalWidthRows = []] = listTopScoring(rowGroups, (rows) => rows.length);
        return { delimiter, equalWidthRows, splitsMostRows: isMajority(data, (cells) => cells.length > 1) };
    });
    // Values often hold commas but hardly ever tabs, so tabs win even if the rows differ in width.
    if (candidates[0].splitsMostRows) return '\t';
    const mostConsistent = listTopScoring(candidates, ({ equalWidthRows }) => equalWidthRows.length);
    return listTopScoring(mostConsistent, ({ equalWidthRows }) => equalWidthRows[0]?.length ?? 0)[0]
        .delimiter;
}

export function parseDelimitedText(rawText) {
    const text = rawText
        .replace(/\r\n?/g, '\n')
        .replace(MARKUP_LINE_PATTERN, '')
        .replace(PASTED_DITTO_PATTERN, '\t〃');
    const rows = [];
    let line = 1;
    Papa.parse(text, {
        delimiter: detectDelimiter(text.trimStart()),
        newline: '\n',
        step({ data: cells, errors }) {
            // A stray quotation mark swallows the rows after it, so nothing of the file can be trusted.
            if (errors.length > 0) {
                throw new ImportError(`${errors[0].code} at line ${line}`, 'imports.errors.quote', { line });
            }
            const row = { sheet: null, line, cells: cells.map(cleanCell) };
            if (countFilledCells(row) > 0) rows.push(row);
            line += cells.join('').split('\n').length;
        },
    });
    return rows;
}
