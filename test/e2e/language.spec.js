import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const VIEWPORT = { width: 360, height: 640 };

async function getSide(locator) {
    const { x, width } = await locator.boundingBox();
    return x + width / 2 < VIEWPORT.width / 2 ? 'left' : 'right';
}

test('choosing Arabic in Profile mirrors the screens and sheets, also after a reload', async ({
    openDevice,
}) => {
    const { teacherId } = await createClassroom({ studentNames: ['Maryam Khan'] });
    const teacher = await openDevice({ userId: teacherId, viewport: VIEWPORT });
    const { page } = teacher;
    await teacher.openTab('Profile');
    expect(await getSide(page.getByRole('tab', { name: 'Classes' }))).toBe('left');

    await page.getByRole('radio', { name: 'العربية' }).click();

    await expect(page.getByRole('heading', { name: 'حسابي' })).toBeVisible();
    expect(await getSide(page.getByRole('tab', { name: 'الفصول' }))).toBe('right');
    await teacher.getButton('تغيير اسمك').click();
    expect(await getSide(teacher.getButton('إغلاق'))).toBe('left');
    await expect(teacher.getField('اسمك')).toHaveCSS('text-align', 'right');

    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
    expect(await getSide(page.getByRole('tab', { name: 'الفصول' }))).toBe('right');
});

test('a browser set to Arabic opens in Arabic, and offers English before sign-in', async ({ openDevice }) => {
    const device = await openDevice({ locale: 'ar-EG' });
    await device.getField('البريد الإلكتروني').fill('amina@example.com');

    await device.getButton('English').click();

    await expect(device.getField('E-mail address')).toHaveValue('amina@example.com');
    await expect(device.page.locator('html')).toHaveAttribute('dir', 'ltr');
});

test('Arabic loads on demand, and a failed download leaves the app in English', async ({ openDevice }) => {
    const device = await openDevice();
    await device.getButton('العربية').waitFor();
    await device.setOffline(true);

    await device.getButton('العربية').click();

    await expect(device.page.getByText('Rehal couldn’t connect.')).toBeVisible();
    await expect(device.page.locator('html')).toHaveAttribute('dir', 'ltr');
});
