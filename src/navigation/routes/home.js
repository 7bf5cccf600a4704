import { ROLES } from '@rehal/functions/domain/people/access';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import DashboardScreen from '../../screens/admin/DashboardScreen';
import ProfileScreen from '../../screens/common/ProfileScreen';
import ProgressScreen from '../../screens/student/ProgressScreen';
import TodayScreen from '../../screens/student/TodayScreen';

export default [
    {
        name: 'Today',
        path: 'today',
        component: TodayScreen,
        views: ['student'],
        icon: Sun,
        labelKey: 'today.title',
    },
    {
        name: 'Progress',
        path: 'progress',
        component: ProgressScreen,
        views: ['student'],
        icon: Trophy,
        labelKey: 'progress.title',
    },
    {
        name: 'Dashboard',
        path: 'dashboard',
        component: DashboardScreen,
        views: ['admin'],
        icon: LayoutDashboard,
        labelKey: 'dashboard.title',
    },
    {
        name: 'Profile',
        path: 'profile',
        component: ProfileScreen,
        views: ROLES,
        icon: User,
        labelKey: 'profile.title',
    },
];
