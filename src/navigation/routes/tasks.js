import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import ListChecks from 'lucide-react-native/icons/list-checks';

export default [
    {
        name: 'Tasks',
        path: 'tasks',
        getComponent: () => require('../../screens/teacher/TasksScreen').default,
        views: STAFF_ROLES,
        icon: ListChecks,
        labelKey: 'tasks.title',
    },
    {
        name: 'Task',
        path: 'tasks/:taskId',
        getComponent: () => require('../../screens/teacher/TaskScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'TaskEditor',
        path: 'edit-task/:taskId?',
        getComponent: () => require('../../screens/teacher/TaskEditorScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'TaskReview',
        path: 'task-review',
        getComponent: () => require('../../screens/teacher/TaskReviewScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'MyTasks',
        path: 'my-tasks',
        getComponent: () => require('../../screens/student/MyTasksScreen').default,
        views: ['student'],
    },
    {
        name: 'TaskDetail',
        path: 'my-tasks/:taskId',
        getComponent: () => require('../../screens/student/TaskDetailScreen').default,
        views: ['student'],
    },
];
