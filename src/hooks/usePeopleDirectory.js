import { DIRECTORY_PAGE_SIZE } from '@rehal/functions/domain/people/queries';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { buildDirectoryQuery } from '../utils/people/directoryQueries';
import { useFetchedData } from './useFetchedData';
import { useLiveQuery } from './useLiveData';

const SEARCH_DEBOUNCE_MS = 250;

function useDebouncedText(text) {
    const [debouncedText, setDebouncedText] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return debouncedText;
}

/**
 * A live list of students or members by name: a data hook's result, with { count, hasMore, showMore }.
 * Each further page doubles the limit: one listener keeps every row current, and all the pages together
 * cost under twice the last one.
 */
export function usePeopleDirectory({ group, filter, searchText }) {
    const debouncedText = useDebouncedText(searchText);
    const { definition, parameters, matches } = buildDirectoryQuery({
        group,
        filter,
        searchText: debouncedText,
    });
    const queryHash = hashKey([definition, parameters]);
    const [lastPage, setLastPage] = useState(null);
    const { limit, previousRecords } =
        lastPage?.queryHash === queryHash ? lastPage : { limit: parameters.limit };

    const result = useLiveQuery(definition, { ...parameters, limit });
    const records = (result.data ?? previousRecords)?.filter(matches);
    const isLoadingMore = !result.data && Boolean(previousRecords);
    const hasMore = result.data?.length === limit;

    function showMore() {
        if (hasMore) setLastPage({ queryHash, limit: limit * 2, previousRecords: result.data });
    }
    // `matches` may have dropped most of a page.
    if (hasMore && records.length < DIRECTORY_PAGE_SIZE) showMore();

    // The server's count would include the records that `matches` drops.
    const isCountable = debouncedText === '' && filter !== 'removed';
    const isPartial = hasMore || isLoadingMore;
    const total = useFetchedData(
        ['directoryCount', queryHash],
        (reader) => reader.count({ ...definition, limit: null }, { ...parameters, limit: null }),
        { isEnabled: isPartial && isCountable, staleTimeMs: 0 },
    );
    const count = isPartial ? total.data : records?.length;
    return { ...result, data: records, count, hasMore: isPartial, isLoadingMore, showMore };
}
