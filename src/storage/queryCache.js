import { DAY_MS } from '@rehal/functions/domain/time';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createKeySpace } from './keySpace';

export const CACHE_FORMAT_VERSION = 1;

const RECENT_MAX_AGE_MS = 14 * DAY_MS;
const RECENT_MAX_ENTRY_COUNT = 150;
const SAVE_DELAY_MS = 250;

// Lengths are JSON characters. Storage holds 6 MB on Android and 5 MB in a browser, and the outbox needs
// part of it. Android also fails every read that includes a value over 2 MB.
export const RECENT_MAX_TOTAL_LENGTH = 1_500_000;
export const ENTRY_MAX_LENGTH = 1_000_000;

// retention 'permanent' never expires, and 'recent' is bounded by age, count and total length.
const entrySchema = z.object({
    version: z.literal(CACHE_FORMAT_VERSION),
    queryKey: z.array(z.unknown()),
    data: z.unknown(),
    dataLength: z.number().default(0),
    updatedAt: z.number(),
    retention: z.enum(['permanent', 'recent']),
});

function listExpiredEntries(entries, now) {
    const recentEntries = entries
        .filter((entry) => entry.retention === 'recent')
        .sort((first, second) => second.updatedAt - first.updatedAt);
    let totalLength = 0;
    return recentEntries.filter(({ dataLength, updatedAt }, index) => {
        totalLength += dataLength;
        return (
            index >= RECENT_MAX_ENTRY_COUNT ||
            totalLength > RECENT_MAX_TOTAL_LENGTH ||
            now - updatedAt >= RECENT_MAX_AGE_MS
        );
    });
}

/**
 * One login's react-query cache. A query with `meta.retention` is stored under its own key: Android's
 * AsyncStorage cannot read back a value over 2 MB, and one changed query should not rewrite the rest.
 * Every query key starts with its institutionId, or with null.
 */
export function createQueryCache(storage, userId) {
    const keySpace = createKeySpace(storage, `rehal/cache/${userId}/`, entrySchema);
    const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
    const unsavedQueries = new Set();
    const storedEntriesByKey = new Map();
    let saveTimer = null;

    const getEntryKey = (query) => `${query.queryKey[0]}/${query.queryHash}`;

    function removeEntry(key) {
        storedEntriesByKey.delete(key);
        return keySpace.removeEntry(key);
    }

    function removeEntriesWhere(shouldRemove) {
        [...storedEntriesByKey.keys()].filter(shouldRemove).forEach((key) => storedEntriesByKey.delete(key));
        return keySpace.removeWhere(shouldRemove);
    }

    function removeExpiredEntries() {
        const expiredEntries = listExpiredEntries([...storedEntriesByKey.values()], Date.now());
        return Promise.all(expiredEntries.map(({ key }) => removeEntry(key)));
    }

    function saveQuery(query) {
        const { queryKey, state, meta } = query;
        const key = getEntryKey(query);
        const entry = {
            version: CACHE_FORMAT_VERSION,
            queryKey,
            data: state.data,
            dataLength: JSON.stringify(state.data ?? null).length,
            updatedAt: state.dataUpdatedAt,
            retention: meta.retention,
        };
        if (entry.dataLength > ENTRY_MAX_LENGTH) return removeEntry(key);
        storedEntriesByKey.set(key, { key, ...entry });
        return keySpace.saveEntry(key, entry);
    }

    function saveQueries() {
        saveTimer = null;
        const saves = [...unsavedQueries].map(saveQuery);
        unsavedQueries.clear();
        // The server holds the original, so a full disk costs only offline access.
        Promise.all([...saves, removeExpiredEntries()]).catch(console.warn);
    }

    return {
        queryClient,

        async restore() {
            for (const [key, entry] of await keySpace.loadEntries())
                storedEntriesByKey.set(key, { key, ...entry });
            await removeExpiredEntries();
            for (const { queryKey, data, updatedAt, retention } of storedEntriesByKey.values()) {
                const options = {
                    queryKey,
                    meta: { retention },
                    gcTime: Infinity,
                    initialData: data,
                    initialDataUpdatedAt: updatedAt,
                };
                queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(options));
            }
            await keySpace.removeWhere((key) => !storedEntriesByKey.has(key));
        },

        /** Saves each update until the returned function is called. */
        startSaving() {
            const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
                if (type !== 'updated' || action.type !== 'success' || !query.meta?.retention) return;
                unsavedQueries.add(query);
                saveTimer ??= setTimeout(saveQueries, SAVE_DELAY_MS);
            });
            return () => {
                unsubscribe();
                unsavedQueries.clear();
                clearTimeout(saveTimer);
                saveTimer = null;
            };
        },

        async clearInstitution(institutionId) {
            queryClient
                .getQueryCache()
                .findAll({ queryKey: [institutionId] })
                .forEach((query) => unsavedQueries.delete(query));
            queryClient.removeQueries({ queryKey: [institutionId] });
            await removeEntriesWhere((key) => key.startsWith(`${institutionId}/`));
        },

        /** Drops one query's data, after the server has denied it. */
        async clearQuery(queryKey) {
            const query = queryClient.getQueryCache().find({ queryKey });
            if (!query) return;
            unsavedQueries.delete(query);
            query.setState({ data: undefined, status: 'pending' });
            await removeEntry(getEntryKey(query));
        },

        async clear() {
            unsavedQueries.clear();
            queryClient.clear();
            await removeEntriesWhere(() => true);
        },
    };
}
