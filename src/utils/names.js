const ZERO_WIDTH_NON_JOINER = '\u200C';

export function getInitials(name) {
    const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
    const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
    // Without the separator, two Arabic initials would join into a word.
    return initials.join(ZERO_WIDTH_NON_JOINER).toUpperCase();
}

/** Keeps a compound such as "Abdul Rahman" or "عبد الله" whole. */
export function getFirstName(name) {
    const words = name.trim().split(/\s+/);
    const isCompound = /^(abd|abdul|abdel|abdur|abu|umm|عبد|أبو|ابو|أم)$/i.test(words[0]);
    return words.slice(0, isCompound ? 2 : 1).join(' ');
}
