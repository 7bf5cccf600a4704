import { getCountsId } from '../../functions/src/domain/remembrance/counts.js';
import { addDays, getDay, getDayEnd, MINUTE_MS, toTimestamp } from '../../functions/src/domain/time.js';
import { getCounter, getCounterValue, tapCounter } from '../support/browser/remembrance.js';
import { getMiddayTimeZone } from '../support/midnights.js';
import { completeItems } from '../support/remembrance.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const COUNTER_PATH = '/remembrance/count/morning-al-ikhlas';
const LONG_PRESS_MS = 1500;

async function createStudent(timezone = getMiddayTimeZone()) {
    const { school, students } = await createClassroom({ timezone });
    return { school, ...students[0], today: getDay(school.now, timezone) };
}

test('acceptance check 9: three taps show 3/3 and earn 1 point, once', async ({ openDevice }) => {
    const { school, userId, studentId, today } = await createStudent();
    const student = await openDevice({ userId });
    await student.openTab('Remembrance');
    await student.getButton(/^Morning/).click();
    await student.getButton('Surah Al-Ikhlas, 0 of 3').click();

    await tapCounter(student, 2);
    await Promise.all([
        student.page.waitForFunction(
            () => document.querySelector('[data-testid="counter-value"]').textContent === '3/3',
        ),
        tapCounter(student, 1),
    ]);
    await expect.poll(() => school.getPoints(studentId)).toBe(1);

    await student.getButton('Previous remembrance').click();
    await getCounter(student).click({ delay: LONG_PRESS_MS });
    await expect(getCounterValue(student)).toHaveText('0');
    await tapCounter(student, 3);
    await expect(student.page).toHaveURL(/morning-al-falaq$/);
    await tapCounter(student, 1);
    await student.page.goto('/progress');
    await expect
        .poll(() => school.store.get('remembranceCounts', getCountsId(studentId, today)))
        .toMatchObject({ partialCounts: { 'morning-al-falaq': 1 } });
    await expect(student.page.getByTestId('points-total')).toHaveText('1');
});

test('counts made offline survive a kill, and earn their point afterwards', async ({ openDevice }) => {
    const { school, userId, studentId } = await createStudent();
    const student = await openDevice({ userId, path: COUNTER_PATH });
    await getCounter(student).waitFor();
    await student.setOffline(true);
    await tapCounter(student, 3);
    await expect(student.page).toHaveURL(/morning-al-falaq$/);
    await tapCounter(student, 2);

    await student.page.close();
    await student.setOffline(false);
    student.page = await student.context.newPage();
    await student.page.goto('/remembrance/morning');

    await expect(student.getButton('Surah Al-Falaq, 2 of 3')).toBeVisible();
    await expect.poll(() => school.getPoints(studentId)).toBe(1);
});

test('a second device’s lower count leaves a completed item completed', async ({ openDevice }) => {
    const { school, userId, studentId, today } = await createStudent();
    const phone = await openDevice({ userId, path: COUNTER_PATH });
    const tablet = await openDevice({ userId, path: COUNTER_PATH });
    await tapCounter(tablet, 1);
    await tapCounter(phone, 3);
    await expect.poll(() => school.getPoints(studentId)).toBe(1);

    await tablet.page.goto('/remembrance');

    await expect
        .poll(() => school.store.get('remembranceCounts', getCountsId(studentId, today)))
        .toMatchObject({ counts: { 'morning-al-ikhlas': 3 }, partialCounts: { 'morning-al-ikhlas': 1 } });
    await expect(tablet.getText(/^1 of \d+ done today$/)).toBeVisible();
});

test('the open counter resets at Auckland’s midnight on a phone in Los Angeles', async ({ openDevice }) => {
    const { school, userId, today } = await createStudent('Pacific/Auckland');
    const midnight = getDayEnd(addDays(today, -1), school.timezone);
    const student = await openDevice({ userId, timezoneId: 'America/Los_Angeles' });
    await student.page.clock.install({ time: midnight - 5 * MINUTE_MS });
    await student.page.goto(COUNTER_PATH);
    await tapCounter(student, 2);
    await expect(getCounterValue(student)).toHaveText('2');
    // Offline, because the jump would otherwise time out the open Firestore connection.
    await student.setOffline(true);

    await student.page.clock.fastForward(5 * MINUTE_MS);

    await expect(getCounterValue(student)).toHaveText('0');
});

test('the longest item scrolls on a small phone while the counter stays in view', async ({ openDevice }) => {
    const { userId } = await createStudent();
    const student = await openDevice({
        userId,
        path: '/remembrance/count/sleep-end-of-al-baqarah',
        viewport: { width: 360, height: 640 },
    });
    const reference = student.getText('Qur’an 2:285–286');
    await getCounter(student).waitFor();
    await expect(reference).not.toBeInViewport();

    await reference.scrollIntoViewIfNeeded();

    await expect(reference).toBeInViewport();
    await expect(getCounter(student)).toBeInViewport({ ratio: 1 });
});

test('the seventh day in a row is celebrated, and shows on Progress', async ({ openDevice }) => {
    const { school, userId, studentId, today } = await createStudent();
    for (let daysAgo = 1; daysAgo <= 6; daysAgo += 1) {
        await completeItems(school, { studentId, day: addDays(today, -daysAgo) });
    }
    const student = await openDevice({ userId, path: COUNTER_PATH });
    await expect(student.getText('6 days')).toBeVisible();

    await tapCounter(student, 3);
    await student.getButton('Back').click();

    await expect(student.page.getByTestId('badge-celebration')).toContainText('7 days');
    await student.openTab('Progress');
    await expect(student.getButton('7 days, Earned')).toBeVisible();
});

test('the points history pages through every event', async ({ openDevice }) => {
    const { school, userId, studentId, today } = await createStudent();
    const createdAt = toTimestamp(today, '09:00', school.timezone);
    // The events share a day and a time, so only the id can separate the pages.
    const events = Array.from({ length: 25 }, (_, index) => ({
        id: `${studentId}_task_${index}`,
        studentId,
        reason: 'task',
        amount: 10,
        day: today,
        createdAt,
        detail: { title: `Task ${index}` },
    }));
    await school.writeRecords('pointsEvents', events);
    const student = await openDevice({ userId, path: '/progress' });
    await student.getButton('History').click();
    await expect(student.getText(/^Task \d+$/)).toHaveCount(20);

    await student.getButton('Show more').click();

    await expect(student.getText(/^Task \d+$/)).toHaveCount(25);
    await expect(student.getButton('Show more')).toBeHidden();
});
