import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useAction } from './useAction';
import { useIdempotentRequest } from './useIdempotentRequest';

// These calls' forms create one record after another, so a change to these fields is not an edit.
const IDENTIFYING_FIELDS_BY_CALL = {
    saveStudent: ['name'],
    recordHearing: ['studentId', 'kind', 'passages'],
    verifyVerse: ['studentId', 'surah'],
};

/** A callable function as a useAction action. It adds `institutionId`, and a `requestId` that a retry keeps. */
export function useCall(name, { onError, timeoutMs } = {}) {
    const { backend } = useServices();
    const institutionId = useViewer()?.institutionId;
    const runRequest = useIdempotentRequest(name);

    function sendCall(input = {}) {
        const identifyingValues = (IDENTIFYING_FIELDS_BY_CALL[name] ?? []).map((field) => input[field]);
        return runRequest(
            input,
            (requestId) => backend.call(name, { institutionId, requestId, ...input }, { timeoutMs }),
            JSON.stringify(identifyingValues),
        );
    }

    return useAction(sendCall, { onError });
}
