import { DAY_MS } from '../../../functions/src/domain/time.js';
import { startSession } from '../../support/attendance.js';
import { createClassroom } from '../../support/school.js';

export const LESSON_START = Date.parse('2027-01-07T17:00:00Z');

/** A class of three who enrolled a month before LESSON_START, with the clock at LESSON_START. */
export async function createEnrolledClassroom(schoolOptions = {}) {
    const classroom = await createClassroom({
        studentNames: ['Maryam Khan', 'Bilal Osman', 'Yusuf Ali'],
        clockTime: LESSON_START - 30 * DAY_MS,
        ...schoolOptions,
    });
    classroom.school.setClock(LESSON_START);
    const [maryam, bilal, yusuf] = classroom.students;
    return { ...classroom, maryam, bilal, yusuf };
}

export async function startLesson(sessionOptions) {
    const classroom = await createEnrolledClassroom();
    return { ...classroom, register: await startSession(classroom, sessionOptions) };
}

export async function getMonthStatuses({ school, classId, register }) {
    return (await school.store.get('classMonths', `${classId}_2027-01`))?.sessions?.[register.sessionId]
        ?.statuses;
}
