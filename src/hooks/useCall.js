import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useAction } from './useAction';

/**
 * A callable function as a useAction action. It adds `institutionId`, and a `requestId` that stays the
 * same while the same input is retried, so a call whose response was lost creates nothing twice.
 */
export function useCall(name, { onError, timeoutMs } = {}) {
    const { backend, createId } = useServices();
    const institutionId = useViewer()?.institutionId;
    const lastRequestRef = useRef(null);

    async function sendCall(input = {}) {
        const inputText = JSON.stringify(input);
        if (lastRequestRef.current?.inputText !== inputText)
            lastRequestRef.current = { inputText, requestId: createId() };
        const { requestId } = lastRequestRef.current;
        const result = await backend.call(name, { institutionId, requestId, ...input }, { timeoutMs });
        lastRequestRef.current = null;
        return result;
    }

    return useAction(sendCall, { onError });
}
