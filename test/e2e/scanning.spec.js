import { toBuffer as renderQrPng } from 'qrcode';
import { QR_LIFETIME_MS } from '../../functions/src/domain/attendance/qrPayload.js';
import { MINUTE_MS } from '../../functions/src/domain/time.js';
import { issueNonce, Register } from '../support/attendance.js';
import { captureQrCode, getRow, getStat, startSessionOn } from '../support/browser/attendance.js';
import { showToCamera } from '../support/browser/camera.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const PRESENT_TEXT_COLOR = 'rgb(4, 120, 87)';

const getBanner = (teacher) => teacher.page.getByRole('alert');

async function openSession(openDevice, teacherOptions = {}) {
    const classroom = await createClassroom({ studentNames: ['Maryam Khan', 'Bilal Osman', 'Yusuf Ali'] });
    const teacher = await openDevice({ userId: classroom.teacherId, hasCamera: true, ...teacherOptions });
    const register = new Register(classroom, await startSessionOn(teacher));
    return { ...classroom, teacher, register };
}

async function showFreshCode({ school, teacher }, student) {
    await showToCamera(
        teacher.page,
        await renderQrPng(`iq1:${await issueNonce(school, student)}`, { width: 240 }),
    );
}

test('acceptance check 3: a scan of the student’s screen turns the row green and earns 5 points', async ({
    openDevice,
}) => {
    const { teacher, students } = await openSession(openDevice);
    const student = await openDevice({ userId: students[0].userId, colorScheme: 'dark' });

    await showToCamera(teacher.page, await captureQrCode(student));

    await expect(getRow(teacher, 'Maryam Khan', 'Present').getByText('Present')).toHaveCSS(
        'color',
        PRESENT_TEXT_COLOR,
    );
    await expect(student.getText('You’re marked present')).toBeVisible();
    await expect(student.getText('+5 points')).toBeVisible();
    await student.getButton('Done').click();
    await student.openTab('Progress');
    await expect(student.page.getByTestId('points-total')).toHaveText('5');
});

test('acceptance check 4: a used code shows "Already marked" and makes no second record', async ({
    openDevice,
}) => {
    const { school, teacher, register, students } = await openSession(openDevice);
    const picture = await captureQrCode(await openDevice({ userId: students[0].userId }));
    await showToCamera(teacher.page, picture);
    await expect(getBanner(teacher)).toContainText('Present · +5');
    await showToCamera(teacher.page, null);
    await expect(getBanner(teacher)).toBeHidden();

    await showToCamera(teacher.page, picture);

    await expect(getBanner(teacher)).toHaveText('Maryam KhanAlready marked');
    expect(await register.listRecords()).toMatchObject([{ history: [{ method: 'qr' }] }]);
    expect(await school.getPoints(students[0].studentId)).toBe(5);
});

test('acceptance check 5: a code shown more than 45 s ago is rejected as expired', async ({ openDevice }) => {
    const { teacher, register, students } = await openSession(openDevice);
    const picture = await captureQrCode(await openDevice({ userId: students[0].userId }));
    await teacher.page.waitForTimeout(QR_LIFETIME_MS);

    await showToCamera(teacher.page, picture);

    await expect(getBanner(teacher)).toContainText('Code expired');
    expect(await register.listRecords()).toEqual([]);
});

test('acceptance check 6: ending a session with 3 unmarked students reports 3 absent', async ({
    openDevice,
}) => {
    const { teacher, register } = await openSession(openDevice);

    await teacher.getButton('End session').click();
    await teacher.getButton('Mark absent and end').click();

    await expect(teacher.getText('Session report')).toBeVisible();
    await expect(getStat(teacher, 'Absent', 3)).toBeVisible();
    await expect
        .poll(async () => (await register.listRecords()).map((record) => record.status))
        .toEqual(['absent', 'absent', 'absent']);
});

test('acceptance check 11: My QR offline shows "Connect to show your code"', async ({ openDevice }) => {
    const { students } = await createClassroom();
    const student = await openDevice({ userId: students[0].userId });
    await expect(student.getText('Salaam, Maryam')).toBeVisible();
    await student.setOffline(true);

    await student.getButton('My QR').click();

    await expect(student.getText('Connect to show your code')).toBeVisible();
    await student.setOffline(false);
    await expect(student.page.getByRole('img', { name: 'Your attendance code' })).toBeVisible();
});

test('the scanner works on a second visit to the session', async ({ openDevice }) => {
    const session = await openSession(openDevice);
    const { teacher, students } = session;
    await showFreshCode(session, students[0]);
    await expect(getRow(teacher, 'Maryam Khan', 'Present')).toBeVisible();
    await teacher.getButton('Back').click();
    await teacher.getButton('Resume session, Hifz 2').click();

    await showFreshCode(session, students[1]);

    await expect(getRow(teacher, 'Bilal Osman', 'Present')).toBeVisible();
});

test('a teacher’s phone that is 11 minutes slow makes nobody late', async ({ openDevice }) => {
    const prepareContext = (context) => context.clock.setSystemTime(Date.now() - 11 * MINUTE_MS);
    const session = await openSession(openDevice, { prepareContext });

    await showFreshCode(session, session.students[0]);

    await expect(getRow(session.teacher, 'Maryam Khan', 'Present')).toBeVisible();
});

test('a card from the printed sheet is scanned, and the row says that a card was used', async ({
    openDevice,
}) => {
    const { school, classId, teacher } = await openSession(openDevice);
    const admin = await openDevice({ userId: school.adminId, path: `/classes/${classId}/cards` });
    await admin.getButton('Issue and print 3 cards').click();
    const sheetHtml = await admin.page.locator('#print-frame').getAttribute('srcdoc');
    const paper = await admin.context.newPage();
    await paper.setContent(sheetHtml);

    await showToCamera(
        teacher.page,
        await paper.locator('.card', { hasText: 'Bilal Osman' }).locator('svg').screenshot(),
    );

    await expect(getRow(teacher, 'Bilal Osman', 'Present')).toContainText(/Card \d\d:\d\d/);
});
