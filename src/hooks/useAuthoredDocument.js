import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';

/** Online writes to a document with `createdBy` and `createdAt`. Without `existingId`, saving creates one. */
export function useAuthoredDocument(collection, existingId) {
    const { backend, createId } = useServices();
    const { institutionId, userId } = useViewer();
    const [newId] = useState(createId);
    const target = { collection, id: existingId ?? newId };
    const commitWrite = (write) => backend.commit(institutionId, [{ ...target, ...write }]);

    /** Resolves to the document's id. */
    async function saveDocument(fields) {
        // A create whose response was lost has happened, so its retry must be an update.
        const isStored = existingId || (await backend.fetch({ institutionId, ...target }));
        const authorFields = { createdBy: userId, createdAt: backend.serverTime };
        if (isStored) await commitWrite({ operation: 'update', data: fields });
        else await commitWrite({ operation: 'set', data: { ...fields, ...authorFields } });
        return target.id;
    }

    return { saveDocument, deleteDocument: () => commitWrite({ operation: 'delete' }) };
}
