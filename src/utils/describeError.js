import i18n from '../i18n/i18n';

const KEYS_BY_CODE = {
    'permission-denied': 'errors.permission',
    'invalid-argument': 'errors.invalid',
    'failed-precondition': 'errors.outdated',
    'not-found': 'errors.notFound',
    'resource-exhausted': 'errors.rateLimit',
    unauthenticated: 'errors.signedOut',
    unavailable: 'errors.network',
    'deadline-exceeded': 'errors.network',
    // The Functions SDK reports a failed fetch as `internal`.
    internal: 'errors.network',
    'auth/network-request-failed': 'errors.network',
    'auth/invalid-email': 'auth.errors.invalidEmail',
    'auth/missing-email': 'auth.errors.invalidEmail',
    'auth/expired-action-code': 'auth.errors.linkExpired',
    'auth/invalid-action-code': 'auth.errors.linkUsed',
    'auth/quota-exceeded': 'auth.errors.emailQuota',
    'auth/too-many-requests': 'auth.errors.tooManyRequests',
    'auth/user-disabled': 'auth.errors.disabled',
};

/** Firestore and Functions errors share their codes, apart from this prefix. */
export function getErrorCode(error) {
    return String(error?.code ?? '').replace('functions/', '');
}

/** `message` is for developers. `reason` is the i18n key of the sentence shown, and `values` fills it in. */
export function createAppError(message, reason, values) {
    return Object.assign(new Error(message), { details: { reason, values } });
}

export function getErrorKey(error) {
    const reason = error?.details?.reason;
    if (reason && i18n.exists(reason, error.details.values ?? {})) return reason;
    return KEYS_BY_CODE[getErrorCode(error)] ?? 'errors.unknown';
}

export function describeError(error) {
    return i18n.t(getErrorKey(error), error?.details?.values ?? {});
}
