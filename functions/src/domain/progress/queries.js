import { defineQuery } from '../queryDefinition.js';

export const pointsEventsByStudent = defineQuery({
    collection: 'pointsEvents',
    where: [['studentId', '==', 'studentId']],
});

export const classMonthsByClass = defineQuery({
    collection: 'classMonths',
    where: [['classId', '==', 'classId']],
});

export const unindexedFields = {
    progress: ['totals', 'days', 'lastScan'],
    classMonths: ['sessions', 'students'],
};
