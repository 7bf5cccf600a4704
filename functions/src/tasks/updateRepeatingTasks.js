import { defineSchedule } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore, queryAllInstitutions } from '../core/store.js';
import { groupBy } from '../domain/arrays.js';
import { isUnsubmitted, UNSUBMITTED_STATUSES } from '../domain/tasks/assignments.js';
import { expiredAssignments, seriesDueForCopy } from '../domain/tasks/queries.js';
import { saveAssignments } from './saveAssignments.js';
import { syncTask } from './syncTask.js';

async function createDueCopies(now) {
    const dueSeries = await queryAllInstitutions(seriesDueForCopy, { now: new Date(now) });
    await runEach(dueSeries, ({ institutionId, id }) =>
        syncTask(openStore(institutionId), { taskId: id, now }),
    );
}

function markMissed(store, assignmentIds) {
    return store.runTransaction(async (transaction) => {
        const assignments = await transaction.getMany('assignments', assignmentIds);
        const changes = assignments
            .filter((assignment) => assignment && isUnsubmitted(assignment))
            .map((before) => ({ before, after: { ...before, status: 'missed' } }));
        saveAssignments(transaction, changes);
    });
}

async function closeExpiredCopies(now) {
    const parameters = { statuses: UNSUBMITTED_STATUSES, now: new Date(now) };
    const assignments = await queryAllInstitutions(expiredAssignments, parameters);
    const groups = groupBy(assignments, ({ institutionId, taskId }) => `${institutionId}_${taskId}`);
    await runEach([...groups.values()], (group) =>
        markMissed(
            openStore(group[0].institutionId),
            group.map(({ id }) => id),
        ),
    );
}

// Every time zone's midnight falls on a quarter of an hour.
export const updateRepeatingTasks = defineSchedule('*/15 * * * *', ({ now }) =>
    runEach([createDueCopies, closeExpiredCopies], (runJob) => runJob(now)),
);
