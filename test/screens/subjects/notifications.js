export default [
    { route: 'Notices', userId: 'student', path: 'notifications', expectedText: 'No notifications yet' },
    {
        route: 'NotificationSettings',
        userId: 'student',
        path: 'notification-settings',
        expectedText: '24 hours before',
    },
];
