const LETTER_EQUIVALENTS = {
    ٱ: 'ا',
    ى: 'ي',
    ی: 'ي',
    ة: 'ه',
    ک: 'ك',
    ı: 'i',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ß: 'ss',
};

/** Folds case, accents, Arabic vowels, hamza forms, apostrophes and spacing, for search and comparison. */
export function toSearchKey(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Cf}ـء'’‘`ʿʾ]/gu, '')
        .replace(/./gu, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
}

export function matchesSearch(text, searchText) {
    const searchKey = toSearchKey(text);
    return toSearchKey(searchText)
        .split(' ')
        .every((word) => searchKey.includes(word));
}

const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export function compareByName(first, second) {
    return nameCollator.compare(first.name, second.name);
}

/** Converts Arabic-Indic and Persian digits. Both ranges start at a multiple of 16. */
export function toLatinDigits(text) {
    return text.replace(/[٠-٩۰-۹]/g, (digit) => digit.codePointAt(0) % 16);
}
