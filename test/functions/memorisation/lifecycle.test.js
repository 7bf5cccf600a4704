import { getSurah } from '../../../functions/src/domain/memorisation/quran.js';
import { GRADES, HEARING_KINDS } from '../../../functions/src/domain/memorisation/hearings.js';
import { dropZeroCounters } from '../../../functions/src/domain/progress/counters.js';
import { classMonthsByClass, pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { eraseStudent, mergeStudent, removeStudent } from '../../../functions/src/memorisation/lifecycle.js';
import { rebuildClassMonths, rebuildProgress } from '../../../functions/src/progress/rebuild.js';
import {
    claimVerses,
    deleteHearing,
    getSummary,
    getVerseProgress,
    getVerseStatuses,
    listHearings,
    listVerses,
    recordHearing,
    saveStartingRecord,
    verifyVerses,
} from '../../support/memorisation.js';
import { createRandom } from '../../support/random.js';
import { createClassroom } from '../../support/school.js';

const NOW = Date.parse('2026-03-02T17:00:00Z');
const HISTORY_SURAHS = [1, 93, 112];
const HISTORY_ACTION_COUNT = 30;

let classroom;
let school;
let studentId;
let duplicateId;

beforeEach(async () => {
    classroom = await createClassroom({ clockTime: NOW, studentNames: ['Maryam Khan', 'Mariam Khan'] });
    school = classroom.school;
    [studentId, duplicateId] = classroom.students.map((student) => student.studentId);
});

async function runRandomAction(random) {
    const surah = random.pickItem(HISTORY_SURAHS);
    const fromVerse = random.nextInteger(1, getSurah(surah).verseCount);
    const toVerse = random.nextInteger(fromVerse, getSurah(surah).verseCount);
    const verses = listVerses(fromVerse, toVerse);
    const hearing = random.pickItem(
        (await listHearings(classroom, studentId)).sort((first, second) => first.heardAt - second.heardAt),
    );
    const gradedFields = { kind: random.pickItem(HEARING_KINDS), grade: random.pickItem(GRADES) };
    const actions = [
        () => claimVerses(classroom, { studentId, surah, verses }),
        () => verifyVerses(classroom, { studentId, surah, verses }),
        () =>
            verifyVerses(classroom, {
                studentId,
                surah,
                verses: verses.slice(1),
                returnedVerses: [fromVerse],
                comment: 'Again',
            }),
        () =>
            recordHearing(classroom, {
                studentId,
                passages: [{ surah, fromVerse, toVerse }],
                ...gradedFields,
            }),
        () => saveStartingRecord(classroom, { studentId, surahs: [surah] }),
        () => hearing && deleteHearing(classroom, { studentId, hearingId: hearing.id }),
    ];
    await random.pickItem(actions)();
    school.advanceClock(random.nextInteger(0, 3) * DAY_MS);
}

async function readCounters() {
    const { points = 0, totals, days } = await school.store.get('progress', studentId);
    const classMonths = await school.store.query(classMonthsByClass, { classId: classroom.classId });
    const months = Object.fromEntries(classMonths.map(({ month, students = {} }) => [month, students]));
    return dropZeroCounters({ points, totals, days, months });
}

describe.each([1, 2])('after random history %i', (seed) => {
    beforeEach(async () => {
        const random = createRandom(seed);
        for (let index = 0; index < HISTORY_ACTION_COUNT; index += 1) await runRandomAction(random);
    });

    test('rebuilt totals equal the running ones', async () => {
        const runningCounters = await readCounters();
        await rebuildProgress(school.store, studentId);
        await rebuildClassMonths(school.store, classroom.classId, school.now);
        expect(await readCounters()).toEqual(runningCounters);
    });

    test('each verified verse is either paid once or in the starting record', async () => {
        const { points, totals } = await readCounters();
        const statuses = await Promise.all(
            HISTORY_SURAHS.map((surah) => getVerseStatuses(classroom, studentId, surah)),
        );
        const verifiedCount = statuses.flat().filter((status) => status === 'verified').length;
        expect(points).toBe(2 * (verifiedCount - (totals.startingVerses ?? 0)));
    });
});

test('removing a student takes their claims out of the queue', async () => {
    await claimVerses(classroom, { studentId, surah: 112 });
    await removeStudent(school.store, { studentId, now: NOW });
    expect((await getVerseProgress(classroom, studentId, 112)).pending).toBe(false);
});

test('a removed student cannot be heard', async () => {
    await school.writeRecords('students', [
        { ...(await school.store.get('students', studentId)), status: 'removed' },
    ]);
    await expect(
        verifyVerses({ school, teacherId: school.adminId }, { studentId, surah: 112 }),
    ).rejects.toMatchObject({
        code: 'failed-precondition',
    });
});

test('erasing a student deletes every comment', async () => {
    await verifyVerses(classroom, {
        studentId,
        surah: 112,
        verses: [1],
        returnedVerses: [2],
        comment: 'Maryam rushed',
    });
    await eraseStudent(school.store, { studentId, now: NOW });
    const records = [
        await getSummary(classroom, studentId),
        await getVerseProgress(classroom, studentId, 112),
        await listHearings(classroom, studentId),
    ];
    expect(JSON.stringify(records)).not.toContain('Maryam');
});

describe('merging a duplicate', () => {
    const mergeDuplicate = () =>
        mergeStudent(school.store, { sourceId: duplicateId, targetId: studentId, now: NOW });

    beforeEach(async () => {
        await verifyVerses(classroom, { studentId, surah: 1, verses: listVerses(1, 5) });
        school.advanceClock(DAY_MS);
        await verifyVerses(classroom, { studentId: duplicateId, surah: 1, verses: listVerses(3, 7) });
        await saveStartingRecord(classroom, { studentId: duplicateId, surahs: [114] });
        await claimVerses(classroom, { studentId: duplicateId, surah: 112 });
        await mergeDuplicate();
    });

    test('pays a verse that both records hold once', async () => {
        await rebuildProgress(school.store, studentId);
        expect(await readCounters()).toMatchObject({
            points: 14,
            totals: { versesVerified: 7, surahsVerified: 1, startingVerses: 6 },
        });
        expect((await getSummary(classroom, studentId)).versesByWeek).toEqual({ '2026-03-02': 7 });
    });

    test('keeps the duplicate’s claims in the queue', async () => {
        expect((await getVerseProgress(classroom, studentId, 112)).pending).toBe(true);
    });

    test('leaves nothing on the duplicate', async () => {
        expect(await listHearings(classroom, duplicateId)).toEqual([]);
        expect(await getVerseProgress(classroom, duplicateId, 112)).toBeNull();
        expect(await school.store.query(pointsEventsByStudent, { studentId: duplicateId })).toEqual([]);
    });

    test('is idempotent', async () => {
        const summary = await getSummary(classroom, studentId);
        await mergeDuplicate();
        expect(await getSummary(classroom, studentId)).toEqual(summary);
    });
});
