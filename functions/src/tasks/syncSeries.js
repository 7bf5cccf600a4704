import { isDeepStrictEqual } from 'node:util';
import { deriveId } from '../core/ids.js';
import { listUnique } from '../domain/arrays.js';
import { OPEN_STATUSES } from '../domain/tasks/assignments.js';
import { assignmentsBySeriesAndStatuses, copiesBySeries } from '../domain/tasks/queries.js';
import { buildCopy, findCopyDay, repeatsOn } from '../domain/tasks/series.js';
import { CATCH_UP_DAY_COUNT, GENERATED_ID_PREFIX } from '../domain/tasks/tasks.js';
import { addDays, getDayStart } from '../domain/time.js';
import { syncAssignments } from './syncAssignments.js';

export function getCopyId(seriesId, day) {
    return GENERATED_ID_PREFIX + deriveId(seriesId, day);
}

/** `copy` is null to delete `storedCopy`. */
async function saveCopy(transaction, { storedCopy, copy, clock, announcesAdditions = false }) {
    const { id: taskId } = copy ?? storedCopy;
    const assignedCount = await syncAssignments(transaction, {
        taskId,
        task: copy,
        clock,
        announcesAdditions,
    });
    // A day without students, as in an archived class, keeps no copy.
    const nextCopy = copy && assignedCount > 0 ? { ...copy, assignedCount } : null;
    if (isDeepStrictEqual(nextCopy, storedCopy)) return;
    if (nextCopy) transaction.set('tasks', taskId, nextCopy);
    else transaction.delete('tasks', taskId);
}

/** Makes today's copy match the series. Resolves to the time at which the next copy is due, or null. */
export async function syncSeries(transaction, { series, clock, announcesAdditions }) {
    const { today, timezone, now } = clock;
    const recentCopies = await transaction.query(copiesBySeries, {
        classId: series.classId,
        seriesId: series.id,
        limit: CATCH_UP_DAY_COUNT + 1,
    });
    const storedCopy = recentCopies.find((copy) => copy.day === today) ?? null;
    const earlierCopies = recentCopies.filter((copy) => copy !== storedCopy);

    if (repeatsOn(series.repeat, today) && series.skippedDay !== today) {
        const id = getCopyId(series.id, today);
        await saveCopy(transaction, {
            storedCopy,
            copy: buildCopy({ id, series, day: today, timezone, createdAt: storedCopy?.createdAt ?? now }),
            clock,
            // Later copies appear at midnight, so only the first one is announced.
            announcesAdditions: announcesAdditions && earlierCopies.length === 0,
        });
    } else if (storedCopy) {
        await saveCopy(transaction, { storedCopy, copy: null, clock });
    }

    // A student who is no longer a target also loses the earlier days that are still open.
    const studentIds = series.studentIds ?? null;
    for (const copy of earlierCopies) {
        if (!isDeepStrictEqual(copy.studentIds ?? null, studentIds))
            await saveCopy(transaction, { storedCopy: copy, copy: { ...copy, studentIds }, clock });
    }

    const nextCopyDay = findCopyDay(series.repeat, addDays(today, 1));
    return nextCopyDay && getDayStart(nextCopyDay, timezone);
}

/** Deletes a deleted series' copies and their open assignments. */
export async function deleteCopies(transaction, { id: seriesId, classId }, clock) {
    const copies = await transaction.query(copiesBySeries, { classId, seriesId });
    const openAssignments = await transaction.query(assignmentsBySeriesAndStatuses, {
        seriesId,
        statuses: OPEN_STATUSES,
    });
    for (const taskId of listUnique(openAssignments.map((assignment) => assignment.taskId))) {
        await syncAssignments(transaction, { taskId, task: null, clock, announcesAdditions: false });
    }
    copies.forEach((copy) => transaction.delete('tasks', copy.id));
}
