import { z } from 'zod';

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

function parseItem(text) {
    try {
        return [itemSchema.parse(JSON.parse(text))];
    } catch {
        // An unreadable item stays in storage for a release that can read it, and blocks no other item.
        return [];
    }
}

/** Each item has its own key, so a write is small and two browser tabs cannot overwrite each other's items. */
export function createOutboxStorage(storage, userId) {
    const keyPrefix = `rehal/outbox/${userId}/`;
    const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    return {
        async loadItems() {
            const entries = await storage.multiGet(await listKeys());
            return entries
                .flatMap(([, text]) => parseItem(text))
                .sort((first, second) => first.sequence - second.sequence);
        },
        saveItem: (item) => storage.setItem(keyPrefix + item.id, JSON.stringify(item)),
        removeItems: (items) => Promise.all(items.map((item) => storage.removeItem(keyPrefix + item.id))),
    };
}
