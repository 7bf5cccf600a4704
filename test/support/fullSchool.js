import { addDays, DAY_MS, getDay, listDays } from '../../functions/src/domain/time.js';
import { publishAnnouncement } from './announcements.js';
import { startSession, takeRegister } from './attendance.js';
import { claimVerses, listVerses, recordHearing, verifyVerses } from './memorisation.js';
import { getMiddayTimeZone } from './midnights.js';
import { createInviteCode } from './people.js';
import { runProgressTrigger } from './progress.js';
import { completeItems } from './remembrance.js';
import { createClassroom } from './school.js';
import { approveTask, createPath, createTask, enrolInPath, returnTask, submitTask } from './tasks.js';
import { generateTimesByDay } from './timetable.js';

const MULK = 67;
const HISTORY_DAY_COUNT = 4;
const SIXTY_CHARACTER_NAME = 'Abdurrahman Muhammad Ibrahim Abdulwahhab Al-Shinqiti Siddiqi';
const CLASSMATES = [
    { name: SIXTY_CHARACTER_NAME, guardianName: 'Samira Farouk', guardianPhone: '01632 960123' },
    { name: 'عبد الله الحسن' },
    { name: 'Yusuf Ali' },
];

/** The second student is absent from every register. */
async function addRegisters(classroom, studentIds) {
    const statuses = { [studentIds[0]]: 'present', [studentIds[2]]: 'late', [studentIds[3]]: 'excused' };
    let closedRegister;
    for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
        classroom.school.setClock(daysAgo === 0 ? null : Date.now() - daysAgo * DAY_MS);
        closedRegister = await takeRegister(classroom, statuses);
    }
    const openRegister = await startSession(classroom);
    await openRegister.markStudent(studentIds[1], 'present');
    await openRegister.markStudent(studentIds[2], 'late');
    return { closedSessionId: closedRegister.sessionId, openSessionId: openRegister.sessionId };
}

async function addTasks(classroom, studentIds) {
    await createTask(classroom, { title: 'Noon sakinah practice', type: 'practice' });
    const task = await createTask(classroom, { description: 'List all five.', dueAt: Date.now() + DAY_MS });
    await submitTask(classroom, task.id, studentIds.slice(0, 3), { note: 'Done at home' });
    await returnTask(classroom, task.id, [studentIds[0]]);
    await approveTask(classroom, task.id, [studentIds[2]]);
    const path = await createPath(classroom);
    await enrolInPath(classroom, path.id);
    return { taskId: task.id, pathId: path.id };
}

/** Gives al-Mulk a verse of every status. */
async function addMemorisation(classroom, studentId) {
    const target = { studentId, surah: MULK };
    await verifyVerses(classroom, { studentId, surah: 1 });
    await recordHearing(classroom, { studentId, passages: [{ surah: MULK, fromVerse: 1, toVerse: 12 }] });
    await verifyVerses(classroom, { ...target, verses: [], returnedVerses: [13], comment: 'Hold the madd' });
    await claimVerses(classroom, { ...target, verses: listVerses(14, 18) });
    await claimVerses(classroom, { ...target, verses: listVerses(19, 22), status: 'learning' });
}

/**
 * Adds records of every subject to a class of at least four, whose first student has a login. Resolves to
 * the school, a login for each view, and record ids.
 */
export async function addSubjectRecords(classroom) {
    const { school, classId, teacherId, students } = classroom;
    const [{ studentId, userId }] = students;
    const studentIds = students.map((student) => student.studentId);
    const today = getDay(Date.now(), school.timezone);

    const taskIds = await addTasks(classroom, studentIds);
    await addMemorisation(classroom, studentId);
    const sessionIds = await addRegisters(classroom, studentIds);
    await completeItems(school, { studentId, day: today });
    await runProgressTrigger(school, studentId);
    await createInviteCode(school, { classId, uses: 20 });
    const days = generateTimesByDay(listDays(today, addDays(today, 3)));
    await school.call('savePrayerTimes', school.adminId, { days });
    const announcement = await publishAnnouncement(school);

    return {
        school,
        userIdsByView: { student: userId, teacher: teacherId, admin: school.adminId },
        ids: { classId, teacherId, studentId, announcementId: announcement.id, ...taskIds, ...sessionIds },
    };
}

/** One class of four. Resolves to the result of addSubjectRecords. */
export async function createFullSchool() {
    const clockTime = Date.now() - HISTORY_DAY_COUNT * DAY_MS;
    const classroom = await createClassroom({ timezone: getMiddayTimeZone(), clockTime });
    const classmateIds = await classroom.school.addStudents(classroom.classId, CLASSMATES);
    const students = [...classroom.students, ...classmateIds.map((studentId) => ({ studentId }))];
    return addSubjectRecords({ ...classroom, students });
}
