/** Settles as `promise` does, or rejects once `timeoutMs` has passed. */
export function rejectAfterTimeout(promise, timeoutMs) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`No result within ${timeoutMs} ms`)), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
