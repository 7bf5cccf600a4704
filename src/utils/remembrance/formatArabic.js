import { toSearchKey } from '@rehal/functions/domain/text';

const END_OF_VERSE = '\u00a0\u06dd';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PREVIEW_WORD_COUNT = 4;

// Search keys of words that need the next one. Cutting "there is no god but Allah" would reverse its meaning.
const NON_FINAL_WORDS = ['ان', 'لا', 'ولا', 'اله', 'الا', 'ما', 'من', 'في', 'علي', 'شا'];

const toArabicDigits = (number) => String(number).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);

/** An item's Arabic, with each verse's number after its end-of-verse sign. The font draws it inside the sign. */
export function formatArabic({ arabic, verses }) {
    if (!verses) return arabic;
    const [, fromVerse] = verses.split(/[:-]/).map(Number);
    return arabic
        .split(END_OF_VERSE)
        .map((verseText, index) => `${verseText}${END_OF_VERSE}${toArabicDigits(fromVerse + index)}`)
        .join('');
}

/** An item's first whole words. The platform's ellipsis would cut inside a word. */
export function formatArabicPreview({ arabic }) {
    const words = arabic.split(/\s+/).filter((word) => toSearchKey(word) !== '');
    let wordCount = PREVIEW_WORD_COUNT;
    while (wordCount < words.length && NON_FINAL_WORDS.includes(toSearchKey(words[wordCount - 1])))
        wordCount += 1;
    const preview = words.slice(0, wordCount).join(' ');
    return wordCount < words.length ? preview.replace(/،?$/, '…') : preview;
}
