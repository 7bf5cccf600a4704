import { useMemo } from 'react';
import { useLiveDocument } from './useLiveData';

const EMPTY_PROGRESS = { points: 0, totals: {}, days: {} };

/** A student's running totals. The document does not exist before their first record. */
export function useProgress(studentId) {
    const result = useLiveDocument('progress', studentId);
    const data = useMemo(
        () => (result.data === undefined ? undefined : { ...EMPTY_PROGRESS, ...result.data }),
        [result.data],
    );
    return { ...result, data };
}
