import { TASK, TASK_RECORDS } from '../support/taskRecords';

export default [
    { route: 'Tasks', userId: 'teacher', path: 'tasks', expectedText: '1 approved · 1 submitted · 1 to do' },
    { route: 'Tasks', userId: 'admin', path: 'tasks', expectedText: '1 waiting for review' },
    { route: 'Task', userId: 'teacher', path: `tasks/${TASK.id}`, expectedText: '1 of 3 approved' },
    { route: 'TaskEditor', userId: 'teacher', path: `edit-task/${TASK.id}`, expectedText: 'Save changes' },
    { route: 'TaskReview', userId: 'teacher', path: 'task-review', expectedText: 'Bilal Osman' },
    { route: 'MyTasks', userId: 'student', path: 'my-tasks', expectedText: 'My tasks' },
    { route: 'TaskDetail', userId: 'student', path: `my-tasks/${TASK.id}`, expectedText: TASK.description },
].map((row) => ({ ...row, records: TASK_RECORDS }));
