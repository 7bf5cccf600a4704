// The task hooks described in ../subjects.js. A removed student leaves every class, so
// onClassRosterChanged ends their open work.
import { FieldValue } from 'firebase-admin/firestore';
import { runEach } from '../core/runEach.js';
import { listUnique, splitIntoChunks } from '../domain/arrays.js';
import { buildProgressDelta } from '../domain/progress/counters.js';
import { getAssignmentId, getMergePrecedence } from '../domain/tasks/assignments.js';
import {
    assignmentsByClassAndDays,
    assignmentsByStudent,
    tasksByChosenStudent,
} from '../domain/tasks/queries.js';
import { getTaskCounters, saveAssignments } from './saveAssignments.js';

const MERGE_CHUNK_SIZE = 100;

export async function listProgressDeltas(reader, studentId) {
    const assignments = await reader.query(assignmentsByStudent, { studentId });
    return assignments.map((assignment) => buildProgressDelta(assignment.day, getTaskCounters(assignment)));
}

export async function listClassMonthDeltas(reader, parameters) {
    const assignments = await reader.query(assignmentsByClassAndDays, parameters);
    return assignments.map((assignment) => {
        const { studentId, day } = assignment;
        return { students: { [studentId]: { [day]: getTaskCounters(assignment) } } };
    });
}

function eraseText(assignment) {
    const erased = { ...assignment, note: null, feedback: null };
    if (erased.beforeApproval) erased.beforeApproval = { ...erased.beforeApproval, feedback: null };
    return erased;
}

export function eraseStudent(store, { studentId }) {
    return store.runTransaction(async (transaction) => {
        const assignments = await transaction.query(assignmentsByStudent, { studentId });
        saveAssignments(
            transaction,
            assignments.map((before) => ({ before, after: eraseText(before) })),
        );
    });
}

function listMergeChanges(source, target, targetId) {
    if (!source) return [];
    const moved = { ...source, id: getAssignmentId(source.taskId, targetId), studentId: targetId };
    return [
        { before: source, after: null },
        { before: target, after: getMergePrecedence(source) > getMergePrecedence(target) ? moved : target },
    ];
}

function updateMergedTask(transaction, task, { sourceId, targetId, hasBothStudents }) {
    const fields = {};
    if (hasBothStudents) fields.assignedCount = FieldValue.increment(-1);
    if (task.studentIds?.includes(sourceId))
        fields.studentIds = listUnique(task.studentIds.map((id) => (id === sourceId ? targetId : id)));
    if (Object.keys(fields).length > 0) transaction.update('tasks', task.id, fields);
}

function mergeTasks(store, taskIds, { sourceId, targetId }) {
    return store.runTransaction(async (transaction) => {
        const loadAssignments = (studentId) =>
            transaction.getMany(
                'assignments',
                taskIds.map((taskId) => getAssignmentId(taskId, studentId)),
            );
        const tasks = await transaction.getMany('tasks', taskIds);
        const sources = await loadAssignments(sourceId);
        const targets = await loadAssignments(targetId);
        tasks.forEach((task, index) => {
            const hasBothStudents = Boolean(sources[index] && targets[index]);
            if (task) updateMergedTask(transaction, task, { sourceId, targetId, hasBothStudents });
        });
        saveAssignments(
            transaction,
            sources.flatMap((source, index) => listMergeChanges(source, targets[index], targetId)),
        );
    });
}

export async function mergeStudent(store, { sourceId, targetId }) {
    const assignments = await store.query(assignmentsByStudent, { studentId: sourceId });
    const tasks = await store.query(tasksByChosenStudent, { studentId: sourceId });
    const taskIds = listUnique([...assignments.map(({ taskId }) => taskId), ...tasks.map(({ id }) => id)]);
    await runEach(splitIntoChunks(taskIds, MERGE_CHUNK_SIZE), (chunk) =>
        mergeTasks(store, chunk, { sourceId, targetId }),
    );
}
