import { defineQuery } from '../../../functions/src/domain/queryDefinition.js';
import { addDays, DAY_MS } from '../../../functions/src/domain/time.js';
import { addProgress } from '../../../functions/src/progress/ledger.js';
import { mergeStudent } from '../../../functions/src/progress/lifecycle.js';
import { rebuildProgress } from '../../../functions/src/progress/rebuild.js';
import { settleProgress } from '../../../functions/src/progress/settleProgress.js';
import { takeRegister } from '../../support/attendance.js';
import { getProgressCounters, runProgressTrigger } from '../../support/progress.js';
import { completeItems } from '../../support/remembrance.js';
import { createClassroom } from '../../support/school.js';

const TODAY = '2027-01-20';
const NOW = Date.parse(`${TODAY}T17:00:00Z`);
const allBadges = defineQuery({ collection: 'badges' });

let classroom;
let school;
let studentId;

const getProgress = () => school.store.get('progress', studentId);
const listBadges = () => school.store.query(allBadges);
const listBadgeCodes = async () => (await listBadges()).map(({ code }) => code);

function writeCounters(counters, id = studentId) {
    return school.store.runTransaction(async (transaction) =>
        addProgress(transaction, { studentId: id, day: TODAY, counters }),
    );
}

function closeMonthBefore(month) {
    school.setClock(Date.parse(`${month}-01T12:05:00Z`));
    return school.runSchedule('closeProgressMonth');
}

beforeEach(async () => {
    classroom = await createClassroom({ clockTime: NOW - DAY_MS });
    school = classroom.school;
    studentId = classroom.students[0].studentId;
    school.setClock(NOW);
});

describe.each([
    { code: 'points_500', counterName: 'points', target: 500 },
    { code: 'verses_50', counterName: 'versesVerified', target: 50 },
    { code: 'first_surah', counterName: 'surahsVerified', target: 1 },
])('$code', ({ code, counterName, target }) => {
    test('is awarded at its target and not before', async () => {
        await writeCounters({ present: 1, [counterName]: target - 1 });
        await runProgressTrigger(school, studentId);
        expect(await listBadges()).toEqual([]);

        await writeCounters({ [counterName]: 1 });
        await runProgressTrigger(school, studentId);
        expect(await listBadges()).toEqual([{ id: `${studentId}_${code}`, studentId, code, earnedAt: NOW }]);
    });

    test('is not awarded again by a replayed event', async () => {
        await writeCounters({ [counterName]: target });
        const change = { after: await getProgress() };
        await school.runTrigger('onProgressWritten', change);
        school.advanceClock(DAY_MS);
        await school.runTrigger('onProgressWritten', change);
        expect((await getProgress()).badges).toEqual({ [code]: NOW });
    });

    test('is kept when its counter falls', async () => {
        await writeCounters({ [counterName]: target });
        await runProgressTrigger(school, studentId);
        await writeCounters({ [counterName]: -1 });
        await runProgressTrigger(school, studentId);
        expect((await getProgress()).badges).toEqual({ [code]: NOW });
    });
});

test('an event that was corrected before its trigger ran awards nothing', async () => {
    await writeCounters({ points: 500 });
    const staleChange = { after: await getProgress() };
    await writeCounters({ points: -5 });
    await school.runTrigger('onProgressWritten', staleChange);
    expect(await listBadges()).toEqual([]);
});

test('no transaction is opened unless a badge is newly due', async () => {
    const store = { runTransaction: jest.fn() };
    await settleProgress(store, { id: studentId, points: 505, badges: { points_500: NOW } }, { now: NOW });
    expect(store.runTransaction).not.toHaveBeenCalled();
});

