import { SECOND_MS } from '../time.js';

export const QR_ROTATION_MS = 30 * SECOND_MS;
export const QR_LIFETIME_MS = 45 * SECOND_MS;

const TOKEN_PREFIX = 'iq1:';
const CARD_PREFIX = 'ic1:';

/** Also excludes ids that Firestore reserves, which start with an underscore. */
export const SECRET_PATTERN = /^[A-Za-z0-9-]{1,128}$/;

export function buildTokenPayload(nonce) {
    return TOKEN_PREFIX + nonce;
}

export function buildCardPayload(secret) {
    return CARD_PREFIX + secret;
}

/** Returns { nonce } for a phone's code, { secret } for a printed card, and null for any other text. */
export function parseQrPayload(payload) {
    const value = payload.slice(TOKEN_PREFIX.length);
    if (!SECRET_PATTERN.test(value)) return null;
    if (payload.startsWith(TOKEN_PREFIX)) return { nonce: value };
    if (payload.startsWith(CARD_PREFIX)) return { secret: value };
    return null;
}
