/** Never handed in. Only these can be overdue. */
export const UNSUBMITTED_STATUSES = ['assigned', 'started'];
/** Waiting for the student. */
export const OPEN_STATUSES = [...UNSUBMITTED_STATUSES, 'returned'];
/** Waiting for the student or for a review. The other statuses are 'approved' and 'missed'. */
export const ACTIVE_STATUSES = [...OPEN_STATUSES, 'submitted'];

const STATUSES_BY_PRECEDENCE = ['missed', 'assigned', 'started', 'returned', 'submitted', 'approved'];

export function getAssignmentId(taskId, studentId) {
    return `${taskId}_${studentId}`;
}

export function isOpen(assignment) {
    return OPEN_STATUSES.includes(assignment.status);
}

export function isUnsubmitted(assignment) {
    return UNSUBMITTED_STATUSES.includes(assignment.status);
}

export function isOverdue(assignment, now) {
    return isUnsubmitted(assignment) && assignment.dueAt !== null && now > assignment.dueAt;
}

/**
 * Whether a student's queued `update` ({ status, returnCount }) still applies. `returnCount` is the value
 * that the student saw, so a submission replayed after a return does not apply.
 */
export function canApplyStudentUpdate(assignment, update) {
    const isAllowed = update.status === 'started' ? assignment.status === 'assigned' : isOpen(assignment);
    return isAllowed && assignment.returnCount === update.returnCount;
}

/** When both records of a merged student have the same work, the higher value is kept. Null is lowest. */
export function getMergePrecedence(assignment) {
    return STATUSES_BY_PRECEDENCE.indexOf(assignment?.status);
}
