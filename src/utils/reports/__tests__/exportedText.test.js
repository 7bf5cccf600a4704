import { buildReport } from '@rehal/functions/domain/reports/report';
import { buildStudentReport } from '@rehal/functions/domain/reports/studentReport';
import Papa from 'papaparse';
import { METRICS } from '../metrics';
import { renderParentReports } from '../parentReport';
import { createRecordEncoder } from '../recordEncoder';
import { buildRegisterGridCsv, buildTableCsv } from '../reportCsv';
import { getDefaultSort } from '../reportRows';

const TIMEZONE = 'Asia/Karachi';

/** The student and the class are both called `name`. */
function buildReportInput(name) {
    const roster = { pupil: { name, periods: [{ joinedAt: 0, leftAt: null }] } };
    return {
        classes: [{ id: 'class-a', name, roster, studentIds: ['pupil'] }],
        classMonths: [
            { classId: 'class-a', sessions: { first: { day: '2027-01-05', statuses: { pupil: 'late' } } } },
        ],
        range: { fromDay: '2027-01-01', toDay: '2027-01-31' },
        timezone: TIMEZONE,
    };
}

const createEncoder = () => createRecordEncoder({ timezone: TIMEZONE, namesByCollection: {} });

const CSV_BUILDERS = {
    table(name) {
        const view = { metric: METRICS.attendance, grouping: 'student', sort: getDefaultSort('student') };
        return buildTableCsv(buildReport(buildReportInput(name)), view).content;
    },
    'register grid': (name) => buildRegisterGridCsv(buildReport(buildReportInput(name))).content,
    'full export': (name) => createEncoder()([{ id: 'pupil', name }]),
};

describe.each(Object.entries(CSV_BUILDERS))('the %s', (kind, buildCsv) => {
    const getNameCell = (name) => Papa.parse(buildCsv(name), { delimiter: ',' }).data[1][0];

    test('starts with the byte order mark that Excel needs for Arabic', () => {
        expect(buildCsv('عبد الله').startsWith('\uFEFF')).toBe(true);
    });

    test.each(['عبد الله الحسن', 'Noor "Nuna", junior'])('keeps the name %s', (name) => {
        expect(getNameCell(name)).toBe(name);
    });

    test.each(['=1+1', '+Ali', '-Ali', '@Ali'])('keeps %s as text', (name) => {
        expect(getNameCell(name)).toBe(`'${name}`);
    });
});

test('a printed page keeps every name as text', () => {
    const name = '<u>Ali</u>';
    const studentReport = buildStudentReport({
        ...buildReportInput(name),
        student: { id: 'pupil', name },
        progress: {},
    });
    const page = renderParentReports({ title: name, institutionName: name, studentReports: [studentReport] });
    expect(page).toContain('&lt;u&gt;Ali&lt;/u&gt;');
    expect(page).not.toContain('<u>');
});

describe('createRecordEncoder', () => {
    const parseRows = (text) => Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;

    test('keeps a field that first appears on a later page', () => {
        const encodeRecords = createEncoder();
        const text = encodeRecords([{ id: 'first' }]) + encodeRecords([{ id: 'second', reason: 'Ill' }]);
        expect(parseRows(text)).toEqual([
            { id: 'first', otherFields: '' },
            { id: 'second', otherFields: '{"reason":"Ill"}' },
        ]);
    });

    test('writes a timestamp in the institution’s time zone', () => {
        const [row] = parseRows(createEncoder()([{ createdAt: Date.parse('2027-01-05T20:00:00Z') }]));
        expect(row.createdAt).toBe('2027-01-06T01:00:00.000+05:00');
    });
});
