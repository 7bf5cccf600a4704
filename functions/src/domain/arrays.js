export function splitIntoChunks(items, chunkSize) {
    const chunkCount = Math.ceil(items.length / chunkSize);
    return Array.from({ length: chunkCount }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

export function listUnique(items) {
    return [...new Set(items)];
}

export function toggleItem(items, item) {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function listIds(records) {
    return records.map((record) => record.id);
}

export function indexById(records) {
    return new Map(records.map((record) => [record.id, record]));
}

/** Map.groupBy, which Node 20 and Hermes lack. */
export function groupBy(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(item);
    }
    return groups;
}
