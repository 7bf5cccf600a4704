import { useEffect, useState } from 'react';
import { useDeviceRecord } from './useDeviceRecord';
import { useSchemaForm } from './useSchemaForm';

/**
 * A useSchemaForm form whose values stay on the device under `draftName` until `clearDraft` is called.
 * Its `recordKey`, for useIdempotentRequest, changes when the draft is discarded.
 */
export function useDraftForm(draftName, schema, defaultValues) {
    const [draft, setDraft] = useDeviceRecord(draftName);
    const [isRestored, setIsRestored] = useState(draft !== undefined);
    const [discardCount, setDiscardCount] = useState(0);
    const form = useSchemaForm(schema, { ...defaultValues, ...draft });
    const { getValues, subscribe } = form;

    useEffect(() => {
        // react-hook-form mutates `values` in place, and also reports it unchanged when a field array mounts.
        let previousJson = JSON.stringify(getValues());
        function saveChangedValues({ values }) {
            const json = JSON.stringify(values);
            if (json !== previousJson) setDraft(JSON.parse(json));
            previousJson = json;
        }
        return subscribe({ formState: { values: true }, callback: saveChangedValues });
    }, [getValues, subscribe, setDraft]);

    const clearDraft = () => setDraft(undefined);

    function discardDraft() {
        form.reset(defaultValues);
        clearDraft();
        setIsRestored(false);
        setDiscardCount(discardCount + 1);
    }

    return { form, isRestored, recordKey: discardCount, clearDraft, discardDraft };
}
