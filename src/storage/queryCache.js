import { DAY_MS } from '@rehal/functions/domain/time';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createKeySpace } from './keySpace';

export const CACHE_FORMAT_VERSION = 1;

const RECENT_MAX_AGE_MS = 14 * DAY_MS;
const RECENT_MAX_ENTRY_COUNT = 150;
const SAVE_DELAY_MS = 250;

// retention 'permanent' never expires, and 'recent' is bounded by age and count.
const entrySchema = z.object({
    version: z.literal(CACHE_FORMAT_VERSION),
    queryKey: z.array(z.unknown()),
    data: z.unknown(),
    updatedAt: z.number(),
    retention: z.enum(['permanent', 'recent']),
});

function listRetainedEntries(entries, now) {
    const recentEntries = entries
        .filter((entry) => entry.retention === 'recent' && now - entry.updatedAt < RECENT_MAX_AGE_MS)
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .slice(0, RECENT_MAX_ENTRY_COUNT);
    return [...entries.filter((entry) => entry.retention === 'permanent'), ...recentEntries];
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
    let saveTimer = null;

    const getEntryKey = (query) => `${query.queryKey[0]}/${query.queryHash}`;

    function saveQueries() {
        saveTimer = null;
        for (const query of unsavedQueries) {
            const { queryKey, state, meta } = query;
            const entry = {
                version: CACHE_FORMAT_VERSION,
                queryKey,
                data: state.data,
                updatedAt: state.dataUpdatedAt,
                retention: meta.retention,
            };
            // The server holds the original, so a full disk costs only offline access.
            keySpace.saveEntry(getEntryKey(query), entry).catch(console.warn);
        }
        unsavedQueries.clear();
    }

    return {
        queryClient,

        async restore() {
            const storedEntries = (await keySpace.loadEntries()).map(([key, entry]) => ({ key, ...entry }));
            const entries = listRetainedEntries(storedEntries, Date.now());
            for (const { queryKey, data, updatedAt, retention } of entries) {
                const options = {
                    queryKey,
                    meta: { retention },
                    gcTime: Infinity,
                    initialData: data,
                    initialDataUpdatedAt: updatedAt,
                };
                queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(options));
            }
            await keySpace.removeWhere((key) => !entries.some((entry) => entry.key === key));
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
            await keySpace.removeWhere((key) => key.startsWith(`${institutionId}/`));
        },

        /** Drops one query's data, after the server has denied it. */
        async clearQuery(queryKey) {
            const query = queryClient.getQueryCache().find({ queryKey });
            if (!query) return;
            unsavedQueries.delete(query);
            query.setState({ data: undefined, status: 'pending' });
            await keySpace.removeEntry(getEntryKey(query));
        },

        async clear() {
            unsavedQueries.clear();
            queryClient.clear();
            await keySpace.removeWhere(() => true);
        },
    };
}
