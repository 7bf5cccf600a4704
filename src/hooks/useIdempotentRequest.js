import { HOUR_MS } from '@rehal/functions/domain/time';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { getRecordKey } from '../storage/deviceRecords';
import { hashText } from '../utils/hashText';

// After this, equal input is a new request, such as the same revision heard at the next lesson.
const RETRY_WINDOW_MS = 12 * HOUR_MS;

/**
 * Returns runRequest(input, send), which calls `send` with a request id. The id stays the same while the same
 * input is retried, across a restart too, so a request whose response was lost creates nothing twice.
 */
export function useIdempotentRequest(name) {
    const { deviceRecords } = useAccount();
    const { createId } = useServices();
    const key = getRecordKey(useViewer()?.institutionId ?? null, `request/${name}`);
    // The record is also in memory, so a full disk does not block the request.
    const saveRecord = (record) => deviceRecords.setValue(key, record).catch(console.warn);

    /** `newRequestId` is used unless this is a retry. */
    return async function runRequest(input, send, newRequestId = createId()) {
        const inputHash = hashText(JSON.stringify(input));
        const sentAt = Date.now();
        const lastRequest = deviceRecords.store.getState()[key];
        const isRetry = lastRequest?.inputHash === inputHash && sentAt - lastRequest.sentAt < RETRY_WINDOW_MS;
        const requestId = isRetry ? lastRequest.requestId : newRequestId;
        await saveRecord({ inputHash, requestId, sentAt });
        const result = await send(requestId);
        saveRecord(undefined);
        return result;
    };
}
