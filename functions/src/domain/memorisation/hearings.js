// A hearing is one diary entry. Its `kind` is one of HEARING_KINDS, or 'review' for an answer to claims.
// A review or a new lesson also carries a `verdict`: { surah, verifiedVerses, returnedVerses }.
import { groupIntoRanges, listPassageVerses, sortVerses } from './quran.js';

/** A new lesson, recent revision and old revision. */
export const HEARING_KINDS = ['sabaq', 'sabqi', 'manzil'];
export const GRADES = ['excellent', 'good', 'weak', 'repeat'];
export const POINTS_PER_VERSE = 2;
export const NO_AWARD = { verseCount: 0, surahCount: 0 };

export function buildReviewFields({ surah, verses, returnedVerses }) {
    return {
        kind: 'review',
        grade: null,
        passages: groupIntoRanges([...verses, ...returnedVerses]).map((range) => ({ surah, ...range })),
        stumbles: [],
        verdict: { surah, verifiedVerses: sortVerses(verses), returnedVerses: sortVerses(returnedVerses) },
    };
}

function buildLessonVerdict(passage, grade) {
    const verses = listPassageVerses(passage);
    const isPassed = grade !== 'repeat';
    return {
        surah: passage.surah,
        verifiedVerses: isPassed ? verses : [],
        returnedVerses: isPassed ? [] : verses,
    };
}

export function buildGradedFields({ kind, grade, passages, stumbles }) {
    const verdict = kind === 'sabaq' ? buildLessonVerdict(passages[0], grade) : null;
    return { kind, grade, passages, stumbles, verdict };
}
