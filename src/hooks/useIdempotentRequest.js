import { HOUR_MS } from '@rehal/functions/domain/time';
import { useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { getRecordKey } from '../storage/deviceRecords';
import { hashText } from '../utils/hashText';

// After this, equal input is a new request, such as the same revision heard at the next lesson.
const RETRY_WINDOW_MS = 12 * HOUR_MS;

/**
 * Returns runRequest(input, send, recordKey?), which calls `send` with a request id. Until a request succeeds,
 * its id is reused: by this form for the same `recordKey`, and after a restart for equal input. `send` must
 * replace whatever the id has already created, so a form that can move on to another record passes `recordKey`.
 */
export function useIdempotentRequest(name) {
    const { deviceRecords } = useAccount();
    const { createId } = useServices();
    const key = getRecordKey(useViewer()?.institutionId ?? null, `request/${name}`);
    const [unansweredIdsByKey] = useState(() => new Map());
    // The record is also in memory, so a full disk does not block the request.
    const saveRecord = (record) => deviceRecords.setValue(key, record).catch(console.warn);

    return async function runRequest(input, send, recordKey = null) {
        const inputHash = hashText(JSON.stringify(input));
        const sentAt = Date.now();
        const lastRequest = deviceRecords.store.getState()[key];
        const isRetry = lastRequest?.inputHash === inputHash && sentAt - lastRequest.sentAt < RETRY_WINDOW_MS;
        const requestId = unansweredIdsByKey.get(recordKey) ?? (isRetry ? lastRequest.requestId : createId());
        unansweredIdsByKey.set(recordKey, requestId);
        await saveRecord({ inputHash, requestId, sentAt });
        const result = await send(requestId);
        unansweredIdsByKey.delete(recordKey);
        saveRecord(undefined);
        return result;
    };
}
