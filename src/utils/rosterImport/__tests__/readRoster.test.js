import { buildWorkbook } from '../../../../test/support/workbook';
import { readFileTable, readTextTable } from '../../imports/readTable';
import { readRoster } from '../readRoster';

const PHONE = '07700 900101';

const readLines = (lines, choices) => readRoster(readTextTable(lines.join('\n')), choices);
const listNamesAndClasses = ({ entries }) => entries.map(({ name, className }) => `${name}/${className}`);

test.each([
    ['plain headings', ['Name,Class,Phone', `Aisha Noor,Hifz 2,${PHONE}`]],
    ['first name and surname', ['SURNAME;first_name;Group;Parent Mobile', `Noor;Aisha;Hifz 2;${PHONE}`]],
    ['"Name" beside a surname', ['Name,Surname,Class,Tel.', `Aisha,Noor,Hifz 2,${PHONE}`]],
    ['"Nom" beside a first name', ['Nom;Prénom;Classe;Téléphone', `Noor;Aisha;Hifz 2;${PHONE}`]],
    ['a full name beside its parts', ['Surname,Full name,Class,Phone', `Noor,Aisha Noor,Hifz 2,${PHONE}`]],
    ['surname first', ['Pupil,Class,Phone', `"Noor, Aisha",Hifz 2,${PHONE}`]],
    ['Arabic headings and digits', ['اسم الطالب\tالحلقة\tرقم الجوال', 'Aisha Noor\tHifz 2\t٠٧٧٠٠ ٩٠٠١٠١']],
    [
        'other people’s names first',
        [
            'Student ID,Parent name,Class teacher,Child’s full name,Class name,Contact number',
            `17,Sana Noor,Kareem,Aisha Noor,Hifz 2,${PHONE}`,
        ],
    ],
    [
        'titles and a total',
        [
            'Students',
            'School name:,Al-Noor',
            '',
            'Name,Class,Phone',
            `Aisha Noor,Hifz 2,${PHONE}`,
            'Total,1,',
        ],
    ],
    ['a two-row header', ['Parent,,Pupil,', 'Name,Phone,Name,Class', `Sana Noor,${PHONE},Aisha Noor,Hifz 2`]],
    ['a labelled class above the list', ['Class: Hifz 2', 'Name,Phone', `Aisha Noor,${PHONE}`]],
    ['two numbers in a cell', ['Name,Class,Phone', `Aisha Noor,Hifz 2,${PHONE} (mum) / 07700 900102`]],
    ['spare numbered rows', ['No.,Name,Class,Phone', `1,Aisha Noor,Hifz 2,${PHONE}`, '2,,,']],
    [
        'a form that the parent filled in',
        ['Your name,Child’s name,Class,Phone', `Sana Noor,Aisha Noor,Hifz 2,${PHONE}`],
    ],
    [
        'the parent’s name in two columns',
        ['First name,Last name,Child’s name,Class,Phone', `Sana,Noor,Aisha Noor,Hifz 2,${PHONE}`],
    ],
    [
        'the person in brackets',
        ['Name (parent),Name (child),Class,Phone', `Sana Noor,Aisha Noor,Hifz 2,${PHONE}`],
    ],
    ['a student number first', ['Student #,Name,Class,Phone', `S1001,Aisha Noor,Hifz 2,${PHONE}`]],
    [
        'other groups first',
        ['Name,Ethnic group,Age group,Class,Phone', `Aisha Noor,Somali,7-9,Hifz 2,${PHONE}`],
    ],
    ['a class and its section', ['Name,Class,Section,Phone', `Aisha Noor,Hifz,2,${PHONE}`]],
    ['a class that names its section', ['Name,Class,Section,Phone', `Aisha Noor,Hifz 2,2,${PHONE}`]],
    [
        'the pupil’s own phone first',
        ['Name,Class,Student mobile,Parent mobile', `Aisha Noor,Hifz 2,07700 900999,${PHONE}`],
    ],
    ['a numbered name', ['Name,Class,Phone', `1. Aisha Noor,Hifz 2,${PHONE}`]],
    ['a slash after the area code', ['Name,Class,Phone', 'Aisha Noor,Hifz 2,07700/900101']],
    ['no headings', [`1\tAisha Noor\tHifz 2\t${PHONE}`]],
])('reads %s', (kind, lines) => {
    expect(readLines(lines)).toMatchObject({
        entries: [{ name: 'Aisha Noor', className: 'Hifz 2', guardianPhone: PHONE }],
        questions: [],
        problems: [],
    });
});

test('a list of names alone keeps its first row', () => {
    expect(listNamesAndClasses(readLines(['Aisha Noor', 'Idris Ali']))).toEqual([
        'Aisha Noor/',
        'Idris Ali/',
    ]);
});

test('the guardian’s first name and surname are joined', () => {
    const { entries } = readLines(['Name,Parent first name,Parent last name', 'Aisha,Sana,Noor']);
    expect(entries[0].guardianName).toBe('Sana Noor');
});

test('a class keeps its first spelling', () => {
    const reading = readLines(['Name,Class', 'Aisha,Hifz 2', 'Idris,hifz2', 'Omar,Hifz 2+']);
    expect(listNamesAndClasses(reading)).toEqual(['Aisha/Hifz 2', 'Idris/Hifz 2', 'Omar/Hifz 2+']);
});

