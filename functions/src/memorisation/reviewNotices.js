import { getStudentAudience } from '../domain/people/access.js';
import { createPushGateway } from '../notifications/pushGateway.js';

export const getReviewNoticeId = (hearingId) => `verses_${hearingId}`;

/** Only a review sends a notice: the student is present at any other hearing. */
export async function sendReviewNotice(transaction, { id, studentId, verdict, award }, now) {
    const { surah, returnedVerses } = verdict;
    const outcome = returnedVerses.length > 0 ? 'returned' : 'verified';
    const count = returnedVerses.length || award.verseCount;
    if (count === 0) return;
    await createPushGateway(transaction, now).schedule({
        id: getReviewNoticeId(id),
        audience: getStudentAudience(studentId),
        titleKey: 'memorisation.notices.title',
        bodyKey: `memorisation.notices.${outcome}`,
        values: { surahNumber: surah, count },
        route: { name: 'Surah', params: { surah } },
    });
}
