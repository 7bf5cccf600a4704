import { FieldValue } from 'firebase-admin/firestore';
import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { requireClassAccess } from '../core/guards.js';
import { groupBy, listUnique } from '../domain/arrays.js';
import { getEnrolmentId } from '../domain/paths/enrolments.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { isOpen } from '../domain/tasks/assignments.js';
import { applyApproval, applyReturn, applyRevocation } from '../domain/tasks/reviews.js';
import {
    approveAssignmentSchema,
    returnAssignmentSchema,
    revokeApprovalSchema,
} from '../domain/tasks/schemas.js';
import { getAssignmentContent, reconcileAssignment } from '../domain/tasks/tasks.js';
import { syncEnrolment } from '../paths/syncEnrolment.js';
import { loadClock } from './loadClock.js';
import { createTaskNotifier } from './notices.js';
import { saveAssignments } from './saveAssignments.js';

async function loadAssignments(transaction, assignmentIds, membership) {
    const assignments = await transaction.getMany('assignments', listUnique(assignmentIds));
    assignments.filter(Boolean).forEach(({ classId }) => requireClassAccess(membership, classId));
    if (assignments.includes(null)) {
        throw createPreconditionError(
            `Some of assignmentIds [${assignmentIds}] do not exist`,
            'tasks.errors.withdrawn',
        );
    }
    return assignments;
}

/**
 * Changes to a task or its class skip work that is handed in, so an assignment receives them when it reopens.
 * Returned work always stays open, because its teacher has asked for it again.
 */
async function refreshReopened(transaction, { before, after }, now) {
    if (!isOpen(after) || after.isPathStep) return { before, after };
    const task = await transaction.get('tasks', after.taskId);
    if (after.status === 'returned')
        return { before, after: task ? { ...after, ...getAssignmentContent(task) } : after };

    const schoolClass = await transaction.get('classes', after.classId);
    const reconciled = reconcileAssignment(after, { task, schoolClass, now });
    if (task && !reconciled)
        transaction.update('tasks', task.id, { assignedCount: FieldValue.increment(-1) });
    return { before, after: reconciled };
}

/** Resolves to the assignment changes of the steps that the reviews release or withdraw. */
async function syncReviewedEnrolments(transaction, assignments, clock) {
    const assignmentsByEnrolment = groupBy(
        assignments.filter((assignment) => assignment.isPathStep),
        ({ pathId, studentId }) => getEnrolmentId(pathId, studentId),
    );
    const enrolments = await transaction.getMany('pathEnrolments', [...assignmentsByEnrolment.keys()]);
    const changes = [];
    for (const enrolment of enrolments.filter(Boolean)) {
        const reviewedAssignments = assignmentsByEnrolment.get(enrolment.id);
        changes.push(...(await syncEnrolment(transaction, { enrolment, reviewedAssignments, clock })));
    }
    return changes;
}

function defineReviewCallable({ schema, applyReview, notifyStudent }) {
    return defineCallable({ schema, roles: STAFF_ROLES }, async ({ input, membership, store, now }) => {
        const clock = await loadClock(store, now);
        const review = { ...clock, userId: membership.userId, feedback: input.feedback };
        await store.runTransaction(async (transaction) => {
            const assignments = await loadAssignments(transaction, input.assignmentIds, membership);
            const changes = await Promise.all(
                assignments
                    .map((before) => ({ before, after: applyReview(before, review) }))
                    .filter(({ before, after }) => before !== after)
                    .map((change) => refreshReopened(transaction, change, now)),
            );
            const reviewedAssignments = changes.map(({ before, after }) => after ?? before);
            const notifier = createTaskNotifier(transaction, now);
            await Promise.all(reviewedAssignments.map((assignment) => notifyStudent(notifier, assignment)));
            const stepChanges = await syncReviewedEnrolments(transaction, reviewedAssignments, clock);
            saveAssignments(transaction, [...changes, ...stepChanges]);
        });
    });
}

export const approveAssignment = defineReviewCallable({
    schema: approveAssignmentSchema,
    applyReview: applyApproval,
    notifyStudent: (notifier, assignment) => notifier.announceApproval(assignment),
});

export const returnAssignment = defineReviewCallable({
    schema: returnAssignmentSchema,
    applyReview(assignment, review) {
        const isRetry = assignment.status === 'returned' && assignment.feedback === review.feedback;
        if (assignment.status !== 'submitted' && !isRetry) {
            throw createPreconditionError(
                `Assignment "${assignment.id}" has status "${assignment.status}", not "submitted"`,
                'tasks.errors.alreadyReviewed',
            );
        }
        return applyReturn(assignment, review);
    },
    notifyStudent: (notifier, assignment) => notifier.announceReturn(assignment),
});

export const revokeApproval = defineReviewCallable({
    schema: revokeApprovalSchema,
    applyReview: applyRevocation,
    notifyStudent: (notifier, assignment) => notifier.cancelApprovalNotice(assignment),
});
