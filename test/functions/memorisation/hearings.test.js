import { getSurahPassage, listJuzPassages } from '../../../functions/src/domain/memorisation/quran.js';
import { pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import {
    claimVerses,
    deleteHearing,
    getSummary,
    getVerseProgress,
    getVerseStatuses,
    listHearings,
    recordHearing,
    saveStartingRecord,
    verifyVerses,
} from '../../support/memorisation.js';
import { createClassroom } from '../../support/school.js';

const NOW = Date.parse('2026-03-02T17:00:00Z');
const IKHLAS = getSurahPassage(112);

let classroom;
let school;
let studentId;

const hearIkhlas = (fields) => recordHearing(classroom, { studentId, passages: [IKHLAS], ...fields });
const getIkhlasStatuses = () => getVerseStatuses(classroom, studentId, 112);
const getSchedule = async (surah = 112) => (await getSummary(classroom, studentId)).surahs[surah].schedule;
const getTotals = async () => (await school.store.get('progress', studentId)).totals;

beforeEach(async () => {
    classroom = await createClassroom({ clockTime: NOW });
    school = classroom.school;
    studentId = classroom.students[0].studentId;
});

describe('recordHearing', () => {
    test('a passed lesson verifies and pays its verses without a claim', async () => {
        expect(await hearIkhlas()).toMatchObject({ points: 8 });
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('verified'));
    });

    test('a lesson graded repeat returns its verses and pays nothing', async () => {
        await hearIkhlas({ grade: 'repeat' });
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('returned'));
        expect(await school.getPoints(studentId)).toBe(0);
    });

    test('the diary keeps the kind, grade, stumbles, comment and teacher', async () => {
        const fields = { grade: 'weak', stumbles: [{ surah: 112, verse: 3 }], comment: 'Slow down' };
        await hearIkhlas(fields);
        expect(await listHearings(classroom, studentId)).toMatchObject([
            { ...fields, kind: 'sabaq', passages: [IKHLAS], heardBy: classroom.teacherId, day: '2026-03-02' },
        ]);
    });

    test.each(['sabaq', 'sabqi', 'manzil'])(
        'hearing verified verses again as %s pays nothing',
        async (kind) => {
            await hearIkhlas();
            await hearIkhlas({ kind });
            expect(await school.getPoints(studentId)).toBe(8);
        },
    );

    test('revision does not verify a verse', async () => {
        await hearIkhlas({ kind: 'manzil' });
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('not_started'));
    });

    test('a good revision on the due day lengthens the interval', async () => {
        await hearIkhlas();
        school.advanceClock(DAY_MS);
        await hearIkhlas({ kind: 'sabqi' });
        expect(await getSchedule()).toEqual([{ fromVerse: 1, toVerse: 4, level: 1, dueDay: '2026-03-06' }]);
    });

    test('one revision can cover a whole juz', async () => {
        await saveStartingRecord(classroom, { studentId, juzNumbers: [30] });
        school.advanceClock(DAY_MS);
        await recordHearing(classroom, { studentId, kind: 'manzil', passages: listJuzPassages(30) });
        expect([...(await getSchedule(78)), ...(await getSchedule(114))]).toMatchObject([
            { dueDay: '2026-04-02' },
            { dueDay: '2026-04-02' },
        ]);
    });

    test('a retry records one hearing', async () => {
        const response = await hearIkhlas({ requestId: 'request-a' });
        expect(await hearIkhlas({ requestId: 'request-a' })).toEqual(response);
        expect(await listHearings(classroom, studentId)).toHaveLength(1);
    });

    test.each([
        ['a verse past the last', { passages: [{ ...IKHLAS, toVerse: 5 }] }],
        ['a reversed range', { passages: [{ surah: 112, fromVerse: 3, toVerse: 2 }] }],
        ['no passages', { passages: [] }],
        ['a lesson in two surahs', { passages: [IKHLAS, getSurahPassage(113)] }],
        ['a stumble outside the passage', { stumbles: [{ surah: 113, verse: 1 }] }],
        ['an unknown grade', { grade: 'perfect' }],
    ])('%s is refused', async (name, fields) => {
        await expect(hearIkhlas(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
    });
});

