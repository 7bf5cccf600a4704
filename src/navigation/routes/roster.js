import RosterImportScreen from '../../screens/admin/RosterImportScreen';

export default [
    { name: 'RosterImport', path: 'import-pupils', component: RosterImportScreen, views: ['admin'] },
];
