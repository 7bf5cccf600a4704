import {
    listNotifications,
    recordNotifications,
    tapNotification,
    waitForNoticeFeed,
} from '../support/browser/notifications.js';
import { createClassroom } from '../support/school.js';
import { createTask, getAssignment, returnTask, submitTask } from '../support/tasks.js';
import { expect, test } from './fixtures.js';

const NOTE_LABEL = 'Note for your teacher (optional)';
const TASK_CARD = /^Pillars of salah/;

async function createPupilPair() {
    const classroom = await createClassroom({ studentNames: ['Maryam Khan', 'Bilal Osman'] });
    return { ...classroom, maryam: classroom.students[0] };
}

async function openTasksTab(openDevice, { teacherId }) {
    const teacher = await openDevice({ userId: teacherId });
    await teacher.openTab('Tasks');
    return teacher;
}

async function openNotifiedStudent(openDevice, { maryam }) {
    const student = await openDevice({ userId: maryam.userId, prepareContext: recordNotifications });
    await waitForNoticeFeed(student.page);
    return student;
}

async function expectPoints(student, points) {
    await student.openTab('Progress');
    await expect(student.page.getByTestId('points-total')).toHaveText(String(points));
}

function waitForStatus(classroom, taskId, status) {
    return expect
        .poll(async () => (await getAssignment(classroom, taskId, classroom.maryam.studentId)).status)
        .toBe(status);
}

test('acceptance check 7: a class task due tomorrow appears on Today and notifies once', async ({
    openDevice,
}) => {
    const classroom = await createPupilPair();
    const student = await openNotifiedStudent(openDevice, classroom);
    await expect(student.getText('No tasks yet')).toBeVisible();
    const teacher = await openTasksTab(openDevice, classroom);

    await teacher.getButton('New task').click();
    await teacher.getField('Title').fill('Pillars of salah');
    await teacher.page.getByRole('radio', { name: 'Tomorrow' }).click();
    await teacher.getField('Points').fill('20');
    await teacher.getButton('Assign task').click();

    await expect(teacher.getText('0 approved · 0 submitted · 2 to do')).toBeVisible();
    await expect(student.getButton(TASK_CARD)).toContainText('Due tomorrow+20');
    await tapNotification(student.page, 'Pillars of salah');
    await expect(student.getButton('Mark as started')).toBeVisible();
    expect(await listNotifications(student.page)).toMatchObject([{ title: 'New task: Pillars of salah' }]);
});

test('acceptance check 8: an approval adds 20 points and updates the completion', async ({ openDevice }) => {
    const classroom = await createPupilPair();
    const task = await createTask(classroom);
    await submitTask(classroom, task.id, [classroom.maryam.studentId]);
    const student = await openDevice({ userId: classroom.maryam.userId });
    await expectPoints(student, 0);
    const teacher = await openTasksTab(openDevice, classroom);
    await expect(teacher.getText('0%')).toBeVisible();

    await teacher.getButton(/^1 waiting for review/).click();
    await teacher.getButton('Approve 1 submitted').click();
    await expect(teacher.getText('Nothing to review')).toBeVisible();
    await teacher.getButton('Back').click();

    await expect(teacher.getText('50%')).toBeVisible();
    await expectPoints(student, 20);
});

test('returned work shows its feedback, and can be submitted again', async ({ openDevice }) => {
    const classroom = await createPupilPair();
    await createTask(classroom);
    const teacher = await openDevice({ userId: classroom.teacherId, path: '/task-review' });
    const student = await openNotifiedStudent(openDevice, classroom);
    await student.getButton(TASK_CARD).click();
    await student.getButton('Mark as started').click();
    await student.getField(NOTE_LABEL).fill('I found twelve');
    await student.getButton('Submit').click();

    await teacher.getButton(/^Maryam Khan.*I found twelve/).click();
    await teacher.getField('Feedback').fill('Two are missing');
    await teacher.getButton('Return').click();
    await tapNotification(student.page, 'Returned: Pillars of salah');
    await expect(student.getText('Two are missing')).toBeVisible();
    await student.getField(NOTE_LABEL).fill('Now fourteen');
    await student.getButton('Submit again').click();

    await expect(teacher.getButton(/^Maryam Khan.*Now fourteen/)).toBeVisible();
});

