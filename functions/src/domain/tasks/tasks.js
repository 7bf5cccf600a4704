import { passageSchema } from '../memorisation/schemas.js';
import { DAY_MS, getDayEnd } from '../time.js';
import { getAssignmentId, isOpen } from './assignments.js';

/** The rules deny clients this id prefix, so nobody can occupy the id of a daily copy or a path step. */
export const GENERATED_ID_PREFIX = 'auto-';
const UNDATED_OPEN_DAY_COUNT = 30;
/** How long after its due time a daily copy can still be handed in. */
export const CATCH_UP_DAY_COUNT = 7;

/** When the task leaves the teacher's Open list, and is no longer given to students who join. */
export function getClosesAt({ repeat, dueAt, createdAt }, timezone) {
    if (repeat) return getDayEnd(repeat.untilDay, timezone) - 1;
    return dueAt ?? createdAt + UNDATED_OPEN_DAY_COUNT * DAY_MS;
}

/** `schoolClass` is null if it was deleted. */
export function listAssignableStudentIds(schoolClass) {
    return schoolClass?.studentIds ?? [];
}

function isTargeted(task, studentId) {
    return task.studentIds?.includes(studentId) ?? true;
}

/** The rules cannot tie `studentIds` to the class, so any id that is not on the roster is ignored. */
export function listTargetStudentIds(task, schoolClass) {
    return listAssignableStudentIds(schoolClass).filter((id) => isTargeted(task, id));
}

/** What an assignment copies from its task, since a student cannot read tasks. */
export function getAssignmentContent(task) {
    return {
        title: task.title,
        description: task.description,
        type: task.type,
        points: task.points,
        dueAt: task.dueAt,
        passage: passageSchema.safeParse(task.passage).data ?? null,
        seriesId: task.seriesId ?? null,
        weekdays: task.weekdays ?? null,
        expiresAt: task.seriesId ? task.dueAt + CATCH_UP_DAY_COUNT * DAY_MS : null,
        pathId: task.pathId ?? null,
        pathTitle: task.pathTitle ?? null,
        stepOrder: task.stepOrder ?? null,
        isPathStep: task.isPathStep ?? false,
    };
}

export function buildAssignment({ task, studentId, today, now }) {
    return {
        id: getAssignmentId(task.id, studentId),
        taskId: task.id,
        classId: task.classId,
        studentId,
        ...getAssignmentContent(task),
        day: today,
        status: 'assigned',
        note: null,
        feedback: null,
        returnCount: 0,
        createdAt: now,
        updatedAt: now,
    };
}

function canReceiveTask({ task, schoolClass, studentId, today, timezone }) {
    if (task.seriesId && task.day !== today) return false;
    if (task.studentIds) return true;
    const { joinedAt } = schoolClass.roster[studentId].periods.find((period) => period.leftAt === null);
    return joinedAt <= Math.max(task.createdAt, getClosesAt(task, timezone));
}

/** The assignment brought in line with its task and class, or null if it is withdrawn. `task` is null if it was deleted. */
export function reconcileAssignment(assignment, { task, schoolClass, now }) {
    if (!isOpen(assignment)) return assignment;
    if (!task) return null;
    const { studentId, dueAt } = assignment;
    if (listAssignableStudentIds(schoolClass).includes(studentId))
        return isTargeted(task, studentId) ? { ...assignment, ...getAssignmentContent(task) } : null;
    // Work that was already late when its student left the class stays in the reports.
    return dueAt !== null && dueAt < now ? { ...assignment, status: 'missed' } : null;
}

/**
 * The { before, after } pair of every assignment that the task has or should have. `before` is null for a
 * new assignment and `after` is null for a withdrawn one. `task` is null if it was deleted.
 */
export function planAssignments({ task, schoolClass, assignments, today, timezone, now }) {
    const targetIds = task ? listTargetStudentIds(task, schoolClass) : [];
    const assignedIds = new Set(assignments.map((assignment) => assignment.studentId));
    const newAssignments = targetIds
        .filter((studentId) => !assignedIds.has(studentId))
        .filter((studentId) => canReceiveTask({ task, schoolClass, studentId, today, timezone }))
        .map((studentId) => buildAssignment({ task, studentId, today, now }));
    return [
        ...assignments.map((before) => ({
            before,
            after: reconcileAssignment(before, { task, schoolClass, now }),
        })),
        ...newAssignments.map((after) => ({ before: null, after })),
    ];
}
