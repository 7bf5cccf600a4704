import { getDayStart, HOUR_MS } from '../../../functions/src/domain/time.js';
import { takeRegister } from '../../../test/support/attendance.js';

/** Today's register for the class that the sample teacher does not teach, so that the Dashboard has absentees. */
export async function addSampleData({ school, classrooms, today }) {
    const classroom = classrooms.at(-1);
    school.setClock(Math.max(getDayStart(today, school.timezone), Date.now() - HOUR_MS));
    // The last two are left unmarked, and so end up absent.
    const [lateId, ...presentIds] = classroom.studentIds.slice(0, -2);
    const presentEntries = presentIds.map((studentId) => [studentId, 'present']);
    await takeRegister(classroom, { ...Object.fromEntries(presentEntries), [lateId]: 'late' });
}
