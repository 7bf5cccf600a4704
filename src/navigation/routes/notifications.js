import { ROLES } from '@rehal/functions/domain/people/access';

export default [
    {
        name: 'Notices',
        path: 'notifications',
        getComponent: () => require('../../screens/student/NoticesScreen').default,
        views: ['student'],
    },
    {
        name: 'NotificationSettings',
        path: 'notification-settings',
        getComponent: () => require('../../screens/common/NotificationSettingsScreen').default,
        views: ROLES,
    },
];
