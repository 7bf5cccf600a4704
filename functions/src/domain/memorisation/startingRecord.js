import { excludeVerses, getSurahPassage, listCoveredVerses, listJuzPassages, SURAHS } from './quran.js';

/** Maps every surah number to its verses in a starting record. */
export function mapStartingVerses({ surahs, juzNumbers }) {
    const passages = [...surahs.map(getSurahPassage), ...juzNumbers.flatMap(listJuzPassages)];
    return new Map(SURAHS.map(({ number }) => [number, listCoveredVerses(passages, number)]));
}

/** Makes the starting entries cover exactly `verses`. A verse that was already covered keeps its date. */
export function setStartingVerses(verseProgress, { verses, day, heardAt }) {
    const keptEntries = verseProgress.startingEntries.map((entry) => ({
        ...entry,
        verses: entry.verses.filter((verse) => verses.includes(verse)),
    }));
    const addedVerses = excludeVerses(
        verses,
        keptEntries.flatMap((entry) => entry.verses),
    );
    const entries = [...keptEntries, { verses: addedVerses, day, heardAt }];
    return { ...verseProgress, startingEntries: entries.filter((entry) => entry.verses.length > 0) };
}
