import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MyTasksScreen from '../../screens/student/MyTasksScreen';
import TaskDetailScreen from '../../screens/student/TaskDetailScreen';
import TaskEditorScreen from '../../screens/teacher/TaskEditorScreen';
import TaskReviewScreen from '../../screens/teacher/TaskReviewScreen';
import TaskScreen from '../../screens/teacher/TaskScreen';
import TasksScreen from '../../screens/teacher/TasksScreen';

export default [
    {
        name: 'Tasks',
        path: 'tasks',
        component: TasksScreen,
        views: STAFF_ROLES,
        icon: ListChecks,
        labelKey: 'tasks.title',
    },
    { name: 'Task', path: 'tasks/:taskId', component: TaskScreen, views: STAFF_ROLES },
    { name: 'TaskEditor', path: 'edit-task/:taskId?', component: TaskEditorScreen, views: STAFF_ROLES },
    { name: 'TaskReview', path: 'task-review', component: TaskReviewScreen, views: STAFF_ROLES },
    { name: 'MyTasks', path: 'my-tasks', component: MyTasksScreen, views: ['student'] },
    { name: 'TaskDetail', path: 'my-tasks/:taskId', component: TaskDetailScreen, views: ['student'] },
];
