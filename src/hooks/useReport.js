import { assignmentsByStatusAndPeriod } from '@rehal/functions/domain/reports/queries';
import { listRangeMonths } from '@rehal/functions/domain/reports/ranges';
import { buildReport } from '@rehal/functions/domain/reports/report';
import { useMemo } from 'react';
import { useViewer } from '../context/ViewerContext';
import { useClassMonths, useClassQuery } from './useClassMonths';
import { useFetchedData } from './useFetchedData';

/** The live report of one of the viewer's `classes`, or of them all if `classId` is null. */
export function useReport({ classes, classId, range }) {
    const { timezone } = useViewer();
    const result = useClassMonths(classId && [classId], classes?.length > 0 ? listRangeMonths(range) : []);
    const classMonths = result.data;
    const data = useMemo(() => {
        if (!classes || !classMonths) return undefined;
        const reportedClasses = classes.filter(({ id }) => classId === null || id === classId);
        return buildReport({ classes: reportedClasses, classMonths, range, timezone });
    }, [classes, classId, classMonths, range, timezone]);
    return { ...result, data };
}

/** How many of the report's assignments wait for review; 0 until it is known. classMonths does not hold this. */
export function useSubmittedCount({ classes, range, totals }) {
    const classIds = classes.map(({ id }) => id);
    const { definition, filterSets } = useClassQuery(
        assignmentsByStatusAndPeriod,
        classIds.length === 1 ? classIds : null,
    );

    async function countSubmitted(reader) {
        const counts = await Promise.all(
            filterSets.map((filters) =>
                reader.count(definition, { ...filters, ...range, status: 'submitted' }),
            ),
        );
        return counts.reduce((sum, count) => sum + count, 0);
    }

    const key = ['submittedCount', classIds, range, totals.tasksAssigned, totals.tasksApproved];
    return useFetchedData(key, countSubmitted).data ?? 0;
}
