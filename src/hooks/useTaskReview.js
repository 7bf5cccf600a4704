import { indexById, listUnique } from '@rehal/functions/domain/arrays';
import { assignmentsByStatus } from '@rehal/functions/domain/tasks/queries';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useCall } from './useCall';
import { useClasses } from './useClasses';
import { useConfirmedCall } from './useConfirmedCall';
import { combineResults, useLiveStaffQuery } from './useLiveData';
import { usePageLimit, useRetainedData } from './usePaging';
import { usePupilNames } from './usePupilNames';
import { useRecountTasks } from './useTaskLists';

const QUEUE_PAGE_SIZE = 50;

/** Adds `name` and `className` to each record of a data hook's result, from its `studentId` and `classId`. */
export function useWithPupilNames(recordsResult) {
    const names = usePupilNames(listUnique((recordsResult.data ?? []).map(({ studentId }) => studentId)));
    const result = combineResults({
        records: recordsResult,
        names,
        classes: useClasses({ includesArchived: true }),
    });
    if (!result.data) return result;
    const classesById = indexById(result.data.classes);
    const data = result.data.records.map((record) => ({
        ...record,
        name: names.data.get(record.studentId),
        className: classesById.get(record.classId)?.name,
    }));
    return { ...result, data };
}

/** Submitted work in all the viewer's classes, oldest first. */
export function useTaskReviewQueue() {
    const { limit, showMore } = usePageLimit(QUEUE_PAGE_SIZE);
    const storedResult = useLiveStaffQuery(assignmentsByStatus, { status: 'submitted', limit });
    const result = useWithPupilNames(useRetainedData(storedResult));
    const data = result.data && [...result.data].sort((first, second) => first.updatedAt - second.updatedAt);
    return { ...result, data, hasMore: data?.length >= limit, showMore };
}

/** Wraps a call's action, to recount the lists and call `onSuccess` with the input when it succeeds. */
function useReviewAction(action, onSuccess) {
    const recountTasks = useRecountTasks();

    async function run(input, ...otherArguments) {
        if (!(await action.run(input, ...otherArguments))) return false;
        recountTasks();
        onSuccess?.(input);
        return true;
    }

    return { ...action, run };
}

export function useRevocation() {
    return useReviewAction(useConfirmedCall('revokeApproval', { textKey: 'tasks.revoke' }));
}

export function useReturn() {
    const { t } = useTranslation();
    return useReviewAction(useCall('returnAssignment'), () => showToast(t('tasks.review.returned')));
}

export function useApproval() {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const undoCall = useCall('revokeApproval', { onError: showErrorToast });
    const undo = useReviewAction(undoCall, () => showToast(t('tasks.revoke.done')));

    function offerUndo({ assignmentIds }) {
        haptics.playHaptic('success');
        showToast(t('tasks.review.approved', { count: assignmentIds.length }), {
            actionLabel: t('common.undo'),
            onAction: () => undo.run({ assignmentIds }),
        });
    }

    return useReviewAction(useCall('approveAssignment'), offerUndo);
}
