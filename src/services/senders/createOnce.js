import { getErrorCode } from '../../utils/describeError';

/**
 * Creates documents in a create-only collection. The rules deny a replay just as they deny a refusal,
 * so on denial it reads the first document: if that exists and is this user's, the commit was done.
 * Resolves to that document on a replay, and otherwise to null.
 */
export async function createOnce({ backend, institutionId, userId }, { collection, ownerField, records }) {
    const writes = records.map((record) => ({
        operation: 'set',
        collection,
        id: record.id,
        data: { ...record, [ownerField]: userId },
    }));
    try {
        await backend.commit(institutionId, writes);
        return null;
    } catch (error) {
        if (getErrorCode(error) !== 'permission-denied') throw error;
        const storedRecord = await backend.fetch({ institutionId, collection, id: records[0].id });
        if (storedRecord?.[ownerField] !== userId) throw error;
        return storedRecord;
    }
}
