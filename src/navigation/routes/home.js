import { ROLES } from '@rehal/functions/domain/people/access';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';

export default [
    {
        name: 'Today',
        path: 'today',
        getComponent: () => require('../../screens/student/TodayScreen').default,
        views: ['student'],
        icon: Sun,
        labelKey: 'today.title',
    },
    {
        name: 'Profile',
        path: 'profile',
        getComponent: () => require('../../screens/common/ProfileScreen').default,
        views: ROLES,
        icon: User,
        labelKey: 'profile.title',
    },
    {
        name: 'Privacy',
        path: 'privacy',
        getComponent: () => require('../../screens/common/PrivacyScreen').default,
        views: ROLES,
    },
];
