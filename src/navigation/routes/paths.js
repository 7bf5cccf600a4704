import { STAFF_ROLES } from '@rehal/functions/domain/people/access';

export default [
    {
        name: 'Path',
        path: 'paths/:pathId',
        getComponent: () => require('../../screens/teacher/PathScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'PathEnrolment',
        path: 'paths/:pathId/:studentId',
        getComponent: () => require('../../screens/teacher/PathEnrolmentScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'PathEditor',
        path: 'edit-path/:pathId?',
        getComponent: () => require('../../screens/teacher/PathEditorScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'MyPath',
        path: 'my-paths/:pathId',
        getComponent: () => require('../../screens/student/MyPathScreen').default,
        views: ['student'],
    },
];
