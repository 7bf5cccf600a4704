import { toStepOutline } from '@rehal/functions/domain/paths/enrolments';
import { buildAssignment } from '@rehal/functions/domain/tasks/tasks';
import { DAY_MS, HOUR_MS } from '@rehal/functions/domain/time';
import { CLASS_ID, NOW, STUDENT_ID, TODAY } from './records';

export const TASK = {
    id: 'task-a',
    classId: CLASS_ID,
    title: 'Pillars of salah',
    description: 'List them in order.',
    type: 'written',
    points: 20,
    dueAt: NOW + DAY_MS,
    closesAt: NOW + DAY_MS,
    seriesId: null,
    assignedCount: 3,
    createdBy: 'teacher',
    createdAt: NOW - HOUR_MS,
};

export function buildAssignmentRecord({ taskId = TASK.id, studentId = STUDENT_ID, ...fields } = {}) {
    const task = { ...TASK, id: taskId };
    return { ...buildAssignment({ task, studentId, today: TODAY, now: TASK.createdAt }), ...fields };
}

/** Maryam has not started, Bilal has submitted, and Yusuf is approved. */
export const TASK_RECORDS = {
    tasks: [TASK],
    assignments: [
        buildAssignmentRecord(),
        buildAssignmentRecord({ studentId: 'bilal', status: 'submitted', note: 'I found fourteen' }),
        buildAssignmentRecord({ studentId: 'yusuf', status: 'approved', approvedDay: TODAY }),
    ],
};

const steps = ['Wudu', 'The positions', 'The words'].map((title, index) => ({
    id: `step-${index + 1}`,
    title,
    description: '',
    type: 'practice',
    points: 10,
    passage: null,
    daysAllowed: 0,
}));

export const PATH = { id: 'path-a', title: 'Learning to pray', steps, createdBy: 'teacher', createdAt: NOW };

/** Maryam is on the second step. */
export const PATH_RECORDS = {
    paths: [PATH],
    pathEnrolments: [
        {
            id: `${PATH.id}_${STUDENT_ID}`,
            pathId: PATH.id,
            pathTitle: PATH.title,
            classId: CLASS_ID,
            studentId: STUDENT_ID,
            status: 'active',
            currentStep: 2,
            releasedSteps: steps.slice(0, 2).map((step, index) => ({
                ...toStepOutline(step),
                taskId: `auto-${step.id}`,
                isApproved: index === 0,
            })),
            lockedSteps: [toStepOutline(steps[2])],
        },
    ],
};
