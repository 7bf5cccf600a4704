import { defineQuery } from '../queryDefinition.js';

export const countsPageByStudent = defineQuery({
    collection: 'remembranceCounts',
    where: [['studentId', '==', 'studentId']],
    limit: 100,
});

export const pointsEventsByReason = defineQuery({
    collection: 'pointsEvents',
    where: [
        ['studentId', '==', 'studentId'],
        ['reason', '==', 'reason'],
    ],
});

export const unindexedFields = { remembranceCounts: ['counts', 'partialCounts'] };
