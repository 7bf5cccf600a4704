import { REFUSED_CALL_PATTERN } from '../support/browser/device.js';
import { callOverHttp } from '../support/httpCall.js';
import { addStudent, callAsAdmin, createInviteCode } from '../support/people.js';
import { createClassroom, createSchool, createUserId } from '../support/school.js';
import { expect, test } from './fixtures.js';

const readDeviceStorage = ({ page }) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function readPrintedCode(admin, name) {
    const slip = admin.page.frameLocator('#print-frame').locator('.slip', { hasText: name });
    return slip.locator('.code').textContent();
}

test('a parent links two siblings from printed slips and switches between them', async ({ openDevice }) => {
    const school = await createSchool();
    const classId = await school.addClass();
    await school.addStudents(classId, [{ name: 'Ibrahim Farouk' }, { name: 'Sara <b>Farouk</b>' }]);
    const admin = await openDevice({ userId: school.adminId, path: `/code-slips/${classId}` });
    await admin.getButton('Print 2 slips').click();

    const parent = await openDevice({ userId: createUserId() });
    await parent.getField('Invite code').fill(await readPrintedCode(admin, 'Ibrahim Farouk'));
    await parent.getField('Your name').fill('Samira Farouk');
    await parent.getButton('Join').click();
    await expect(parent.getText('Salaam, Ibrahim')).toBeVisible();

    await parent.openTab('Profile');
    await parent.getButton(/^Add a child/).click();
    await parent.getField('Invite code').fill(await readPrintedCode(admin, 'Sara <b>Farouk</b>'));
    await expect(parent.getText('Sara <b>Farouk</b> · Al-Noor Madrasah')).toBeVisible();
    await parent.getButton('Join').click();
    await expect(parent.getText('Salaam, Sara')).toBeVisible();

    await parent.getButton('Switch profile').click();
    await parent.page.getByRole('radio', { name: 'Ibrahim Farouk' }).click();
    await expect(parent.getText('Salaam, Ibrahim')).toBeVisible();
    await expect(parent.page.getByText('Sara')).toHaveCount(0);
});

test('a removed teacher’s open app explains why and wipes what it kept', async ({ openDevice }) => {
    const { school, classId, teacherId } = await createClassroom();
    const teacher = await openDevice({ userId: teacherId, path: `/classes/${classId}` });
    await expect.poll(() => readDeviceStorage(teacher)).toContain('Maryam Khan');

    const admin = await openDevice({ userId: school.adminId, path: '/people' });
    await admin.page.getByRole('radio', { name: 'Staff' }).click();
    await admin.getButton(/^Ustadh Kareem/).click();
    await admin.getButton(/^Remove this login/).click();
    await admin.getButton('Remove').click();

    await expect(teacher.getText('You no longer have access to Al-Noor Madrasah')).toBeVisible();
    await expect.poll(() => readDeviceStorage(teacher)).not.toContain('Maryam Khan');
});

test('a demoted administrator’s device keeps only their own class', async ({ openDevice }) => {
    const { school, classId } = await createClassroom();
    await addStudent(school, 'Zayd Malik', { classIds: [await school.addClass('Fiqh 1')] });
    const userId = await school.addStaff({ role: 'admin', classId });
    const deputy = await openDevice({ userId, path: '/people' });
    await expect.poll(() => readDeviceStorage(deputy)).toContain('Zayd Malik');

    await callAsAdmin(school, 'changeRole', { userId, role: 'teacher' });

    await expect(deputy.getButton('Start session, Hifz 2')).toBeVisible();
    await expect.poll(() => readDeviceStorage(deputy)).not.toContain('Zayd Malik');
    await expect.poll(() => readDeviceStorage(deputy)).toContain('Maryam Khan');
});

test('an administrator merges the duplicate that a class code created', async ({ openDevice }) => {
    const school = await createSchool();
    const classId = await school.addClass();
    await addStudent(school, 'Muhammad Ali', { classIds: [classId] });
    const parent = await openDevice({ userId: createUserId() });
    await parent.getField('Invite code').fill(await createInviteCode(school, { classId }));
    await parent.page.getByRole('radio', { name: 'My child' }).click();
    await parent.getField('Child’s full name').fill('Mohamed Ali');
    await parent.getField('Your name').fill('Layla Ali');
    await parent.getButton('Join').click();
    await expect(parent.getText('Salaam, Mohamed')).toBeVisible();

    const admin = await openDevice({ userId: school.adminId, path: '/people' });
    await admin.getButton(/May be on the register twice/).click();
    await admin.getButton('Merge').click();
    await admin.getButton('Merge records').click();

    await expect(admin.page.getByRole('heading', { name: 'Muhammad Ali' })).toBeVisible();
    await expect(parent.getText('Salaam, Muhammad')).toBeVisible();
});

test('People finds a new student beyond its first page, by search and by filter', async ({ openDevice }) => {
    const school = await createSchool();
    await school.addStudents(
        await school.addClass(),
        Array.from({ length: 40 }, (_, index) => ({ name: `Adam ${index}` })),
    );
    const admin = await openDevice({ userId: school.adminId, path: '/people' });
    await admin.getButton('Add').click();
    await admin.getButton(/^Add a student/).click();
    await admin.getField('Full name').fill('أَحْمَد الحسن');
    await admin.getButton('Save student').click();

    await admin.getField('Search students').fill('حسن احمد');
    await expect(admin.getText('أَحْمَد الحسن')).toBeVisible();

    await admin.getButton('Clear search').click();
    await expect(admin.getText('41')).toBeVisible();
    await admin.getButton('Filter').click();
    await admin.page.getByRole('radio', { name: 'In no class' }).click();
    await expect(admin.getText('أَحْمَد الحسن')).toBeVisible();
});

test('the only member deletes their account and its institution', async ({ openDevice }) => {
    const school = await createSchool();
    const admin = await openDevice({ userId: school.adminId, path: '/profile' });
    admin.expectConsoleError(REFUSED_CALL_PATTERN);
    await admin.getButton('Delete my account').click();
    await admin.getButton('Delete account').click();
    await expect(admin.getText('Delete Al-Noor Madrasah too?')).toBeVisible();
    await admin.getButton('Delete everything').click();

    await expect(admin.getButton('Send me a sign-in link')).toBeVisible();
    expect(await school.store.getInstitution()).toBeNull();
    await expect.poll(() => readDeviceStorage(admin)).not.toContain('Amina Rahman');
});

test('twenty joins across several server processes admit five on a five-use code', async () => {
    const school = await createSchool();
    const classId = await school.addClass();
    const code = await createInviteCode(school, { classId, uses: 5 });
    const joins = Array.from({ length: 20 }, (_, index) =>
        callOverHttp('joinWithInvite', createUserId(), { code, displayName: `Pupil ${index}` }),
    );
    const outcomes = await Promise.allSettled(joins);
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
    expect((await school.store.get('classes', classId)).studentIds).toHaveLength(5);
});
