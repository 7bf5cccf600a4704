import { canApplyStudentUpdate } from '@rehal/functions/domain/tasks/assignments';
import { createAppError } from '../../utils/describeError';
import { writeWithActionTime } from './writeWithActionTime';

/** `payload` is { assignmentId, status, note, returnCount }. */
export function updateAssignment(context) {
    const { backend, institutionId, payload } = context;
    const target = { collection: 'assignments', id: payload.assignmentId };

    return writeWithActionTime(context, async (updatedAt) => {
        const assignment = await backend.fetch({ institutionId, ...target });
        if (!assignment) {
            const error = createAppError(
                `Assignment "${target.id}" does not exist`,
                'tasks.errors.withdrawn',
            );
            throw Object.assign(error, { code: 'failed-precondition' });
        }
        if (!canApplyStudentUpdate(assignment, payload)) return;
        const data = { status: payload.status, note: payload.note, updatedAt };
        await backend.commit(institutionId, [{ operation: 'update', ...target, data }]);
    });
}