test('titled lists name their classes', () => {
    const reading = readLines([
        'Hifz 2',
        'Name,Phone',
        `Aisha,${PHONE}`,
        '',
        'Qaida 1',
        'Phone,Name',
        `${PHONE},Idris`,
    ]);
    expect(listNamesAndClasses(reading)).toEqual(['Aisha/Hifz 2', 'Idris/Qaida 1']);
});

test('a class on a row of its own names the pupils below it', () => {
    const reading = readLines(['Name', 'Hifz 2', 'Aisha', 'Class B', 'Idris']);
    expect(listNamesAndClasses(reading)).toEqual(['Aisha/Hifz 2', 'Idris/Class B']);
});

test('a class merged down its rows applies to them all', () => {
    const reading = readLines(['Class,Name', 'Hifz,Aisha', ',Omar', ',Sara', 'Qaida,Idris', ',Huda']);
    expect(listNamesAndClasses(reading)).toEqual([
        'Aisha/Hifz',
        'Omar/Hifz',
        'Sara/Hifz',
        'Idris/Qaida',
        'Huda/Qaida',
    ]);
});

test('an occasional blank class stays blank', () => {
    const reading = readLines(['Name,Class', 'Aisha,Hifz', 'Omar,', 'Idris,Qaida']);
    expect(listNamesAndClasses(reading)).toEqual(['Aisha/Hifz', 'Omar/', 'Idris/Qaida']);
});

test.each(['""""', 'ditto', 'Same as above'])('%s repeats the cell above', (mark) => {
    const { entries } = readLines(['Name,Class,Phone', `Aisha,Hifz 2,${PHONE}`, `Idris,${mark},${mark}`]);
    expect(entries[1]).toMatchObject({ className: 'Hifz 2', guardianPhone: PHONE });
});

test.each([
    ['Mother mobile', PHONE],
    ['Emergency contact', ''],
])('a missing phone beside "%s" is read as "%s"', (heading, expected) => {
    const { entries } = readLines([
        `Name,Father mobile,${heading}`,
        'Aisha,07700 900999,',
        `Idris,,${PHONE}`,
    ]);
    expect(entries[1].guardianPhone).toBe(expected);
});

test('lists side by side ask which columns to use', () => {
    expect(readLines(['Name,Class,,Name,Class', 'Aisha,Hifz 2,,Idris,Qaida 1']).questions).toMatchObject([
        { choiceName: 'name' },
        { choiceName: 'className' },
    ]);
});

test('similar sheets name their classes, and other sheets are left out', async () => {
    const workbook = buildWorkbook({
        Staff: [
            ['Name', 'Role'],
            ['Kareem', 'Head'],
        ],
        'Hifz 2': [
            ['Name', 'Phone'],
            ['Aisha', PHONE],
        ],
        'Qaida 1': [
            ['Name', 'Phone'],
            ['Idris', PHONE],
        ],
    });
    expect(listNamesAndClasses(readRoster(await readFileTable(workbook)))).toEqual([
        'Aisha/Hifz 2',
        'Idris/Qaida 1',
    ]);
});

test('a guess that leaves a column of text unused must be confirmed', () => {
    expect(readLines(['Aisha,Noor', 'Idris,Ali']).questions).toMatchObject([
        { choiceName: 'areColumnsConfirmed' },
    ]);
});

test('a file without a name column asks for one', () => {
    expect(readLines(['Class,Guardian,Phone', `Hifz 2,Sana Noor,${PHONE}`])).toMatchObject({
        entries: [],
        questions: [{ choiceName: 'name' }],
    });
});

test('a chosen column replaces the detected one', () => {
    expect(
        listNamesAndClasses(readLines(['Name,Class,Evening', 'Aisha,Year 4,Hifz 2'], { className: 2 })),
    ).toEqual(['Aisha/Hifz 2']);
});

test.each(['n/a', '-', '0'])('the placeholder %s is no phone number', (placeholder) => {
    expect(readLines(['Name,Phone', `Aisha,${placeholder}`]).entries[0].guardianPhone).toBe('');
});

test.each([
    ['missingName', `,${PHONE}`],
    ['notAName', `12345,${PHONE}`],
    ['notAName', 'Teacher: Kareem,'],
    ['notAName', 'Girls,'],
    ['tooLong', `${'a'.repeat(81)},${PHONE}`],
    ['lostLetters', `Ay\uFFFDe,${PHONE}`],
    ['spreadsheetError', `#REF!,${PHONE}`],
    ['notAPhone', 'Idris,ask mum'],
    ['notAPhone', 'Idris,07700 9OO101'],
    ['shortenedPhone', 'Idris,4.47701E+11'],
])('a row with %s is named by its line and left out', (fault, line) => {
    expect(readLines(['Name,Phone', `Aisha,${PHONE}`, '', line])).toMatchObject({
        entries: [{ name: 'Aisha' }],
        problems: [{ reason: `roster.problems.${fault}`, line: 4 }],
    });
});

test('a row with more cells than headings is pointed out', () => {
    const { warnings } = readLines(['Name,Class', 'Aisha,Hifz 2', 'Ali, Idris,Hifz 2', 'Omar,Hifz 2']);
    expect(warnings).toMatchObject([{ reason: 'roster.warnings.extraCells', line: 3 }]);
});

test('5,000 rows are read', () => {
    expect(readLines(['Name', ...Array(5000).fill('Aisha')]).entries).toHaveLength(5000);
});

test('5,001 rows are refused', () => {
    expect(() => readLines(['Name', ...Array(5001).fill('Aisha')])).toThrow('rowCount 5001 exceeds 5000');
});
