import { buildWorkbook } from '../../../../test/support/workbook';
import { FILE_MAX_BYTES } from '../importErrors';
import { readFileTable, readTextTable } from '../readTable';

const listCells = (rows) => rows.map((row) => row.cells);
const expectRefusal = (bytes, reason) =>
    expect(readFileTable(bytes)).rejects.toMatchObject({ details: { reason: `imports.errors.${reason}` } });

const NAME_ROWS = [
    ['Name', 'Class'],
    ['Ayşe Noor', 'حفظ'],
];
const joinRows = (delimiter, lineEnd = '\n') => NAME_ROWS.map((cells) => cells.join(delimiter)).join(lineEnd);

describe('text', () => {
    test.each([',', ';', '\t', '|', '،', ', '])('splits cells at %j', (delimiter) => {
        expect(listCells(readTextTable(joinRows(delimiter)))).toEqual(NAME_ROWS);
    });

    test.each(['\r\n', '\r', '\n \n'])('splits rows at %j', (lineEnd) => {
        expect(listCells(readTextTable(joinRows(',', lineEnd)))).toEqual(NAME_ROWS);
    });

    test.each(['utf8', 'utf16le'])('decodes %s with a byte order mark', async (encoding) => {
        expect(listCells(await readFileTable(Buffer.from(`\uFEFF${joinRows('\t')}`, encoding)))).toEqual(
            NAME_ROWS,
        );
    });

    test('commas inside the values of a semicolon file are not separators', () => {
        const rows = readTextTable('Name;Address\nAisha;1, High Street, Leeds\nIdris;2, Low Road, York');
        expect(rows[1].cells).toEqual(['Aisha', '1, High Street, Leeds']);
    });

    test('line numbers count blank lines and line breaks inside cells', () => {
        expect(readTextTable('sep=,\na,b\n\n"c\nd",e\nf,g').map((row) => row.line)).toEqual([2, 4, 6]);
    });

    test('invisible characters and odd spaces are cleaned', () => {
        expect(readTextTable('\u200F Aisha\u00A0 Noor\u0000,x')[0].cells[0]).toBe('Aisha Noor');
    });

    test('an unclosed quotation mark is refused with its line', async () => {
        await expect(readFileTable(Buffer.from('a,b\nc,d\n"e,f\ng,h'))).rejects.toMatchObject({
            details: { reason: 'imports.errors.quote', values: { line: 3 } },
        });
    });

    test('an empty file is refused', () => expectRefusal(Buffer.from(',,\n'), 'empty'));
    test('a PDF is refused', () => expectRefusal(Buffer.from('%PDF-1.7'), 'unsupported'));
    test('a file over 2 MB is refused', () => expectRefusal(new Uint8Array(FILE_MAX_BYTES + 1), 'tooLarge'));
    test('a row of 300 cells is refused', () =>
        expectRefusal(Buffer.from('a,'.repeat(300)), 'tooManyColumns'));
});

describe('.xlsx', () => {
    test('dates and numbers become text', async () => {
        const rows = await readFileTable(
            buildWorkbook({ Sheet1: [[{ serial: 46445, format: 'date' }, 447700900101, 'A & B']] }),
        );
        expect(rows).toEqual([{ sheet: null, line: 1, cells: ['2027-02-27', '447700900101', 'A & B'] }]);
    });

    test('every minute of the day survives its inexact fraction', async () => {
        const minutesList = Array.from({ length: 1440 }, (_, minutes) => minutes);
        const rows = await readFileTable(
            buildWorkbook({
                Sheet1: minutesList.map((minutes) => [{ serial: minutes / 1440, format: 'time' }]),
            }),
        );
        expect(listCells(rows).flat()).toEqual(
            minutesList.map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16)),
        );
    });

    test('rows carry their sheet when there are several', async () => {
        const rows = await readFileTable(buildWorkbook({ Boys: [['a']], Empty: [], Girls: [[], ['b']] }));
        expect(rows.map(({ sheet, line }) => [sheet, line])).toEqual([
            ['Boys', 1],
            ['Girls', 2],
        ]);
    });

    test('a sheet over 512 KB is read without a Worker', async () => {
        const rows = await readFileTable(buildWorkbook({ Sheet1: Array(3000).fill(['x'.repeat(200)]) }));
        expect(globalThis.Worker).toBeUndefined();
        expect(rows).toHaveLength(3000);
    });

    test('a small file that inflates hugely is refused', () =>
        expectRefusal(buildWorkbook({ Sheet1: ' '.repeat(25 * 1024 * 1024) }), 'workbookTooLarge'));

    test('a single value in the last cell of the grid is refused', () =>
        expectRefusal(
            buildWorkbook({ Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
            'workbookTooLarge',
        ));

    test('a truncated file is refused', () =>
        expectRefusal(buildWorkbook({ Sheet1: NAME_ROWS }).slice(0, 200), 'unsupported'));
});
