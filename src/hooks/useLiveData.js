// Server state that stays current through listeners, and is available offline.
// Every hook returns { data, error, isStale, retry }. `data` is undefined until it is known, and
// `isStale` is true while it comes from the persisted cache alone.
import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import { HOUR_MS } from '@rehal/functions/domain/time';
import { hashKey, skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';
import { useViewer } from '../context/ViewerContext';
import { getSourceKey } from '../storage/listeners';

const GC_TIMES_MS = { permanent: Infinity, recent: 24 * HOUR_MS };

function combineData(results) {
    return results.some((result) => result.data === undefined)
        ? undefined
        : results.map((result) => result.data);
}

export const selectFirst = (results) => results[0] ?? null;
export const selectRecords = (results) => results.flat().filter(Boolean);

/** `select` turns the list of the sources' results into `data`. `retention` is 'recent' or 'permanent'. */
export function useLiveSources(sources, select, { retention = 'recent' } = {}) {
    const { listeners } = useAccount();
    const queryKeys = sources.map(getSourceKey);
    const hashes = queryKeys.map(hashKey);

    const results = useQueries({
        queries: queryKeys.map((queryKey) => ({
            queryKey,
            queryFn: skipToken,
            gcTime: GC_TIMES_MS[retention],
            meta: { retention },
        })),
        combine: combineData,
    });

    const retainSources = useEffectEvent(() => sources.map(listeners.retain));
    const combinedHash = hashes.join();
    useEffect(() => {
        const releaseFunctions = retainSources();
        return () => releaseFunctions.forEach((release) => release());
    }, [listeners, combinedHash]);

    const error = useStore(listeners.store, (statuses) =>
        hashes.map((hash) => statuses[hash]?.error).find(Boolean),
    );
    const isStale = useStore(
        listeners.store,
        (statuses) => !hashes.every((hash) => statuses[hash]?.isConfirmed),
    );
    const data = useMemo(() => results && select(results), [results, select]);
    return { data, error, isStale, retry: listeners.reconnectFailed };
}

/** `data` is null if the document is missing, or if `id` is null. */
export function useLiveDocument(collection, id, options) {
    const { institutionId } = useViewer();
    return useLiveSources(id ? [{ institutionId, collection, id }] : [], selectFirst, options);
}

/** `data` omits missing documents. */
export function useLiveDocuments(collection, ids, options) {
    const { institutionId } = useViewer();
    return useLiveSources(
        ids.map((id) => ({ institutionId, collection, id })),
        selectRecords,
        options,
    );
}

/** Runs the query once for each element of `parameterSets`, and concatenates the results. */
export function useLiveQueries(definition, parameterSets, options) {
    const { institutionId } = useViewer();
    return useLiveSources(
        parameterSets.map((parameters) => ({ institutionId, definition, parameters })),
        selectRecords,
        options,
    );
}

/** Null `parameters` give an empty result without a listener. Pass a Date for a Timestamp field. */
export function useLiveQuery(definition, parameters, options) {
    return useLiveQueries(definition, parameters ? [parameters] : [], options);
}

/** A defineStaffQuery query, over every class for an administrator and over a teacher's own otherwise. */
export function useLiveStaffQuery({ forInstitution, forClasses }, parameters, options) {
    const { membership } = useViewer();
    const isAdmin = membership.role === 'admin';
    const parameterSets = isAdmin
        ? [parameters]
        : splitIntoChunks(membership.classIds, IN_FILTER_MAX_VALUES).map((classIds) => ({
              ...parameters,
              classIds,
          }));
    return useLiveQueries(isAdmin ? forInstitution : forClasses, parameterSets, options);
}

/** Joins named results into one, whose `data` has the same names once every part is known. */
export function combineResults(resultsByName) {
    const results = Object.values(resultsByName);
    const dataEntries = Object.entries(resultsByName).map(([name, result]) => [name, result.data]);
    return {
        data: results.some((result) => result.data === undefined)
            ? undefined
            : Object.fromEntries(dataEntries),
        error: results.find((result) => result.error)?.error,
        isStale: results.some((result) => result.isStale),
        retry: () => results.forEach((result) => result.retry()),
    };
}
