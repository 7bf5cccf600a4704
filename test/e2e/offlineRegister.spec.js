import { marksBySession } from '../../functions/src/domain/attendance/queries.js';
import { DAY_MS, getDay, toTimestamp } from '../../functions/src/domain/time.js';
import { Register } from '../support/attendance.js';
import { getRow, startSessionOn } from '../support/browser/attendance.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const COMMIT_URL_PATTERN = /documents:commit/;

async function openTeacherDevice(openDevice, options) {
    const classroom = await createClassroom({
        studentNames: ['Bilal Osman', 'Maryam Khan', 'Yusuf Ali'],
        clockTime: Date.now() - 30 * DAY_MS,
    });
    const teacher = await openDevice({ userId: classroom.teacherId, serviceWorkers: 'allow', ...options });
    await teacher.waitUntilStored('Maryam Khan');
    return { classroom, teacher };
}

/** Maryam is tapped three times, so her status is right only if the marks sync in order. */
async function takeRegisterOn(teacher, classroom) {
    const register = new Register(classroom, await startSessionOn(teacher));
    await getRow(teacher, 'Bilal Osman', 'Not marked').click();
    for (const status of ['Not marked', 'Present', 'Absent'])
        await getRow(teacher, 'Maryam Khan', status).click();
    await teacher.getButton('End session').click();
    await teacher.getButton('Mark absent and end').click();
    await expect(teacher.getText('Saved on this device, and waiting to sync')).toBeVisible();
    return register;
}

async function expectSynced(register, { school, classId, students }) {
    await expect.poll(async () => (await register.getSession())?.state).toBe('closed');
    expect(await Promise.all(students.map(({ studentId }) => register.getStatus(studentId)))).toEqual([
        'present',
        'late',
        'absent',
    ]);
    expect(await Promise.all(students.map(({ studentId }) => school.getPoints(studentId)))).toEqual([
        5, 2, 0,
    ]);
    expect(await school.store.query(marksBySession, { classId, sessionId: register.sessionId })).toHaveLength(
        4,
    );
}

test('a register taken with no network survives a kill and syncs in order', async ({ openDevice }) => {
    const { classroom, teacher } = await openTeacherDevice(openDevice);
    await teacher.setOffline(true);
    await teacher.restartApp();
    const register = await takeRegisterOn(teacher, classroom);

    await teacher.restartApp();
    await teacher.getButton('View report, Hifz 2').click();
    await expect(teacher.getText('2 of 3 attended')).toBeVisible();
    expect(await register.getSession()).toBeNull();
    await teacher.setOffline(false);

    await expectSynced(register, classroom);
});

for (const [stalledIndex, itemName] of ['session', 'first mark'].entries()) {
    test(`a kill while the answer for the ${itemName} hangs loses and doubles nothing`, async ({
        openDevice,
    }) => {
        const { classroom, teacher } = await openTeacherDevice(openDevice, { serviceWorkers: 'block' });
        let commitCount = 0;
        await teacher.page.route(COMMIT_URL_PATTERN, async (route) => {
            if (!/\/(sessions|marks)\//.test(route.request().postData())) return route.continue();
            const response = await route.fetch();
            commitCount += 1;
            if (commitCount <= stalledIndex) await route.fulfill({ response });
        });
        const register = await takeRegisterOn(teacher, classroom);
        await expect.poll(() => commitCount).toBe(stalledIndex + 1);
        // The rules deny the replay of a write that did arrive.
        teacher.expectConsoleError(/status of 403/);

        await teacher.restartApp();

        await expectSynced(register, classroom);
        await expect(teacher.getText('Taken')).toBeVisible();
        await expect(teacher.getText(/not saved/)).toBeHidden();
    });
}

test('a register reopened eight days later syncs to its own day', async ({ openDevice }) => {
    const lessonDay = getDay(Date.now() - 8 * DAY_MS, 'Europe/London');
    const prepareContext = (context) =>
        context.clock.setSystemTime(toTimestamp(lessonDay, '00:30', 'Europe/London'));
    const { classroom, teacher } = await openTeacherDevice(openDevice, { prepareContext });
    await teacher.setOffline(true);
    const register = await takeRegisterOn(teacher, classroom);

    await teacher.context.clock.setSystemTime(Date.now());
    await teacher.restartApp();
    await expect(teacher.getText('3 students')).toBeVisible();
    await teacher.setOffline(false);

    await expectSynced(register, classroom);
    expect((await register.getSession()).day).toBe(lessonDay);
});
