import { QR_LIFETIME_MS, QR_ROTATION_MS } from '@rehal/functions/domain/attendance/qrPayload';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';

const RETRY_DELAY_MS = 3000;
const REQUEST_TIMEOUT_MS = QR_LIFETIME_MS - QR_ROTATION_MS;

/**
 * The student's rotating nonce, fetched for as long as the component is mounted. A nonce stays until the
 * next one arrives or its own lifetime ends. Only timers are used, so the phone's clock has no effect.
 */
export function useQrToken(onIssued) {
    const { backend } = useServices();
    const { institutionId, studentId } = useViewer();
    const [nonce, setNonce] = useState(null);
    const [error, setError] = useState(null);
    const reportIssued = useEffectEvent(onIssued);

    useEffect(() => {
        let isActive = true;
        let requestTimer;
        let expiryTimer;

        async function requestToken() {
            const requestedAt = performance.now();
            try {
                const token = await backend.call(
                    'issueQrToken',
                    { institutionId, studentId },
                    { timeoutMs: REQUEST_TIMEOUT_MS },
                );
                if (!isActive) return;
                setNonce(token.nonce);
                setError(null);
                reportIssued(token.nonce);
                clearTimeout(expiryTimer);
                expiryTimer = setTimeout(
                    () => setNonce(null),
                    requestedAt + QR_LIFETIME_MS - performance.now(),
                );
                requestTimer = setTimeout(requestToken, QR_ROTATION_MS);
            } catch (requestError) {
                if (!isActive) return;
                setError(requestError);
                requestTimer = setTimeout(requestToken, RETRY_DELAY_MS);
            }
        }

        requestToken();
        return () => {
            isActive = false;
            clearTimeout(requestTimer);
            clearTimeout(expiryTimer);
        };
    }, [backend, institutionId, studentId]);

    return { nonce, error };
}
