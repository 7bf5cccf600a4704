import { setStudentClasses } from '../../../functions/src/domain/people/records.js';
import { DAY_MS, HOUR_MS } from '../../../functions/src/domain/time.js';
import { savePeople } from '../../../functions/src/people/savePeople.js';
import { startSession } from '../../support/attendance.js';
import { createEnrolledClassroom, getMonthStatuses, LESSON_START, startLesson } from './lesson.js';

function moveStudent(school, studentId, classId) {
    return school.store.runTransaction(async (transaction) => {
        const student = await transaction.get('students', studentId);
        await savePeople(transaction, { students: [setStudentClasses(student, [classId], school.now)] });
    });
}

async function runJobAfter(school, durationMs) {
    school.advanceClock(durationMs);
    await school.runSchedule('closeForgottenSessions');
}

test('ending twice keeps the first end time', async () => {
    const { school, register } = await startLesson();
    school.advanceClock(HOUR_MS);
    await register.call('endSession');
    school.advanceClock(HOUR_MS);

    await register.call('endSession');

    expect(await register.getSession()).toMatchObject({ state: 'closed', endedAt: LESSON_START + HOUR_MS });
});

test('an endedAt in the future becomes the server’s time', async () => {
    const { register } = await startLesson();
    await register.call('endSession', { endedAt: LESSON_START + HOUR_MS });
    expect((await register.getSession()).endedAt).toBe(LESSON_START);
});

test('a late joiner is not absent from a register of an earlier week', async () => {
    const classroom = await createEnrolledClassroom();
    const [studentId] = await classroom.school.addStudents(classroom.classId, [{ name: 'Hana Yilmaz' }]);
    const register = await startSession(classroom, { startedAt: LESSON_START - 7 * DAY_MS });

    await register.call('endSession');

    expect(await register.getRecord(studentId)).toBeNull();
    expect(await register.getStatus(classroom.maryam.studentId)).toBe('absent');
});

test('changing class keeps the old record, which can still be corrected', async () => {
    const { school, register, maryam } = await startLesson();
    await register.markStudent(maryam.studentId, 'present');
    await register.call('endSession');
    school.advanceClock(DAY_MS);
    await moveStudent(school, maryam.studentId, await school.addClass('Hifz 3'));

    await register.markStudent(maryam.studentId, 'late');

    expect(await register.getRecord(maryam.studentId)).toMatchObject({
        status: 'late',
        history: [{ status: 'present' }, { status: 'late' }],
    });
});

test('a pupil who has left is not absent from later sessions', async () => {
    const classroom = await createEnrolledClassroom();
    const { school, maryam } = classroom;
    await moveStudent(school, maryam.studentId, await school.addClass('Hifz 3'));
    school.advanceClock(DAY_MS);
    const register = await startSession(classroom);

    await register.call('endSession');

    expect(await register.getRecord(maryam.studentId)).toBeNull();
});

test.each([
    ['Europe/London', '2027-03-28T23:30:00Z', '2027-03-29'],
    ['Europe/London', '2027-10-31T23:30:00Z', '2027-10-31'],
    ['Pacific/Auckland', '2027-01-31T20:00:00Z', '2027-02-01'],
    ['America/Los_Angeles', '2027-02-01T02:00:00Z', '2027-01-31'],
])('in %s, a session started at %s is on %s', async (timezone, startTime, day) => {
    const classroom = await createEnrolledClassroom({ timezone });
    classroom.school.setClock(Date.parse(startTime));
    const register = await startSession(classroom);

    await register.call('endSession');

    expect(await register.getRecord(classroom.maryam.studentId)).toMatchObject({ day });
});

describe('voiding', () => {
    async function voidMarkedLesson() {
        const lesson = await startLesson();
        await lesson.register.markStudent(lesson.maryam.studentId, 'present');
        await lesson.register.call('endSession');
        await lesson.register.call('voidSession');
        return lesson;
    }

    test('takes back the points and leaves the monthly report', async () => {
        const lesson = await voidMarkedLesson();
        expect(await lesson.school.getPoints(lesson.maryam.studentId)).toBe(0);
        expect(await getMonthStatuses(lesson)).toBeUndefined();
    });

    test('is not undone by a queued mark or a queued end', async () => {
        const { school, register, bilal } = await voidMarkedLesson();

        await register.markStudent(bilal.studentId, 'present');
        await register.call('endSession');

        expect((await register.getSession()).state).toBe('void');
        expect(await school.getPoints(bilal.studentId)).toBe(0);
    });

    test('is undone by restoreSession', async () => {
        const lesson = await voidMarkedLesson();
        const { school, register, maryam, bilal, yusuf } = lesson;

        await register.call('restoreSession');

        expect(await school.getPoints(maryam.studentId)).toBe(5);
        expect(await getMonthStatuses(lesson)).toEqual({
            [maryam.studentId]: 'present',
            [bilal.studentId]: 'absent',
            [yusuf.studentId]: 'absent',
        });
    });
});

describe('a forgotten session', () => {
    test('stays open until its day ends', async () => {
        const { school, register } = await startLesson();
        await runJobAfter(school, 7 * HOUR_MS - 1);
        expect((await register.getSession()).state).toBe('open');
    });

    test('closes after its day ends, with the unmarked absent', async () => {
        const { school, register, maryam, bilal } = await startLesson();
        await register.scanStudent(maryam);

        await runJobAfter(school, 7 * HOUR_MS);

        expect((await register.getSession()).state).toBe('closed');
        expect(await register.getStatus(bilal.studentId)).toBe('absent');
    });

    test('does not make absent a pupil who enrolled later that evening', async () => {
        const { school, classId, register, maryam } = await startLesson();
        await register.scanStudent(maryam);
        school.advanceClock(4 * HOUR_MS);
        const [studentId] = await school.addStudents(classId, [{ name: 'Hana Yilmaz' }]);

        await runJobAfter(school, 3 * HOUR_MS);

        expect((await register.getSession()).state).toBe('closed');
        expect(await register.getRecord(studentId)).toBeNull();
    });

    test('is voided if nobody was marked', async () => {
        const { school, register } = await startLesson();

        await runJobAfter(school, DAY_MS);

        expect((await register.getSession()).state).toBe('void');
        expect(await register.listRecords()).toEqual([]);
    });

    test('comes back when a queued mark arrives', async () => {
        const { school, register, maryam } = await startLesson();
        await runJobAfter(school, 8 * DAY_MS);

        await register.markStudent(maryam.studentId, 'present');

        expect((await register.getSession()).state).toBe('closed');
        expect(await register.getRecord(maryam.studentId)).toMatchObject({
            status: 'present',
            day: '2027-01-07',
        });
    });

    test('is not closed under a teacher who is filling in a past day', async () => {
        const { school, register } = await startLesson({ startedAt: LESSON_START - 7 * DAY_MS });
        await runJobAfter(school, HOUR_MS);
        expect((await register.getSession()).state).toBe('open');
    });
});
