import { getAttendanceRate } from '../../../functions/src/domain/attendance/statuses.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/src/domain/time.js';
import { takeRegister } from '../../support/attendance.js';
import { mergeStudents } from '../../support/people.js';
import { createEnrolledClassroom, getMonthStatuses, startLesson } from './lesson.js';

test('a manual mark earns the same as a scan', async () => {
    const { school, register, maryam } = await startLesson();
    await register.markStudent(maryam.studentId, 'present');
    expect(await school.getPoints(maryam.studentId)).toBe(5);
});

test('a trigger delivered twice pays once', async () => {
    const { school, register, maryam } = await startLesson();
    await register.runMarkTrigger(await register.markStudent(maryam.studentId, 'present'));
    expect(await school.getPoints(maryam.studentId)).toBe(5);
});

test('marks that share a timestamp settle in tap order, whatever the order of their triggers', async () => {
    const { register, maryam } = await startLesson();
    const marks = await register.writeMarks(
        ['present', 'absent', 'late'].map((status) => ({ studentId: maryam.studentId, status })),
    );

    for (const mark of marks.reverse()) await register.runMarkTrigger(mark);

    expect(await register.getStatus(maryam.studentId)).toBe('late');
});

test('End session that overtakes the marks’ triggers makes nobody absent', async () => {
    const { register, students } = await startLesson();
    await register.writeMarks(students.map(({ studentId }) => ({ studentId, status: 'present' })));

    await register.call('endSession');

    expect((await register.listRecords()).map((record) => record.status)).toEqual([
        'present',
        'present',
        'present',
    ]);
});

test('a scan that overtakes an earlier mark’s trigger still wins', async () => {
    const { register, maryam } = await startLesson();
    const [mark] = await register.writeMarks([{ studentId: maryam.studentId, status: 'absent' }]);
    await register.scanStudent(maryam);

    await register.runMarkTrigger(mark);

    expect(await register.getStatus(maryam.studentId)).toBe('present');
});

test('"mark the rest present" does not overwrite an excusal', async () => {
    const { register, maryam } = await startLesson();
    await register.markStudent(maryam.studentId, 'excused', { reason: 'Dentist' });

    await register.markStudent(maryam.studentId, 'present', { isBulk: true });

    expect(await register.getRecord(maryam.studentId)).toMatchObject({
        status: 'excused',
        reason: 'Dentist',
    });
});

test('"mark the rest present" that arrives after the end replaces the automatic absence', async () => {
    const { school, register, maryam } = await startLesson();
    await register.call('endSession');
    school.advanceClock(8 * DAY_MS);

    await register.markStudent(maryam.studentId, 'present', { isBulk: true });

    expect(await register.getStatus(maryam.studentId)).toBe('present');
});

test('Undo restores the scan that a mistaken tap replaced', async () => {
    const { school, register, maryam } = await startLesson();
    await register.scanStudent(maryam);
    school.advanceClock(MINUTE_MS);
    const mistake = await register.markStudent(maryam.studentId, 'absent');

    await register.markStudent(maryam.studentId, 'unmarked', { undoneMarkId: mistake.id });

    expect(await register.getRecord(maryam.studentId)).toMatchObject({ status: 'present', method: 'qr' });
    expect(await school.getPoints(maryam.studentId)).toBe(5);
});

test('a correction to a closed register changes the points and the monthly report', async () => {
    const lesson = await startLesson();
    const { school, register, maryam } = lesson;
    await register.markStudent(maryam.studentId, 'present');
    await register.call('endSession');
    school.advanceClock(40 * DAY_MS);

    await register.markStudent(maryam.studentId, 'late');

    expect(await school.getPoints(maryam.studentId)).toBe(2);
    expect(await getMonthStatuses(lesson)).toMatchObject({ [maryam.studentId]: 'late' });
});

test('an excusal does not lower the attendance rate', async () => {
    const classroom = await createEnrolledClassroom();
    const { school, maryam } = classroom;
    await takeRegister(classroom, { [maryam.studentId]: 'present' });
    school.advanceClock(DAY_MS);

    await takeRegister(classroom, { [maryam.studentId]: 'excused' });

    expect(getAttendanceRate((await school.store.get('progress', maryam.studentId)).totals)).toBe(1);
});

test('a pupil enrolled mid-session can be marked', async () => {
    const { school, classId, register } = await startLesson();
    school.advanceClock(5 * MINUTE_MS);
    const [studentId] = await school.addStudents(classId, [{ name: 'Hana Yilmaz' }]);

    await register.markStudent(studentId, 'present');

    expect(await register.getStatus(studentId)).toBe('present');
});

test('a mark for a student of another class has no effect', async () => {
    const { school, register } = await startLesson();
    const [studentId] = await school.addStudents(await school.addClass('Fiqh 1'), [{ name: 'Hana Yilmaz' }]);

    await register.markStudent(studentId, 'present');
    await register.call('endSession');

    expect(await register.getRecord(studentId)).toBeNull();
});

test('a mark whose classId is not its session’s has no effect', async () => {
    const { school, register, maryam } = await startLesson();

    await register.markStudent(maryam.studentId, 'present', { classId: await school.addClass('Fiqh 1') });
    await register.call('endSession');

    expect(await register.getRecord(maryam.studentId)).toMatchObject({ status: 'absent', history: [] });
});

describe('merging two rows of which the kept one was marked absent last', () => {
    async function mergeRows(markDuplicate) {
        const { school, classId, register, maryam } = await startLesson();
        const [targetId] = await school.addStudents(classId, [{ name: 'Mariam Khan' }]);
        await markDuplicate(register, maryam);
        school.advanceClock(MINUTE_MS);
        await register.markStudent(targetId, 'absent');
        await register.call('endSession');
        school.advanceClock(DAY_MS);
        await mergeStudents(school, { sourceId: maryam.studentId, targetId });
        return { school, register, targetId };
    }

    const scanDuplicate = (register, student) => register.scanStudent(student);

    test('keeps the duplicate’s scan and its points', async () => {
        const { school, register, targetId } = await mergeRows(scanDuplicate);
        expect(await register.getStatus(targetId)).toBe('present');
        expect(await school.getPoints(targetId)).toBe(5);
    });

    test('still yields to a later correction', async () => {
        const { register, targetId } = await mergeRows(scanDuplicate);
        await register.markStudent(targetId, 'excused');
        expect(await register.getStatus(targetId)).toBe('excused');
    });

    test('keeps the absence if the duplicate was only marked in bulk', async () => {
        const { register, targetId } = await mergeRows((openRegister, { studentId }) =>
            openRegister.markStudent(studentId, 'present', { isBulk: true }),
        );
        expect(await register.getStatus(targetId)).toBe('absent');
    });
});
