// The hooks in ../subjects.js take many transactions. `needsCleanup` stays set until they have all run.
import { defineSchedule } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore, queryAllInstitutions } from '../core/store.js';
import { listUnique } from '../domain/arrays.js';
import { studentsByMergeTarget, studentsNeedingCleanup } from '../domain/people/queries.js';
import { getClassMonthId } from '../domain/progress/counters.js';
import { getDay, getMonth } from '../domain/time.js';
import { listStoredMonths, rebuildClassMonth, rebuildProgress } from '../progress/rebuild.js';
import { collectFromSubjects } from '../subjects.js';
import { savePeople } from './savePeople.js';

function hasStudent({ students = {}, sessions = {} }, studentId) {
    return studentId in students || Object.values(sessions).some(({ statuses }) => statuses?.[studentId]);
}

/** The month in which the target's oldest duplicate was created. A merge can change verse awards from then on. */
async function loadFirstDuplicateMonth(store, targetId) {
    const { timezone } = await store.getInstitution();
    const duplicates = await store.query(studentsByMergeTarget, { studentId: targetId });
    return getMonth(getDay(Math.min(...duplicates.map(({ createdAt }) => createdAt)), timezone));
}

async function rebuildAffectedMonths(store, { classId, sourceId, firstMonth }) {
    await runEach(await listStoredMonths(store, classId), async (month) => {
        const isAffected =
            month >= firstMonth ||
            hasStudent(await store.get('classMonths', getClassMonthId(classId, month)), sourceId);
        if (isAffected) await rebuildClassMonth(store, { classId, month });
    });
}

async function moveRecords(store, { sourceId, targetId, now }) {
    await collectFromSubjects('mergeStudent', store, { sourceId, targetId, now });
    const { enrolments } = await store.get('students', targetId);
    const classIds = listUnique(enrolments.map((enrolment) => enrolment.classId));
    await runEach([sourceId, targetId], (studentId) => rebuildProgress(store, studentId));

    const firstMonth = await loadFirstDuplicateMonth(store, targetId);
    await runEach(classIds, (classId) => rebuildAffectedMonths(store, { classId, sourceId, firstMonth }));
}

async function cleanUpStudent(store, student, now) {
    const { id: studentId, mergedIntoId, erasedAt } = student;
    if (mergedIntoId) await moveRecords(store, { sourceId: studentId, targetId: mergedIntoId, now });
    await collectFromSubjects('removeStudent', store, { studentId, now });
    if (erasedAt) await collectFromSubjects('eraseStudent', store, { studentId, now });

    await store.runTransaction(async (transaction) => {
        const { needsCleanup, ...storedStudent } = await transaction.get('students', studentId);
        // A student erased in the meantime still needs the eraseStudent hooks.
        if (storedStudent.erasedAt === erasedAt) await savePeople(transaction, { students: [storedStudent] });
    });
}

/** Runs the hooks that each student's stored state calls for. Active students are skipped. */
export async function cleanUpStudents(store, studentIds, now) {
    const students = await store.getMany('students', studentIds);
    const removedStudents = students.filter((student) => student.status === 'removed');
    await runEach(removedStudents, (student) => cleanUpStudent(store, student, now));
}

/** Completes a removal, merge or erasure whose call failed part-way and was not retried. */
export const finishStudentCleanups = defineSchedule('every 60 minutes', async ({ now }) => {
    const students = await queryAllInstitutions(studentsNeedingCleanup, { needsCleanup: true });
    await runEach(students, ({ institutionId, id }) => cleanUpStudents(openStore(institutionId), [id], now));
});
