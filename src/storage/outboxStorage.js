import { z } from 'zod';
import { createKeySpace } from './keySpace';

export const OUTBOX_FORMAT_VERSION = 1;

const itemSchema = z.object({
    version: z.literal(OUTBOX_FORMAT_VERSION),
    id: z.string(),
    sequence: z.number(),
    institutionId: z.string(),
    type: z.string(),
    payload: z.record(z.string(), z.unknown()),
    label: z.string().nullable(),
    queuedAt: z.number(),
    errorKey: z.string().optional(),
});

/** Each item has its own key, so a write is small and two browser tabs cannot overwrite each other's items. */
export function createOutboxStorage(storage, userId) {
    const keySpace = createKeySpace(storage, `rehal/outbox/${userId}/`, itemSchema);
    return {
        async loadItems() {
            const items = (await keySpace.loadEntries()).map(([, item]) => item);
            return items.sort((first, second) => first.sequence - second.sequence);
        },
        saveItem: (item) => keySpace.saveEntry(item.id, item),
        removeItems: (items) => Promise.all(items.map((item) => keySpace.removeEntry(item.id))),
    };
}
