import { ACTIVE_STATUSES } from '@rehal/functions/domain/tasks/assignments';
import { assignmentsByStudentAndStatuses } from '@rehal/functions/domain/tasks/queries';

export const ACTIVE_ASSIGNMENTS_MAX_COUNT = 50;

/** The student's newest assignments that are assigned, started, returned or submitted. */
export function getOpenAssignmentsSource({ institutionId, studentId }) {
    return {
        institutionId,
        definition: assignmentsByStudentAndStatuses,
        parameters: { studentId, statuses: ACTIVE_STATUSES, limit: ACTIVE_ASSIGNMENTS_MAX_COUNT },
    };
}
