const queueTailsByKey = new Map();

/** Runs `callback` once every earlier callback with the same `key` in this process has settled. */
export async function runSerially(key, callback) {
    const result = Promise.allSettled([queueTailsByKey.get(key)]).then(() => callback());
    queueTailsByKey.set(key, result);
    try {
        return await result;
    } finally {
        if (queueTailsByKey.get(key) === result) queueTailsByKey.delete(key);
    }
}
