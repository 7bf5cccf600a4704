import { setStudentClasses } from '../../../functions/src/domain/people/records.js';
import { defineQuery } from '../../../functions/src/domain/queryDefinition.js';
import { savePeople } from '../../../functions/src/people/savePeople.js';
import { createClassroom } from '../../support/school.js';

/** Thursday 7 January 2027, 17:00 in London. */
export const START_TIME = Date.parse('2027-01-07T17:00:00Z');

/** A classroom with the ids of its three students as `maryam`, `bilal` and `yusuf`. */
export async function createTaskClassroom(options) {
    const studentNames = ['Maryam Khan', 'Bilal Osman', 'Yusuf Ali'];
    const classroom = await createClassroom({ studentNames, clockTime: START_TIME, ...options });
    const [maryam, bilal, yusuf] = classroom.students.map(({ studentId }) => studentId);
    return { ...classroom, maryam, bilal, yusuf };
}

export function listRecords({ school }, collection) {
    return school.store.query(defineQuery({ collection }));
}

export async function listNotices(classroom, kind) {
    const notices = await listRecords(classroom, 'notices');
    return notices.filter(
        ({ titleKey, isCancelled }) => !isCancelled && titleKey === `tasks.notices.${kind}Title`,
    );
}

/** Runs `changeRoster`, then the class's trigger. Resolves to the result of `changeRoster`. */
export async function runRosterChange({ school, classId }, changeRoster) {
    const before = await school.store.get('classes', classId);
    const result = await changeRoster();
    await school.runTrigger('onClassRosterChanged', {
        before,
        after: await school.store.get('classes', classId),
    });
    return result;
}

export async function joinClass(classroom, name = 'Hana Yilmaz') {
    const { school, classId } = classroom;
    const [studentId] = await runRosterChange(classroom, () => school.addStudents(classId, [{ name }]));
    return studentId;
}

export function setClasses(classroom, studentId, classIds) {
    const { store, now } = classroom.school;
    return runRosterChange(classroom, () =>
        store.runTransaction(async (transaction) => {
            const student = await transaction.get('students', studentId);
            await savePeople(transaction, { students: [setStudentClasses(student, classIds, now)] });
        }),
    );
}
