import { defineQuery, defineStaffQuery } from '../queryDefinition.js';

export const allPaths = defineQuery({ collection: 'paths', orderBy: [['createdAt', 'desc']] });

export const enrolmentsByPath = defineStaffQuery({
    collection: 'pathEnrolments',
    where: [['pathId', '==', 'pathId']],
});

export const enrolmentsByStudent = defineQuery({
    collection: 'pathEnrolments',
    where: [['studentId', '==', 'studentId']],
});

export const unindexedFields = { paths: ['steps'], pathEnrolments: ['releasedSteps', 'lockedSteps'] };
