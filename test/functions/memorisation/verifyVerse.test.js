import { listClaimedVerses } from '../../../functions/src/domain/memorisation/verseProgress.js';
import { pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { HOUR_MS } from '../../../functions/src/domain/time.js';
import { getReviewNoticeId } from '../../../functions/src/memorisation/reviewNotices.js';
import {
    claimVerses,
    getVerseProgress,
    getVerseStatuses,
    listHearings,
    listVerses,
    verifyVerses,
} from '../../support/memorisation.js';
import { createClassroom } from '../../support/school.js';

// 00:30 on 2 July in London.
const NOW = Date.parse('2026-07-01T23:30:00Z');
const DAY = '2026-07-02';

let classroom;
let school;
let studentId;

const claimIkhlas = (fields) => claimVerses(classroom, { studentId, surah: 112, ...fields });
const verifyIkhlas = (fields) => verifyVerses(classroom, { studentId, surah: 112, ...fields });
const returnLastVerse = (fields) =>
    verifyIkhlas({ verses: [1, 2, 3], returnedVerses: [4], comment: 'Mind the waw', ...fields });
const getIkhlasRecord = () => getVerseProgress(classroom, studentId, 112);
const getIkhlasStatuses = () => getVerseStatuses(classroom, studentId, 112);

beforeEach(async () => {
    classroom = await createClassroom({ clockTime: NOW });
    school = classroom.school;
    studentId = classroom.students[0].studentId;
});

describe('claims', () => {
    test('a memorised verse enters the review queue and earns nothing', async () => {
        await claimIkhlas({ verses: [1] });
        expect(await getIkhlasRecord()).toMatchObject({ pending: true, pendingAt: NOW });
        expect(await school.getPoints(studentId)).toBe(0);
    });

    test.each(['learning', 'not_started'])(
        'changing the claim to %s takes it out of the queue',
        async (status) => {
            await claimIkhlas();
            await claimIkhlas({ status });
            expect(await getIkhlasRecord()).toMatchObject({ pending: false, pendingAt: null });
        },
    );

    test('a further claim keeps the surah’s position in the queue', async () => {
        await claimIkhlas({ verses: [1] });
        school.advanceClock(HOUR_MS);
        await claimIkhlas({ verses: [2] });
        expect((await getIkhlasRecord()).pendingAt).toBe(NOW);
    });

    test.each(['self_marked', 'learning', 'not_started'])(
        'a %s claim does not change a verified verse',
        async (status) => {
            await verifyIkhlas();
            await claimIkhlas({ status });
            expect(await getIkhlasStatuses()).toEqual(Array(4).fill('verified'));
            expect((await getIkhlasRecord()).pending).toBe(false);
        },
    );

    test('withdrawing a second claim shows the return again', async () => {
        await returnLastVerse();
        await claimIkhlas({ verses: [4] });
        await claimIkhlas({ verses: [4], status: 'not_started' });
        expect((await getIkhlasStatuses())[3]).toBe('returned');
    });

    test('a claim’s trigger that arrives after the verdict changes nothing', async () => {
        await claimIkhlas();
        const claimedRecord = await getIkhlasRecord();
        await returnLastVerse();
        const reviewedRecord = await getIkhlasRecord();
        await school.runTrigger('onVerseProgressWritten', { after: claimedRecord });
        expect(await getIkhlasRecord()).toEqual(reviewedRecord);
    });
});

describe('verdicts', () => {
    test('one call returns some verses with a comment and verifies the rest', async () => {
        await claimIkhlas();
        await returnLastVerse();
        expect(await getIkhlasStatuses()).toEqual(['verified', 'verified', 'verified', 'returned']);
        expect(await getIkhlasRecord()).toMatchObject({
            pending: false,
            returns: [{ verses: [4], comment: 'Mind the waw' }],
        });
    });

    test('claims outside the verdict stay in the queue', async () => {
        await claimIkhlas();
        await verifyIkhlas({ verses: [1, 2] });
        const record = await getIkhlasRecord();
        expect(record.pending).toBe(true);
        expect(listClaimedVerses(record)).toEqual([3, 4]);
    });

    test('verifying a returned verse clears its comment', async () => {
        await returnLastVerse();
        await verifyIkhlas({ verses: [4] });
        expect((await getIkhlasRecord()).returns).toEqual([]);
    });

    test('a verse that is already verified cannot be returned', async () => {
        await verifyIkhlas();
        await returnLastVerse();
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('verified'));
    });

    test('a retried return leaves a newer claim in the queue', async () => {
        await returnLastVerse({ requestId: 'request-a' });
        await claimIkhlas({ verses: [4] });
        await returnLastVerse({ requestId: 'request-a' });
        expect((await getIkhlasStatuses())[3]).toBe('self_marked');
    });

    test('the student gets a notice that opens the surah', async () => {
        const { hearingId } = await returnLastVerse();
        expect(await school.store.get('notices', getReviewNoticeId(hearingId))).toMatchObject({
            audience: `s:${studentId}`,
            bodyKey: 'memorisation.notices.returned',
            values: { surahNumber: 112, count: 1 },
            route: { name: 'Surah', params: { surah: 112 } },
        });
    });

    test('a teacher can verify their own child in a class that they teach', async () => {
        const [childId] = await school.addStudents(classroom.classId, [
            { name: 'Zayd Kareem', holderId: classroom.teacherId },
        ]);
        await verifyIkhlas({ studentId: childId });
        expect(await school.getPoints(childId)).toBe(8);
    });

    test.each([
        ['verse 0', { verses: [0] }],
        ['a verse past the last', { verses: [1, 5] }],
        ['a fractional verse', { verses: [1.5] }],
        ['a returned verse past the last', { verses: [1], returnedVerses: [5], comment: 'Again' }],
        ['surah 115', { surah: 115, verses: [1] }],
        ['no verses', { verses: [] }],
        ['a verse both verified and returned', { verses: [1], returnedVerses: [1], comment: 'Again' }],
        ['a return without a comment', { verses: [1], returnedVerses: [2], comment: ' ' }],
    ])('%s is refused, and nothing is stored', async (name, fields) => {
        await expect(verifyIkhlas(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
        expect(await getIkhlasRecord()).toBeNull();
    });
});

describe('points', () => {
    test('a verdict is one event, worth 2 a verse, on the institution’s day', async () => {
        await school.call('verifyVerse', classroom.teacherId, {
            studentId,
            surah: 1,
            verses: listVerses(1, 7),
        });
        expect(await school.store.query(pointsEventsByStudent, { studentId })).toMatchObject([
            { reason: 'verse', amount: 14, day: DAY, detail: { surah: 1, verseCount: 7 } },
        ]);
    });

    test('a surah counts once, when its last verse is verified', async () => {
        await verifyIkhlas({ verses: [1, 2, 3] });
        expect((await school.store.get('progress', studentId)).totals).toEqual({ versesVerified: 3 });
        await verifyIkhlas();
        await verifyIkhlas({ comment: 'Well done' });
        expect((await school.store.get('progress', studentId)).totals).toEqual({
            versesVerified: 4,
            surahsVerified: 1,
        });
    });

    test('overlapping ranges and duplicate numbers pay each verse once', async () => {
        await verifyIkhlas({ verses: [1, 2, 2] });
        await verifyIkhlas({ verses: [2, 3] });
        expect(await school.getPoints(studentId)).toBe(6);
    });

    test.each([undefined, 'request-a'])(
        'a retry with requestId %s pays and records once',
        async (requestId) => {
            await verifyIkhlas({ requestId });
            await verifyIkhlas({ requestId });
            expect(await school.getPoints(studentId)).toBe(8);
            expect(await listHearings(classroom, studentId)).toHaveLength(1);
        },
    );

    test('two teachers at once pay each verse once', async () => {
        const teacherId = await school.addStaff({ classId: classroom.classId });
        await Promise.all([
            verifyVerses(classroom, { studentId, surah: 67, verses: listVerses(1, 20) }),
            verifyVerses({ ...classroom, teacherId }, { studentId, surah: 67, verses: listVerses(10, 30) }),
        ]);
        expect(await school.store.get('progress', studentId)).toMatchObject({
            points: 60,
            totals: { versesVerified: 30, surahsVerified: 1 },
        });
    });

    test('verses do not count in a class that the caller does not teach', async () => {
        const otherClassId = await school.addClass('Fiqh 1');
        const classIds = [classroom.classId, otherClassId];
        await school.call('saveStudent', school.adminId, { studentId, name: 'Maryam Khan', classIds });
        await verifyIkhlas({ classId: otherClassId });
        expect(await listHearings(classroom, studentId)).toMatchObject([{ classId: classroom.classId }]);
    });

    test('verses count in the student’s own class, whatever classId is sent', async () => {
        const otherClassId = await school.addClass('Fiqh 1');
        await verifyIkhlas({ classId: otherClassId });
        const classMonth = await school.store.get('classMonths', `${classroom.classId}_2026-07`);
        expect(classMonth.students).toEqual({ [studentId]: { [DAY]: { versesVerified: 4 } } });
        expect(await school.store.get('classMonths', `${otherClassId}_2026-07`)).toBeNull();
    });
});
