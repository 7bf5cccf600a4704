export const INVITE_CODE_LENGTH = 8;

/** Omits both characters of each look-alike pair: 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export function normalizeInviteCode(text) {
    return text
        .normalize('NFKC')
        .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
        .toUpperCase();
}

export function formatInviteCode(code) {
    return `${code.slice(0, 4)}-${code.slice(4)}`;
}
