export const SCHEMA_VERSION = 1;

/** A collection name with a leading slash is at the database root; any other is under the institution. */
export function getCollectionPath(institutionId, collection) {
    return collection.startsWith('/') ? collection.slice(1) : `institutions/${institutionId}/${collection}`;
}

/**
 * Converts a snapshot from either Firestore SDK to a JSON-safe record, or null if the document is missing.
 * Top-level Timestamp fields become epoch milliseconds. Nested times are stored as numbers.
 */
export function toRecord(snapshot) {
    const data = snapshot.data();
    if (!data) return null;
    const record = {};
    for (const [field, value] of Object.entries(data)) {
        record[field] = typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value;
    }
    record.id = snapshot.id;
    return record;
}

/** The inverse of toRecord: drops `id`, and stores each numeric top-level `…At` field as a Timestamp. */
export function toDocumentData(record) {
    const data = {};
    for (const [field, value] of Object.entries(record)) {
        if (field === 'id' || value === undefined) continue;
        data[field] = field.endsWith('At') && typeof value === 'number' ? new Date(value) : value;
    }
    return data;
}
