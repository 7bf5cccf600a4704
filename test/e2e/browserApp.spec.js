import { createClassroom } from '../support/school.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './fixtures.js';

const getTab = ({ page }, name) => page.getByRole('tab', { name });

async function createAssignedStudent() {
    const classroom = await createClassroom();
    const task = await createTask(classroom);
    return { userId: classroom.students[0].userId, taskPath: `/my-tasks/${task.id}` };
}

test('each screen has a URL, and Back and Forward follow the history', async ({ openDevice }) => {
    const { teacherId } = await createClassroom();
    const teacher = await openDevice({ userId: teacherId });
    const { page } = teacher;
    await expect(page).toHaveURL('/classes');
    await teacher.openTab('Tasks');
    await expect(page).toHaveURL('/tasks');
    await teacher.getButton('New task').click();
    await expect(page).toHaveURL(/\/edit-task/);

    await page.goBack();
    await expect(teacher.getButton('New task')).toBeVisible();
    await page.goBack();
    await expect(getTab(teacher, 'Classes')).toHaveAttribute('aria-selected', 'true');
    await page.goForward();
    await expect(getTab(teacher, 'Tasks')).toHaveAttribute('aria-selected', 'true');
});

test('a reload keeps the screen, with the first tab behind it', async ({ openDevice }) => {
    const { userId, taskPath } = await createAssignedStudent();
    const student = await openDevice({ userId });
    await student.getButton(/^Pillars of salah/).click();
    await expect(student.page).toHaveURL(taskPath);

    await student.page.reload();

    await expect(student.getButton('Mark as started')).toBeVisible();
    await student.getButton('Back').click();
    await expect(student.page).toHaveURL('/today');
});

test('an unknown, malformed or other role’s URL opens the first tab', async ({ openDevice }) => {
    const { students, classId } = await createClassroom();
    const student = await openDevice({ userId: students[0].userId });
    for (const path of ['/no-such-page', '/my-tasks/%E0%A4', '/dashboard', `/classes/${classId}`]) {
        await student.page.goto(path);
        await expect(student.getButton('My QR'), path).toBeVisible();
        await expect(student.page).toHaveURL('/today');
    }
});

test('the tabs move from the bottom to the side in a wide window', async ({ openDevice }) => {
    const { school } = await createClassroom();
    const { page } = await openDevice({ userId: school.adminId });
    const getTabBarBox = () => page.getByRole('tablist').boundingBox();
    expect(await getTabBarBox()).toMatchObject({ x: 0, width: 390 });

    await page.setViewportSize({ width: 1280, height: 800 });

    await expect.poll(async () => (await getTabBarBox())?.y).toBeLessThan(200);
    const { x, width } = await getTabBarBox();
    expect((await page.getByRole('heading', { level: 1 }).boundingBox()).x).toBeGreaterThan(x + width);
});

test('Chromium finds the app installable', async ({ openDevice }) => {
    const { context, page } = await openDevice({ serviceWorkers: 'allow' });
    const session = await context.newCDPSession(page);

    const { errors, data } = await session.send('Page.getAppManifest');
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    expect(errors).toEqual([]);
    // A Playwright context is a private window.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    const manifest = JSON.parse(data);
    expect(manifest).toMatchObject({ name: 'Rehal', start_url: '/', display: 'standalone' });
    const iconWidths = await page.evaluate(
        (icons) =>
            Promise.all(
                icons.map(
                    async ({ src }) => (await createImageBitmap(await (await fetch(src)).blob())).width,
                ),
            ),
        manifest.icons,
    );
    expect(iconWidths).toEqual([192, 512]);
});

test('a screen that was never visited opens at its URL with no network', async ({ openDevice }) => {
    const { userId } = await createAssignedStudent();
    const student = await openDevice({ userId, serviceWorkers: 'allow' });
    await student.waitUntilStored('Al-Noor Madrasah');
    await student.setOffline(true);

    await student.restartApp('/remembrance/morning');

    await expect(student.getButton(/^Ayat al-Kursi/)).toBeVisible();
});
