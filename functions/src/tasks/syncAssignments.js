import { assignmentsByTaskInAnyClass } from '../domain/tasks/queries.js';
import { planAssignments } from '../domain/tasks/tasks.js';
import { listMergedStudentIds } from './listMergedStudentIds.js';
import { createTaskNotifier } from './notices.js';
import { saveAssignments } from './saveAssignments.js';

async function keepMergedStudentsWork(transaction, changes) {
    const endings = changes.filter(({ before, after }) => before && before.status !== after?.status);
    const mergedIds = await listMergedStudentIds(
        transaction,
        endings.map(({ before }) => before.studentId),
    );
    return changes.map(({ before, after }) => ({
        before,
        after: mergedIds.includes(before?.studentId) ? before : after,
    }));
}

async function announceAdditions(notifier, { task, schoolClass, changes }) {
    const addedIds = changes.filter(({ before }) => !before).map(({ after }) => after.studentId);
    if (addedIds.length === 0) return;
    const isFirstClassAssignment = !task.studentIds && addedIds.length === changes.length;
    await notifier.announceTask(task, schoolClass, isFirstClassAssignment ? null : addedIds);
}

/**
 * Creates, updates and withdraws assignments to match `task`, which is null if it was deleted.
 * Resolves to the number of assignments that the task then has.
 */
export async function syncAssignments(transaction, { taskId, task, clock, announcesAdditions }) {
    const [assignments, schoolClass] = await Promise.all([
        transaction.query(assignmentsByTaskInAnyClass, { taskId }),
        task && transaction.get('classes', task.classId),
    ]);
    const plannedChanges = planAssignments({ task, schoolClass, assignments, ...clock });
    const changes = task ? await keepMergedStudentsWork(transaction, plannedChanges) : plannedChanges;
    saveAssignments(transaction, changes);

    const notifier = createTaskNotifier(transaction, clock.now);
    const withdrawals = changes.filter(({ after }) => !after);
    await Promise.all(withdrawals.map(({ before }) => notifier.cancelStudentNotice(before)));
    if (!task && assignments.length > 0) await notifier.cancelClassNotice(assignments[0]);
    if (announcesAdditions) await announceAdditions(notifier, { task, schoolClass, changes });
    return changes.filter(({ after }) => after).length;
}
