import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useIdempotentRequest } from './useIdempotentRequest';

/** Online writes to a document with `createdBy` and `createdAt`. Without `existingId`, saving creates one. */
export function useAuthoredDocument(collection, existingId, recordKey) {
    const { backend } = useServices();
    const { institutionId, userId } = useViewer();
    const runRequest = useIdempotentRequest(collection);
    const commitWrite = (write) => backend.commit(institutionId, [{ collection, ...write }]);

    async function writeDocument(id, fields) {
        // A create whose response was lost has happened, so its retry must be an update.
        const isStored = existingId || (await backend.fetch({ institutionId, collection, id }));
        const authorFields = { createdBy: userId, createdAt: backend.serverTime };
        if (isStored) await commitWrite({ operation: 'update', id, data: fields });
        else await commitWrite({ operation: 'set', id, data: { ...fields, ...authorFields } });
        return id;
    }

    /** Resolves to the document's id. Pass `formValues` if `fields` also depend on the time. */
    function saveDocument(fields, formValues = fields) {
        if (existingId) return writeDocument(existingId, fields);
        return runRequest(formValues, (id) => writeDocument(id, fields), recordKey);
    }

    return { saveDocument, deleteDocument: () => commitWrite({ operation: 'delete', id: existingId }) };
}
