import { serverTimestamp } from 'firebase/firestore';
import { EXCUSE_REASON_MAX_LENGTH } from '../../../functions/src/domain/attendance/schemas.js';
import { LATE_AFTER_MAX_MIN } from '../../../functions/src/domain/people/schemas.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { CLASS_STAFF, STUDENT_READERS } from '../../support/actors.js';

const CLASS_FILTERS = [['classId', '==', 'class-a']];

const attendanceRow = {
    collection: 'attendance',
    id: 'session-a_student-a',
    buildData: () => ({
        sessionId: 'session-a',
        classId: 'class-a',
        studentId: 'student-a',
        status: 'absent',
    }),
    changes: { status: 'present' },
};

const secretRow = {
    id: 'secret',
    buildData: () => ({ institutionId: 'school', studentId: 'student-a' }),
    filters: [['institutionId', '==', 'school']],
    allowed: {},
};

export default [
    {
        collection: 'sessions',
        id: 'session-a',
        owner: 'teacher',
        buildData: (userId) => ({
            classId: 'class-a',
            startedBy: userId,
            startedAt: serverTimestamp(),
            lateAfterMin: LATE_AFTER_MAX_MIN,
            state: 'open',
        }),
        filters: CLASS_FILTERS,
        changes: { state: 'closed' },
        allowed: { get: CLASS_STAFF, list: CLASS_STAFF, listAll: ['admin'], create: CLASS_STAFF },
        invalidCreates: {
            'another startedBy': { startedBy: 'admin' },
            'another teacher’s classId': { classId: 'class-b' },
            'a future startedAt': { startedAt: new Date(Date.now() + DAY_MS) },
            'a startedAt that is text': { startedAt: '2027-01-07' },
            'a negative lateAfterMin': { lateAfterMin: -1 },
            'an oversized lateAfterMin': { lateAfterMin: LATE_AFTER_MAX_MIN + 1 },
            'no lateAfterMin': { lateAfterMin: undefined },
            'the state closed': { state: 'closed' },
            'the server’s initialStudentIds': { initialStudentIds: ['student-d'] },
        },
    },
    {
        collection: 'marks',
        id: 'mark-a',
        owner: 'teacher',
        buildData: (userId) => ({
            sessionId: 'session-a',
            classId: 'class-a',
            studentId: 'student-a',
            status: 'excused',
            reason: 'x'.repeat(EXCUSE_REASON_MAX_LENGTH),
            markedBy: userId,
            markedAt: serverTimestamp(),
        }),
        filters: CLASS_FILTERS,
        changes: { status: 'present' },
        allowed: { get: CLASS_STAFF, list: CLASS_STAFF, listAll: ['admin'], create: CLASS_STAFF },
        invalidCreates: {
            'another markedBy': { markedBy: 'admin' },
            'another teacher’s classId': { classId: 'class-b' },
            'the client’s markedAt': { markedAt: new Date(0) },
            'an unknown status': { status: 'asleep' },
            'a studentId that is a path': { studentId: 'a/b' },
            'no sessionId': { sessionId: undefined },
            'an oversized reason': { reason: 'x'.repeat(EXCUSE_REASON_MAX_LENGTH + 1) },
            'an isBulk that is text': { isBulk: 'yes' },
        },
    },
    {
        ...attendanceRow,
        filters: CLASS_FILTERS,
        allowed: { get: STUDENT_READERS, list: CLASS_STAFF, listAll: ['admin'] },
    },
    {
        ...attendanceRow,
        filters: [['studentId', '==', 'student-a']],
        allowed: { get: STUDENT_READERS, list: ['holder', 'admin'], listAll: ['admin'] },
    },
    { ...secretRow, collection: '/qrTokens' },
    { ...secretRow, collection: '/cards' },
];
