import { addDays, getDay, getMonth, MINUTE_MS, toTimestamp } from '../../functions/src/domain/time.js';
import { publishAnnouncement } from '../support/announcements.js';
import {
    listNotifications,
    recordNotifications,
    tapNotification,
    waitForNoticeFeed,
} from '../support/browser/notifications.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const PRAYER_TIMES = { fajr: '06:25', dhuhr: '12:12', asr: '13:52', maghrib: '16:12', isha: '17:49' };

const listTitles = async (device) => (await listNotifications(device.page)).map(({ title }) => title);

async function openNotifiedDevice(openDevice, userId) {
    const device = await openDevice({ userId, prepareContext: recordNotifications });
    await waitForNoticeFeed(device.page);
    return device;
}

async function confirmWithdrawal(device) {
    await device.getButton('Withdraw').click();
    await device.page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
}

test('an announcement to one class reaches that class, and another class sees nothing', async ({
    openDevice,
}) => {
    const { school, teacherId, students } = await createClassroom();
    const otherStudent = await school.addHeldStudent(await school.addClass('Fiqh 1'), 'Yusuf Ali');
    const student = await openNotifiedDevice(openDevice, students[0].userId);
    const outsider = await openNotifiedDevice(openDevice, otherStudent.userId);

    const teacher = await openDevice({ userId: teacherId });
    await teacher.openTab('Profile');
    await teacher.getButton('Announcements').click();
    await teacher.getButton('New announcement').click();
    await teacher.getField('Title').fill('No class on Tuesday');
    await teacher.getField('Message').fill('The <b>hall</b> is being {{painted}}.');
    await teacher.getButton('Publish').click();

    await expect(student.getText('No class on Tuesday')).toBeVisible();
    await expect
        .poll(() => listNotifications(student.page))
        .toEqual([{ title: 'No class on Tuesday', body: 'The <b>hall</b> is being {{painted}}.' }]);

    // Once a later announcement has arrived, the first would have too.
    await publishAnnouncement(school, { title: 'Eid prayer at 8' });
    await expect(outsider.getText('Eid prayer at 8')).toBeVisible();
    await expect.poll(() => listTitles(outsider)).toEqual(['Eid prayer at 8']);
    await expect(outsider.getText('No class on Tuesday')).toBeHidden();
});

test('an author’s edit and withdrawal reach a student without notifying again, across a reload', async ({
    openDevice,
}) => {
    const { school, students } = await createClassroom();
    const student = await openNotifiedDevice(openDevice, students[0].userId);
    const { id, title } = await publishAnnouncement(school);
    await expect.poll(() => listTitles(student)).toEqual([title]);
    await student.page.reload();

    const admin = await openDevice({ userId: school.adminId, path: `/announcements/${id}` });
    await admin.getButton('Edit').click();
    await admin.getField('Title').fill('Moved to Sunday');
    await admin.getButton('Save changes').click();
    await expect(student.getText('Moved to Sunday')).toBeVisible();

    await confirmWithdrawal(admin);
    await expect(student.getText('Moved to Sunday')).toBeHidden();
    expect(await listTitles(student)).toEqual([]);
});

test('an administrator withdraws a teacher’s announcement while a student is reading it', async ({
    openDevice,
}) => {
    const { school, classId, teacherId, students } = await createClassroom();
    const { id, title } = await publishAnnouncement(school, { classId, authorId: teacherId });
    const student = await openDevice({ userId: students[0].userId, path: `/announcements/${id}` });
    await expect(student.getText('Ustadh Kareem')).toBeVisible();

    const admin = await openDevice({ userId: school.adminId });
    await admin.openTab('Announcements');
    await admin.getText(title).click();
    await confirmWithdrawal(admin);
    await expect(admin.getText('No announcements yet')).toBeVisible();
    await expect(student.getText('This announcement was withdrawn')).toBeVisible();
});

test('a parent’s tap opens the notification for the child whom it concerns', async ({ openDevice }) => {
    const { school, students } = await createClassroom();
    const classId = await school.addClass('Qaida 1');
    // This id sorts after any UUID, so the app opens on the other child.
    await school.addStudents(classId, [{ id: 'sara', name: 'Sara Khan', holderId: students[0].userId }]);
    const parent = await openNotifiedDevice(openDevice, students[0].userId);
    await expect(parent.getText('Salaam, Maryam')).toBeVisible();
    await parent.getButton('Notifications').click();

    const { title } = await publishAnnouncement(school, { classId });
    await tapNotification(parent.page, title);
    await expect(parent.page.getByRole('heading', { name: title })).toBeVisible();
    await parent.getButton('Back').click();
    await expect(parent.getText('Salaam, Sara')).toBeVisible();
});

test('a target in the launch URL opens its screen', async ({ openDevice }) => {
    const { school, students } = await createClassroom();
    const { id, title } = await publishAnnouncement(school);
    const target = {
        viewerKeys: [`${school.institutionId}/${students[0].studentId}`],
        route: { name: 'Announcement', params: { announcementId: id } },
    };
    const path = `/?${new URLSearchParams({ notification: JSON.stringify(target) })}`;
    const student = await openDevice({ userId: students[0].userId, path });
    await expect(student.page.getByRole('heading', { name: title })).toBeVisible();
});

test('acceptance 12: a reminder arrives 10 minutes before Dhuhr, and one missed during sleep is dropped', async ({
    openDevice,
}) => {
    const { school, students } = await createClassroom();
    const { userId } = students[0];
    const day = addDays(getDay(Date.now(), school.timezone), -1);
    const month = getMonth(day);
    const getTimestamp = (clockTime) => toTimestamp(day, clockTime, school.timezone);
    await school.writeRecords('prayerTimes', [{ id: month, month, days: { [day]: PRAYER_TIMES } }]);
    const student = await openDevice({
        userId,
        async prepareContext(context) {
            await recordNotifications(context);
            await context.clock.install({ time: getTimestamp('05:00') });
        },
    });
    const { page } = student;

    await student.openTab('Profile');
    await student.getButton('Notification settings').click();
    await page.getByRole('switch', { name: 'Prayer reminders' }).click();
    await expect(student.getField('Minutes before each prayer')).toHaveValue('10');
    await expect
        .poll(() => school.store.get(`/users/${userId}/notificationPrefs`, 'default'))
        .toMatchObject({ prayer: true });
    await page.waitForFunction(() => localStorage.getItem('rehal/notifications').includes('/dhuhr_'));

    await page.clock.pauseAt(getTimestamp('12:01'));
    await page.clock.runFor(MINUTE_MS - 1000);
    expect(await listTitles(student)).toEqual([]);
    await page.clock.runFor(2000);
    await expect.poll(() => listTitles(student)).toEqual(['Dhuhr in 10 minutes']);
});
