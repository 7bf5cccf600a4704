import { defineCallable } from '../core/defineFunction.js';
import { createPermissionError } from '../core/errors.js';
import { NO_AWARD } from '../domain/memorisation/hearings.js';
import { excludeVerses, listCoveredVerses } from '../domain/memorisation/quran.js';
import { deleteHearingSchema } from '../domain/memorisation/schemas.js';
import { buildClaims } from '../domain/memorisation/verseProgress.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { createPushGateway } from '../notifications/pushGateway.js';
import { saveReplayedHistory, settleAward } from './awards.js';
import { loadHearings, loadSummary, loadVerseProgress, requireActivePupil } from './records.js';
import { getReviewNoticeId } from './reviewNotices.js';

/** Restores the claims that the deleted hearing answered, unless a later verdict covers them. */
function restoreClaims(verseProgress, deletedHearing, hearings) {
    if (!deletedHearing.verdict) return verseProgress;
    const laterPassages = hearings
        .filter(({ verdict, heardAt }) => verdict && heardAt > deletedHearing.heardAt)
        .flatMap(({ passages }) => passages);
    const verses = excludeVerses(
        deletedHearing.verdict.claimedVerses,
        listCoveredVerses(laterPassages, verseProgress.surah),
    );
    return { ...verseProgress, claims: { ...buildClaims(verses, 'self_marked'), ...verseProgress.claims } };
}

/** Reverses a hearing, with its points. */
export async function reverseHearing(transaction, { membership, studentId, hearingId, now }) {
    await requireActivePupil(transaction, membership, studentId);
    const hearing = await transaction.get('hearings', hearingId);
    if (hearing?.studentId !== studentId) return;
    if (membership.role !== 'admin' && hearing.heardBy !== membership.userId) {
        throw createPermissionError(`userId "${membership.userId}" did not record hearingId "${hearingId}"`);
    }

    const storedHearings = await loadHearings(transaction, studentId, hearing.surahs);
    const storedRecords = await loadVerseProgress(transaction, studentId, hearing.surahs);
    const hearings = storedHearings.filter(({ id }) => id !== hearingId);
    const verseProgressRecords = storedRecords.map((record) => restoreClaims(record, hearing, hearings));
    const summary = settleAward(transaction, {
        summary: await loadSummary(transaction, studentId),
        hearing: { ...hearing, award: NO_AWARD },
        previousAward: hearing.award,
    });
    transaction.delete('hearings', hearingId);
    if (hearing.kind === 'review') createPushGateway(transaction, now).cancel(getReviewNoticeId(hearingId));
    await saveReplayedHistory(transaction, { summary, verseProgressRecords, hearings }, now);
}

export const deleteHearing = defineCallable(
    { schema: deleteHearingSchema, roles: STAFF_ROLES },
    ({ input, membership, store, now }) =>
        store.runTransaction((transaction) => reverseHearing(transaction, { ...input, membership, now })),
);
