import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import { countFilledCells, listTopScoring } from '../imports/cells.js';
import { joinHeaderRows, mergeSections } from '../imports/columns.js';
import { listWords } from '../imports/words.js';
import { getHeadingKind, NAME_KINDS } from './headings.js';

const HEADER_SEARCH_ROW_COUNT = 20;
const TOTAL_PATTERN = /^(grand |sub)?(totals?|count)( (of )?(pupils|students))?[ :=\d]*$|^المجموع/i;
const CLASS_LABEL_PATTERN = /^(class|group|halaqah?) ?: ?/i;
const CLASS_TITLE_PATTERN =
    /^(class|group|halaqah?|year|level|grade|hifz|qa['’]?idah?|nazi?rah) ?(\d.*|\b[a-z])$/i;
const LONG_NUMBER_PATTERN = /\p{Nd}{5}/u;

const getRowText = (row) => row.cells.filter(Boolean).join(' ');
const getHeadingKey = (heading) => listWords(heading).join(' ');

/** How many kinds of column the row names. Pupils' rows hold words such as "Class 1" too, but no "Name". */
function countHeadings({ cells }) {
    if (cells.some((cell) => LONG_NUMBER_PATTERN.test(cell))) return 0;
    const kinds = listUnique(cells.filter(Boolean).map(getHeadingKind).filter(Boolean));
    const namesOtherColumns =
        kinds.length > 1 && !cells.some((cell) => /\d/.test(cell)) && kinds.includes('phone');
    return namesOtherColumns || kinds.some((kind) => NAME_KINDS.includes(kind)) ? kinds.length : 0;
}

/** A lone cell is a title if it is labelled or numbered as a class, or stands apart directly above a header. */
function isListTitle(row, previousRow, isAboveHeader) {
    if (CLASS_LABEL_PATTERN.test(getRowText(row))) return countFilledCells(row) <= 2;
    if (countFilledCells(row) !== 1) return false;
    return CLASS_TITLE_PATTERN.test(getRowText(row)) || (isAboveHeader && previousRow?.line !== row.line - 1);
}

function splitSheetIntoSections(rows) {
    const [firstHeader] = listTopScoring(rows.slice(0, HEADER_SEARCH_ROW_COUNT), countHeadings);
    const minHeadingCount = Math.min(2, countHeadings(firstHeader));
    const headerFlags = rows.map((row) => minHeadingCount > 0 && countHeadings(row) >= minHeadingCount);
    const sections = minHeadingCount > 0 ? [] : [{ headerRows: [], rows: [] }];
    let listTitle = '';
    for (const [index, row] of rows.entries()) {
        if (headerFlags[index] && headerFlags[index - 1]) sections.at(-1).headerRows.push(row);
        else if (headerFlags[index]) sections.push({ headerRows: [row], rows: [] });
        else if (isListTitle(row, rows[index - 1], headerFlags[index + 1])) listTitle = getRowText(row);
        else if (!TOTAL_PATTERN.test(row.cells.find(Boolean)))
            sections.at(-1)?.rows.push({ ...row, listTitle });
    }
    return sections.map(({ headerRows, rows: sectionRows }) => ({
        sheet: rows[0].sheet,
        headings: joinHeaderRows(headerRows, getHeadingKind),
        rows: sectionRows,
    }));
}

/** Sheets laid out like the best one are more classes. Any other, such as staff or fees, is left out. */
function listSimilarSheets(sections) {
    const listKinds = ({ headings }) => listUnique(headings.map(getHeadingKind).filter(Boolean)).sort();
    const [mainSection] = listTopScoring(sections, (section) => listKinds(section).length);
    const similarSections = sections.filter(
        (section) => listKinds(section).join() === listKinds(mainSection).join(),
    );
    return listUnique(similarSections.map(({ sheet }) => sheet)).filter(Boolean);
}

/** Where each class has its own sheet or its own titled list, that name becomes one more column. */
function addListNameColumn({ columns, rows }) {
    const sheetNames = rows.map((row) => row.sheet ?? '');
    const titles = rows.map((row) => row.listTitle.replace(CLASS_LABEL_PATTERN, ''));
    const hasLabelledTitle = rows.some((row) => CLASS_LABEL_PATTERN.test(row.listTitle));
    const [names] = hasLabelledTitle
        ? [titles]
        : listTopScoring([sheetNames, titles], (texts) => new Set(texts).size);
    if (new Set(names).size < 2 && !hasLabelledTitle) return { columns, rows };
    const cells = names.filter(Boolean);
    return {
        columns: [
            ...columns,
            {
                index: columns.length,
                heading: '',
                labelKey: 'roster.listName',
                cells,
                sample: cells[0] ?? '',
            },
        ],
        rows: rows.map((row, index) => ({ ...row, cells: [...row.cells, names[index]] })),
    };
}

/** Returns { columns, rows, sheetNames }, without titles, headers and totals. */
export function findRosterRows(tableRows, chosenSheetNames) {
    const allSections = [...groupBy(tableRows, (row) => row.sheet).values()].flatMap(splitSheetIntoSections);
    const sheetNames = chosenSheetNames ?? listSimilarSheets(allSections);
    const sections = allSections.filter(({ sheet }) => sheet === null || sheetNames.includes(sheet));
    return { ...addListNameColumn(mergeSections(sections, getHeadingKey)), sheetNames };
}
