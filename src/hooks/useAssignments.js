// A student's own assignments, with the changes that are still in the outbox.
import { getAssignmentId } from '@rehal/functions/domain/tasks/assignments';
import { assignmentsByStudent } from '@rehal/functions/domain/tasks/queries';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../context/ViewerContext';
import { getOpenAssignmentsSource } from '../utils/tasks/assignmentSources';
import { applyAssignmentItems } from '../utils/tasks/localAssignments';
import { useLiveDocuments, useLiveQuery } from './useLiveData';
import { useEnqueue, useOutboxItems } from './useOutbox';
import { usePageLimit, useRetainedData } from './usePaging';

const HISTORY_PAGE_SIZE = 20;

function useWithOutboxItems(result) {
    const outboxItems = useOutboxItems('updateAssignment');
    return { ...result, data: result.data && applyAssignmentItems(result.data, outboxItems) };
}

export function useOpenAssignments() {
    const { definition, parameters } = getOpenAssignmentsSource(useViewer());
    return useWithOutboxItems(useLiveQuery(definition, parameters, { retention: 'permanent' }));
}

/** Today's list holds most assignments, so they open offline and without another read. */
export function useAssignment(taskId) {
    const assignmentId = getAssignmentId(taskId, useViewer().studentId);
    const openResult = useOpenAssignments();
    const openAssignment = openResult.data?.find(({ id }) => id === assignmentId);
    const ownResult = useWithOutboxItems(
        useLiveDocuments('assignments', openAssignment ? [] : [assignmentId]),
    );
    if (openAssignment) return { ...openResult, data: openAssignment };
    return { ...ownResult, data: ownResult.data && (ownResult.data[0] ?? null) };
}

export function useAssignmentHistory() {
    const { studentId } = useViewer();
    const { limit, showMore } = usePageLimit(HISTORY_PAGE_SIZE);
    const result = useRetainedData(useLiveQuery(assignmentsByStudent, { studentId, limit }));
    return { ...useWithOutboxItems(result), hasMore: result.data?.length >= limit, showMore };
}

/** Returns updateAssignment(status, note), which resolves to whether the change was queued. */
export function useUpdateAssignment({ id: assignmentId, returnCount, title }) {
    const { t } = useTranslation();
    const enqueue = useEnqueue();
    return (status, note = null) =>
        enqueue(
            'updateAssignment',
            { assignmentId, status, note, returnCount },
            t('tasks.detail.outboxLabel', { title }),
        );
}
