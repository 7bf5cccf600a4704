import { defineQuery } from '../queryDefinition.js';

export const pointsEventsByStudent = defineQuery({
    collection: 'pointsEvents',
    where: [['studentId', '==', 'studentId']],
});

export const latestPointsEvents = defineQuery({
    collection: 'pointsEvents',
    where: [['studentId', '==', 'studentId']],
    orderBy: [
        ['day', 'desc'],
        ['createdAt', 'desc'],
        ['__name__', 'desc'],
    ],
    limit: 20,
});

// A document holds over a year of days, and takes about 1 MB of memory once it is decoded.
export const progressPage = defineQuery({
    collection: 'progress',
    orderBy: [['__name__', 'asc']],
    limit: 20,
});

export const classMonthsByClass = defineQuery({
    collection: 'classMonths',
    where: [['classId', '==', 'classId']],
});

export const unindexedFields = {
    progress: ['totals', 'days', 'lastScan', 'badges'],
    classMonths: ['sessions', 'students'],
};
