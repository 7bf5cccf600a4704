import { ROLES } from '@rehal/functions/domain/people/access';
import NotificationSettingsScreen from '../../screens/common/NotificationSettingsScreen';
import NoticesScreen from '../../screens/student/NoticesScreen';

export default [
    { name: 'Notices', path: 'notifications', component: NoticesScreen, views: ['student'] },
    {
        name: 'NotificationSettings',
        path: 'notification-settings',
        component: NotificationSettingsScreen,
        views: ROLES,
    },
];
