import { defineClassDaysQuery, defineQuery, defineStaffQuery } from '../queryDefinition.js';

// The rules cannot tie a mark's classId to its session, so every mark query filters by both.
const SESSION_FILTERS = [
    ['classId', '==', 'classId'],
    ['sessionId', '==', 'sessionId'],
];
const STUDENT_FILTER = ['studentId', '==', 'studentId'];

export const marksBySession = defineQuery({ collection: 'marks', where: SESSION_FILTERS });

export const marksBySessionAndStudent = defineQuery({
    collection: 'marks',
    where: [...SESSION_FILTERS, STUDENT_FILTER],
});

export const marksByStudent = defineQuery({ collection: 'marks', where: [STUDENT_FILTER] });

export const attendanceBySession = defineQuery({ collection: 'attendance', where: SESSION_FILTERS });

export const attendanceByStudent = defineQuery({ collection: 'attendance', where: [STUDENT_FILTER] });

export const attendanceByStudentAndPeriod = defineQuery({
    collection: 'attendance',
    where: [STUDENT_FILTER, ['day', '>=', 'fromDay'], ['day', '<=', 'toDay']],
});

export const attendanceByClassAndDays = defineClassDaysQuery('attendance');

export const sessionsByClassAndDays = defineClassDaysQuery('sessions');

export const sessionsStartedSince = defineStaffQuery({
    collection: 'sessions',
    where: [['startedAt', '>=', 'from']],
    orderBy: [['startedAt', 'asc']],
});

export const sessionsByClassAndPeriod = defineQuery({
    collection: 'sessions',
    where: [
        ['classId', '==', 'classId'],
        ['startedAt', '>=', 'from'],
        ['startedAt', '<', 'to'],
    ],
    orderBy: [['startedAt', 'asc']],
});

export const sessionsDueToClose = defineQuery({
    collection: 'sessions',
    isCollectionGroup: true,
    where: [
        ['state', '==', 'state'],
        ['autoCloseAt', '<=', 'now'],
    ],
    limit: 500,
});

export const cardsByStudents = defineQuery({
    collection: '/cards',
    where: [
        ['institutionId', '==', 'institutionId'],
        ['studentId', 'in', 'studentIds'],
    ],
});

export const unindexedFields = { attendance: ['history'], sessions: ['initialStudentIds'] };

export const ttlFields = { qrTokens: 'deleteAt' };
