import { STUDENT_ID } from '../support/records';

export default [
    {
        route: 'Progress',
        userId: 'student',
        path: 'progress',
        records: { progress: [{ id: STUDENT_ID, points: 436 }] },
        expectedText: '436',
    },
    { route: 'PointsHistory', userId: 'student', path: 'progress/points', expectedText: 'No points yet' },
];
