import { isOpen } from '@rehal/functions/domain/tasks/assignments';
import { applyAssignmentItems } from '../tasks/localAssignments';

/** The dated assignments that are still open after `outboxItems`, without their long texts. */
export function listRemindableAssignments(assignments, outboxItems) {
    const updateItems = outboxItems.filter((item) => item.type === 'updateAssignment');
    return applyAssignmentItems(assignments, updateItems)
        .filter((assignment) => assignment.dueAt && isOpen(assignment))
        .map(({ description, note, feedback, ...assignment }) => assignment);
}
