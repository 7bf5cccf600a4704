import { allClasses } from '../../functions/src/domain/people/queries.js';
import { addDays, getDay, listDays } from '../../functions/src/domain/time.js';
import { chooseImportFile } from '../support/browser/imports.js';
import { createRandom } from '../support/random.js';
import { generateRosterRows } from '../support/roster.js';
import { createClassroom, createSchool } from '../support/school.js';
import { WINTER_TIMES } from '../support/timetable.js';
import { buildWorkbook } from '../support/workbook.js';
import { expect, test } from './fixtures.js';

test('a workbook of 300 pupils fills 10 classes, and importing it again adds nobody', async ({
    openDevice,
}) => {
    const school = await createSchool();
    const workbook = buildWorkbook({ Pupils: generateRosterRows(300, createRandom(3)) });
    const admin = await openDevice({ userId: school.adminId, path: '/import-pupils' });

    await chooseImportFile(admin, 'enrolment.xlsx', workbook);
    await expect(admin.getField('New classes: 10')).toBeVisible();
    expect(await school.store.query(allClasses)).toEqual([]);
    await admin.getButton('Add 300 students').click();

    await admin.getText('300 students added').waitFor();
    const classes = await school.store.query(allClasses);
    expect(classes.map(({ studentIds }) => studentIds.length)).toEqual(Array(10).fill(30));

    await admin.page.goto('/import-pupils');
    await chooseImportFile(admin, 'enrolment.xlsx', workbook);
    await expect(admin.getField('Already here: 300')).toBeVisible();
    await expect(admin.getButton('Nobody new to add')).toBeDisabled();
});

test('a file over 2 MB is refused', async ({ openDevice }) => {
    const school = await createSchool();
    const admin = await openDevice({ userId: school.adminId, path: '/import-pupils' });
    await chooseImportFile(admin, 'large.csv', 'Aisha Noor\n'.repeat(200_000));
    await expect(admin.page.getByRole('alert')).toContainText('That is over 2 MB');
});

test('a timetable is imported, has a column corrected, and appears on a student’s Today', async ({
    openDevice,
}) => {
    const { school, students } = await createClassroom();
    const today = getDay(Date.now(), school.timezone);
    const lines = listDays(today, addDays(today, 2)).map(
        (day) => `${day};6:25;8:04;12:12;1:52;2:26;4:12;5:49`,
    );
    const admin = await openDevice({ userId: school.adminId, path: '/prayer-times' });
    const student = await openDevice({ userId: students[0].userId });
    await expect(student.getText('No timetable entered – ask your administrator')).toBeVisible();

    await admin.getButton('Import').click();
    await chooseImportFile(
        admin,
        'times.csv',
        ['Date;Fajr;Sunrise;Zuhr;Asr;Second shadow;Maghrib;Esha', ...lines].join('\r\n'),
    );
    await admin.getButton('Asr: Asr').click();
    await admin.page.getByRole('radio', { name: 'Second shadow' }).click();
    await admin.getButton('Save 3 days').click();

    await expect(admin.getButton(/Asr 14:26/).first()).toBeVisible();
    await expect(student.getField('Asr 14:26')).toBeVisible();
});

test('a day’s times must be in order before they are saved', async ({ openDevice }) => {
    const school = await createSchool();
    await school.call('savePrayerTimes', school.adminId, { days: { '2021-01-07': WINTER_TIMES } });
    const admin = await openDevice({ userId: school.adminId, path: '/prayer-times?month=2021-01' });

    await admin.getButton(/^Thursday 7 January/).click();
    await admin.getField('Asr').fill('01:55');
    await admin.getButton('Save').click();
    await expect(admin.getText('This must be later than the prayer before it')).toBeVisible();

    await admin.getField('Asr').fill('13:55');
    await admin.getButton('Save').click();
    await expect(admin.getButton(/^Thursday 7 January.*Asr 13:55/)).toBeVisible();
});
