import { startSession } from '../support/attendance.js';
import { getCounter, getCounterValue } from '../support/browser/remembrance.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
// More than the tab stops of any screen or sheet used here, so that the focus wraps around.
const TAB_PRESS_COUNT = 20;

const getHeading = ({ page }, name) => page.getByRole('heading', { level: 1, name });

/** Presses Tab repeatedly, and resolves to the markup of each focused element outside `container`. */
async function listTabStopsOutside({ page }, container) {
    const tabStops = [];
    for (let count = 0; count < TAB_PRESS_COUNT; count += 1) {
        await page.keyboard.press('Tab');
        const markup = await container.evaluate((element) => {
            const { activeElement, body } = document;
            return activeElement === body || element.contains(activeElement) ? null : activeElement.outerHTML;
        });
        if (markup) tabStops.push(markup);
    }
    return tabStops;
}

async function openAsStudent(openDevice, path) {
    const { students } = await createClassroom();
    return openDevice({ userId: students[0].userId, path });
}

async function openRegister(openDevice) {
    const classroom = await createClassroom();
    const { classId, sessionId } = await startSession(classroom);
    return openDevice({ userId: classroom.teacherId, path: `/classes/${classId}/sessions/${sessionId}` });
}

test('arrow keys move between radios, and Space or Enter selects one', async ({ openDevice }) => {
    const student = await openAsStudent(openDevice, '/profile');
    const { page } = student;
    await expect(getHeading(student, 'Profile')).toBeFocused();

    await page.getByRole('radio', { name: 'Light' }).press('Enter');
    await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();

    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Space');
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a radio keeps the focus when it replaces the list below it', async ({ openDevice }) => {
    const { teacherId, students } = await createClassroom();
    const path = `/review/pupils/${students[0].studentId}/starting-record`;
    const { page } = await openDevice({ userId: teacherId, path });
    await expect(page.getByRole('checkbox', { name: '30' })).toBeVisible();

    await page.getByRole('radio', { name: 'Surahs' }).press('Space');

    await expect(page.getByRole('radio', { name: 'Surahs', checked: true })).toBeFocused();
});

test('Space and Enter each toggle a checkbox once', async ({ openDevice }) => {
    const { school, classId } = await createClassroom();
    await school.addClass('Qaida 1');
    const { page } = await openDevice({ userId: school.adminId, path: `/classes/${classId}/move` });
    const checkbox = page.getByRole('checkbox', { name: 'Maryam Khan' });

    await checkbox.press('Space');
    await expect(checkbox).toBeChecked();
    await checkbox.press('Enter');
    await expect(checkbox).not.toBeChecked();
});

test('Space and Enter each toggle a switch once', async ({ openDevice }) => {
    const student = await openAsStudent(openDevice, '/remembrance/count/after-prayer-tasbih');
    await student.getButton('Reading options').press('Enter');
    const toggle = student.page.getByRole('dialog').getByRole('switch');

    await toggle.press('Space');
    await expect(toggle).not.toBeChecked();
    await toggle.press('Enter');
    await expect(toggle).toBeChecked();
});

test('Space selects a tab and focuses the heading of its screen', async ({ openDevice }) => {
    const student = await openAsStudent(openDevice);
    await expect(getHeading(student, 'Salaam')).toBeFocused();
    await student.page.getByRole('tab', { name: 'Progress' }).press('Space');
    await expect(getHeading(student, 'Progress')).toBeFocused();
});

test('the focus stays on the front screen, and returns with its ring to the opener', async ({
    openDevice,
}) => {
    const { teacherId } = await createClassroom();
    const teacher = await openDevice({ userId: teacherId });
    await expect(getHeading(teacher, 'Classes')).toBeFocused();
    const classButton = teacher.getButton(/^Hifz 2/);

    await classButton.press('Enter');
    await expect(getHeading(teacher, 'Hifz 2')).toBeFocused();
    expect(await listTabStopsOutside(teacher, teacher.page.getByRole('main'))).toEqual([]);

    await teacher.getButton('Back').press('Enter');
    await expect(classButton).toBeFocused();
    await expect(classButton).toHaveCSS('outline-style', 'solid');
});

test('a sheet keeps the focus until Escape returns it to the opener', async ({ openDevice }) => {
    const teacher = await openRegister(openDevice);
    const optionsButton = teacher.getButton('Options for Maryam Khan');
    const sheet = teacher.page.getByRole('dialog');

    await optionsButton.press('Enter');
    await expect(teacher.getButton('Close')).toBeFocused();
    expect(await listTabStopsOutside(teacher, sheet)).toEqual([]);

    await teacher.page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
    await expect(optionsButton).toBeFocused();
});

test('the counter counts with Space and resets without a long press', async ({ openDevice }) => {
    const student = await openAsStudent(openDevice, '/remembrance/count/after-prayer-tasbih');
    await getCounter(student).press('Space');
    await expect(getCounterValue(student)).toHaveText('1');

    await student.getButton('Reading options').press('Enter');
    await student.page.getByRole('dialog').getByRole('button', { name: 'Reset' }).press('Enter');
    await expect(getCounterValue(student)).toHaveText('0');
});

test('the side bar of a wide window leaves a stack screen', async ({ openDevice }) => {
    const { school, classId } = await createClassroom();
    const path = `/classes/${classId}`;
    const admin = await openDevice({ userId: school.adminId, path, viewport: DESKTOP_VIEWPORT });
    await expect(getHeading(admin, 'Hifz 2')).toBeFocused();

    await admin.page.getByRole('tab', { name: 'People' }).press('Enter');

    await expect(getHeading(admin, 'People')).toBeFocused();
    await expect(admin.page.getByRole('tab', { selected: true })).toHaveText('People');
    await expect(admin.page).toHaveURL('/people');
});
