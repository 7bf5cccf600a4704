import { getAssignmentId } from '../../../../functions/src/domain/tasks/assignments.js';
import { CLASS_STAFF } from '../../../support/actors.js';
import { createTask, submitTask } from '../../../support/tasks.js';

const reviewRow = {
    allowed: CLASS_STAFF,
    async buildInput(classroom) {
        const task = await createTask(classroom);
        await submitTask(classroom, task.id, ['student-a']);
        return { assignmentIds: [getAssignmentId(task.id, 'student-a')], feedback: 'Write more neatly' };
    },
};

export default {
    approveAssignment: reviewRow,
    returnAssignment: reviewRow,
    revokeApproval: reviewRow,
    takeOverTasks: { allowed: CLASS_STAFF, buildInput: ({ classId }) => ({ classId, authorId: 'removed' }) },
};
