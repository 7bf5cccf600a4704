import { createHash, randomBytes } from 'node:crypto';

const ID_LENGTH = 20;

export function hashText(text) {
    return createHash('sha256').update(text).digest('hex');
}

/** The same parts always give the same id, which makes a retried write idempotent. */
export function deriveId(...parts) {
    return hashText(JSON.stringify(parts)).slice(0, ID_LENGTH);
}

/** The id of the document that a call creates: stable for one `requestId`, random without one. */
export function createDocumentId(userId, requestId) {
    return requestId ? deriveId(userId, requestId) : randomBytes(ID_LENGTH / 2).toString('hex');
}
