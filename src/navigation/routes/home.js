import { ROLES } from '@rehal/functions/domain/people/access';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';
import PrivacyScreen from '../../screens/common/PrivacyScreen';
import ProfileScreen from '../../screens/common/ProfileScreen';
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
        name: 'Profile',
        path: 'profile',
        component: ProfileScreen,
        views: ROLES,
        icon: User,
        labelKey: 'profile.title',
    },
    { name: 'Privacy', path: 'privacy', component: PrivacyScreen, views: ROLES },
];
