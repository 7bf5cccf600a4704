import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import MyPathScreen from '../../screens/student/MyPathScreen';
import PathEditorScreen from '../../screens/teacher/PathEditorScreen';
import PathEnrolmentScreen from '../../screens/teacher/PathEnrolmentScreen';
import PathScreen from '../../screens/teacher/PathScreen';

export default [
    { name: 'Path', path: 'paths/:pathId', component: PathScreen, views: STAFF_ROLES },
    {
        name: 'PathEnrolment',
        path: 'paths/:pathId/:studentId',
        component: PathEnrolmentScreen,
        views: STAFF_ROLES,
    },
    { name: 'PathEditor', path: 'edit-path/:pathId?', component: PathEditorScreen, views: STAFF_ROLES },
    { name: 'MyPath', path: 'my-paths/:pathId', component: MyPathScreen, views: ['student'] },
];
