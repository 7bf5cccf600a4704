import { MULK_RECORDS, PUPIL_PATH } from '../support/memorisationRecords';

export default [
    ['Memorisation', 'student', 'memorisation', 'Continue Al-Mulk'],
    ['Surah', 'student', 'surahs/67', '12 of 30 verified'],
    ['Surah', 'student', 'surahs/115', 'This is no longer here'],
    ['Passage', 'student', 'surahs/67/text?fromVerse=1&toVerse=3', /Tanzil Project/],
    ['Passage', 'student', 'surahs/67/text?fromVerse=1&toVerse=31', 'This is no longer here'],
    ['MyDiary', 'student', 'my-diary', 'Stumbled on verse 8'],
    ['MemorisationReview', 'teacher', 'review', 'Al-Mulk, verses 14–16, 18'],
    ['MemorisationReview', 'admin', 'review', 'Maryam Khan'],
    ['ClaimReview', 'teacher', `${PUPIL_PATH}/claims/67`, 'Verify all 4 verses'],
    ['HearingList', 'teacher', 'review/pupils', '1 to revise'],
    ['Hearing', 'teacher', `${PUPIL_PATH}/hear`, 'Record and verify'],
    ['PupilMemorisation', 'teacher', PUPIL_PATH, 'Hold the madd'],
    ['StartingRecord', 'teacher', `${PUPIL_PATH}/starting-record`, 'Whole juz that they know'],
    ['ClassMemorisation', 'teacher', 'review/class-progress', 'Last heard on Monday'],
].map(([route, userId, path, expectedText]) => ({
    route,
    userId,
    path,
    records: MULK_RECORDS,
    expectedText,
}));
