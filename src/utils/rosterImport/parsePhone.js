import { toLatinDigits } from '@rehal/functions/domain/text';

// Enough digits to tell families apart, and few enough to ignore "+44" against a leading zero.
const SIGNIFICANT_DIGIT_COUNT = 8;
const [MIN_DIGIT_COUNT, MAX_DIGIT_COUNT] = [5, 17];

const NUMBER_PATTERN = /\(?\+?\(?\d[\d ().\-‐‑–]*\d/g;

// In "0171/2345678" the slash follows an area code. Between longer numbers it separates them.
const AREA_CODE_SLASH_PATTERN = /^((?:[^\d/]*\d){2,7}) ?\/ ?(?=\d[\d ]{4})/;
const LETTER_FOR_ZERO_PATTERN = /\do+(\b|\d)|\bo+\d/i;

const getDigits = (text) => toLatinDigits(text).replace(/\D/g, '');

/** A spreadsheet shows a long number as 4.48E+11, and saves it so in a CSV file. Its digits are lost. */
export function isScientificNotation(cell) {
    return /^\d[.,]?\d*e\+?\d+$/i.test(cell);
}

/** The first phone number in the cell, as it was spaced, or null. */
export function parsePhone(cell) {
    if (LETTER_FOR_ZERO_PATTERN.test(cell)) return null;
    const numbers =
        toLatinDigits(cell.normalize('NFKC'))
            .replace(/^(\d+)\.0$/, '$1')
            .replace(AREA_CODE_SLASH_PATTERN, '$1 ')
            .match(NUMBER_PATTERN) ?? [];
    const hasValidLength = ({ length }) => length >= MIN_DIGIT_COUNT && length <= MAX_DIGIT_COUNT;
    return numbers.find((number) => hasValidLength(getDigits(number))) ?? null;
}

export function getPhoneKey(phone) {
    return getDigits(phone).slice(-SIGNIFICANT_DIGIT_COUNT);
}
