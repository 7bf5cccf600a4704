import { defineQuery, defineStaffQuery } from '../queryDefinition.js';

export const classMonthsByMonth = defineStaffQuery({
    collection: 'classMonths',
    where: [['month', '==', 'month']],
});

/** Counted, never read. */
export const attendanceBySessionsAndStatuses = defineQuery({
    collection: 'attendance',
    where: [
        ['sessionId', 'in', 'sessionIds'],
        ['status', 'in', 'statuses'],
    ],
});

/** Counted, never read. */
export const assignmentsByStatusAndPeriod = defineStaffQuery({
    collection: 'assignments',
    where: [
        ['status', '==', 'status'],
        ['day', '>=', 'fromDay'],
        ['day', '<=', 'toDay'],
    ],
});

// The full export reads each of these a page at a time, by passing `limit` and `startAfter`.
const definePagedQuery = (collection, where) =>
    defineQuery({ collection, where, orderBy: [['__name__', 'asc']] });

export const announcementPages = definePagedQuery('announcements');
export const assignmentPages = definePagedQuery('assignments');
export const attendancePages = definePagedQuery('attendance');
export const badgePages = definePagedQuery('badges');
export const classPages = definePagedQuery('classes');
export const hearingPages = definePagedQuery('hearings');
export const invitePages = definePagedQuery('/invites', [['institutionId', '==', 'institutionId']]);
export const markPages = definePagedQuery('marks');
export const membershipPages = definePagedQuery('memberships');
export const memorisationSummaryPages = definePagedQuery('memorisationSummaries');
export const pathEnrolmentPages = definePagedQuery('pathEnrolments');
export const pathPages = definePagedQuery('paths');
export const pointsEventPages = definePagedQuery('pointsEvents');
export const prayerTimePages = definePagedQuery('prayerTimes');
export const progressPages = definePagedQuery('progress');
export const sessionPages = definePagedQuery('sessions');
export const studentPages = definePagedQuery('students');
export const taskPages = definePagedQuery('tasks');
export const verseProgressPages = definePagedQuery('verseProgress');
