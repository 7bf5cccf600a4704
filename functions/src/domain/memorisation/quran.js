// A "passage" is { surah, fromVerse, toVerse }: consecutive verses of one surah, both ends inclusive.
import { JUZ_BOUNDS, SURAHS } from './quran.generated.js';

export { SURAHS };

export const SURAH_COUNT = SURAHS.length;
export const JUZ_NUMBERS = JUZ_BOUNDS.map(({ number }) => number);
export const QURAN_VERSE_COUNT = SURAHS.reduce((sum, { verseCount }) => sum + verseCount, 0);
export const SURAH_MAX_VERSE_COUNT = Math.max(...SURAHS.map(({ verseCount }) => verseCount));

/** Returns undefined unless `surah` is a surah's number. */
export function getSurah(surah) {
    return SURAHS[surah - 1];
}

export function getSurahPassage(surah) {
    return { surah, fromVerse: 1, toVerse: getSurah(surah).verseCount };
}

export function listPassageVerses({ fromVerse, toVerse }) {
    return Array.from({ length: toVerse - fromVerse + 1 }, (_, index) => fromVerse + index);
}

export function listJuzPassages(juz) {
    const { fromSurah, fromVerse, toSurah, toVerse } = JUZ_BOUNDS[juz - 1];
    return SURAHS.slice(fromSurah - 1, toSurah).map(({ number, verseCount }) => ({
        surah: number,
        fromVerse: number === fromSurah ? fromVerse : 1,
        toVerse: number === toSurah ? toVerse : verseCount,
    }));
}

export function listSurahJuzNumbers(surah) {
    return JUZ_BOUNDS.filter(({ fromSurah, toSurah }) => fromSurah <= surah && surah <= toSurah).map(
        ({ number }) => number,
    );
}
