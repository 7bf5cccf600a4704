function createTimeoutError(timeoutMs) {
    return Object.assign(new Error(`No result within ${timeoutMs} ms`), { code: 'deadline-exceeded' });
}

/** Settles as `promise` does, or rejects with the code 'deadline-exceeded' once `timeoutMs` has passed. */
export function rejectAfterTimeout(promise, timeoutMs) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(createTimeoutError(timeoutMs)), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
