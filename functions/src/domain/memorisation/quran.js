// A "passage" is { surah, fromVerse, toVerse }: consecutive verses of one surah, both ends inclusive.
import { listUnique } from '../arrays.js';
import { JUZ_BOUNDS, SURAHS } from './quran.generated.js';

export { SURAHS };

export const SURAH_COUNT = SURAHS.length;
export const JUZ_NUMBERS = JUZ_BOUNDS.map(({ number }) => number);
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

/** Groups verse numbers, in any order, into ascending { fromVerse, toVerse } ranges. */
export function groupIntoRanges(verses) {
    const ranges = [];
    for (const verse of sortVerses(verses)) {
        if (ranges.at(-1)?.toVerse === verse - 1) ranges.at(-1).toVerse = verse;
        else ranges.push({ fromVerse: verse, toVerse: verse });
    }
    return ranges;
}

/** Ascending, without duplicates. */
export function sortVerses(verses) {
    return listUnique(verses).sort((first, second) => first - second);
}

export function excludeVerses(verses, excludedVerses) {
    const excludedSet = new Set(excludedVerses);
    return verses.filter((verse) => !excludedSet.has(verse));
}

/** The verses of `surah` that `passages` cover. */
export function listCoveredVerses(passages, surah) {
    return sortVerses(passages.filter((passage) => passage.surah === surah).flatMap(listPassageVerses));
}

/** One passage for each surah from the span's first verse to its last. */
export function listSpanPassages({ fromSurah, fromVerse, toSurah, toVerse }) {
    return SURAHS.slice(fromSurah - 1, toSurah).map(({ number, verseCount }) => ({
        surah: number,
        fromVerse: number === fromSurah ? fromVerse : 1,
        toVerse: number === toSurah ? toVerse : verseCount,
    }));
}

export function listJuzPassages(juz) {
    return listSpanPassages(JUZ_BOUNDS[juz - 1]);
}

export function findJuz(surah, verse) {
    return JUZ_BOUNDS.find(
        ({ toSurah, toVerse }) => surah < toSurah || (surah === toSurah && verse <= toVerse),
    ).number;
}
