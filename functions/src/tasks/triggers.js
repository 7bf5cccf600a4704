import { isDeepStrictEqual } from 'node:util';
import { defineWriteTrigger } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { listUnique } from '../domain/arrays.js';
import { OPEN_STATUSES } from '../domain/tasks/assignments.js';
import { assignmentsByPupilAndStatuses, tasksClosingFrom } from '../domain/tasks/queries.js';
import { GENERATED_ID_PREFIX, listAssignableStudentIds } from '../domain/tasks/tasks.js';
import { syncStudentEnrolments } from '../paths/syncEnrolment.js';
import { listMergedStudentIds } from './listMergedStudentIds.js';
import { DERIVED_FIELDS, syncTask } from './syncTask.js';

const IGNORED_FIELDS = [...DERIVED_FIELDS, 'createdBy', 'skippedDay'];

function omitIgnoredFields(task) {
    return (
        task && Object.fromEntries(Object.entries(task).filter(([field]) => !IGNORED_FIELDS.includes(field)))
    );
}

export const onTaskWritten = defineWriteTrigger('tasks', async ({ id, before, after, store, now }) => {
    // A generated task is written in the same transaction as its assignments.
    if (id.startsWith(GENERATED_ID_PREFIX)) return;
    if (isDeepStrictEqual(omitIgnoredFields(before), omitIgnoredFields(after))) return;
    await syncTask(store, { taskId: id, previousTask: before ?? after, now });
});

async function listAffectedTaskIds(store, { classId, hasJoiners, leaverIds, now }) {
    const openTasks = hasJoiners
        ? await store.query(tasksClosingFrom.forClasses, { classIds: [classId], from: new Date(now) })
        : [];
    const leaverAssignments = await Promise.all(
        leaverIds.map((studentId) =>
            store.query(assignmentsByPupilAndStatuses, { classId, studentId, statuses: OPEN_STATUSES }),
        ),
    );
    return listUnique([
        ...openTasks.map(({ id }) => id),
        ...leaverAssignments.flat().map(({ taskId }) => taskId),
    ]);
}

/** Gives open tasks to students who joined, and ends the open tasks and paths of those who left. */
export const onClassRosterChanged = defineWriteTrigger(
    'classes',
    async ({ id, before, after, store, now }) => {
        if (!before) return;
        const previousIds = listAssignableStudentIds(before);
        const currentIds = listAssignableStudentIds(after);
        const hasJoiners = currentIds.some((studentId) => !previousIds.includes(studentId));
        const removedIds = previousIds.filter((studentId) => !currentIds.includes(studentId));
        const mergedIds = await listMergedStudentIds(store, removedIds);
        const leaverIds = removedIds.filter((studentId) => !mergedIds.includes(studentId));

        await runEach(leaverIds, (studentId) => syncStudentEnrolments(store, { studentId, now }));
        const taskIds = await listAffectedTaskIds(store, { classId: id, hasJoiners, leaverIds, now });
        await runEach(taskIds, (taskId) => syncTask(store, { taskId, isRosterChange: true, now }));
    },
);
