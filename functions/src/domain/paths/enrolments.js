// An enrolment lists the steps that it has released by their ids, so editing or reordering the path changes
// only `lockedSteps`. Its status is 'active', 'completed' or 'stopped'.
import { getMergePrecedence } from '../tasks/assignments.js';
import { addDays, getDayEnd, MINUTE_MS } from '../time.js';

export function getEnrolmentId(pathId, studentId) {
    return `${pathId}_${studentId}`;
}

export function buildEnrolment({ pathId, studentId, now }) {
    return { id: getEnrolmentId(pathId, studentId), pathId, studentId, releasedSteps: [], createdAt: now };
}

/** What a student may see of a step before it is released. */
export function toStepOutline({ id, title, type, points }) {
    return { id, title, type, points };
}

export function listUnreleasedSteps(path, releasedSteps) {
    return path.steps.filter((step) => !releasedSteps.some(({ id }) => id === step.id));
}

/** A student who completed the path can be enrolled again for steps that were added since. */
export function canEnrol({ status, releasedSteps }, path) {
    if (status === 'completed') return listUnreleasedSteps(path, releasedSteps).length > 0;
    return status !== 'active';
}

export function buildStepTask({ id, path, step, stepOrder, enrolment, today, timezone, now }) {
    const { title, description, type, points, passage = null, daysAllowed } = step;
    return {
        id,
        classId: enrolment.classId,
        studentIds: [enrolment.studentId],
        title,
        description,
        type,
        points,
        passage,
        dueAt: daysAllowed ? getDayEnd(addDays(today, daysAllowed), timezone) - MINUTE_MS : null,
        pathId: path.id,
        pathTitle: path.title,
        stepOrder,
        isPathStep: true,
        createdBy: null,
        createdAt: now,
    };
}

/**
 * Keeps one entry for each step id in `steps`: the one whose assignment is furthest along, or else the first.
 * Approved steps come first in the result.
 */
export function mergeReleasedSteps(steps, assignments) {
    const getPrecedence = (step) =>
        getMergePrecedence(assignments.find(({ taskId }) => taskId === step.taskId));
    const orderedSteps = [...steps].sort((first, second) => getPrecedence(second) - getPrecedence(first));
    const isKept = (step) => step === orderedSteps.find(({ id }) => id === step.id);
    return {
        releasedSteps: orderedSteps.filter(isKept),
        duplicateSteps: orderedSteps.filter((step) => !isKept(step)),
    };
}
