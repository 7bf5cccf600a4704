import { STUDENT_ID } from '../support/records';
import { REPORT_RECORDS as records } from '../support/reportRecords';

export default [
    { route: 'Dashboard', userId: 'admin', path: 'dashboard', records, expectedText: 'here today' },
    { route: 'Reports', userId: 'teacher', path: 'reports', records, expectedText: '7 of 12 attended' },
    {
        route: 'Student',
        userId: 'teacher',
        path: `reports/students/${STUDENT_ID}`,
        records,
        expectedText: '4 of 4 attended',
    },
    {
        route: 'ParentReports',
        userId: 'teacher',
        path: 'reports/parents',
        records,
        expectedText: 'Everyone in Hifz 2',
    },
    { route: 'RecordsExport', userId: 'admin', path: 'reports/export', expectedText: 'Start export' },
];
