import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import DashboardScreen from '../../screens/admin/DashboardScreen';

export default [
    {
        name: 'Dashboard',
        path: 'dashboard',
        component: DashboardScreen,
        views: ['admin'],
        icon: LayoutDashboard,
        labelKey: 'dashboard.title',
    },
];
