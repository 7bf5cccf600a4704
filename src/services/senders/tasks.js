import { canApplyStudentUpdate } from '@rehal/functions/domain/tasks/assignments';
import { createAppError } from '../../utils/describeError';
import { writeWithActionTime } from './writeWithActionTime';

function createRefusal(message, reason) {
    return Object.assign(createAppError(message, reason), { code: 'failed-precondition' });
}

/** A different `returnCount` means that the submission did arrive, and was reviewed. */
function isTooLate(assignment, { status, returnCount }) {
    return status === 'submitted' && assignment.status === 'missed' && assignment.returnCount === returnCount;
}

/** `payload` is { assignmentId, status, note, returnCount }. */
export function updateAssignment(context) {
    const { backend, institutionId, payload } = context;
    const target = { collection: 'assignments', id: payload.assignmentId };

    return writeWithActionTime(context, async (updatedAt) => {
        const assignment = await backend.fetch({ institutionId, ...target });
        if (!assignment)
            throw createRefusal(`Assignment "${target.id}" does not exist`, 'tasks.errors.withdrawn');
        if (isTooLate(assignment, payload))
            throw createRefusal(`Assignment "${target.id}" has status "missed"`, 'tasks.detail.missed');
        if (!canApplyStudentUpdate(assignment, payload)) return;
        const data = { status: payload.status, note: payload.note, updatedAt };
        await backend.commit(institutionId, [{ operation: 'update', ...target, data }]);
    });
}
