import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createKeySpace } from './keySpace';

export const DEVICE_RECORD_FORMAT_VERSION = 1;

const entrySchema = z.object({ version: z.literal(DEVICE_RECORD_FORMAT_VERSION), value: z.unknown() });

/** `institutionId` is null for a record that belongs to the login as a whole. */
export function getRecordKey(institutionId, name) {
    return `${institutionId}/${name}`;
}

/** One login's values that exist only on this device, such as drafts. The store maps a key to its value. */
export function createDeviceRecords(storage, userId) {
    const keySpace = createKeySpace(storage, `rehal/records/${userId}/`, entrySchema);
    const store = createStore(() => ({}));
    let isCleared = false;

    function clearPrefix(prefix) {
        const keptEntries = Object.entries(store.getState()).filter(([key]) => !key.startsWith(prefix));
        store.setState(Object.fromEntries(keptEntries), true);
        return keySpace.removeWhere((key) => key.startsWith(prefix));
    }

    return {
        store,

        async restore() {
            const entries = await keySpace.loadEntries();
            store.setState(Object.fromEntries(entries.map(([key, { value }]) => [key, value])));
        },

        /** The value is in the store at once. An undefined value deletes the record. */
        async setValue(key, value) {
            // A screen that saves as it unmounts must not write again after a sign-out.
            if (isCleared) return;
            store.setState({ [key]: value });
            await (value === undefined
                ? keySpace.removeEntry(key)
                : keySpace.saveEntry(key, { version: DEVICE_RECORD_FORMAT_VERSION, value }));
        },

        clearInstitution: (institutionId) => clearPrefix(getRecordKey(institutionId, '')),

        clear() {
            isCleared = true;
            return clearPrefix('');
        },
    };
}
