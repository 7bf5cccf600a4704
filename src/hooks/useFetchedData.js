import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';

const DEFAULT_STALE_TIME_MS = 5000;

/** One-time reads, with the same method names as the server's store. */
export function createReader(backend, institutionId) {
    return {
        get: (collection, id) => backend.fetch({ institutionId, collection, id }),
        query: (definition, parameters) => backend.fetch({ institutionId, definition, parameters }),
        count: (definition, parameters) => backend.count({ institutionId, definition, parameters }),
    };
}

/**
 * Server state that is read once, and again when its screen regains focus after `staleTimeMs`.
 * `load` receives a reader. Returns the same shape as the live hooks. It is persisted only with `retention`.
 */
export function useFetchedData(
    key,
    load,
    { staleTimeMs = DEFAULT_STALE_TIME_MS, retention, isEnabled = true } = {},
) {
    const { backend } = useServices();
    const { institutionId } = useViewer();
    const isFocused = useIsFocused();
    const query = useQuery({
        queryKey: [institutionId, 'fetched', ...key],
        queryFn: () => load(createReader(backend, institutionId)),
        enabled: isEnabled && isFocused,
        staleTime: staleTimeMs,
        meta: { retention },
    });
    return {
        data: query.data,
        error: query.error,
        isStale: query.fetchStatus !== 'idle',
        retry: () => query.refetch(),
    };
}

/** Returns a function that reloads every useFetchedData result whose key starts with its arguments. */
export function useInvalidateFetchedData() {
    const queryClient = useQueryClient();
    const { institutionId } = useViewer();
    return useCallback(
        (...keyPrefix) =>
            queryClient.invalidateQueries({ queryKey: [institutionId, 'fetched', ...keyPrefix] }),
        [queryClient, institutionId],
    );
}
