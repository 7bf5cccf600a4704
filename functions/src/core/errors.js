// `message` is for developers. `reason` is the i18n key of the sentence that the app shows.
import { HttpsError } from 'firebase-functions/https';

export function createPermissionError(message, reason = null) {
    return new HttpsError('permission-denied', message, { reason });
}

export function createArgumentError(message, reason = null) {
    return new HttpsError('invalid-argument', message, { reason });
}

/** `details.values` fills in the sentence. */
export function createPreconditionError(message, reason = null, details = {}) {
    return new HttpsError('failed-precondition', message, { reason, ...details });
}

export function createRateLimitError(message, reason = null) {
    return new HttpsError('resource-exhausted', message, { reason });
}
