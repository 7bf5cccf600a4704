import { getClosesAt } from '../domain/tasks/tasks.js';
import { loadClock } from './loadClock.js';
import { syncAssignments } from './syncAssignments.js';
import { deleteCopies, syncSeries } from './syncSeries.js';

/** The fields that syncTask writes on a task. */
export const DERIVED_FIELDS = ['assignedCount', 'nextCopyAt', 'closesAt', 'seriesId'];

async function syncStoredTask(transaction, { task, clock, announcesAdditions }) {
    const fields = { closesAt: getClosesAt(task, clock.timezone), seriesId: task.seriesId ?? null };
    if (task.repeat) {
        fields.nextCopyAt = await syncSeries(transaction, { series: task, clock, announcesAdditions });
    } else {
        const options = { taskId: task.id, task, clock, announcesAdditions };
        fields.assignedCount = await syncAssignments(transaction, options);
    }
    if (Object.entries(fields).some(([field, value]) => task[field] !== value))
        transaction.update('tasks', task.id, fields);
}

/**
 * Derives a task's assignments, or a series' copy, from what is stored now. `previousTask` is any earlier
 * version, and identifies a deleted series. With `isRosterChange`, a student who has just joined gets no
 * notice of their own, because they can already read the class's.
 */
export function syncTask(store, { taskId, previousTask = null, isRosterChange = false, now }) {
    return store.runTransaction(async (transaction) => {
        const [task, clock] = await Promise.all([transaction.get('tasks', taskId), loadClock(store, now)]);
        if (!clock || task?.isPathStep) return;
        if (task) {
            const isFirstSync = task.seriesId === undefined;
            await syncStoredTask(transaction, {
                task,
                clock,
                announcesAdditions: isFirstSync || !isRosterChange,
            });
        } else if (previousTask?.repeat) {
            await deleteCopies(transaction, previousTask, clock);
        } else {
            await syncAssignments(transaction, { taskId, task: null, clock, announcesAdditions: false });
        }
    });
}
