import { canApplyStudentUpdate } from '@rehal/functions/domain/tasks/assignments';

function applyItem(assignment, { payload, queuedAt, isPending }) {
    if (payload.assignmentId !== assignment.id || !canApplyStudentUpdate(assignment, payload))
        return assignment;
    return { ...assignment, status: payload.status, note: payload.note, updatedAt: queuedAt, isPending };
}

/** The assignments as they will be once the `updateAssignment` outbox items have reached the server. */
export function applyAssignmentItems(assignments, outboxItems) {
    return assignments.map((assignment) => outboxItems.reduce(applyItem, assignment));
}
