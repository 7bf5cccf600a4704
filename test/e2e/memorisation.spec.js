import { REFUSED_CALL_PATTERN } from '../support/browser/device.js';
import { getVerseCell, getVerseRow, openSurah } from '../support/browser/memorisation.js';
import {
    claimVerses,
    getVerseStatuses,
    listHearings,
    recordHearing,
    verifyVerses,
} from '../support/memorisation.js';
import { createClassroom } from '../support/school.js';
import { expect, test } from './fixtures.js';

async function createPupil() {
    const classroom = await createClassroom();
    return { classroom, ...classroom, ...classroom.students[0] };
}

async function openReviewTab(openDevice, teacherId) {
    const teacher = await openDevice({ userId: teacherId });
    await teacher.openTab('Review');
    return teacher;
}

async function claimWholeSurah(student) {
    await student.getButton('Select the whole surah').click();
    await student.getButton(/^Mark 1–\d+ as memorised$/).click();
}

test('acceptance check 10: a verified al-Fatiha shows 100% and earns the first-surah badge', async ({
    openDevice,
}) => {
    const { teacherId, userId } = await createPupil();
    const student = await openDevice({ userId });
    await openSurah(student, 'Al-Fatiha');
    await getVerseCell(student, 1, 'Not started').click();
    await getVerseCell(student, 7, 'Not started').click();
    await student.getButton('Mark 1–7 as memorised').click();

    const teacher = await openReviewTab(openDevice, teacherId);
    await teacher.getButton('Maryam Khan · Al-Fatiha, verses 1–7').click();
    await teacher.getButton('Verify all 7 verses').click();

    await expect(teacher.getText('Nothing to review')).toBeVisible();
    await expect(student.getText('100%')).toBeVisible();
    await student.getButton('Back').click();
    await expect(student.page.getByTestId('badge-celebration')).toContainText('First surah');
    await student.openTab('Progress');
    await expect(student.page.getByTestId('points-total')).toHaveText('14');
    await expect(student.getButton('First surah, Earned')).toBeVisible();
});

test('a returned verse is claimed again, verified, and paid once', async ({ openDevice }) => {
    const { school, teacherId, userId, studentId } = await createPupil();
    const student = await openDevice({ userId, path: '/surahs/112' });
    await claimWholeSurah(student);
    const teacher = await openReviewTab(openDevice, teacherId);
    await teacher.getButton('Maryam Khan · Al-Ikhlas, verses 1–4').click();
    await getVerseRow(teacher, 3).click();
    await teacher.getField('What should they work on?').fill('Sound the qalqala');
    await teacher.getButton('Return 1 and verify 3').click();

    await expect(student.getText('Sound the qalqala')).toBeVisible();
    await getVerseCell(student, 3, 'Returned').click();
    await student.getButton('Mark 3 as memorised').click();
    await teacher.getButton('Maryam Khan · Al-Ikhlas, verse 3').click();
    await teacher.getButton('Verify 1 verse').click();

    await expect(student.getText('100%')).toBeVisible();
    await expect(student.getText('Sound the qalqala')).toBeHidden();
    expect(await school.getPoints(studentId)).toBe(8);
});

test('an offline claim syncs later, without re-opening a verse returned meanwhile', async ({
    openDevice,
}) => {
    const { classroom, userId, studentId } = await createPupil();
    const student = await openDevice({ userId, path: '/memorisation' });
    await student.getField('Search surahs').waitFor();
    await student.setOffline(true);
    await openSurah(student, 'Al-Kawthar');
    await claimWholeSurah(student);
    await expect(getVerseCell(student, 2, 'Memorised')).toBeVisible();
    await verifyVerses(classroom, {
        studentId,
        surah: 108,
        verses: [1],
        returnedVerses: [2],
        comment: 'Again',
    });
    // The rules deny the first attempt, which still includes the returned verse.
    student.expectConsoleError(REFUSED_CALL_PATTERN);

    await student.setOffline(false);

    await expect
        .poll(() => getVerseStatuses(classroom, studentId, 108))
        .toEqual(['verified', 'returned', 'self_marked']);
    await expect(getVerseCell(student, 2, 'Returned')).toBeVisible();
});

test('a teacher records the next lesson in five taps, and the student sees it in the diary', async ({
    openDevice,
}) => {
    const { classroom, teacherId, userId, studentId } = await createPupil();
    await recordHearing(classroom, { studentId, passages: [{ surah: 67, fromVerse: 1, toVerse: 4 }] });
    const teacher = await openReviewTab(openDevice, teacherId);

    await teacher.getButton('Hear a student').click();
    await teacher.getButton(/^Maryam Khan Al-Mulk 5–8/).click();
    await getVerseRow(teacher, 6).click();
    await teacher.page.getByRole('radio', { name: 'Excellent' }).click();
    await teacher.getButton('Record and verify').click();

    const student = await openDevice({ userId, path: '/memorisation' });
    await student.getButton('Diary').click();
    await expect(student.getText('Al-Mulk, verses 5–8')).toBeVisible();
    await expect(student.getText('Excellent')).toBeVisible();
    await expect(student.getText('Stumbled on verse 6')).toBeVisible();
});

test('an entry on the diary’s second page can be found and deleted', async ({ openDevice }) => {
    const { classroom, teacherId, studentId } = await createPupil();
    for (let verse = 1; verse <= 16; verse += 1) {
        await recordHearing(classroom, {
            studentId,
            kind: 'sabqi',
            passages: [{ surah: 67, fromVerse: verse, toVerse: verse }],
        });
    }
    const teacher = await openDevice({ userId: teacherId, path: `/review/pupils/${studentId}` });

    await teacher.getButton('Show more').click();
    await teacher.getButton('Delete the entry for Al-Mulk, verse 1').click();
    await teacher.getButton('Delete').click();

    await expect(teacher.page.getByText('Al-Mulk, verse 1', { exact: true })).toHaveCount(0);
    expect(await listHearings(classroom, studentId)).toHaveLength(15);
});

test('the verse text is downloaded only when it is first read', async ({ openDevice }) => {
    const { classroom, userId, studentId } = await createPupil();
    await claimVerses(classroom, { studentId, surah: 112, status: 'learning' });
    const requestUrls = [];
    const prepareContext = (context) => context.on('request', (request) => requestUrls.push(request.url()));
    const countTextRequests = () => requestUrls.filter((url) => url.includes('quranText')).length;
    const student = await openDevice({ userId, prepareContext, path: '/memorisation' });
    await student.getButton(/^Continue Al-Ikhlas/).click();
    await getVerseCell(student, 1, 'Learning').waitFor();
    expect(countTextRequests()).toBe(0);

    await student.getButton('Read').click();

    await expect(student.page.getByRole('group', { name: 'Verse 4:' })).toBeVisible();
    expect(countTextRequests()).toBe(1);
});
