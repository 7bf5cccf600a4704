// One-time reads for the staff's lists. `reader` comes from useFetchedData.
import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import {
    assignmentsByStatus,
    assignmentsByTaskAndStatus,
    copiesBySeries,
    tasksClosedBefore,
    tasksClosingFrom,
} from '@rehal/functions/domain/tasks/queries';

/** Runs `read` on a staff query for `classIds`, or for every class if that is null, and concatenates the results. */
async function readForClasses(read, staffQuery, { classIds, ...parameters }) {
    const requests = classIds
        ? splitIntoChunks(classIds, IN_FILTER_MAX_VALUES).map((chunk) =>
              read(staffQuery.forClasses, { ...parameters, classIds: chunk }),
          )
        : [read(staffQuery.forInstitution, parameters)];
    return (await Promise.all(requests)).flat();
}

async function addCounts(reader, task) {
    if (task.repeat) return task;
    const countStatus = (status) =>
        reader.count(assignmentsByTaskAndStatus, { classId: task.classId, taskId: task.id, status });
    const [approvedCount, submittedCount] = await Promise.all(['approved', 'submitted'].map(countStatus));
    return { ...task, approvedCount, submittedCount };
}

/** `tasks` holds more than `limit` if there is another page. */
async function buildPage(reader, tasks, limit) {
    return {
        tasks: await Promise.all(tasks.slice(0, limit).map((task) => addCounts(reader, task))),
        hasMore: tasks.length > limit,
    };
}

export async function loadOpenTasks(reader, { classIds, dayStart, limit }) {
    const parameters = { classIds, from: new Date(dayStart), limit: limit + 1 };
    const tasks = await readForClasses(reader.query, tasksClosingFrom, parameters);
    return buildPage(
        reader,
        tasks.sort((first, second) => first.closesAt - second.closesAt),
        limit,
    );
}

/** Daily copies are left out: their series lists them. */
export async function loadPastTasks(reader, { classIds, dayStart, limit }) {
    const parameters = { classIds, seriesId: null, before: new Date(dayStart), limit: limit + 1 };
    const tasks = await readForClasses(reader.query, tasksClosedBefore, parameters);
    return buildPage(
        reader,
        tasks.sort((first, second) => second.closesAt - first.closesAt),
        limit,
    );
}

export async function loadSeriesCopies(reader, { classId, seriesId, limit }) {
    return buildPage(
        reader,
        await reader.query(copiesBySeries, { classId, seriesId, limit: limit + 1 }),
        limit,
    );
}

/** Resolves to { count, oldestAt } of the work that waits for a review. */
export async function loadReviewSummary(reader, { classIds }) {
    const parameters = { classIds, status: 'submitted' };
    const [counts, oldestAssignments] = await Promise.all([
        readForClasses(reader.count, assignmentsByStatus, parameters),
        readForClasses(reader.query, assignmentsByStatus, { ...parameters, limit: 1 }),
    ]);
    const times = oldestAssignments.map((assignment) => assignment.updatedAt);
    return {
        count: counts.reduce((sum, count) => sum + count, 0),
        oldestAt: times.length > 0 ? Math.min(...times) : null,
    };
}
