import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useAction } from './useAction';
import { useIdempotentRequest } from './useIdempotentRequest';

/** A callable function as a useAction action. It adds `institutionId`, and a `requestId` that a retry keeps. */
export function useCall(name, { onError, timeoutMs } = {}) {
    const { backend } = useServices();
    const institutionId = useViewer()?.institutionId;
    const runRequest = useIdempotentRequest(name);

    function sendCall(input = {}) {
        return runRequest(input, (requestId) =>
            backend.call(name, { institutionId, requestId, ...input }, { timeoutMs }),
        );
    }

    return useAction(sendCall, { onError });
}
