// Writes the README's screenshots of the sample school.
import { chromium, expect } from '@playwright/test';
import { captureQrCode, startSessionOn } from '../../test/support/browser/attendance.js';
import { showToCamera } from '../../test/support/browser/camera.js';
import { openDevice } from '../../test/support/browser/device.js';
import { countOutboxItems } from '../../test/support/browser/faults.js';
import { getVerseCell } from '../../test/support/browser/memorisation.js';
import { tapCounter } from '../../test/support/browser/remembrance.js';
import { getLaunchOptions, serveSite } from '../../test/support/browser/site.js';
import { ensureSampleSchool } from '../sampleSchool/ensureSampleSchool.mjs';
import { SAMPLE_LOGINS } from '../sampleSchool/logins.mjs';

const LESSON_HOUR = 17;
const TIMEOUT_MS = 60_000;
const ANIMATION_DURATION_MS = 800;
const MANUAL_MARK_COUNT = 11;

/** A zone in which it is lesson time now, so that the pictures do not depend on the hour of the run. */
function getLessonTimeZone() {
    const hoursBehindUtc = ((new Date().getUTCHours() - LESSON_HOUR + 36) % 24) - 12;
    return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function openSampleDevice(browser, role) {
    const device = await openDevice(browser, {
        userId: SAMPLE_LOGINS[role].userId,
        hasCamera: true,
        permissions: ['notifications'],
        timezoneId: process.env.TZ,
        deviceScaleFactor: 2,
    });
    device.page.setDefaultTimeout(TIMEOUT_MS);
    return device;
}

async function saveScreenshot({ page }, name, readyLocator) {
    await readyLocator.waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function captureStudentScreens(student) {
    // The sample's whole term of notices is unread at first.
    await student.getButton(/^Notifications, \d+ new/).click();
    await student.getButton('Back').click();
    await saveScreenshot(student, 'today', student.getText('Stopping signs'));
    await student.page.goto('/surahs/67');
    await saveScreenshot(student, 'surah', getVerseCell(student, 13, 'Returned'));
    await student.page.goto('/remembrance/count/evening-raditu');
    await tapCounter(student, 2);
    await saveScreenshot(student, 'remembrance', student.getButton(/^Count, /));
    await student.page.goto('/today');
}

async function captureTeacherScreens(teacher, student) {
    await teacher.openTab('Tasks');
    await saveScreenshot(teacher, 'tasks', teacher.getText(/\d+ approved/).first());

    await teacher.openTab('Classes');
    await startSessionOn(teacher);
    const unmarkedRows = teacher.getButton(/^(?!Maryam Khan).*, Not marked$/);
    for (let index = 0; index < MANUAL_MARK_COUNT; index += 1) {
        // The second row is tapped through to Late, and the third stays unmarked.
        await unmarkedRows.nth(index < 2 ? 0 : 1).click({ clickCount: index === 1 ? 3 : 1 });
    }
    await teacher
        .getButton(/, Present$/)
        .first()
        .scrollIntoViewIfNeeded();
    await teacher.page.mouse.wheel(0, -2000);
    await expect.poll(() => countOutboxItems(teacher), { timeout: TIMEOUT_MS }).toBe(0);
    await showToCamera(teacher.page, await captureQrCode(student));
    await saveScreenshot(teacher, 'session', teacher.getText(/\+5/).first());

    await teacher.getButton('Mark the rest present').click();
    await teacher
        .getButton(/, Present$/)
        .first()
        .click();
    await teacher.getButton('End session').click();
    await teacher.getText(/attended$/).waitFor();
    await expect.poll(() => countOutboxItems(teacher), { timeout: TIMEOUT_MS }).toBe(0);
}

async function captureAdminScreens(admin) {
    await admin.getButton(/May be on the register twice/).click();
    await admin.getButton('Keep both').click();
    await admin.getButton('Keep both').waitFor({ state: 'hidden' });
    await admin.getButton('Back').click();
    await saveScreenshot(admin, 'dashboard', admin.getText('here today'));
}

// The sample school takes the process's time zone.
process.env.TZ = getLessonTimeZone();
await ensureSampleSchool();
const stopSite = await serveSite();
const browser = await chromium.launch(getLaunchOptions());
try {
    const student = await openSampleDevice(browser, 'student');
    await captureStudentScreens(student);
    await captureTeacherScreens(await openSampleDevice(browser, 'teacher'), student);
    await captureAdminScreens(await openSampleDevice(browser, 'admin'));
} finally {
    await browser.close();
    stopSite();
}
