/** JSON entries in device storage under one key prefix. `schema` validates each one when it is read. */
export function createKeySpace(storage, prefix, schema) {
    const listStorageKeys = async () =>
        (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
    const toKey = (storageKey) => storageKey.slice(prefix.length);
    const removeEntry = (key) => storage.removeItem(prefix + key);

    function parseEntry([storageKey, text]) {
        try {
            return [[toKey(storageKey), schema.parse(JSON.parse(text))]];
        } catch {
            // An unreadable entry stays in storage for a release that can read it, and blocks no other.
            return [];
        }
    }

    return {
        /** Resolves to a list of [key, entry]. */
        loadEntries: async () => (await storage.multiGet(await listStorageKeys())).flatMap(parseEntry),
        saveEntry: (key, entry) => storage.setItem(prefix + key, JSON.stringify(entry)),
        removeEntry,
        removeWhere: async (shouldRemove) =>
            Promise.all((await listStorageKeys()).map(toKey).filter(shouldRemove).map(removeEntry)),
    };
}
