import { defineClassDaysQuery, defineQuery } from '../queryDefinition.js';

const STUDENT_FILTER = ['studentId', '==', 'studentId'];
const STUDENTS_FILTER = ['studentId', 'in', 'studentIds'];
const PENDING_FILTER = ['pending', '==', 'pending'];
const QUEUE_OPTIONS = { collection: 'verseProgress', orderBy: [['pendingAt', 'asc']], limit: 100 };

export const pendingVerseProgress = defineQuery({ ...QUEUE_OPTIONS, where: [PENDING_FILTER] });

export const pendingVerseProgressByStudents = defineQuery({
    ...QUEUE_OPTIONS,
    where: [STUDENTS_FILTER, PENDING_FILTER],
});

export const verseProgressByStudent = defineQuery({ collection: 'verseProgress', where: [STUDENT_FILTER] });

export const summariesByStudents = defineQuery({
    collection: 'memorisationSummaries',
    where: [STUDENTS_FILTER],
});

export const hearingsByStudent = defineQuery({ collection: 'hearings', where: [STUDENT_FILTER] });

export const hearingsByClassAndDays = defineClassDaysQuery('hearings');

export const hearingsByStudentAndSurahs = defineQuery({
    collection: 'hearings',
    where: [STUDENT_FILTER, ['surahs', 'array-contains-any', 'surahs']],
});

export const latestHearingsByStudent = defineQuery({
    collection: 'hearings',
    where: [STUDENT_FILTER],
    orderBy: [['heardAt', 'desc']],
    limit: 15,
});

export const unindexedFields = {
    verseProgress: ['claims', 'verifiedVerses', 'returns', 'startingEntries'],
    memorisationSummaries: ['surahs', 'startingRecord', 'versesByWeek'],
    hearings: ['passages', 'stumbles', 'verdict', 'comment'],
};
