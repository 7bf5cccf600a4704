import { defineCallable } from '../core/defineFunction.js';
import { createArgumentError } from '../core/errors.js';
import { requireClassAccess } from '../core/guards.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { assignmentsByTaskAndStatus } from '../domain/tasks/queries.js';
import { deleteDailyCopySchema } from '../domain/tasks/schemas.js';
import { loadClock } from './loadClock.js';
import { saveAssignments } from './saveAssignments.js';
import { syncAssignments } from './syncAssignments.js';

/** syncSeries creates only the current day's copy, so the series records only its latest deleted day. */
async function recordSkippedDay(transaction, { seriesId, day }) {
    const series = await transaction.get('tasks', seriesId);
    if (series && day > (series.skippedDay ?? '')) transaction.update('tasks', seriesId, { skippedDay: day });
}

async function deleteMissedAssignments(transaction, { id: taskId, classId }) {
    const assignments = await transaction.query(assignmentsByTaskAndStatus, {
        classId,
        taskId,
        status: 'missed',
    });
    saveAssignments(
        transaction,
        assignments.map((before) => ({ before, after: null })),
    );
}

/** Deletes one day of a series, such as a holiday, so that it counts against nobody. Work handed in is kept. */
export const deleteDailyCopy = defineCallable(
    { schema: deleteDailyCopySchema, roles: STAFF_ROLES },
    async ({ input: { taskId }, membership, store, now }) => {
        const clock = await loadClock(store, now);
        await store.runTransaction(async (transaction) => {
            const copy = await transaction.get('tasks', taskId);
            if (!copy) return;
            requireClassAccess(membership, copy.classId);
            if (!copy.seriesId) throw createArgumentError(`taskId "${taskId}" is not a daily copy`);

            await syncAssignments(transaction, { taskId, task: null, clock, announcesAdditions: false });
            await deleteMissedAssignments(transaction, copy);
            await recordSkippedDay(transaction, copy);
            transaction.delete('tasks', taskId);
        });
    },
);
