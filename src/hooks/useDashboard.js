import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { isAttending, MARKED_STATUSES } from '@rehal/functions/domain/attendance/statuses';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import { getAttentionPercent, listStudentsNeedingAttention } from '@rehal/functions/domain/reports/attention';
import { listClosedSessions } from '@rehal/functions/domain/reports/classMonths';
import { summarizeAttendance } from '@rehal/functions/domain/reports/dashboard';
import { attendanceBySessionsAndStatuses } from '@rehal/functions/domain/reports/queries';
import { addMonths, DAY_MS, getMonth } from '@rehal/functions/domain/time';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useViewer } from '../context/ViewerContext';
import { useClasses } from './useClasses';
import { useClassMonths } from './useClassMonths';
import { useCurrentMinute, useToday } from './useClock';
import { useFetchedData, useInvalidateFetchedData } from './useFetchedData';
import { useIsVisible } from './useIsVisible';

const ATTENDING_STATUSES = MARKED_STATUSES.filter(isAttending);

// Firestore's limit applies to the product of the sizes of a query's `in` filters.
const SESSIONS_PER_COUNT = IN_FILTER_MAX_VALUES / ATTENDING_STATUSES.length;

const getSummaryKey = (institutionId) => [institutionId, 'attendanceSummary'];

/** Persists `summary`, since classMonths is too large to persist. Returns today's saved one, with `savedAt`. */
function useSavedSummary(summary) {
    const { institutionId } = useViewer();
    const queryClient = useQueryClient();
    const today = useToday();
    const { data: savedSummary, dataUpdatedAt } = useQuery({
        queryKey: getSummaryKey(institutionId),
        queryFn: skipToken,
        gcTime: DAY_MS,
        meta: { retention: 'recent' },
    });
    useEffect(() => {
        if (summary) queryClient.setQueryData(getSummaryKey(institutionId), summary);
    }, [queryClient, institutionId, summary]);
    return savedSummary?.day === today ? { ...savedSummary, savedAt: dataUpdatedAt } : undefined;
}

/**
 * summarizeAttendance for this month and the last, with their closed `sessions` and `flaggedStudents`.
 * Until the server answers, it is the summary saved earlier today, which has `savedAt`.
 */
export function useRecentAttendance() {
    const attentionPercent = getAttentionPercent(useViewer().institution);
    const today = useToday();
    const month = getMonth(today);
    const classes = useClasses({ includesArchived: true }).data;
    const result = useClassMonths(null, [addMonths(month, -1), month]);
    const classMonths = result.data;
    const data = useMemo(() => {
        if (!classes || !classMonths) return undefined;
        const sessions = listClosedSessions(classMonths);
        const activeClasses = classes.filter((schoolClass) => !schoolClass.isArchived);
        return {
            ...summarizeAttendance({ classes, sessions, today }),
            day: today,
            sessions: sessions.map(({ classId, day }) => ({ classId, day })),
            flaggedStudents: listStudentsNeedingAttention({
                classes: activeClasses,
                sessions,
                today,
                attentionPercent,
            }),
        };
    }, [classes, classMonths, today, attentionPercent]);
    const savedSummary = useSavedSummary(data);
    return { ...result, data: data ?? savedSummary };
}

/**
 * How many students have arrived in the open sessions. A listener would cost a read for each of them, so
 * they are counted: on focus, when `sessionIds` changes, and each minute while the screen is visible.
 */
export function useArrivalCount(sessionIds) {
    const currentMinute = useCurrentMinute();
    const isVisible = useIsVisible();
    const invalidateFetchedData = useInvalidateFetchedData();

    async function countArrivals(reader) {
        const counts = await Promise.all(
            splitIntoChunks(sessionIds, SESSIONS_PER_COUNT).map((chunk) =>
                reader.count(attendanceBySessionsAndStatuses, {
                    sessionIds: chunk,
                    statuses: ATTENDING_STATUSES,
                }),
            ),
        );
        return counts.reduce((sum, count) => sum + count, 0);
    }

    const result = useFetchedData(['arrivalCount', sessionIds], countArrivals, { isEnabled: isVisible });
    useEffect(() => {
        invalidateFetchedData('arrivalCount');
    }, [invalidateFetchedData, currentMinute]);
    return result.data;
}
