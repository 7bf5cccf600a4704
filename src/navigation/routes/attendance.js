import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import School from 'lucide-react-native/icons/school';

export default [
    {
        name: 'Classes',
        path: 'classes',
        getComponent: () => require('../../screens/teacher/ClassesScreen').default,
        views: STAFF_ROLES,
        icon: School,
        labelKey: 'attendance.classes.title',
    },
    {
        name: 'Class',
        path: 'classes/:classId',
        getComponent: () => require('../../screens/teacher/ClassScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'Registers',
        path: 'classes/:classId/registers',
        getComponent: () => require('../../screens/teacher/RegistersScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'Session',
        path: 'classes/:classId/sessions/:sessionId',
        getComponent: () => require('../../screens/teacher/SessionScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'SessionReport',
        path: 'classes/:classId/sessions/:sessionId/report',
        getComponent: () => require('../../screens/teacher/SessionReportScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'Cards',
        path: 'classes/:classId/cards',
        getComponent: () => require('../../screens/admin/CardsScreen').default,
        views: ['admin'],
    },
    {
        name: 'MyQr',
        path: 'my-qr',
        getComponent: () => require('../../screens/student/MyQrScreen').default,
        views: ['student'],
    },
    {
        name: 'MyAttendance',
        path: 'my-attendance',
        getComponent: () => require('../../screens/student/MyAttendanceScreen').default,
        views: ['student'],
    },
];
