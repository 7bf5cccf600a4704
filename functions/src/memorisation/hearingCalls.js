import { isDeepStrictEqual } from 'node:util';
import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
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
import { canManageClass, STAFF_ROLES } from '../domain/people/access.js';
import { settleAward } from './awards.js';
import { reverseHearing } from './deleteHearing.js';
import {
    getEventTime,
    loadSummary,
    loadVerseProgress,
    requireActivePupil,
    saveMemorisation,
} from './records.js';
import { sendReviewNotice } from './reviewNotices.js';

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

/** What the teacher entered. The returned verses follow from the passages and the verified ones. */
function pickEnteredValues({ studentId, kind, grade, passages, stumbles, comment, verdict }) {
    return { studentId, kind, grade, passages, stumbles, comment, verifiedVerses: verdict?.verifiedVerses };
}

/** Resolves to null, and writes nothing, if an earlier attempt stored other values under `id`. */
async function addHearing(transaction, { id, fields, input, membership, now }) {
    const student = await requireActivePupil(transaction, membership, input.studentId);
    const storedHearing = await transaction.get('hearings', id);
    if (storedHearing) {
        const isUnchanged = isDeepStrictEqual(pickEnteredValues(storedHearing), pickEnteredValues(fields));
        return isUnchanged ? toResponse(storedHearing) : null;
    }

    let summary = await loadSummary(transaction, student.id);
    const { hearing, verseProgressRecords } = await resolveHearing(transaction, {
        ...fields,
        ...(await getEventTime(transaction, summary, now)),
        id,
        classId: chooseClassId(student, membership, input.classId),
        surahs: listUnique(fields.passages.map(({ surah }) => surah)),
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
}

/** `buildFields` turns the call's input into the hearing's { kind, grade, passages, stumbles, verdict }. */
function defineHearingCallable(schema, buildFields) {
    return defineCallable({ schema, roles: STAFF_ROLES }, async ({ input, membership, store, now }) => {
        const id = createDocumentId(membership.userId, input.requestId);
        const fields = { ...buildFields(input), studentId: input.studentId, comment: input.comment ?? '' };
        const saveHearing = () =>
            store.runTransaction((transaction) =>
                addHearing(transaction, { id, fields, input, membership, now }),
            );

        const response = await saveHearing();
        if (response) return response;
        // A transaction cannot read its own writes, so the earlier attempt is reversed in another.
        await store.runTransaction((transaction) =>
            reverseHearing(transaction, { membership, studentId: input.studentId, hearingId: id, now }),
        );
        const secondResponse = await saveHearing();
        if (!secondResponse) throw createPreconditionError(`hearingId "${id}" belongs to another request`);
        return secondResponse;
    });
}

export const verifyVerse = defineHearingCallable(verifyVerseSchema, buildReviewFields);

export const recordHearing = defineHearingCallable(recordHearingSchema, buildGradedFields);
