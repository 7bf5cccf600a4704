import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import School from 'lucide-react-native/icons/school';
import CardsScreen from '../../screens/admin/CardsScreen';
import MyAttendanceScreen from '../../screens/student/MyAttendanceScreen';
import MyQrScreen from '../../screens/student/MyQrScreen';
import ClassesScreen from '../../screens/teacher/ClassesScreen';
import ClassScreen from '../../screens/teacher/ClassScreen';
import RegistersScreen from '../../screens/teacher/RegistersScreen';
import SessionReportScreen from '../../screens/teacher/SessionReportScreen';
import SessionScreen from '../../screens/teacher/SessionScreen';

export default [
    {
        name: 'Classes',
        path: 'classes',
        component: ClassesScreen,
        views: STAFF_ROLES,
        icon: School,
        labelKey: 'attendance.classes.title',
    },
    { name: 'Class', path: 'classes/:classId', component: ClassScreen, views: STAFF_ROLES },
    { name: 'Registers', path: 'classes/:classId/registers', component: RegistersScreen, views: STAFF_ROLES },
    {
        name: 'Session',
        path: 'classes/:classId/sessions/:sessionId',
        component: SessionScreen,
        views: STAFF_ROLES,
    },
    {
        name: 'SessionReport',
        path: 'classes/:classId/sessions/:sessionId/report',
        component: SessionReportScreen,
        views: STAFF_ROLES,
    },
    { name: 'Cards', path: 'classes/:classId/cards', component: CardsScreen, views: ['admin'] },
    { name: 'MyQr', path: 'my-qr', component: MyQrScreen, views: ['student'] },
    { name: 'MyAttendance', path: 'my-attendance', component: MyAttendanceScreen, views: ['student'] },
];
