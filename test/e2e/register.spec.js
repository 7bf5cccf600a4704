import { sessionsStartedSince } from '../../functions/src/domain/attendance/queries.js';
import { addMonths, DAY_MS, getDay, getMonth } from '../../functions/src/domain/time.js';
import { Register } from '../support/attendance.js';
import { getRow, getStat, startSessionOn } from '../support/browser/attendance.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

test('a class of 30 with two absentees takes five taps from Classes to the report', async ({
    openDevice,
}) => {
    const classroom = await createClassroom({
        studentNames: Array.from({ length: 30 }, (_, index) => `Pupil ${index + 1}`),
    });
    const teacher = await openDevice({ userId: classroom.teacherId, viewport: { width: 360, height: 640 } });

    const register = new Register(classroom, await startSessionOn(teacher));
    await teacher.getButton('Mark the rest present').click();
    await getRow(teacher, 'Pupil 2', 'Present').click();
    await getRow(teacher, 'Pupil 27', 'Present').click();
    await teacher.getButton('End session').click();

    await expect(teacher.getText('28 of 30 attended')).toBeVisible();
    await expect.poll(async () => (await register.getSession())?.state).toBe('closed');
    expect((await register.listRecords()).filter((record) => record.status === 'present')).toHaveLength(28);
});

test('two teachers share one session and see each other’s marks', async ({ openDevice }) => {
    const { school, classId, teacherId } = await createClassroom({
        studentNames: ['Maryam Khan', 'Bilal Osman'],
    });
    const teacher = await openDevice({ userId: teacherId });
    const coTeacher = await openDevice({
        userId: await school.addStaff({ classId, displayName: 'Ustadha Huda' }),
    });
    await startSessionOn(teacher);
    await coTeacher.getButton('Resume session, Hifz 2').click();

    await getRow(teacher, 'Maryam Khan', 'Not marked').click();
    await getRow(coTeacher, 'Bilal Osman', 'Not marked').click();

    await expect(getRow(coTeacher, 'Maryam Khan', 'Present')).toBeVisible();
    await expect(getRow(teacher, 'Bilal Osman', 'Present')).toBeVisible();
});

test('a missed register is taken from another time zone, corrected and voided, and the points follow', async ({
    openDevice,
}) => {
    const { school, classId, teacherId, students } = await createClassroom({
        clockTime: Date.now() - 90 * DAY_MS,
    });
    const expectPoints = (points) => expect.poll(() => school.getPoints(students[0].studentId)).toBe(points);
    const teacher = await openDevice({
        userId: teacherId,
        path: `/classes/${classId}/registers`,
        timezoneId: 'America/Los_Angeles',
    });
    await teacher.getButton('Previous month').click();
    await teacher.getButton(/^Take the register for 1 /).click();
    await teacher.getButton('Open the register').click();
    await getRow(teacher, 'Maryam Khan', 'Not marked').click();
    await teacher.getButton('End session').click();
    await expectPoints(5);
    const expectedDay = `${addMonths(getMonth(getDay(Date.now(), school.timezone)), -1)}-01`;
    await expect
        .poll(() =>
            school.store.query(sessionsStartedSince.forClasses, { classIds: [classId], from: new Date(0) }),
        )
        .toMatchObject([{ day: expectedDay, state: 'closed' }]);

    await teacher.getButton(/^Maryam Khan By hand/).click();
    await teacher.page.getByRole('radio', { name: 'Late' }).click();
    await expect(getStat(teacher, 'Late', 1)).toBeVisible();
    await expectPoints(2);

    await teacher.getButton('Void this session').click();
    await teacher.getButton('Void session').click();
    await expect(teacher.getText('This session was voided')).toBeVisible();
    await expectPoints(0);
});

test('scrolling a register of 60 reaches its last student', async ({ openDevice }) => {
    const studentNames = Array.from({ length: 60 }, (_, index) => `Student ${index + 1}`);
    const { teacherId } = await createClassroom({ studentNames });
    const teacher = await openDevice({ userId: teacherId });
    await startSessionOn(teacher, 'Hifz 2');
    await getRow(teacher, 'Student 1', 'Not marked').hover();

    await expect(async () => {
        await teacher.page.mouse.wheel(0, 1000);
        await expect(getRow(teacher, 'Student 60', 'Not marked')).toBeInViewport({ timeout: 200 });
    }).toPass();
});
