import { deriveId } from '../core/ids.js';
import { buildStepTask, toStepOutline } from '../domain/paths/enrolments.js';
import { getAssignmentId } from '../domain/tasks/assignments.js';
import { buildAssignment, GENERATED_ID_PREFIX } from '../domain/tasks/tasks.js';
import { createTaskNotifier } from '../tasks/notices.js';

/** Writes the step's task. Resolves to its entry for `releasedSteps`, and the change for saveAssignments. */
export async function releaseStep(transaction, { path, step, stepOrder, enrolment, schoolClass, clock }) {
    const id = GENERATED_ID_PREFIX + deriveId(enrolment.id, step.id);
    const task = buildStepTask({ id, path, step, stepOrder, enrolment, ...clock });
    transaction.set('tasks', id, task);
    await createTaskNotifier(transaction, clock.now).announceTask(task, schoolClass, task.studentIds);
    return {
        releasedStep: { ...toStepOutline(step), taskId: id, isApproved: false },
        change: { before: null, after: buildAssignment({ task, studentId: enrolment.studentId, ...clock }) },
    };
}

/** Deletes the task of each of `steps` whose assignment passes `canWithdraw`. Resolves to the changes for saveAssignments. */
export async function withdrawSteps(transaction, { steps, studentId, canWithdraw, now }) {
    const assignmentIds = steps.map((step) => getAssignmentId(step.taskId, studentId));
    const assignments = await transaction.getMany('assignments', assignmentIds);
    const withdrawnAssignments = assignments.filter((assignment) => assignment && canWithdraw(assignment));
    for (const assignment of withdrawnAssignments) {
        transaction.delete('tasks', assignment.taskId);
        await createTaskNotifier(transaction, now).cancelStudentNotice(assignment);
    }
    return withdrawnAssignments.map((before) => ({ before, after: null }));
}
