import { strToU8, zipSync } from 'fflate';
import { escape } from 'html-escaper';

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLE_INDEXES = { date: 1, time: 2 };
const STYLES_XML =
    '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>';

function buildCell(value, address) {
    if (typeof value === 'string')
        return `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    return `<c r="${address}" s="${STYLE_INDEXES[value.format]}"><v>${value.serial}</v></c>`;
}

function buildRow(values, rowIndex) {
    const cells = values.map((value, index) =>
        buildCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/**
 * The bytes of a minimal .xlsx file. A sheet is its rows, or the XML of its rows. A cell is a string, a
 * number, or { serial, format: 'date' | 'time' }.
 */
export function buildWorkbook(sheetsByName) {
    const names = Object.keys(sheetsByName);
    const sheetTags = names.map(
        (name, index) => `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
    );
    const relationshipTags = names.map(
        (name, index) =>
            `<Relationship Id="sheet${index}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    );
    const entries = [
        [
            'xl/workbook.xml',
            `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
        ],
        ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipTags.join('')}</Relationships>`],
        ['xl/styles.xml', STYLES_XML],
        ...Object.values(sheetsByName).map((rows, index) => [
            `xl/worksheets/sheet${index}.xml`,
            `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(buildRow).join('')}</sheetData></worksheet>`,
        ]),
    ];
    return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
}
