import { fetchSignInLink } from '../emulators/mailbox.js';
import { AUTH_ORIGIN } from '../support/browser/site.js';
import { createSchool, createUserId, getEmail } from '../support/school.js';
import { expect, test } from './fixtures.js';

async function createClassInvite(admin, role) {
    await admin.getButton(/^Invite to this class/).click();
    await admin.page.getByRole('radio', { name: role }).click();
    await admin.getButton('Create code').click();
    const code = await admin.page.getByTestId('invite-code').textContent();
    await admin.getButton('Done').click();
    return code;
}

async function joinWithCode(device, code, name) {
    await device.getField('Invite code').fill(code);
    await device.getField('Full name').fill(name);
    await device.getButton('Join').click();
}

test('acceptance check 1: a new address creates an institution and sees "No classes"', async ({
    openDevice,
}) => {
    const email = getEmail(createUserId());
    const admin = await openDevice();
    await admin.getField('E-mail address').fill(email);
    await admin.getButton('Send me a sign-in link').click();
    await expect(admin.getText('Check your e-mail')).toBeVisible();
    await admin.page.goto(await fetchSignInLink(AUTH_ORIGIN, email));

    await admin.page.getByRole('radio', { name: 'Set up a school' }).click();
    await admin.getField('Your name').fill('Amina Rahman');
    await admin.getField('Name of the mosque or school').fill('Al-Noor Madrasah');
    await expect(admin.getButton('Time zone: London')).toBeVisible();
    await admin.getButton('Create').click();

    await expect(admin.page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    await expect(admin.getText('No classes – create one')).toBeVisible();
    await admin.openTab('Profile');
    await expect(admin.getText('Administrator · Al-Noor Madrasah')).toBeVisible();
});

test('acceptance check 2: a student who joins by invite appears on the class roster', async ({
    openDevice,
}) => {
    const school = await createSchool();
    const admin = await openDevice({ userId: school.adminId });
    await admin.getButton('Create a class').click();
    await admin.getField('Class name').fill('Hifz 2');
    await admin.getButton('Save class').click();
    const code = await createClassInvite(admin, 'Student');

    const student = await openDevice({ userId: createUserId() });
    await joinWithCode(student, code, 'Maryam Khan');

    await expect(student.getText('Salaam, Maryam')).toBeVisible();
    await expect(admin.getText('Maryam Khan')).toBeVisible();
});

test('a teacher who joins by invite can start the class’s session', async ({ openDevice }) => {
    const school = await createSchool();
    const classId = await school.addClass('Hifz 2');
    const admin = await openDevice({ userId: school.adminId, path: `/classes/${classId}` });
    const code = await createClassInvite(admin, 'Teacher');

    const teacher = await openDevice({ userId: createUserId() });
    await joinWithCode(teacher, code, 'Ustadh Kareem');

    await expect(teacher.getButton('Start session, Hifz 2')).toBeVisible();
});
