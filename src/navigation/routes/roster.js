export default [
    {
        name: 'RosterImport',
        path: 'import-pupils',
        getComponent: () => require('../../screens/admin/RosterImportScreen').default,
        views: ['admin'],
    },
];
