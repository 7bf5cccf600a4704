import { defineQuery } from '../queryDefinition.js';

export const noticesChangedAfter = defineQuery({
    collection: 'notices',
    where: [
        ['audience', 'in', 'audiences'],
        ['updatedAt', '>', 'after'],
    ],
    orderBy: [['updatedAt', 'desc']],
    limit: 20,
});

export const noticesByAudience = defineQuery({
    collection: 'notices',
    where: [['audience', '==', 'audience']],
    limit: 400,
});

export const assignmentsDueBetween = defineQuery({
    collection: 'assignments',
    isCollectionGroup: true,
    where: [
        ['status', 'in', 'statuses'],
        ['dueAt', '>', 'after'],
        ['dueAt', '<=', 'until'],
    ],
    orderBy: [
        ['dueAt', 'asc'],
        ['__name__', 'asc'],
    ],
    limit: 200,
});

export const unindexedFields = { notices: ['values', 'route'] };

export const ttlFields = { notices: 'deleteAt' };
