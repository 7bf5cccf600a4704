import { getSurah } from '../../../functions/src/domain/memorisation/quran.js';

const END_OF_VERSE_SIGN = '\u06dd';
const NO_BREAK_SPACE = '\u00a0';
const SURAHS_WITHOUT_OPENING_BASMALA = [1, 9];
const ARABIC_COLLECTION_NAMES = {
    'Abu Dawud': 'أبو داود',
    Ahmad: 'أحمد',
    'Al-Hakim': 'الحاكم',
    Bukhari: 'البخاري',
    'Ibn Hibban': 'ابن حبان',
    'Ibn Majah': 'ابن ماجه',
    Muslim: 'مسلم',
    Tabarani: 'الطبراني',
    Tirmidhi: 'الترمذي',
};

/** `reference` is a hadith collection with an optional number, such as 'Abu Dawud 5069'. */
function translateReference(reference) {
    const collection = reference.replace(/ \d+$/, '');
    const arabicName = ARABIC_COLLECTION_NAMES[collection];
    if (!arabicName) throw new Error(`Collection "${collection}" is not in ARABIC_COLLECTION_NAMES`);
    return `رواه ${reference.replace(collection, arabicName)}`;
}

/** `verses` is '2:255' or '112:1-4'. `quranText` holds each surah's list of verses. */
function buildQuranFields(verses, quranText) {
    const [surah, fromVerse, toVerse = fromVerse] = verses.split(/[:-]/).map(Number);
    const verseTexts = quranText[surah - 1].slice(fromVerse - 1, toVerse);
    const hasBasmala = fromVerse === 1 && !SURAHS_WITHOUT_OPENING_BASMALA.includes(surah);
    return {
        arabic: verseTexts.join(`${NO_BREAK_SPACE}${END_OF_VERSE_SIGN} `),
        reference: `Qur’an ${verses.replace('-', '–')}`,
        arabicReference: `${getSurah(surah).arabicName}: ${verses.split(':')[1].replace('-', '–')}`,
        ...(hasBasmala && { basmala: quranText[0][0] }),
    };
}

/** Expands each category's entries, { phrase, target, reference?, title? }, into the bundled items. */
export function buildRemembrances({ phrases, categories, quranText }) {
    return Object.entries(categories).flatMap(([category, entries]) =>
        entries.map(({ phrase: phraseId, ...entryFields }) => {
            const phrase = phrases[phraseId];
            if (!phrase) throw new Error(`Category "${category}" names the unknown phrase "${phraseId}"`);
            return {
                id: `${category}-${phraseId}`,
                category,
                ...phrase,
                ...(phrase.verses && buildQuranFields(phrase.verses, quranText)),
                ...entryFields,
                ...(entryFields.reference && { arabicReference: translateReference(entryFields.reference) }),
            };
        }),
    );
}
