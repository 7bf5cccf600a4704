import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import DashboardScreen from '../../screens/admin/DashboardScreen';
import RecordsExportScreen from '../../screens/admin/RecordsExportScreen';
import ParentReportsScreen from '../../screens/teacher/ParentReportsScreen';
import ReportsScreen from '../../screens/teacher/ReportsScreen';
import StudentScreen from '../../screens/teacher/StudentScreen';

export default [
    {
        name: 'Dashboard',
        path: 'dashboard',
        component: DashboardScreen,
        views: ['admin'],
        icon: LayoutDashboard,
        labelKey: 'dashboard.title',
    },
    {
        name: 'Reports',
        path: 'reports',
        component: ReportsScreen,
        views: STAFF_ROLES,
        icon: ChartColumn,
        labelKey: 'reports.title',
    },
    { name: 'Student', path: 'reports/students/:studentId', component: StudentScreen, views: STAFF_ROLES },
    { name: 'ParentReports', path: 'reports/parents', component: ParentReportsScreen, views: STAFF_ROLES },
    { name: 'RecordsExport', path: 'reports/export', component: RecordsExportScreen, views: ['admin'] },
];
