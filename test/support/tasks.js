// Teachers' and students' actions on tasks and paths. `classroom` is { school, classId, teacherId }.
import { randomUUID } from 'node:crypto';
import { getEnrolmentId } from '../../functions/src/domain/paths/enrolments.js';
import { getAssignmentId } from '../../functions/src/domain/tasks/assignments.js';
import {
    assignmentsByStudent,
    assignmentsByTaskInAnyClass,
} from '../../functions/src/domain/tasks/queries.js';
import { DAY_MS } from '../../functions/src/domain/time.js';

/** A task of 20 points for the whole class, due in 24 hours. */
export function buildTask({ school, classId, teacherId }, fields = {}) {
    return {
        id: randomUUID(),
        classId,
        title: 'Pillars of salah',
        description: '',
        type: 'written',
        dueAt: fields.repeat ? null : school.now + DAY_MS,
        points: 20,
        createdBy: teacherId,
        createdAt: school.now,
        ...fields,
    };
}

/** Stores a task and runs its trigger. Resolves to the task. */
export async function createTask(classroom, fields) {
    const task = buildTask(classroom, fields);
    await classroom.school.writeRecords('tasks', [task]);
    await classroom.school.runTrigger('onTaskWritten', { after: task });
    return task;
}

/** Changes `fields`, or deletes the document if that is null. Resolves to the trigger's event, without running it. */
export function writeChange({ school }, collection, id, fields) {
    return school.store.runTransaction(async (transaction) => {
        const before = await transaction.get(collection, id);
        const after = fields && { ...before, ...fields };
        if (after) transaction.set(collection, id, after);
        else transaction.delete(collection, id);
        return { before, after };
    });
}

export async function editTask(classroom, taskId, fields) {
    await classroom.school.runTrigger('onTaskWritten', await writeChange(classroom, 'tasks', taskId, fields));
}

export function deleteTask(classroom, taskId) {
    return editTask(classroom, taskId, null);
}

/** Writes what each student's phone would. `fields` may hold `note`, or the status 'started'. */
export function submitTask({ school }, taskId, studentIds, fields = {}) {
    return school.store.runTransaction(async (transaction) => {
        for (const studentId of studentIds) {
            const update = { status: 'submitted', updatedAt: school.now, ...fields };
            transaction.update('assignments', getAssignmentId(taskId, studentId), update);
        }
    });
}

function callReview(name, { school, teacherId }, { taskId, studentIds, feedback }) {
    const assignmentIds = studentIds.map((studentId) => getAssignmentId(taskId, studentId));
    return school.call(name, teacherId, { assignmentIds, feedback });
}

export function approveTask(classroom, taskId, studentIds, feedback) {
    return callReview('approveAssignment', classroom, { taskId, studentIds, feedback });
}

export function returnTask(classroom, taskId, studentIds, feedback = 'Add the last two pillars') {
    return callReview('returnAssignment', classroom, { taskId, studentIds, feedback });
}

export function revokeApproval(classroom, taskId, studentIds) {
    return callReview('revokeApproval', classroom, { taskId, studentIds });
}

export function getAssignment({ school }, taskId, studentId) {
    return school.store.get('assignments', getAssignmentId(taskId, studentId));
}

export function listTaskAssignments({ school }, taskId) {
    return school.store.query(assignmentsByTaskInAnyClass, { taskId });
}

/** Newest day first. */
export function listStudentAssignments({ school }, studentId) {
    return school.store.query(assignmentsByStudent, { studentId });
}

export function buildStep(title, fields = {}) {
    return {
        id: randomUUID(),
        title,
        description: '',
        type: 'practice',
        points: 10,
        daysAllowed: null,
        ...fields,
    };
}

/** Stores a path of three steps. Resolves to the path. */
export async function createPath({ school, teacherId }, fields = {}) {
    const path = {
        id: randomUUID(),
        title: 'Learning to pray',
        steps: ['Wudu', 'The positions', 'The words'].map((title) => buildStep(title)),
        createdBy: teacherId,
        createdAt: school.now,
        ...fields,
    };
    await school.writeRecords('paths', [path]);
    return path;
}

/** Enrols `studentIds`, or the whole class without them. */
export function enrolInPath({ school, classId, teacherId }, pathId, studentIds) {
    return school.call('enrolInPath', teacherId, { pathId, classId, studentIds });
}

export function getEnrolment({ school }, pathId, studentId) {
    return school.store.get('pathEnrolments', getEnrolmentId(pathId, studentId));
}

/** Approves the newest released step of each student, in one call. */
export async function approveCurrentSteps({ school, teacherId }, pathId, studentIds) {
    const enrolmentIds = studentIds.map((studentId) => getEnrolmentId(pathId, studentId));
    const enrolments = await school.store.getMany('pathEnrolments', enrolmentIds);
    const assignmentIds = enrolments.map(({ releasedSteps, studentId }) =>
        getAssignmentId(releasedSteps.at(-1).taskId, studentId),
    );
    await school.call('approveAssignment', teacherId, { assignmentIds });
}