test('work submitted offline shows as waiting, and is sent on reconnecting', async ({ openDevice }) => {
    const classroom = await createPupilPair();
    const task = await createTask(classroom);
    const student = await openDevice({ userId: classroom.maryam.userId });
    await expect(student.getButton(TASK_CARD)).toBeVisible();
    await student.setOffline(true);

    await student.getButton(TASK_CARD).click();
    await student.getButton('Submit').click();
    await expect(student.getButton(TASK_CARD)).toContainText('Waiting to sync');
    await student.setOffline(false);

    await waitForStatus(classroom, task.id, 'submitted');
});

test('a submission whose response was lost does not undo a later return', async ({ openDevice }) => {
    const classroom = await createPupilPair();
    const task = await createTask(classroom);
    const student = await openDevice({ userId: classroom.maryam.userId });
    const countOutboxItems = () =>
        student.page.evaluate(
            () => Object.keys(localStorage).filter((key) => key.startsWith('rehal/outbox/')).length,
        );
    // The request reaches the server, but the page never gets its response.
    await student.page.route(/:commit/, (route) => route.fetch(), { times: 1 });
    await student.getButton(TASK_CARD).click();
    await student.getButton('Submit').click();
    await waitForStatus(classroom, task.id, 'submitted');
    await returnTask(classroom, task.id, [classroom.maryam.studentId]);
    expect(await countOutboxItems()).toBe(1);

    await student.page.reload();

    await expect.poll(countOutboxItems).toBe(0);
    await expect(student.getButton(TASK_CARD)).toContainText('Returned');
    expect((await getAssignment(classroom, task.id, classroom.maryam.studentId)).status).toBe('returned');
});

test('an edit and a delete reach the student’s Today', async ({ openDevice }) => {
    const classroom = await createPupilPair();
    const task = await createTask(classroom);
    const student = await openDevice({ userId: classroom.maryam.userId });
    const teacher = await openDevice({ userId: classroom.teacherId, path: `/tasks/${task.id}` });

    await teacher.getButton('More actions').click();
    await teacher.getButton('Edit').click();
    await teacher.getField('Title').fill('Pillars of prayer');
    await teacher.getButton('Save changes').click();
    await expect(student.getText('Pillars of prayer')).toBeVisible();

    await teacher.getButton('More actions').click();
    await teacher.getButton('Delete').click();
    await teacher.getButton('Delete task').click();
    await expect(student.getText('No tasks yet')).toBeVisible();
});

test('a three-step path releases each step when the one before is approved', async ({ openDevice }) => {
    const stepTitles = ['Wudu', 'The positions', 'The words'];
    const classroom = await createPupilPair();
    const student = await openDevice({ userId: classroom.maryam.userId });
    const teacher = await openTasksTab(openDevice, classroom);
    await teacher.page.getByRole('radio', { name: 'Paths' }).click();
    await teacher.getButton('New path').click();
    await teacher.getField('Path title').fill('Learning to pray');
    for (const [index, title] of stepTitles.entries()) {
        if (index > 0) await teacher.getButton('Add a step').click();
        await teacher.getField(`Step ${index + 1}`).fill(title);
    }
    await teacher.getButton('Save path').click();
    await teacher.getButton('Enrol students').click();
    await teacher.getButton('Enrol').click();
    await expect(teacher.getText('2 students')).toBeVisible();
    await teacher.page.goto('/task-review');

    for (const title of stepTitles) {
        await student.getButton(new RegExp(`^${title}`)).click();
        await student.getButton('Submit').click();
        await expect(teacher.getButton(new RegExp(`^Maryam Khan ${title}`))).toBeVisible();
        await teacher.getButton('Approve 1 submitted').click();
    }

    await expect(student.getText('Nothing to do right now')).toBeVisible();
    await student.getButton('All my tasks and paths').click();
    await expect(student.getText('3 of 3 steps done')).toBeVisible();
});
