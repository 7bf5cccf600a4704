import { CLOSED_SESSION, OPEN_SESSION, SCANNED_RECORD, SESSION_PATH } from '../support/attendanceRecords';
import { CLASS_ID } from '../support/records';

const openRecords = { sessions: [OPEN_SESSION], attendance: [SCANNED_RECORD] };
const closedRecords = { sessions: [CLOSED_SESSION], attendance: [SCANNED_RECORD] };

export default [
    {
        route: 'Classes',
        userId: 'teacher',
        path: 'classes',
        records: openRecords,
        expectedText: 'Resume session',
    },
    { route: 'Class', userId: 'admin', path: `classes/${CLASS_ID}`, expectedText: 'Yusuf Ali' },
    {
        route: 'Registers',
        userId: 'teacher',
        path: `classes/${CLASS_ID}/registers`,
        records: closedRecords,
        expectedText: 'Started 17:00',
    },
    {
        route: 'Session',
        userId: 'teacher',
        path: SESSION_PATH,
        records: openRecords,
        expectedText: 'Scanned 17:02',
    },
    {
        route: 'SessionReport',
        userId: 'teacher',
        path: `${SESSION_PATH}/report`,
        records: closedRecords,
        expectedText: '1 of 3 attended',
    },
    {
        route: 'Cards',
        userId: 'admin',
        path: `classes/${CLASS_ID}/cards`,
        expectedText: 'Issue and print 3 cards',
    },
    {
        route: 'MyQr',
        userId: 'student',
        path: 'my-qr',
        calls: { issueQrToken: () => ({ nonce: 'abc' }) },
        expectedText: 'Show this to your teacher',
    },
    {
        route: 'MyAttendance',
        userId: 'student',
        path: 'my-attendance',
        records: closedRecords,
        expectedText: 'Scanned 17:02',
    },
];
