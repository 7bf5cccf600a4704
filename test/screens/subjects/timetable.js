export default [
    { route: 'Timetable', userId: 'admin', path: 'prayer-times', expectedText: 'No times for January 2027' },
    { route: 'TimetableImport', userId: 'admin', path: 'import-prayer-times', expectedText: 'Choose a file' },
];
