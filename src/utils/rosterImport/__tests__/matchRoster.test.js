import fc from 'fast-check';
import { buildImportedStudents, matchRoster } from '../matchRoster';

const [PHONE, OTHER_PHONE] = ['07700 900101', '07700 900202'];
const AISHA = ['Aisha Noor', 'Hifz 2', PHONE];

function planImport(rowValues, storedStudents = [], options = {}) {
    const entries = rowValues.map(([name, className, guardianPhone], index) => ({
        line: index + 2,
        sheet: null,
        name,
        className,
        guardianName: '',
        guardianPhone,
    }));
    const rows = matchRoster({ entries, storedStudents, institutionId: 'school', ...options });
    return { rows, students: buildImportedStudents(rows, storedStudents) };
}

const toStoredStudent = ({ classNames, ...fields }) => ({
    ...fields,
    status: 'active',
    enrolments: classNames.map((className) => ({ className, leftAt: null })),
});
const buildStoredStudent = ([name, className, guardianPhone]) =>
    toStoredStudent({ id: 'stored', name, guardianPhone, classNames: [className] });

test.each([
    ['the same name and class', ['AISHA  NOOR', 'hifz2', ''], 'existing'],
    ['the same name and phone in another class', ['Aisha Noor', 'Hifz 3', '+44 7700 900101'], 'existing'],
    ['the same name alone', ['Aisha Noor', 'Hifz 3', ''], 'duplicate'],
    ['the same name and class with another phone', ['Aisha Noor', 'Hifz 2', OTHER_PHONE], 'duplicate'],
    ['another spelling with the same phone', ['Ayesha Nur', 'Hifz 2', PHONE], 'duplicate'],
    ['the same name with another class and phone', ['Aisha Noor', 'Hifz 3', OTHER_PHONE], 'new'],
    ['a sibling', ['Idris Noor', 'Hifz 2', PHONE], 'new'],
])('a row with %s as a stored student is matched', (kind, row, status) => {
    expect(planImport([row], [buildStoredStudent(AISHA)]).rows).toMatchObject([
        { status, isSelected: status === 'new' },
    ]);
});

test('two classmates with one name are both added, and the second is flagged', () => {
    const { rows, students } = planImport(Array(2).fill(['Muhammad Ali', 'Hifz 2', '']));
    expect(rows).toMatchObject([{ status: 'new' }, { status: 'duplicate', otherLine: 2 }]);
    expect(new Set(students.map(({ id }) => id)).size).toBe(2);
});

test('a child listed once for each class joins both', () => {
    expect(planImport([AISHA, ['Aisha Noor', 'Fiqh', PHONE]]).students).toMatchObject([
        { classNames: ['Hifz 2', 'Fiqh'] },
    ]);
});

test('a row without a class joins the default class', () => {
    expect(planImport([['Aisha', '', '']], [], { defaultClassName: 'Fiqh' }).students).toMatchObject([
        { classNames: ['Fiqh'] },
    ]);
});

test('a pupil who was renamed and moved since the import is still recognised', () => {
    const [imported] = planImport([AISHA]).students;
    const edited = toStoredStudent({ ...imported, name: 'Maryam', guardianPhone: '', classNames: ['Fiqh'] });
    expect(planImport([AISHA], [edited]).students).toEqual([]);
});

test('ticking a row that was imported before gives it a new id', () => {
    const storedStudents = planImport([AISHA]).students.map(toStoredStudent);
    const [row] = planImport([AISHA], storedStudents).rows;
    expect(buildImportedStudents([{ ...row, isSelected: true }], storedStudents)[0].id).not.toBe(
        storedStudents[0].id,
    );
});

test('importing any file a second time adds nobody', () => {
    const rowArbitrary = fc.tuple(
        fc.constantFrom('Aisha Noor', 'Ayesha Nur', 'Idris Ali'),
        fc.constantFrom('Hifz 2', 'Fiqh', ''),
        fc.constantFrom(PHONE, OTHER_PHONE, ''),
    );
    const property = fc.property(
        fc.array(rowArbitrary),
        fc.array(rowArbitrary, { maxLength: 3 }),
        (rows, storedRows) => {
            const storedStudents = storedRows.map(buildStoredStudent);
            const addedStudents = planImport(rows, storedStudents).students.map(toStoredStudent);
            expect(planImport(rows, [...storedStudents, ...addedStudents]).students).toEqual([]);
        },
    );
    fc.assert(property, { seed: 300, numRuns: 1000 });
});
