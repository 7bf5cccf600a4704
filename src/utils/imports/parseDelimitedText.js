import { groupBy } from '@rehal/functions/domain/arrays';
import Papa from 'papaparse';
import { cleanCell, countFilledCells, isMajority, listTopScoring } from './cells.js';
import { ImportError } from './importErrors.js';

const DELIMITERS = ['\t', ';', ',', '|', '،', '؛'];
const SAMPLE_ROW_COUNT = 60;

// Well above what either import accepts. It only saves parsing the rest.
const ROW_MAX_COUNT = 20_000;

// Excel's separator hint, a Markdown fence, and a rule drawn under a heading.
const MARKUP_LINE_PATTERN = /^(sep=.|```\w*|[-=+|: ]{3,})$/gm;

const LONE_QUOTE_PATTERN = /([\t;, ])"(?=[\t;, ]|$)/g;

/** On a line where every quotation mark stands alone, they are ditto marks and open no quoted field. */
function replaceDittoMarks(line) {
    const replacedLine = line.replace(LONE_QUOTE_PATTERN, '$1〃');
    return replacedLine.includes('"') || !/\d[:.]\d\d/.test(line) ? line : replacedLine;
}

/** Papa's own guess goes by the first ten rows, so title rows mislead it. */
function detectDelimiter(text) {
    const sampleText = text.trimStart().split('\n', SAMPLE_ROW_COUNT).join('\n');
    const candidates = DELIMITERS.map((delimiter) => {
        const { data } = Papa.parse(sampleText, { delimiter, skipEmptyLines: true });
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
        .replace(/^.+$/gm, replaceDittoMarks);
    const rows = [];
    let line = 1;
    Papa.parse(text, {
        delimiter: detectDelimiter(text),
        newline: '\n',
        step({ data: cells, errors }) {
            // A stray quotation mark swallows the rows after it, so nothing of the file can be trusted.
            if (errors.length > 0) {
                throw new ImportError(`${errors[0].code} at line ${line}`, 'imports.errors.quote', { line });
            }
            const row = { sheet: null, line, cells: cells.map(cleanCell) };
            if (countFilledCells(row) > 0) rows.push(row);
            if (rows.length > ROW_MAX_COUNT) {
                throw new ImportError(`rowCount exceeds ${ROW_MAX_COUNT}`, 'imports.errors.tooManyRows');
            }
            line += cells.join('').split('\n').length;
        },
    });
    return rows;
}
