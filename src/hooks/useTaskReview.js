import { indexById } from '@rehal/functions/domain/arrays';
import { assignmentsByStatus } from '@rehal/functions/domain/tasks/queries';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useCall } from './useCall';
import { useClasses } from './useClasses';
import { combineResults, useLiveStaffQuery } from './useLiveData';
import { usePageLimit, useRetainedData } from './usePaging';
import { useRecountTasks } from './useTaskLists';

const QUEUE_PAGE_SIZE = 50;

/** Adds `name` and `className` to each record of a data hook's result, from its `studentId` and `classId`. */
export function useWithPupilNames(recordsResult) {
    const { t } = useTranslation();
    const result = combineResults({
        records: recordsResult,
        classes: useClasses({ includesArchived: true }),
    });
    if (!result.data) return result;
    const classesById = indexById(result.data.classes);
    const roster = Object.assign({}, ...result.data.classes.map((schoolClass) => schoolClass.roster));
    const data = result.data.records.map((record) => {
        const name = roster[record.studentId]?.name ?? t('tasks.review.formerPupil');
        return { ...record, name, className: classesById.get(record.classId)?.name };
    });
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

/** A review call as a useCall action that recounts the lists and calls `onSuccess` with its input. */
function useReviewCall(name, { onSuccess, onError }) {
    const call = useCall(name, { onError });
    const recountTasks = useRecountTasks();

    async function run(input) {
        if (!(await call.run(input))) return false;
        recountTasks();
        onSuccess(input);
        return true;
    }

    return { ...call, run };
}

export function useRevocation({ onError } = {}) {
    const { t } = useTranslation();
    return useReviewCall('revokeApproval', {
        onSuccess: () => showToast(t('tasks.review.revoked')),
        onError,
    });
}

export function useReturn() {
    const { t } = useTranslation();
    return useReviewCall('returnAssignment', { onSuccess: () => showToast(t('tasks.review.returned')) });
}

export function useApproval() {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const revocation = useRevocation({ onError: showErrorToast });

    function offerUndo({ assignmentIds }) {
        haptics.playHaptic('success');
        showToast(t('tasks.review.approved', { count: assignmentIds.length }), {
            actionLabel: t('common.undo'),
            onAction: () => revocation.run({ assignmentIds }),
        });
    }

    return useReviewCall('approveAssignment', { onSuccess: offerUndo });
}
