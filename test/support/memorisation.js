// Memorisation actions. `classroom` is { school, classId, teacherId }.
import { hearingsByStudent } from '../../functions/src/domain/memorisation/queries.js';
import { getSurahPassage, listPassageVerses } from '../../functions/src/domain/memorisation/quran.js';
import { listSurahStatuses } from '../../functions/src/domain/memorisation/summary.js';
import { buildClaims, getVerseProgressId } from '../../functions/src/domain/memorisation/verseProgress.js';
import { loadSummary } from '../../functions/src/memorisation/records.js';

export const listVerses = (fromVerse, toVerse) => listPassageVerses({ fromVerse, toVerse });
export const listSurahVerses = (surah) => listPassageVerses(getSurahPassage(surah));

/** Stores a holder's claim, without the rules, and runs its trigger. `verses` defaults to the whole surah. */
export async function claimVerses(
    { school },
    { studentId, surah, verses = listSurahVerses(surah), status = 'self_marked' },
) {
    const id = getVerseProgressId(studentId, surah);
    const claim = { id, studentId, surah, claims: buildClaims(verses, status), updatedAt: school.now };
    await school.store.runTransaction(async (transaction) => transaction.merge('verseProgress', id, claim));
    await school.runTrigger('onVerseProgressWritten', { after: claim });
}

/** `input` is { studentId, surah, verses?, returnedVerses?, comment? }. `verses` defaults to the whole surah. */
export function verifyVerses({ school, classId, teacherId }, input) {
    return school.call('verifyVerse', teacherId, {
        classId,
        ...input,
        verses: input.verses ?? listSurahVerses(input.surah),
    });
}

/** `input` is { studentId, passages, kind?, grade?, stumbles?, comment? }. The default is a good new lesson. */
export function recordHearing({ school, classId, teacherId }, input) {
    return school.call('recordHearing', teacherId, { classId, kind: 'sabaq', grade: 'good', ...input });
}

export function deleteHearing({ school, teacherId }, { studentId, hearingId }) {
    return school.call('deleteHearing', teacherId, { studentId, hearingId });
}

export function saveStartingRecord({ school, teacherId }, { studentId, surahs = [], juzNumbers = [] }) {
    return school.call('saveStartingRecord', teacherId, { studentId, surahs, juzNumbers });
}

export function getSummary({ school }, studentId) {
    return loadSummary(school.store, studentId);
}

export function getVerseProgress({ school }, studentId, surah) {
    return school.store.get('verseProgress', getVerseProgressId(studentId, surah));
}

export async function getVerseStatuses(classroom, studentId, surah) {
    return listSurahStatuses(await getSummary(classroom, studentId), surah);
}

export function listHearings({ school }, studentId) {
    return school.store.query(hearingsByStudent, { studentId });
}
