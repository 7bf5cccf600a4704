import { defineQuery } from '../queryDefinition.js';

export const studentsPage = defineQuery({
    collection: 'students',
    orderBy: [['studentId', 'asc']],
    limit: 1000,
});
