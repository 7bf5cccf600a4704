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

export async function loadStepAssignments(transaction, steps, studentId) {
    const assignmentIds = steps.map((step) => getAssignmentId(step.taskId, studentId));
    return (await transaction.getMany('assignments', assignmentIds)).filter(Boolean);
}

/** Deletes the task of each step assignment. Resolves to the changes for saveAssignments. */
export async function withdrawSteps(transaction, assignments, now) {
    for (const assignment of assignments) {
        transaction.delete('tasks', assignment.taskId);
        await createTaskNotifier(transaction, now).cancelStudentNotice(assignment);
    }
    return assignments.map((before) => ({ before, after: null }));
}
