import { getAssignmentId } from '../../../../functions/src/domain/tasks/assignments.js';
import { getDay, getWeekday } from '../../../../functions/src/domain/time.js';
import { getCopyId } from '../../../../functions/src/tasks/syncSeries.js';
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
    deleteDailyCopy: {
        allowed: CLASS_STAFF,
        async buildInput(classroom) {
            const today = getDay(classroom.school.now, classroom.school.timezone);
            const repeat = { weekdays: [getWeekday(today)], untilDay: today, dueTime: '20:00' };
            const series = await createTask(classroom, { repeat });
            return { taskId: getCopyId(series.id, today) };
        },
    },
    takeOverTasks: { allowed: CLASS_STAFF, buildInput: ({ classId }) => ({ classId, authorId: 'removed' }) },
};
