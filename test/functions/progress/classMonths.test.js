import { getClassMonthId } from '../../../functions/src/domain/progress/counters.js';
import { takeRegister } from '../../support/attendance.js';
import { verifyVerses } from '../../support/memorisation.js';
import { callAsAdmin } from '../../support/people.js';
import { createClassroom } from '../../support/school.js';

let classroom, school, classId, studentId;

const setDay = (day) => school.setClock(Date.parse(`${day}T12:00:00Z`));
const getClassMonth = (month) => school.store.get('classMonths', getClassMonthId(classId, month));

beforeEach(async () => {
    classroom = await createClassroom({ clockTime: Date.parse('2026-01-01T09:00:00Z') });
    ({ school, classId } = classroom);
    [{ studentId }] = classroom.students;
});

describe('rebuildTotals', () => {
    test('restores a missing month from its first day to its last', async () => {
        for (const day of ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01']) {
            setDay(day);
            await takeRegister(classroom, { [studentId]: 'present' });
        }
        const expectedMonth = await getClassMonth('2026-02');
        await school.store.runTransaction((transaction) =>
            transaction.delete('classMonths', expectedMonth.id),
        );

        await callAsAdmin(school, 'rebuildTotals', { classId });

        expect(await getClassMonth('2026-02')).toEqual(expectedMonth);
    });

    test('reaches every student of a long roster through its cursor', async () => {
        const entries = Array.from({ length: 44 }, (_, index) => ({ name: `Student ${index}` }));
        const studentIds = [studentId, ...(await school.addStudents(classId, entries))];

        const { nextCursor } = await callAsAdmin(school, 'rebuildTotals', { classId });
        const lastResponse = await callAsAdmin(school, 'rebuildTotals', { classId, cursor: nextCursor });

        expect([nextCursor, lastResponse.nextCursor]).toEqual([expect.any(String), null]);
        expect(await school.store.getMany('progress', studentIds)).not.toContain(null);
    });

    test('creates no document for a month without records', async () => {
        setDay('2026-03-01');
        await callAsAdmin(school, 'rebuildTotals', { classId });
        expect(await getClassMonth('2026-02')).toBeNull();
    });
});

describe('mergeStudents', () => {
    const addDuplicate = async () => (await school.addStudents(classId, [{ name: 'Mariam Khan' }]))[0];
    const mergeDuplicate = (sourceId) =>
        callAsAdmin(school, 'mergeStudents', { sourceId, targetId: studentId });

    test('does not rebuild a month from before the duplicate existed', async () => {
        // No record supports this total, so a rebuild would remove it.
        const students = { [studentId]: { '2026-01-05': { tasksAssigned: 1 } } };
        const month = '2026-01';
        await school.writeRecords('classMonths', [
            { id: getClassMonthId(classId, month), classId, month, students },
        ]);
        setDay('2026-02-10');

        await mergeDuplicate(await addDuplicate());

        expect((await getClassMonth(month)).students).toEqual(students);
    });

    test('removes verses from a later month if the duplicate had them verified first', async () => {
        const sourceId = await addDuplicate();
        await verifyVerses(classroom, { studentId: sourceId, surah: 112 });
        setDay('2026-03-10');
        await verifyVerses(classroom, { studentId, surah: 112 });

        await mergeDuplicate(sourceId);

        expect((await getClassMonth('2026-01')).students).toEqual({
            [studentId]: { '2026-01-01': { versesVerified: 4 } },
        });
        expect((await getClassMonth('2026-03')).students).toBeUndefined();
    });
});
