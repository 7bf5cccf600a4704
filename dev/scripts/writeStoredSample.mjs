// Writes the sample of the current stored formats, from the real functions and the real app.
import { mkdirSync, writeFileSync } from 'node:fs';
import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { chromium, expect } from '@playwright/test';
import { getDatabase } from '../../functions/src/core/store.js';
import { SCHEMA_VERSION } from '../../functions/src/domain/documents.js';
import { DAY_MS, HOUR_MS } from '../../functions/src/domain/time.js';
import { publishAnnouncement } from '../../test/support/announcements.js';
import { startSession } from '../../test/support/attendance.js';
import { getRow, startSessionOn } from '../../test/support/browser/attendance.js';
import { openDevice } from '../../test/support/browser/device.js';
import { countOutboxItems, dropRequest, holdWrites } from '../../test/support/browser/faults.js';
import { openSurah } from '../../test/support/browser/memorisation.js';
import { tapCounter } from '../../test/support/browser/remembrance.js';
import { getLaunchOptions, serveSite } from '../../test/support/browser/site.js';
import { claimVerses, verifyVerses } from '../../test/support/memorisation.js';
import { callAsAdmin, createInviteCode } from '../../test/support/people.js';
import { runProgressTrigger } from '../../test/support/progress.js';
import { completeItems } from '../../test/support/remembrance.js';
import { createClassroom } from '../../test/support/school.js';
import { encodeDocument } from '../../test/support/storedSample.js';
import { createPath, createTask, enrolInPath, submitTask } from '../../test/support/tasks.js';
import { WINTER_TIMES } from '../../test/support/timetable.js';

// Long past, so that a test which depends on the sample's age fails from its first run.
const CAPTURED_AT = Date.parse('2026-01-12T17:00:00Z');
const OUTPUT_DIRECTORY_URL = new URL(`../../test/storedSamples/v${SCHEMA_VERSION}/`, import.meta.url);

/** Resolves to the ids and secrets that the tests need. */
async function buildSchool() {
    const studentNames = ['Maryam Khan', 'Bilal Osman'];
    const classroom = await createClassroom({ studentNames, clockTime: CAPTURED_AT - 3 * DAY_MS });
    const { school, classId, teacherId, students } = classroom;
    const [maryam, bilal] = students;
    const { studentId } = maryam;

    const register = await startSession(classroom);
    await register.scanStudent(maryam);
    await register.markStudent(bilal.studentId, 'late');
    school.advanceClock(HOUR_MS);
    await register.call('endSession');
    const task = await createTask(classroom, { dueAt: CAPTURED_AT + DAY_MS });
    await submitTask(classroom, task.id, [bilal.studentId]);
    const path = await createPath(classroom);
    await enrolInPath(classroom, path.id, [bilal.studentId]);
    await verifyVerses(classroom, { studentId, surah: 1 });
    await claimVerses(classroom, { studentId, surah: 112 });
    await completeItems(school, { studentId, day: '2026-01-09' });
    await runProgressTrigger(school, studentId);
    await publishAnnouncement(school);
    await callAsAdmin(school, 'savePrayerTimes', { days: { '2026-01-12': WINTER_TIMES } });
    const { cards } = await callAsAdmin(school, 'issueCards', { studentIds: [bilal.studentId] });
    const inviteCode = await createInviteCode(school, { classId });

    const { institutionId, adminId, timezone } = school;
    const ids = { institutionId, adminId, classId, teacherId, taskId: task.id, pathId: path.id };
    return { capturedAt: CAPTURED_AT, timezone, ...ids, students, inviteCode, cardSecret: cards[0].secret };
}

