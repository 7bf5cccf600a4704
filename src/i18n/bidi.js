const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

// Text that the Unicode bidirectional algorithm would reorder within a paragraph of each direction.
const REORDERED_TEXT_PATTERNS = {
    // Hebrew and Arabic script.
    ltr: /[\u0590-\u08FF]/,
    // Latin, Greek and Cyrillic letters, percentages, and the sign and digit groups of a phone number.
    rtl: /[A-Za-z\u00C0-\u052F%+]|\d[\s)-]+\d/,
};

/**
 * Keeps `text` in its own order inside a paragraph of `direction`. The leading mark stops a name at the start of a
 * sentence from setting the direction of the whole sentence.
 */
export function isolateText(text, direction) {
    if (!REORDERED_TEXT_PATTERNS[direction].test(text)) return text;
    return `${DIRECTION_MARKS[direction]}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
