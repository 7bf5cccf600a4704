import { serverTimestamp } from 'firebase/firestore';
import { STUDENT_READERS } from '../../support/actors.js';

const studentRow = {
    filters: [['studentId', 'in', ['student-a']]],
    allowed: { get: STUDENT_READERS, list: STUDENT_READERS, listAll: ['admin'] },
};

const INVALID_CLAIMS = {
    'the status verified': { claims: { 1: 'verified' } },
    'the status returned': { claims: { 1: 'returned' } },
    'verse 0': { claims: { 0: 'self_marked' } },
    'a verse past the surah’s last': { claims: { 8: 'self_marked' } },
    'a verse that is not a number': { claims: { first: 'self_marked' } },
    'claims that are a list': { claims: ['self_marked'] },
    'a surah that is not the id’s': { surah: 2 },
    'another studentId': { studentId: 'student-b' },
    'the client’s updatedAt': { updatedAt: new Date(0) },
    'an oversized claimId': { claimId: 'x'.repeat(129) },
    'a seenReturnTime in the future': { seenReturnTime: Number.MAX_SAFE_INTEGER },
    'the server’s verifiedVerses': { verifiedVerses: [1] },
    'the server’s returns': { returns: [] },
    'the server’s lastReturnTime': { lastReturnTime: 5, seenReturnTime: 5 },
    'the server’s startingEntries': { startingEntries: [{ verses: [1] }] },
    'the server’s pending': { pending: false },
    'the server’s pendingAt': { pendingAt: new Date(0) },
};

export default [
    {
        ...studentRow,
        collection: 'verseProgress',
        id: 'student-a_1',
        owner: 'holder',
        buildData: () => ({
            studentId: 'student-a',
            surah: 1,
            claims: { 1: 'learning', 7: 'self_marked' },
            updatedAt: serverTimestamp(),
        }),
        changes: { claims: { 7: 'not_started' }, updatedAt: serverTimestamp() },
        allowed: { ...studentRow.allowed, create: ['holder'], update: ['holder'] },
        invalidCreates: { ...INVALID_CLAIMS, 'no claims': { claims: undefined } },
        invalidUpdates: INVALID_CLAIMS,
    },
    {
        ...studentRow,
        collection: 'memorisationSummaries',
        id: 'student-a',
        buildData: () => ({ studentId: 'student-a', surahs: { 1: { statusCodes: 'vvvvvvv' } } }),
    },
    {
        ...studentRow,
        collection: 'hearings',
        id: 'hearing-a',
        buildData: () => ({ studentId: 'student-a', classId: 'class-a', heardBy: 'teacher', grade: 'good' }),
    },
];
