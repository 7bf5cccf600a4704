import { latestPointsEvents } from '@rehal/functions/domain/progress/queries';
import { MINUTE_MS } from '@rehal/functions/domain/time';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createReader } from './useFetchedData';
import { useProgress } from './useProgress';

const STALE_TIME_MS = 5 * MINUTE_MS;

function getNextCursor(page) {
    if (page.length < latestPointsEvents.limit) return null;
    const { day, createdAt, id } = page.at(-1);
    return { day, createdAt, id };
}

/** A student's points events, newest first, a page at a time. It reloads when their total changes. */
export function usePointsHistory(studentId) {
    const { backend } = useServices();
    const { institutionId } = useViewer();
    const totalPoints = useProgress(studentId).data?.points;
    const query = useInfiniteQuery({
        queryKey: [institutionId, 'fetched', 'pointsHistory', studentId, totalPoints],
        queryFn: ({ pageParam: cursor }) =>
            createReader(backend, institutionId).query(latestPointsEvents, {
                studentId,
                startAfter: cursor && [cursor.day, new Date(cursor.createdAt), cursor.id],
            }),
        initialPageParam: null,
        getNextPageParam: getNextCursor,
        placeholderData: keepPreviousData,
        staleTime: STALE_TIME_MS,
        meta: { retention: 'recent' },
    });
    return {
        data: query.data?.pages.flat(),
        error: query.error,
        isStale: query.isRefetching,
        retry: () => query.refetch(),
        hasMore: query.hasNextPage,
        isLoadingMore: query.isFetchingNextPage,
        loadMore: () => query.fetchNextPage(),
    };
}
