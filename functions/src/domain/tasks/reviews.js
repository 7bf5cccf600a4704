// Each review returns the assignment's next version, or the same object if the review is already applied.

/** A resubmission overwrites `updatedAt`, so the first review keeps the time of the first submission. */
export function getFirstSubmittedAt(assignment) {
    return assignment.firstSubmittedAt ?? (assignment.status === 'submitted' ? assignment.updatedAt : null);
}

function buildReviewFields(assignment, { userId, now }) {
    return { firstSubmittedAt: getFirstSubmittedAt(assignment), reviewedBy: userId, updatedAt: now };
}

/** Any status can be approved, because work may be handed in on paper. */
export function applyApproval(assignment, review) {
    if (assignment.status === 'approved') return assignment;
    const { status, feedback, updatedAt } = assignment;
    return {
        ...assignment,
        ...buildReviewFields(assignment, review),
        status: 'approved',
        feedback: review.feedback || null,
        approvedDay: review.today,
        beforeApproval: { status, feedback, updatedAt },
    };
}

export function applyReturn(assignment, review) {
    if (assignment.status !== 'submitted') return assignment;
    return {
        ...assignment,
        ...buildReviewFields(assignment, review),
        status: 'returned',
        feedback: review.feedback,
        returnCount: assignment.returnCount + 1,
    };
}

export function applyRevocation(assignment) {
    if (assignment.status !== 'approved') return assignment;
    const { beforeApproval, approvedDay, ...otherFields } = assignment;
    return { ...otherFields, ...beforeApproval };
}
