import { allClasses } from '../../../functions/src/domain/people/queries.js';
import { studentsPage } from '../../../functions/src/domain/roster/queries.js';
import { getDatabase } from '../../../functions/src/core/store.js';
import { createRandom } from '../../support/random.js';
import { generateImportedStudents } from '../../support/roster.js';
import { createSchool } from '../../support/school.js';

const AISHA = {
    id: 'import-aisha-0',
    name: 'Aisha Noor',
    classNames: ['Hifz 2'],
    guardianName: 'Sana Noor',
    guardianPhone: '07700 900101',
};
const IDRIS = { id: 'import-idris-0', name: 'Idris Ali', classNames: ['Hifz 2'] };

let school;

const importStudents = (students) => school.call('importRoster', school.adminId, { students });
const generateStudents = (count) => generateImportedStudents(count, createRandom(1));

async function listClassSizes() {
    return (await school.store.query(allClasses))
        .map(({ name, studentIds }) => `${name}: ${studentIds.length}`)
        .sort();
}

beforeEach(async () => {
    school = await createSchool();
});

test('a pupil is created without a login, in a new class', async () => {
    await importStudents([AISHA]);
    expect(await school.store.get('students', AISHA.id)).toMatchObject({
        name: 'Aisha Noor',
        guardianName: 'Sana Noor',
        guardianPhone: '07700 900101',
        holderId: null,
        enrolments: [{ className: 'Hifz 2', leftAt: null }],
    });
});

test('an existing class is found in any spelling, and its teacher gains the pupil', async () => {
    const teacherId = await school.addStaff({ classId: await school.addClass('HIFZ-2') });
    await importStudents([AISHA]);
    expect((await school.store.get('memberships', teacherId)).pupilIds).toEqual([AISHA.id]);
});

test('a class that was renamed since an import is not reused for its old name', async () => {
    await importStudents([AISHA]);
    const [{ id: classId }] = await school.store.query(allClasses);
    await school.call('saveClass', school.adminId, { classId, name: 'Hifz 3' });
    await importStudents([IDRIS]);
    expect(await listClassSizes()).toEqual(['Hifz 2: 1', 'Hifz 3: 1']);
});

test('a repeated call does not undo a later edit', async () => {
    await importStudents([AISHA]);
    await school.call('saveStudent', school.adminId, { studentId: AISHA.id, name: 'Ayesha Noor' });
    expect(await importStudents([AISHA])).toEqual({ addedCount: 0 });
    expect((await school.store.get('students', AISHA.id)).name).toBe('Ayesha Noor');
});

test('a call that failed half way is finished by repeating it', async () => {
    const students = generateStudents(150);
    const runTransaction = getDatabase().runTransaction.bind(getDatabase());
    const transactionSpy = jest
        .spyOn(getDatabase(), 'runTransaction')
        .mockImplementationOnce(runTransaction)
        .mockRejectedValueOnce(new Error('unavailable'));
    await expect(importStudents(students)).rejects.toThrow('unavailable');
    transactionSpy.mockRestore();

    expect(await importStudents(students)).toEqual({ addedCount: 50 });
    expect(await listClassSizes()).toEqual([1, 2, 3, 4, 5].map((number) => `Class ${number}: 30`));
});

test('two concurrent imports of one file add each pupil and class once', async () => {
    await Promise.all([importStudents([AISHA, IDRIS]), importStudents([AISHA, IDRIS])]);
    expect(await listClassSizes()).toEqual(['Hifz 2: 2']);
});

test('a class over its limit is refused before anyone is added', async () => {
    const students = generateStudents(301).map((student) => ({ ...student, classNames: ['Hifz 2'] }));
    await expect(importStudents(students)).rejects.toMatchObject({
        details: { reason: 'roster.errors.classTooLarge' },
    });
    expect(await school.store.count(studentsPage)).toBe(0);
});

test.each([
    ['5,001 pupils', () => generateStudents(5001)],
    ['a repeated id', () => [AISHA, AISHA]],
    ['an id that is not an import id', () => [{ ...AISHA, id: 'student-a' }]],
    ['a blank name', () => [{ ...AISHA, name: ' ' }]],
])('a call with %s is refused', async (name, buildStudents) => {
    await expect(importStudents(buildStudents())).rejects.toMatchObject({ code: 'invalid-argument' });
});
