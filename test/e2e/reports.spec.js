import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { listDays } from '../../functions/src/domain/time.js';
import { startSession, takeRegister } from '../support/attendance.js';
import { getStat } from '../support/browser/attendance.js';
import { writeClassHistory } from '../support/classMonths.js';
import { getMiddayTimeZone } from '../support/midnights.js';
import { moveStudent } from '../support/people.js';
import { createRandom } from '../support/random.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

const ARABIC_NAME = 'عبد الله الحسن';

function createClass(studentNames = ['Maryam Khan', ARABIC_NAME]) {
    return createClassroom({ studentNames, timezone: getMiddayTimeZone() });
}

/** Maryam is present today, and her classmate absent. */
async function createClassWithRegister() {
    const classroom = await createClass();
    const register = await takeRegister(classroom, { [classroom.students[0].studentId]: 'present' });
    return { ...classroom, register };
}

async function downloadFile(device, buttonName) {
    const downloadEvent = device.page.waitForEvent('download');
    await device.getButton(buttonName).click();
    return readFile(await (await downloadEvent).path());
}

test('the Dashboard follows a session from its start to its absentees', async ({ openDevice }) => {
    const classroom = await createClass();
    const admin = await openDevice({ userId: classroom.school.adminId });
    await expect(admin.getText('Getting started')).toBeVisible();

    const register = await startSession(classroom);
    await expect(admin.getText('In progress')).toBeVisible();

    await register.markStudent(classroom.students[0].studentId, 'present');
    await register.call('endSession');
    await expect(admin.getText('1 of 2\n1 of 1 register')).toBeVisible();
    // An Arabic name in an English sentence is wrapped in bidi isolates.
    await expect(admin.getButton(`Call the guardian of \u200E\u2068${ARABIC_NAME}\u2069`)).toBeVisible();
});

test('an open report shows a correction at once', async ({ openDevice }) => {
    const { teacherId, students, register } = await createClassWithRegister();
    const teacher = await openDevice({ userId: teacherId, path: '/reports' });
    await expect(teacher.getText('1 of 2 attended')).toBeVisible();
    await register.markStudent(students[1].studentId, 'late');
    await expect(teacher.getText('2 of 2 attended')).toBeVisible();
});

test('the register grid downloads as UTF-8 with a byte order mark', async ({ openDevice }) => {
    const { teacherId } = await createClassWithRegister();
    const teacher = await openDevice({ userId: teacherId, path: '/reports' });
    await teacher.getButton('Export').click();
    const bytes = await downloadFile(teacher, /^Register grid/);
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString()).toContain(`${ARABIC_NAME},Hifz 2,Absent`);
});

test('a teacher keeps the records of a pupil who moved to another class', async ({ openDevice }) => {
    const { school, classId, teacherId, students } = await createClassWithRegister();
    const toClassId = await school.addClass('Qaida 1');
    await moveStudent(school, students[0].studentId, { fromClassId: classId, toClassId });
    const teacher = await openDevice({ userId: teacherId, path: '/reports' });
    await teacher.page.getByRole('radio', { name: 'Students' }).click();
    await teacher.getButton(/^Maryam Khan, Left/).click();
    await expect(getStat(teacher, 'Present', 1)).toBeVisible();
});

test('a year’s reports for parents print on one page for each pupil', async ({ openDevice }) => {
    const longName = 'Abdurrahman Muhammad '.repeat(4).slice(0, 80);
    const classroom = await createClass(['Maryam Khan', ARABIC_NAME, longName]);
    await writeClassHistory(classroom, listDays('2025-01-15', '2026-01-14'), createRandom(1));
    const path = '/reports/parents?fromDay=2025-01-15&toDay=2026-01-14';
    const teacher = await openDevice({ userId: classroom.teacherId, path });
    await teacher.getButton('Print or save as PDF').click();

    const printPage = await teacher.context.newPage();
    await printPage.setContent(await teacher.page.locator('#print-frame').getAttribute('srcdoc'));
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});

test('an administrator downloads all of the records', async ({ openDevice }) => {
    const { school } = await createClassWithRegister();
    const admin = await openDevice({ userId: school.adminId, path: '/reports/export' });
    const files = unzipSync(await downloadFile(admin, 'Start export'));
    expect(strFromU8(files['attendance.csv'])).toContain(`${ARABIC_NAME},Hifz 2,absent`);
    await expect(admin.page.getByRole('progressbar', { name: 'Export finished' })).toHaveAttribute(
        'aria-valuenow',
        '100',
    );
});
