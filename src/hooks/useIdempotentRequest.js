import { HOUR_MS } from '@rehal/functions/domain/time';
import { useRef } from 'react';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { getRecordKey } from '../storage/deviceRecords';
import { hashText } from '../utils/hashText';

// After this, equal input is a new request, such as the same revision heard at the next lesson.
const RETRY_WINDOW_MS = 12 * HOUR_MS;

/**
 * Returns runRequest(input, send), which calls `send` with a request id. Until a request succeeds, its id is
 * reused: by this form for any input, and after a restart for equal input. `send` must therefore replace
 * whatever the id has already created.
 */
export function useIdempotentRequest(name) {
    const { deviceRecords } = useAccount();
    const { createId } = useServices();
    const key = getRecordKey(useViewer()?.institutionId ?? null, `request/${name}`);
    const unansweredIdRef = useRef(null);
    // The record is also in memory, so a full disk does not block the request.
    const saveRecord = (record) => deviceRecords.setValue(key, record).catch(console.warn);

    return async function runRequest(input, send) {
        const inputHash = hashText(JSON.stringify(input));
        const sentAt = Date.now();
        const lastRequest = deviceRecords.store.getState()[key];
        const isRetry = lastRequest?.inputHash === inputHash && sentAt - lastRequest.sentAt < RETRY_WINDOW_MS;
        const requestId = unansweredIdRef.current ?? (isRetry ? lastRequest.requestId : createId());
        unansweredIdRef.current = requestId;
        await saveRecord({ inputHash, requestId, sentAt });
        const result = await send(requestId);
        unansweredIdRef.current = null;
        saveRecord(undefined);
        return result;
    };
}
