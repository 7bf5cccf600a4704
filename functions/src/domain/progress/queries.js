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

// A document holds over a year of days, so settling a larger page would pass 256 MB of memory.
export const progressPage = defineQuery({
    collection: 'progress',
    orderBy: [['__name__', 'asc']],
    limit: 4,
});

export const classMonthsByClass = defineQuery({
    collection: 'classMonths',
    where: [['classId', '==', 'classId']],
});

export const unindexedFields = {
    progress: ['totals', 'days', 'lastScan', 'badges'],
    classMonths: ['sessions', 'students'],
};