describe('deleteHearing', () => {
    test('takes back the verses, the schedule and the points', async () => {
        const { hearingId } = await hearIkhlas();
        await deleteHearing(classroom, { studentId, hearingId });
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('not_started'));
        expect(await getSchedule()).toEqual([]);
        expect(await school.store.query(pointsEventsByStudent, { studentId })).toEqual([]);
    });

    test('a retry subtracts the points once', async () => {
        const { hearingId } = await hearIkhlas();
        await deleteHearing(classroom, { studentId, hearingId });
        await deleteHearing(classroom, { studentId, hearingId });
        expect(await school.getPoints(studentId)).toBe(0);
    });

    test('puts the answered claims back in the queue', async () => {
        await claimVerses(classroom, { studentId, surah: 112, verses: [1, 2] });
        const { hearingId } = await verifyVerses(classroom, { studentId, surah: 112 });
        await deleteHearing(classroom, { studentId, hearingId });
        expect(await getIkhlasStatuses()).toEqual([
            'self_marked',
            'self_marked',
            'not_started',
            'not_started',
        ]);
        expect((await getVerseProgress(classroom, studentId, 112)).pending).toBe(true);
    });

    test('verses that a later hearing also passed stay verified and paid', async () => {
        const { hearingId } = await hearIkhlas();
        await hearIkhlas({ passages: [{ ...IKHLAS, toVerse: 3 }] });
        await deleteHearing(classroom, { studentId, hearingId });
        expect(await getIkhlasStatuses()).toEqual(['verified', 'verified', 'verified', 'not_started']);
        expect(await school.getPoints(studentId)).toBe(6);
    });

    test('is denied to a colleague who did not record the hearing', async () => {
        const { hearingId } = await hearIkhlas();
        const teacherId = await school.addStaff({ classId: classroom.classId });
        await expect(deleteHearing({ school, teacherId }, { studentId, hearingId })).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });
});

describe('saveStartingRecord', () => {
    test('juz 26 to 30 count as 1,726 verses, with no points and no counter that a badge reads', async () => {
        await saveStartingRecord(classroom, { studentId, juzNumbers: [26, 27, 28, 29, 30] });
        expect(await getTotals()).toEqual({ startingVerses: 1726 });
        expect(await school.getPoints(studentId)).toBe(0);
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('verified'));
    });

    test('a juz that ends inside a surah covers only its own verses', async () => {
        await saveStartingRecord(classroom, { studentId, juzNumbers: [1] });
        expect((await getVerseStatuses(classroom, studentId, 2)).slice(140, 142)).toEqual([
            'verified',
            'not_started',
        ]);
    });

    test('verifying its verses later pays nothing', async () => {
        await saveStartingRecord(classroom, { studentId, surahs: [112] });
        await hearIkhlas();
        expect(await school.getPoints(studentId)).toBe(0);
    });

    test('verses earned before it keep their points and are not counted twice', async () => {
        await hearIkhlas({ passages: [{ ...IKHLAS, toVerse: 3 }] });
        await saveStartingRecord(classroom, { studentId, surahs: [112] });
        expect(await getTotals()).toEqual({ versesVerified: 3, startingVerses: 1 });
        expect(await school.getPoints(studentId)).toBe(6);
    });

    test('saving again replaces the record', async () => {
        await saveStartingRecord(classroom, { studentId, surahs: [112, 114] });
        await saveStartingRecord(classroom, { studentId, surahs: [114] });
        expect(await getTotals()).toEqual({ startingVerses: 6 });
        expect(await getIkhlasStatuses()).toEqual(Array(4).fill('not_started'));
    });

    test('it takes the claims that it covers out of the queue', async () => {
        await claimVerses(classroom, { studentId, surah: 112 });
        await saveStartingRecord(classroom, { studentId, surahs: [112] });
        expect((await getVerseProgress(classroom, studentId, 112)).pending).toBe(false);
    });

    test('juz 31 is refused', async () => {
        await expect(saveStartingRecord(classroom, { studentId, juzNumbers: [31] })).rejects.toMatchObject({
            code: 'invalid-argument',
        });
    });
});
