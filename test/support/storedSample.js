import { Timestamp } from 'firebase-admin/firestore';
import { getDatabase } from '../../functions/src/core/store.js';
import { School } from './school.js';

/** Makes document data JSON-safe. It does not use toRecord, so that a change there cannot alter a sample. */
export function encodeDocument(data) {
    const encodeValue = (key, value) => (value instanceof Timestamp ? { $timestamp: value.toDate() } : value);
    return JSON.parse(JSON.stringify(data, encodeValue));
}

function decodeDocument(data) {
    return JSON.parse(JSON.stringify(data), (key, value) =>
        value?.$timestamp ? new Date(value.$timestamp) : value,
    );
}

/** Replaces the sample's institution in Firestore. Resolves to its classroom, on the clock of its capture. */
export async function restoreStoredSample(sample) {
    const { documentsByPath, institutionId, classId, teacherId, students, capturedAt } = sample;
    const database = getDatabase();
    await database.recursiveDelete(database.doc(`institutions/${institutionId}`));
    const batch = database.batch();
    for (const [path, data] of Object.entries(documentsByPath))
        batch.set(database.doc(path), decodeDocument(data));
    await batch.commit();
    return { school: new School({ ...sample, clockTime: capturedAt }), classId, teacherId, students };
}
