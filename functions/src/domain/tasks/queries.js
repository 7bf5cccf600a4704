import { defineClassDaysQuery, defineQuery, defineStaffQuery } from '../queryDefinition.js';

const CLASS_FILTER = ['classId', '==', 'classId'];
const STUDENT_FILTER = ['studentId', '==', 'studentId'];
const TASK_FILTER = ['taskId', '==', 'taskId'];
const SERIES_FILTER = ['seriesId', '==', 'seriesId'];
const STATUS_FILTER = ['status', '==', 'status'];
const STATUSES_FILTER = ['status', 'in', 'statuses'];

export const tasksClosingFrom = defineStaffQuery({
    collection: 'tasks',
    where: [['closesAt', '>=', 'from']],
    orderBy: [['closesAt', 'asc']],
});

export const tasksClosedBefore = defineStaffQuery({
    collection: 'tasks',
    where: [SERIES_FILTER, ['closesAt', '<', 'before']],
    orderBy: [['closesAt', 'desc']],
});

export const copiesBySeries = defineQuery({
    collection: 'tasks',
    where: [CLASS_FILTER, SERIES_FILTER],
    orderBy: [['closesAt', 'desc']],
});

export const tasksByClassAndAuthor = defineQuery({
    collection: 'tasks',
    where: [CLASS_FILTER, ['createdBy', '==', 'authorId']],
});

export const tasksByChosenStudent = defineQuery({
    collection: 'tasks',
    where: [['studentIds', 'array-contains', 'studentId']],
});

export const seriesDueForCopy = defineQuery({
    collection: 'tasks',
    isCollectionGroup: true,
    where: [['nextCopyAt', '<=', 'now']],
    limit: 500,
});

export const assignmentsByTask = defineQuery({
    collection: 'assignments',
    where: [CLASS_FILTER, TASK_FILTER],
});

export const assignmentsByTaskAndStatus = defineQuery({
    collection: 'assignments',
    where: [CLASS_FILTER, TASK_FILTER, STATUS_FILTER],
});

export const assignmentsByTaskInAnyClass = defineQuery({ collection: 'assignments', where: [TASK_FILTER] });

export const assignmentsBySeriesAndStatuses = defineQuery({
    collection: 'assignments',
    where: [SERIES_FILTER, STATUSES_FILTER],
});

export const assignmentsByClassAndDays = defineClassDaysQuery('assignments');

export const assignmentsByStudent = defineQuery({
    collection: 'assignments',
    where: [STUDENT_FILTER],
    orderBy: [['day', 'desc']],
});

export const assignmentsByStudentAndStatuses = defineQuery({
    collection: 'assignments',
    where: [STUDENT_FILTER, STATUSES_FILTER],
    orderBy: [['day', 'desc']],
});

export const assignmentsByPupilAndStatuses = defineQuery({
    collection: 'assignments',
    where: [CLASS_FILTER, STUDENT_FILTER, STATUSES_FILTER],
    orderBy: [['day', 'desc']],
});

export const assignmentsByStatus = defineStaffQuery({
    collection: 'assignments',
    where: [STATUS_FILTER],
    orderBy: [['updatedAt', 'asc']],
});

export const expiredAssignments = defineQuery({
    collection: 'assignments',
    isCollectionGroup: true,
    where: [STATUSES_FILTER, ['expiresAt', '<=', 'now']],
    limit: 2000,
});

export const unindexedFields = {
    tasks: ['description', 'repeat', 'passage'],
    assignments: ['description', 'note', 'feedback', 'passage', 'weekdays', 'beforeApproval'],
};
