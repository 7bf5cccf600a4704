import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { openPath, waitUntilLoaded } from '../support/browser/navigation.js';
import { fillPath, ROUTE_ROWS_BY_VIEW } from '../support/browser/routeRows.js';
import { createFullSchool } from '../support/fullSchool.js';
import { createUserId } from '../support/school.js';
import { expect, test } from './fixtures.js';

const PASSES = [
    { language: 'en', colorScheme: 'light', viewport: { width: 360, height: 640 } },
    { language: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
    { language: 'ar', colorScheme: 'light', viewport: { width: 360, height: 640 } },
    { language: 'ar', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];
const FAILING_IMPACTS = ['serious', 'critical'];

/** The string of an i18n `key`, up to its first placeholder. */
function readLabelPrefix(language, key) {
    const [subject, ...names] = key.split('.');
    const fileUrl = new URL(`../../src/i18n/${language}/${subject}.json`, import.meta.url);
    const text = names.reduce((strings, name) => strings[name], JSON.parse(readFileSync(fileUrl, 'utf8')));
    return text.split('{{')[0].trim();
}

async function expectNoViolations({ page }, screenName) {
    // Legacy mode skips the extra page that axe opens to combine the results of frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const violations = (await axe.analyze()).violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect.soft(violations, screenName).toEqual([]);
}

async function checkSheet(device, buttonLabel) {
    const { page } = device;
    await page.getByRole('button', { name: buttonLabel }).first().click();
    // A Modal gets its role when its fade has ended.
    await page.getByRole('dialog').waitFor();
    await expectNoViolations(device, `Sheet: ${buttonLabel}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

let fullSchool;

test.describe.configure({ mode: 'parallel' });

test.beforeAll(async () => {
    fullSchool = await createFullSchool();
});

for (const { language, ...displayOptions } of PASSES) {
    const deviceOptions = { ...displayOptions, locale: language, reducedMotion: 'reduce', hasCamera: true };

    test.describe(`axe finds no serious fault (${language}, ${displayOptions.colorScheme})`, () => {
        test('on sign-in, with a field error', async ({ openDevice }) => {
            const device = await openDevice(deviceOptions);
            await device.page.getByRole('textbox').press('Enter');
            await expect(device.page.getByRole('alert')).toBeVisible();
            await expect(device.page.locator('html')).toHaveAttribute('lang', language);
            await expectNoViolations(device, 'Sign-in');
        });

        test('on joining or creating an institution', async ({ openDevice }) => {
            const device = await openDevice({ ...deviceOptions, userId: createUserId() });
            const createOption = device.page.getByRole('radio').nth(1);
            await createOption.waitFor();
            await expectNoViolations(device, 'Join');
            await createOption.click();
            await expectNoViolations(device, 'Create');
        });

        for (const [view, rows] of Object.entries(ROUTE_ROWS_BY_VIEW)) {
            test(`on the ${view} routes`, async ({ openDevice }) => {
                const device = await openDevice({ ...deviceOptions, userId: fullSchool.userIdsByView[view] });
                await device.page.getByRole('tablist').waitFor();
                await waitUntilLoaded(device);
                const screenTexts = new Set();
                for (const { route, path, sheetLabelKey } of rows) {
                    const url = fillPath(path, fullSchool.ids);
                    await openPath(device, url);
                    await expectNoViolations(device, route);
                    await expect(device.page).toHaveURL(url);
                    screenTexts.add(await device.page.getByRole('main').innerText());
                    if (sheetLabelKey) await checkSheet(device, readLabelPrefix(language, sheetLabelKey));
                }
                expect(screenTexts.size, 'each path opens a different screen').toBe(rows.length);
            });
        }
    });
}
