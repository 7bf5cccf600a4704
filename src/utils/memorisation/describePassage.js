import {
    findJuz,
    getSurah,
    groupIntoRanges,
    listCoveredVerses,
} from '@rehal/functions/domain/memorisation/quran';
import i18n from '../../i18n/i18n';
import { formatList, joinDetails } from '../format';
import { getSurahName } from './getSurahName';

const formatNumberRange = (first, last) => (first === last ? String(first) : `${first}–${last}`);

export function formatRange({ fromVerse, toVerse }) {
    return formatNumberRange(fromVerse, toVerse);
}

/** The i18n values for a set of verses: their `count`, and `verses` such as "1–5, 9". */
export function getVerseValues(verses) {
    return { count: verses.length, verses: formatList(groupIntoRanges(verses).map(formatRange)) };
}

export function describeVerses(surah, verses) {
    return i18n.t('memorisation.passage.verses', { surah: getSurahName(surah), ...getVerseValues(verses) });
}

/** For example "Al-Mulk, verses 1–10". */
export function describePassage(passage) {
    return describePassages([passage]);
}

/** For example "Al-Mulk 1–10", or "Al-Mulk" for the whole surah. */
export function describePassageBriefly({ surah, fromVerse, toVerse }) {
    const name = getSurahName(surah);
    if (fromVerse === 1 && toVerse === getSurah(surah).verseCount) return name;
    return i18n.t('memorisation.passage.part', { surah: name, verses: formatRange({ fromVerse, toVerse }) });
}

/** Passages of one surah, or a run of surahs such as "An-Naba to An-Nas". */
export function describePassages(passages) {
    const [first, last] = [passages[0], passages.at(-1)];
    if (first.surah === last.surah)
        return describeVerses(first.surah, listCoveredVerses(passages, first.surah));

    return i18n.t('memorisation.passage.span', {
        first: describePassageBriefly(first),
        last: describePassageBriefly(last),
    });
}

/** For example "30 verses · Juz 29". */
export function describeSurahExtent({ number, verseCount }) {
    const juz = formatNumberRange(findJuz(number, 1), findJuz(number, verseCount));
    return joinDetails(
        i18n.t('memorisation.verseCount', { count: verseCount }),
        i18n.t('memorisation.juz', { juz }),
    );
}
