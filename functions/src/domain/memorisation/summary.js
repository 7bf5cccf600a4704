// memorisationSummaries/{studentId} holds an entry for each surah begun, so a student's screens read one document.
import { addDays, getWeekday } from '../time.js';
import { getSurah, listCoveredVerses } from './quran.js';
import { getInitialState, getRevisedState, updateSchedule } from './schedule.js';
import { getUnverifiedStatus, listCurrentClaimVerses, listVerseStatuses } from './verseProgress.js';

// One character a verse keeps the whole Qur'an's statuses to about 6 KB.
const CODES_BY_STATUS = { not_started: '-', learning: 'l', self_marked: 's', verified: 'v', returned: 'r' };
const STATUSES_BY_CODE = Object.fromEntries(
    Object.entries(CODES_BY_STATUS).map(([status, code]) => [code, status]),
);

export const EMPTY_SURAH_ENTRY = {
    statusCodes: '',
    returns: [],
    lastReturnTime: 0,
    claimId: '',
    schedule: [],
    lastHeardDay: null,
    lastLesson: null,
};

const encodeStatuses = (statuses) => statuses.map((status) => CODES_BY_STATUS[status]).join('');

export function buildSummary(studentId, fields) {
    const startingRecord = { surahs: [], juzNumbers: [] };
    return {
        id: studentId,
        studentId,
        surahs: {},
        startingRecord,
        versesByWeek: {},
        lastEventTime: 0,
        ...fields,
    };
}

export function getSurahEntry(summary, surah) {
    return summary.surahs[surah] ?? EMPTY_SURAH_ENTRY;
}

export function updateSurahEntry(summary, surah, fields) {
    return {
        ...summary,
        surahs: { ...summary.surahs, [surah]: { ...getSurahEntry(summary, surah), ...fields } },
    };
}

/** The status of each verse of the surah, at index verse - 1. */
export function listSurahStatuses(summary, surah) {
    const { statusCodes } = getSurahEntry(summary, surah);
    const codes = statusCodes.padEnd(getSurah(surah).verseCount, CODES_BY_STATUS.not_started);
    return Array.from(codes, (code) => STATUSES_BY_CODE[code]);
}

/** The key of `versesByWeek`: the Monday on or before `day`. */
export function getWeekStart(day) {
    return addDays(day, 1 - getWeekday(day));
}

export function copyVerseProgress(summary, verseProgress) {
    const { surah, returns, lastReturnTime, claimId = '' } = verseProgress;
    const statusCodes = encodeStatuses(listVerseStatuses(verseProgress));
    return updateSurahEntry(summary, surah, { statusCodes, returns, lastReturnTime, claimId });
}

/** The summary as it will be once the server has received a queued claim. */
export function applyQueuedClaim(summary, claim) {
    const { returns } = getSurahEntry(summary, claim.surah);
    const statuses = listSurahStatuses(summary, claim.surah);
    for (const verse of listCurrentClaimVerses(claim, returns)) {
        if (statuses[verse - 1] !== 'verified')
            statuses[verse - 1] = getUnverifiedStatus(verse, claim.status, returns);
    }
    return updateSurahEntry(summary, claim.surah, { statusCodes: encodeStatuses(statuses) });
}

/** Updates one surah's revision schedule and latest lesson from a hearing. */
export function applyHearing(summary, surah, { kind, passages, grade, verdict, day, heardAt }) {
    const verses = listCoveredVerses(passages, surah);
    let { schedule, lastLesson } = getSurahEntry(summary, surah);
    if (grade)
        schedule = updateSchedule(schedule, verses, (state) => state && getRevisedState(state, grade, day));
    if (verdict) {
        schedule = updateSchedule(schedule, verdict.verifiedVerses, (state) => state ?? getInitialState(day));
        lastLesson = { kind, fromVerse: verses[0], toVerse: verses.at(-1), heardAt };
    }
    return updateSurahEntry(summary, surah, { schedule, lastLesson, lastHeardDay: day });
}
