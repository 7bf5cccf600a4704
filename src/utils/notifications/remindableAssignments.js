import { canApplyStudentUpdate, isOpen } from '@rehal/functions/domain/tasks/assignments';

/** The open, dated assignments that no outbox item submits, with only the fields that reminders need. */
export function listRemindableAssignments(assignments, outboxItems) {
    const isSubmitted = (assignment) =>
        outboxItems.some(
            ({ payload }) =>
                payload.assignmentId === assignment.id &&
                payload.status === 'submitted' &&
                canApplyStudentUpdate(assignment, payload),
        );
    return assignments
        .filter((assignment) => assignment.dueAt && isOpen(assignment) && !isSubmitted(assignment))
        .map(({ description, note, feedback, ...assignment }) => assignment);
}
