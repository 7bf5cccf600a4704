export default [
    {
        name: 'Timetable',
        path: 'prayer-times',
        getComponent: () => require('../../screens/admin/TimetableScreen').default,
        views: ['admin'],
    },
    {
        name: 'TimetableImport',
        path: 'import-prayer-times',
        getComponent: () => require('../../screens/admin/TimetableImportScreen').default,
        views: ['admin'],
    },
];
