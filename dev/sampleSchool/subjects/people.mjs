import {
    addStudent,
    createInviteCode,
    joinWithCode,
    removeMember,
    removeStudent,
} from '../../../test/support/people.js';

/** Today's office work: open codes, a likely duplicate, and people who have left. It runs after the history. */
export async function finishSampleData({ school, classrooms }) {
    const { classId, studentIds } = classrooms.at(-1);
    const classCode = await createInviteCode(school, { classId, days: 30, uses: 20 });
    await createInviteCode(school, { role: 'teacher', days: 14 });

    const { name, guardianName } = await school.store.get('students', studentIds.at(-1));
    await joinWithCode(school, classCode, { displayName: guardianName, studentName: name });

    await removeStudent(school, await addStudent(school, 'Talha Mahmood'));
    await removeMember(school, await school.addStaff({ displayName: 'Ustadh Nasir' }));
}
