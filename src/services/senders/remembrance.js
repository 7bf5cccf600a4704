import { getCountsId } from '@rehal/functions/domain/remembrance/counts';

export function saveRemembranceCounts({ backend, institutionId, payload }) {
    const id = getCountsId(payload.studentId, payload.date);
    return backend.commit(institutionId, [
        { operation: 'merge', collection: 'remembranceCounts', id, data: payload },
    ]);
}
