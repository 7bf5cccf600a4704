import { getFirstSubmittedAt } from '@rehal/functions/domain/tasks/reviews';
import { getDay } from '@rehal/functions/domain/time';

/** Null if it is unknown: the task is undated, not handed in, or on paper and approved after its due day. */
export function isOnTime(assignment, timezone) {
    if (assignment.dueAt === null) return null;
    const submittedAt = getFirstSubmittedAt(assignment);
    if (submittedAt !== null) return submittedAt <= assignment.dueAt;
    const isApprovedByDueDay =
        assignment.status === 'approved' && assignment.approvedDay <= getDay(assignment.dueAt, timezone);
    return isApprovedByDueDay ? true : null;
}

/** Null if no assignment's timing is known. */
export function getOnTimeShare(assignments, timezone) {
    const outcomes = assignments.map((assignment) => isOnTime(assignment, timezone));
    const knownOutcomes = outcomes.filter((outcome) => outcome !== null);
    return knownOutcomes.length > 0 ? knownOutcomes.filter(Boolean).length / knownOutcomes.length : null;
}

export function countStatuses(assignments) {
    const counts = {
        total: assignments.length,
        assigned: 0,
        started: 0,
        submitted: 0,
        returned: 0,
        approved: 0,
        missed: 0,
    };
    for (const { status } of assignments) counts[status] += 1;
    return counts;
}

/** The approved share, which is null without assignments, and the segments of its ProgressBar. */
export function getCompletion({ total, approved, submitted }) {
    const getShare = (count) => (total > 0 ? count / total : null);
    return {
        share: getShare(approved),
        segments: [
            { fraction: getShare(approved), tone: 'green' },
            { fraction: getShare(submitted), tone: 'amber' },
        ],
    };
}
