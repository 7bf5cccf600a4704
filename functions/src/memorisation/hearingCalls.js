import { defineCallable } from '../core/defineFunction.js';
import { createDocumentId } from '../core/ids.js';
import { listUnique } from '../domain/arrays.js';
import {
    buildGradedFields,
    buildReviewFields,
    NO_AWARD,
    POINTS_PER_VERSE,
} from '../domain/memorisation/hearings.js';
import { excludeVerses } from '../domain/memorisation/quran.js';
import { recordHearingSchema, verifyVerseSchema } from '../domain/memorisation/schemas.js';
import { applyHearing } from '../domain/memorisation/summary.js';
import {
    applyVerdict,
    calculateAward,
    clearClaims,
    listClaimedVerses,
} from '../domain/memorisation/verseProgress.js';
import { canManageClass, getStudentAudience, STAFF_ROLES } from '../domain/people/access.js';
import { createPushGateway } from '../notifications/pushGateway.js';
import { settleAward } from './awards.js';
import {
    getEventTime,
    loadSummary,
    loadVerseProgress,
    requireActivePupil,
    saveMemorisation,
} from './records.js';

export const getReviewNoticeId = (hearingId) => `verses_${hearingId}`;

const toResponse = ({ id, award }) => ({ hearingId: id, points: award.verseCount * POINTS_PER_VERSE });

/** A verse counts in one class: the requested one, or else one that the caller teaches the student in. */
function chooseClassId(student, membership, requestedClassId) {
    const classId = [requestedClassId, ...membership.classIds].find(
        (id) => student.classIds.includes(id) && canManageClass(membership, id),
    );
    return classId ?? student.classIds[0] ?? null;
}

/** Returns the hearing with its award and the claims that it answers, and the record after its verdict. */
function resolveVerdict(draftHearing, verseProgress) {
    const { surah, verifiedVerses } = draftHearing.verdict;
    const returnedVerses = excludeVerses(draftHearing.verdict.returnedVerses, verseProgress.verifiedVerses);
    const answeredProgress = clearClaims(verseProgress, [...verifiedVerses, ...returnedVerses]);
    const claimedVerses = excludeVerses(
        listClaimedVerses(verseProgress),
        listClaimedVerses(answeredProgress),
    );
    const hearing = {
        ...draftHearing,
        verdict: { surah, verifiedVerses, returnedVerses, claimedVerses },
        award: calculateAward(verseProgress, verifiedVerses),
    };
    return { hearing, verseProgressRecords: [applyVerdict(answeredProgress, hearing)] };
}

async function resolveHearing(transaction, draftHearing) {
    if (!draftHearing.verdict)
        return { hearing: { ...draftHearing, award: NO_AWARD }, verseProgressRecords: [] };
    const [verseProgress] = await loadVerseProgress(transaction, draftHearing.studentId, draftHearing.surahs);
    return resolveVerdict(draftHearing, verseProgress);
}

/** True for a review that a retry or another teacher has already made. */
function isRedundantReview({ kind, award, verdict, comment }) {
    return kind === 'review' && award.verseCount === 0 && verdict.returnedVerses.length === 0 && !comment;
}

/** Only a review sends a notice: the student is present at any other hearing. */
async function sendReviewNotice(transaction, { id, studentId, verdict, award }, now) {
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

/** `buildFields` turns the call's input into the hearing's { kind, grade, passages, stumbles, verdict }. */
function defineHearingCallable(schema, buildFields) {
    return defineCallable({ schema, roles: STAFF_ROLES }, ({ input, membership, store, now }) =>
        store.runTransaction(async (transaction) => {
            const student = await requireActivePupil(transaction, membership, input.studentId);
            const id = createDocumentId(membership.userId, input.requestId);
            const storedHearing = await transaction.get('hearings', id);
            if (storedHearing) return toResponse(storedHearing);

            let summary = await loadSummary(transaction, student.id);
            const fields = buildFields(input);
            const { hearing, verseProgressRecords } = await resolveHearing(transaction, {
                ...fields,
                ...(await getEventTime(transaction, summary, now)),
                id,
                studentId: student.id,
                classId: chooseClassId(student, membership, input.classId),
                surahs: listUnique(fields.passages.map(({ surah }) => surah)),
                comment: input.comment ?? '',
                heardBy: membership.userId,
            });
            if (isRedundantReview(hearing)) return { hearingId: null, points: 0 };

            summary = { ...summary, lastEventTime: hearing.heardAt };
            for (const surah of hearing.surahs) summary = applyHearing(summary, surah, hearing);
            summary = settleAward(transaction, { summary, hearing, previousAward: NO_AWARD });
            transaction.set('hearings', id, hearing);
            await saveMemorisation(transaction, { summary, verseProgressRecords, now });
            if (hearing.kind === 'review') await sendReviewNotice(transaction, hearing, now);
            return toResponse(hearing);
        }),
    );
}

export const verifyVerse = defineHearingCallable(verifyVerseSchema, buildReviewFields);

export const recordHearing = defineHearingCallable(recordHearingSchema, buildGradedFields);
