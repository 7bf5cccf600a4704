import { findJuz, getSurah, SURAH_COUNT, SURAHS } from '@rehal/functions/domain/memorisation/quran';
import { getSurahEntry, listSurahStatuses } from '@rehal/functions/domain/memorisation/summary';

const DEFAULT_VERSE_COUNT = 5;
const MAX_VERSE_COUNT = 20;

// A lesson runs to the end of the surah instead of leaving this many verses or fewer.
const REMAINDER_MAX_VERSE_COUNT = 2;

const FORWARD_ORDER = SURAHS.map(({ number }) => number);
const BACKWARD_ORDER = [...FORWARD_ORDER].reverse();

// A pupil who works forwards through one of the last five juz then takes the juz before it.
const FINAL_JUZ_START = 26;
const JUZ_BY_JUZ_ORDER = [...FORWARD_ORDER].sort(
    (first, second) => findJuz(second, 1) - findJuz(first, 1) || first - second,
);

/** Each surah's latest lesson, newest first. */
function listLatestLessons(summary) {
    return Object.entries(summary.surahs)
        .flatMap(([surah, { lastLesson }]) => (lastLesson ? { ...lastLesson, surah: Number(surah) } : []))
        .sort((first, second) => second.heardAt - first.heardAt);
}

/** Every surah from `firstSurah` on, in the order that the pupil's last two surahs suggest. */
function listUpcomingSurahs(firstSurah, earlierSurah) {
    const isAscending = firstSurah === 2 || earlierSurah === firstSurah - 1;
    const ascendingOrder = findJuz(firstSurah, 1) >= FINAL_JUZ_START ? JUZ_BY_JUZ_ORDER : FORWARD_ORDER;
    const order = isAscending ? ascendingOrder : BACKWARD_ORDER;
    const index = order.indexOf(firstSurah);
    return [...order.slice(index), ...order.slice(0, index)];
}

/** For a pupil with no lesson yet: a surah that their starting record leaves unfinished, if there is one. */
function findFirstSurah(summary) {
    const startedSurahs = FORWARD_ORDER.filter((surah) => getSurahEntry(summary, surah).schedule.length > 0);
    if (startedSurahs.length === 0) return 1;
    return (
        startedSurahs.find((surah) =>
            listSurahStatuses(summary, surah).some((status) => status !== 'verified'),
        ) ?? SURAH_COUNT
    );
}

function getLessonVerseCount(lastLesson) {
    if (!lastLesson) return DEFAULT_VERSE_COUNT;
    const verseCount = Math.min(lastLesson.toVerse - lastLesson.fromVerse + 1, MAX_VERSE_COUNT);
    // The end of a surah, or a review of a few verses, understates the pupil's pace.
    const mayBeShort =
        lastLesson.kind === 'review' || lastLesson.toVerse === getSurah(lastLesson.surah).verseCount;
    return mayBeShort ? Math.max(verseCount, DEFAULT_VERSE_COUNT) : verseCount;
}

/** The first run of unverified verses at or after `minVerse`, cut to a lesson's length, or null. */
function findLesson(summary, { surah, minVerse, verseCount }) {
    const statuses = listSurahStatuses(summary, surah);
    const startIndex = statuses.findIndex((status, index) => index >= minVerse - 1 && status !== 'verified');
    if (startIndex === -1) return null;
    const verifiedIndex = statuses.indexOf('verified', startIndex);
    const runLength = (verifiedIndex === -1 ? statuses.length : verifiedIndex) - startIndex;
    const length = runLength <= verseCount + REMAINDER_MAX_VERSE_COUNT ? runLength : verseCount;
    return { surah, fromVerse: startIndex + 1, toVerse: startIndex + length };
}

/** The unverified verses after the latest lesson, as many as it had. Null once everything is verified. */
export function suggestLesson(summary) {
    const [lastLesson, earlierLesson] = listLatestLessons(summary);
    const firstSurah = lastLesson?.surah ?? findFirstSurah(summary);
    const verseCount = getLessonVerseCount(lastLesson);
    const starts = [
        { surah: firstSurah, minVerse: lastLesson?.fromVerse ?? 1 },
        ...listUpcomingSurahs(firstSurah, earlierLesson?.surah).map((surah) => ({ surah, minVerse: 1 })),
    ];
    for (const start of starts) {
        const lesson = findLesson(summary, { ...start, verseCount });
        if (lesson) return lesson;
    }
    return null;
}
