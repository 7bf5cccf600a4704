// The staff's task lists. They are counted when their screen gains focus, and after a change.
import { getDayStart } from '@rehal/functions/domain/time';
import { useViewer } from '../context/ViewerContext';
import {
    loadOpenTasks,
    loadPastTasks,
    loadReviewSummary,
    loadSeriesCopies,
} from '../utils/tasks/loadTaskList';
import { useToday } from './useClock';
import { useFetchedData, useInvalidateFetchedData } from './useFetchedData';
import { usePageLimit, useRetainedData } from './usePaging';

const KEY_PREFIX = 'tasks';
const TASK_PAGE_SIZE = 10;
const LOADERS_BY_PERIOD = { open: loadOpenTasks, past: loadPastTasks };

/** Null for an administrator, who reads every class. */
function useTaughtClassIds() {
    const { membership } = useViewer();
    return membership.role === 'admin' ? null : membership.classIds;
}

function useCountedData(key, load) {
    return useFetchedData([KEY_PREFIX, ...key], load, { retention: 'recent', staleTimeMs: 0 });
}

function useTaskPages(key, loadPage) {
    const { limit, showMore } = usePageLimit(TASK_PAGE_SIZE);
    const result = useCountedData([...key, limit], (reader) => loadPage(reader, limit));
    return { ...useRetainedData(result, key.join()), showMore };
}

/** `period` is 'open' or 'past'. A null `classId` means all the viewer's classes. */
export function useTaskList(period, classId) {
    const dayStart = getDayStart(useToday(), useViewer().timezone);
    const taughtClassIds = useTaughtClassIds();
    const classIds = classId ? [classId] : taughtClassIds;
    return useTaskPages([period, classIds], (reader, limit) =>
        LOADERS_BY_PERIOD[period](reader, { classIds, dayStart, limit }),
    );
}

export function useSeriesCopies({ id: seriesId, classId }) {
    return useTaskPages(['copies', seriesId], (reader, limit) =>
        loadSeriesCopies(reader, { classId, seriesId, limit }),
    );
}

export function useReviewSummary() {
    const classIds = useTaughtClassIds();
    return useCountedData(['reviewSummary', classIds], (reader) => loadReviewSummary(reader, { classIds }));
}

export function useRecountTasks() {
    const invalidateFetchedData = useInvalidateFetchedData();
    return () => invalidateFetchedData(KEY_PREFIX);
}
