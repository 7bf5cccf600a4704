import { buildGradedFields, NO_AWARD } from '@rehal/functions/domain/memorisation/hearings';
import { replayHistory } from '@rehal/functions/domain/memorisation/replay';
import { buildSummary, copyVerseProgress } from '@rehal/functions/domain/memorisation/summary';
import { buildClaims, buildVerseProgress } from '@rehal/functions/domain/memorisation/verseProgress';
import { DAY_MS } from '@rehal/functions/domain/time';
import { NOW, STUDENT_ID } from './records';

export const RETURN_TIME = NOW - 3 * DAY_MS;
export const PUPIL_PATH = `review/pupils/${STUDENT_ID}`;

/** A lesson in al-Mulk, heard on Monday 4 January. */
export function buildLesson({ fromVerse, toVerse, grade = 'good', stumbles = [], ...fields }) {
    return {
        ...buildGradedFields({
            kind: 'sabaq',
            grade,
            passages: [{ surah: 67, fromVerse, toVerse }],
            stumbles,
        }),
        id: `lesson-${fromVerse}`,
        studentId: STUDENT_ID,
        surahs: [67],
        comment: '',
        award: NO_AWARD,
        heardBy: 'teacher',
        day: '2027-01-04',
        ...fields,
    };
}

const { summary, verseProgressRecords, hearings } = replayHistory({
    summary: buildSummary(STUDENT_ID, { versesByWeek: { '2027-01-04': 12 } }),
    verseProgressRecords: [
        buildVerseProgress(STUDENT_ID, 67, {
            claims: { ...buildClaims([14, 15, 16, 18], 'self_marked'), 19: 'learning' },
            pending: true,
            pendingAt: NOW - DAY_MS,
        }),
    ],
    hearings: [
        buildLesson({
            fromVerse: 1,
            toVerse: 12,
            stumbles: [{ surah: 67, verse: 8 }],
            heardAt: RETURN_TIME - 1,
        }),
        buildLesson({
            fromVerse: 13,
            toVerse: 13,
            grade: 'repeat',
            comment: 'Hold the madd',
            heardAt: RETURN_TIME,
        }),
    ],
});

/** Maryam's al-Mulk: 1–12 verified, 13 returned, 14–16 and 18 memorised, 19 being learnt. */
export const MULK_RECORDS = {
    memorisationSummaries: [copyVerseProgress(summary, verseProgressRecords[0])],
    verseProgress: verseProgressRecords,
    hearings,
};