describe('streak_7', () => {
    async function completeDays(dayOffsets) {
        for (const dayOffset of dayOffsets) {
            await completeItems(school, { studentId, day: addDays(TODAY, dayOffset) });
            await runProgressTrigger(school, studentId);
        }
    }

    test('is awarded when a late day closes the gap between days synced out of order', async () => {
        await completeDays([0, -6, -2, -5, -1, -4]);
        expect(await listBadgeCodes()).toEqual([]);
        await completeDays([-3]);
        expect(await listBadgeCodes()).toEqual(['streak_7']);
    });

    test('is not awarded again on the eighth day', async () => {
        await completeDays([-6, -5, -4, -3, -2, -1, 0]);
        school.advanceClock(DAY_MS);
        await completeDays([1]);
        expect((await getProgress()).badges).toEqual({ streak_7: NOW });
    });
});

describe('perfect_month', () => {
    test('is awarded by the monthly job, with no other write', async () => {
        await takeRegister(classroom, { [studentId]: 'present' });
        await runProgressTrigger(school, studentId);
        expect(await listBadgeCodes()).toEqual([]);
        await closeMonthBefore('2027-02');
        expect(await listBadgeCodes()).toEqual(['perfect_month']);
    });

    test('is awarded when the month’s only absence is excused afterwards', async () => {
        await takeRegister(classroom, { [studentId]: 'present' });
        const register = await takeRegister(classroom, { [studentId]: 'absent' });
        await closeMonthBefore('2027-02');
        expect(await listBadgeCodes()).toEqual([]);

        const before = await getProgress();
        await register.markStudent(studentId, 'excused');
        await school.runTrigger('onProgressWritten', { before, after: await getProgress() });
        expect(await listBadgeCodes()).toEqual(['perfect_month']);
    });

    test('waits for the next monthly job when a finished month is entered afterwards', async () => {
        await closeMonthBefore('2027-02');
        await writeCounters({ present: 1 });
        await runProgressTrigger(school, studentId);
        expect(await listBadgeCodes()).toEqual([]);
        await closeMonthBefore('2027-03');
        expect(await listBadgeCodes()).toEqual(['perfect_month']);
    });

    test('is not awarded again for a second month', async () => {
        await takeRegister(classroom, { [studentId]: 'present' });
        await closeMonthBefore('2027-02');
        const firstEarnedAt = school.now;
        await takeRegister(classroom, { [studentId]: 'present' });
        await closeMonthBefore('2027-03');
        expect((await getProgress()).badges).toEqual({ perfect_month: firstEarnedAt });
    });
});

describe('pruning', () => {
    let oldRegister;

    beforeEach(async () => {
        oldRegister = await takeRegister(classroom, { [studentId]: 'present' });
        school.setClock(Date.parse('2027-02-01T17:00:00Z'));
        await takeRegister(classroom, { [studentId]: 'late' });
        await closeMonthBefore('2028-03');
    });

    test('keeps 13 finished months of days, and every total', async () => {
        expect(await getProgressCounters(school, studentId)).toEqual({
            points: 7,
            totals: { present: 1, late: 1 },
            days: { '2027-02-01': { points: 2, late: 1 } },
        });
    });

    test('rebuilt equals running after a correction to a pruned day', async () => {
        await oldRegister.markStudent(studentId, 'absent');
        await runProgressTrigger(school, studentId);
        const runningCounters = await getProgressCounters(school, studentId);
        await rebuildProgress(school.store, studentId);
        expect(await getProgressCounters(school, studentId)).toEqual(runningCounters);
    });
});

test('a merge gives the target every badge of both students, each with its earlier date', async () => {
    await writeCounters({ points: 500, surahsVerified: 1 }, 'duplicate');
    await runProgressTrigger(school, 'duplicate');
    school.advanceClock(DAY_MS);
    await writeCounters({ points: 500, versesVerified: 50 });
    await runProgressTrigger(school, studentId);

    await mergeStudent(school.store, { sourceId: 'duplicate', targetId: studentId });
    await rebuildProgress(school.store, studentId);

    expect((await getProgress()).badges).toEqual({
        first_surah: NOW,
        points_500: NOW,
        verses_50: NOW + DAY_MS,
    });
    expect((await listBadges()).map((badge) => badge.studentId)).toEqual([studentId, studentId, studentId]);
});
