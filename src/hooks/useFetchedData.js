import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';

const DEFAULT_STALE_TIME_MS = 5000;
const SLOW_LOAD_MS = 500;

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
 * `isStale` is true only during a slow load, so a quick one that changes nothing renders nothing.
 */
export function useFetchedData(
    key,
    load,
    { staleTimeMs = DEFAULT_STALE_TIME_MS, retention, isEnabled = true } = {},
) {
    const { backend } = useServices();
    const { institutionId } = useViewer();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const queryKey = [institutionId, 'fetched', ...key];
    const [isLoadSlow, setIsLoadSlow] = useState(false);

    async function loadData() {
        const timer = setTimeout(() => setIsLoadSlow(true), SLOW_LOAD_MS);
        try {
            return await load(createReader(backend, institutionId));
        } finally {
            clearTimeout(timer);
            setIsLoadSlow(false);
        }
    }

    const query = useQuery({
        queryKey,
        queryFn: loadData,
        // useIsFocused would render both screens again on each navigation.
        enabled: () => isEnabled && navigation.isFocused(),
        staleTime: staleTimeMs,
        meta: { retention },
    });
    const refetchIfStale = useEffectEvent(() => {
        const predicate = (cachedQuery) => cachedQuery.isStaleByTime(staleTimeMs);
        queryClient.refetchQueries({ queryKey, exact: true, predicate }, { cancelRefetch: false });
    });
    useEffect(() => navigation.addListener('focus', () => refetchIfStale()), [navigation]);
    return { data: query.data, error: query.error, isStale: isLoadSlow, retry: () => query.refetch() };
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
