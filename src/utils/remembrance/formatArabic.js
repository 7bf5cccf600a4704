const END_OF_VERSE = '\u00a0\u06dd';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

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
