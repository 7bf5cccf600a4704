import { parseQrPayload } from '@rehal/functions/domain/attendance/qrPayload';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createScanFilter } from '../utils/attendance/scanFilter';

const OUTCOME_DURATION_MS = 5000;
const SCAN_TIMEOUT_MS = 20_000;

const HAPTICS_BY_KIND = {
    present: 'success',
    late: 'heavy',
    already_marked: 'light',
    expired: 'warning',
    foreign: 'error',
    session_closed: 'rigid',
    failed: 'soft',
};

/**
 * Sends each code that the camera reports, without waiting for earlier answers. `outcome` is the latest
 * answer, with its `kind`. `onScanned` must be stable: in a browser the camera keeps its first handler.
 */
export function useScanner(sessionId, onScanned) {
    const { backend, haptics } = useServices();
    const { institutionId } = useViewer();
    const [scanFilter] = useState(createScanFilter);
    const [outcome, setOutcome] = useState(null);

    useEffect(() => {
        if (!outcome) return undefined;
        const timer = setTimeout(() => setOutcome(null), OUTCOME_DURATION_MS);
        return () => clearTimeout(timer);
    }, [outcome]);

    const handleBarcode = useCallback(
        async ({ data: payload }) => {
            async function requestAnswer() {
                const credential = parseQrPayload(payload);
                if (!credential) return { result: 'foreign' };
                try {
                    const input = { institutionId, sessionId, ...credential };
                    return await backend.call(credential.nonce ? 'scanQr' : 'scanCard', input, {
                        timeoutMs: SCAN_TIMEOUT_MS,
                    });
                } catch (error) {
                    scanFilter.allowRetry(payload, performance.now());
                    return { result: 'failed', error };
                }
            }

            if (!scanFilter.acceptPayload(payload, performance.now())) return;
            const answer = await requestAnswer();
            const kind = answer.result === 'ok' ? answer.status : answer.result;
            haptics.playHaptic(HAPTICS_BY_KIND[kind]);
            setOutcome((previous) => ({ ...answer, kind, index: previous ? previous.index + 1 : 0 }));
            if (answer.result === 'ok')
                onScanned({ studentId: answer.studentId, entry: answer.entry, createdAt: Date.now() });
        },
        [backend, haptics, institutionId, sessionId, scanFilter, onScanned],
    );

    return { outcome, handleBarcode };
}
