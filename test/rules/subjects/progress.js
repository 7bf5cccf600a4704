import { CLASS_STAFF, STUDENT_READERS } from '../../support/actors.js';

const studentRow = {
    filters: [['studentId', '==', 'student-a']],
    allowed: { get: STUDENT_READERS, list: STUDENT_READERS, listAll: ['admin'] },
};

export default [
    {
        ...studentRow,
        collection: 'progress',
        id: 'student-a',
        buildData: () => ({ studentId: 'student-a', points: 500 }),
    },
    {
        ...studentRow,
        collection: 'pointsEvents',
        id: 'student-a_task_task-a',
        buildData: () => ({ studentId: 'student-a', amount: 100 }),
    },
    {
        ...studentRow,
        collection: 'badges',
        id: 'student-a_first_surah',
        buildData: () => ({ studentId: 'student-a', code: 'first_surah', earnedAt: new Date() }),
    },
    {
        collection: 'classMonths',
        id: 'class-a_2027-01',
        buildData: () => ({ classId: 'class-a', month: '2027-01' }),
        filters: [['classId', '==', 'class-a']],
        allowed: { get: CLASS_STAFF, list: CLASS_STAFF, listAll: ['admin'] },
    },
];