/** Leaves preferences, a draft and a whole register on the device. */
async function queueTeacherWork(teacher) {
    await teacher.openTab('Profile');
    await teacher.page.getByRole('radio', { name: 'Dark' }).click();
    await teacher.getButton('Change your name').click();
    await teacher.getField('Your name').fill('Ustadh Kareem Aziz');
    const userCommit = teacher.page.waitForResponse(
        (response) => response.url().includes(':commit') && response.request().postData()?.includes('Aziz'),
    );
    await teacher.getButton('Save').click();
    await userCommit;

    const takeRoute = await holdWrites(teacher, '');
    await teacher.openTab('Tasks');
    await teacher.getButton('New task').click();
    await teacher.getField('Title').fill('Kinds of madd');
    await teacher.getButton('Assign task').click();
    await dropRequest(await takeRoute());
    await teacher.getButton('Back').click();
    await teacher.openTab('Classes');
    await startSessionOn(teacher);
    await getRow(teacher, 'Maryam Khan', 'Not marked').click();
    await teacher.getButton('End session').click();
    await teacher.getButton('Mark absent and end').click();
    await teacher.waitUntilStored('endSession');
}

async function queueStudentWork(student) {
    const toggleSwitch = (name) => student.page.getByRole('switch', { name, exact: true }).click();
    await student.page.goto('/notification-settings');
    await toggleSwitch('Morning');
    await expect.poll(() => countOutboxItems(student)).toBe(0);

    await holdWrites(student, '');
    await toggleSwitch('Announcements');
    await student.getButton('Back').click();
    await student.getButton(/^Pillars of salah/).click();
    await student.getField('Note for your teacher (optional)').fill('I found twelve');
    await student.getButton('Submit').click();
    await openSurah(student, 'Al-Kawthar');
    await student.getButton('Select the whole surah').click();
    await student.getButton('Mark 1–3 as memorised').click();
    await student.waitUntilStored('saveVerseClaim');
    await student.page.goto('/remembrance/count/morning-al-ikhlas');
    await student.getButton('Reading options').click();
    await toggleSwitch('Transliteration');
    await student.getButton('Close').click();
    await tapCounter(student, 3);
    await student.getButton('Back').click();
    await student.waitUntilStored('saveRemembranceCounts');
}

/** Resolves to the app's own storage entries, by key. Firebase's tokens are not among them. */
async function captureDevice(browser, userId, queueWork) {
    const prepareContext = (context) => context.clock.setSystemTime(CAPTURED_AT);
    const device = await openDevice(browser, { userId, prepareContext, permissions: ['notifications'] });
    await queueWork(device);
    const entries = await device.page.evaluate(() => Object.entries(localStorage));
    await device.context.close();
    const appEntries = entries.filter(([key]) => key.startsWith('rehal/')).sort();
    return Object.fromEntries(appEntries.map(([key, text]) => [key, JSON.parse(text)]));
}

async function readDocuments(parentRef, documentsByPath = {}) {
    for (const collectionRef of await parentRef.listCollections()) {
        for (const ref of await collectionRef.listDocuments()) {
            const snapshot = await ref.get();
            if (snapshot.exists) documentsByPath[ref.path] = encodeDocument(snapshot.data());
            await readDocuments(ref, documentsByPath);
        }
    }
    return documentsByPath;
}

const stopSite = await serveSite();
const browser = await chromium.launch(getLaunchOptions());
try {
    const manifest = await withFunctionTriggersDisabled(buildSchool);
    const contentsByName = {
        manifest,
        teacherDevice: await captureDevice(browser, manifest.teacherId, queueTeacherWork),
        studentDevice: await captureDevice(browser, manifest.students[0].userId, queueStudentWork),
        firestore: await readDocuments(getDatabase()),
    };
    mkdirSync(OUTPUT_DIRECTORY_URL, { recursive: true });
    for (const [name, content] of Object.entries(contentsByName))
        writeFileSync(
            new URL(`${name}.generated.json`, OUTPUT_DIRECTORY_URL),
            `${JSON.stringify(content, null, 1)}\n`,
        );
} finally {
    await browser.close();
    stopSite();
}
