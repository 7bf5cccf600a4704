import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

export default [
    {
        name: 'Dashboard',
        path: 'dashboard',
        getComponent: () => require('../../screens/admin/DashboardScreen').default,
        views: ['admin'],
        icon: LayoutDashboard,
        labelKey: 'dashboard.title',
    },
    {
        name: 'Reports',
        path: 'reports',
        getComponent: () => require('../../screens/teacher/ReportsScreen').default,
        views: STAFF_ROLES,
        icon: ChartColumn,
        labelKey: 'reports.title',
    },
    {
        name: 'Student',
        path: 'reports/students/:studentId',
        getComponent: () => require('../../screens/teacher/StudentScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'ParentReports',
        path: 'reports/parents',
        getComponent: () => require('../../screens/teacher/ParentReportsScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'RecordsExport',
        path: 'reports/export',
        getComponent: () => require('../../screens/admin/RecordsExportScreen').default,
        views: ['admin'],
    },
];
