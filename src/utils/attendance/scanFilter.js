/** A code that the camera has not reported for this long has left its view. */
export const OUT_OF_VIEW_TIMEOUT_MS = 3000;

export const RETRY_DELAY_MS = 2000;

/** The camera reports a code many times a second. This accepts it once for each time that it is shown. */
export function createScanFilter() {
    const entriesByPayload = new Map();
    return {
        acceptPayload(payload, now) {
            const { lastSeenAt = -Infinity, retryAt = Infinity } = entriesByPayload.get(payload) ?? {};
            const isAccepted = now - lastSeenAt > OUT_OF_VIEW_TIMEOUT_MS || now >= retryAt;
            entriesByPayload.set(payload, isAccepted ? { lastSeenAt: now } : { lastSeenAt: now, retryAt });
            return isAccepted;
        },

        /** After a call that got no answer, the code is accepted again while it stays in view. */
        allowRetry(payload, now) {
            entriesByPayload.set(payload, {
                ...entriesByPayload.get(payload),
                retryAt: now + RETRY_DELAY_MS,
            });
        },
    };
}
