import { fetchSignInLink } from '../emulators/mailbox.js';
import { NETWORK_ERROR_PATTERN, REFUSED_CALL_PATTERN } from '../support/browser/device.js';
import { AUTH_ORIGIN } from '../support/browser/site.js';
import { getFunctionUrl } from '../support/httpCall.js';
import { createClassroom, createUserId, getEmail } from '../support/school.js';
import { expect, test } from './fixtures.js';

const getSignOutButton = (device) => device.getButton('Sign out');

async function requestLink(device) {
    const email = getEmail(createUserId());
    await device.getField('E-mail address').fill(email);
    await device.getButton('Send me a sign-in link').click();
    await expect(device.getText('Check your e-mail')).toBeVisible();
    return { email, link: await fetchSignInLink(AUTH_ORIGIN, email) };
}

async function pasteLink(device, link) {
    await device.getButton('Paste the link').click();
    await device.getField('Sign-in link').fill(link);
    await device.getButton('Sign in').click();
}

test('the hand-over page passes on a link that still signs in, and the login survives a restart', async ({
    openDevice,
}) => {
    const device = await openDevice();
    const { link } = await requestLink(device);
    await device.page.goto(getFunctionUrl('openApp') + new URL(link).search);
    const appLink = await device.page.getByRole('link', { name: 'Open Rehal' }).getAttribute('href');
    expect(appLink).toMatch(/^rehal:\/\/sign-in\?/);

    await device.page.goto('/');
    await pasteLink(device, appLink);

    await expect(getSignOutButton(device)).toBeVisible();
    await device.page.reload();
    await expect(getSignOutButton(device)).toBeVisible();
});

test('a link used on another device says so, and a new one works', async ({ openDevice }) => {
    const device = await openDevice();
    device.expectConsoleError(REFUSED_CALL_PATTERN);
    const { email, link } = await requestLink(device);
    const otherDevice = await openDevice({ path: link });
    await expect(otherDevice.getText('Confirm your e-mail address')).toBeVisible();
    await otherDevice.getField('E-mail address').fill(email);
    await otherDevice.getButton('Sign in').click();
    await expect(getSignOutButton(otherDevice)).toBeVisible();

    await device.page.goto(link);

    await expect(device.getText(/already been used/)).toBeVisible();
    await device.getButton('Send a new link').click();
    await device.getButton('Open the link').click();
    await expect(getSignOutButton(device)).toBeVisible();
});

test('a garbled link says so', async ({ openDevice }) => {
    const device = await openDevice();
    const { link } = await requestLink(device);
    await pasteLink(device, `${link.slice(0, 70)}%`);
    await expect(device.getText(/isn’t a complete sign-in link/)).toBeVisible();
});

test('with no network, sending keeps the address and can be retried', async ({ openDevice }) => {
    const device = await openDevice();
    await device.getField('E-mail address').fill(getEmail(createUserId()));
    await device.setOffline(true);
    await device.getButton('Send me a sign-in link').click();
    await expect(device.getText(/couldn’t connect/)).toBeVisible();

    await device.setOffline(false);
    await device.getButton('Send me a sign-in link').click();

    await expect(device.getText('Check your e-mail')).toBeVisible();
});

test('after a failed download of Firebase Auth, sending can be retried and the link signs in', async ({
    openDevice,
}) => {
    const device = await openDevice();
    device.expectConsoleError(NETWORK_ERROR_PATTERN);
    await device.context.route('**/auth-*.js', (route) => route.abort());
    await device.page.reload();
    await device.getField('E-mail address').fill(getEmail(createUserId()));
    await device.getButton('Send me a sign-in link').click();
    await expect(device.getText(/couldn’t connect/)).toBeVisible();

    await device.context.unrouteAll();
    await device.getButton('Send me a sign-in link').click();
    await device.getButton('Open the link').click();

    await expect(getSignOutButton(device)).toBeVisible();
});

test('signing out leaves nothing of the school on the device', async ({ openDevice }) => {
    const { school, teacherId } = await createClassroom();
    const teacher = await openDevice({ userId: teacherId });
    const readStorage = () => teacher.page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readStorage).toContain('Maryam Khan');

    await teacher.openTab('Profile');
    await getSignOutButton(teacher).click();

    await expect.poll(readStorage).not.toContain(school.institutionId);
});
