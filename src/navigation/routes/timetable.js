import TimetableImportScreen from '../../screens/admin/TimetableImportScreen';
import TimetableScreen from '../../screens/admin/TimetableScreen';

export default [
    { name: 'Timetable', path: 'prayer-times', component: TimetableScreen, views: ['admin'] },
    {
        name: 'TimetableImport',
        path: 'import-prayer-times',
        component: TimetableImportScreen,
        views: ['admin'],
    },
];
