// One student's verses in one surah. The holder writes `claims`; the verdict fields are the server's.
import { excludeVerses, getSurah, getSurahPassage, listPassageVerses, sortVerses } from './quran.js';

export const NO_VERDICTS = { verifiedVerses: [], returns: [], lastReturnTime: 0 };

export function getVerseProgressId(studentId, surah) {
    return `${studentId}_${surah}`;
}

export function buildVerseProgress(studentId, surah, fields) {
    const id = getVerseProgressId(studentId, surah);
    return { id, studentId, surah, claims: {}, startingEntries: [], ...NO_VERDICTS, ...fields };
}

export function buildClaims(verses, status) {
    return Object.fromEntries(verses.map((verse) => [verse, status]));
}

/** The status of a verse that is not verified. A verdict clears its verses' claims, so a claim is always newer. */
export function getUnverifiedStatus(verse, claimStatus, returns) {
    if (claimStatus && claimStatus !== 'not_started') return claimStatus;
    return returns.some(({ verses }) => verses.includes(verse)) ? 'returned' : 'not_started';
}

/** The status of each verse of the surah, at index verse - 1. */
export function listVerseStatuses({ surah, claims, verifiedVerses = [], returns = [] }) {
    const verifiedSet = new Set(verifiedVerses);
    return listPassageVerses(getSurahPassage(surah)).map((verse) =>
        verifiedSet.has(verse) ? 'verified' : getUnverifiedStatus(verse, claims[verse], returns),
    );
}

export function listClaimedVerses(verseProgress) {
    return listVerseStatuses(verseProgress).flatMap((status, index) =>
        status === 'self_marked' ? index + 1 : [],
    );
}

/** A queued claim's verses, without those that were returned after it was made. */
export function listCurrentClaimVerses({ verses, seenReturnTime }, returns) {
    const unseenReturns = returns.filter(({ heardAt }) => heardAt > seenReturnTime);
    return excludeVerses(
        verses,
        unseenReturns.flatMap((entry) => entry.verses),
    );
}

export function clearClaims(verseProgress, verses) {
    const claimEntries = Object.entries(verseProgress.claims).filter(
        ([verse]) => !verses.includes(Number(verse)),
    );
    return { ...verseProgress, claims: Object.fromEntries(claimEntries) };
}

/** The number of verses, and of whole surahs, that verifying `verses` adds. */
export function calculateAward({ surah, verifiedVerses }, verses) {
    const verseCount = excludeVerses(verses, verifiedVerses).length;
    const completesSurah =
        verseCount > 0 && verifiedVerses.length + verseCount === getSurah(surah).verseCount;
    return { verseCount, surahCount: completesSurah ? 1 : 0 };
}

/** A verified verse stays verified, even if the verdict returns it. */
export function applyVerdict(verseProgress, { verdict, comment, heardAt }) {
    const verifiedVerses = sortVerses([...verseProgress.verifiedVerses, ...verdict.verifiedVerses]);
    const returnedVerses = excludeVerses(verdict.returnedVerses, verifiedVerses);
    const earlierReturns = verseProgress.returns.map((entry) => ({
        ...entry,
        verses: excludeVerses(entry.verses, [...verifiedVerses, ...returnedVerses]),
    }));
    const returns = [...earlierReturns, { verses: returnedVerses, comment, heardAt }];
    return {
        ...verseProgress,
        verifiedVerses,
        returns: returns.filter(({ verses }) => verses.length > 0),
        lastReturnTime: returnedVerses.length > 0 ? heardAt : verseProgress.lastReturnTime,
    };
}
