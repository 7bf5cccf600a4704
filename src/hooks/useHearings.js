import { latestHearingsByStudent } from '@rehal/functions/domain/memorisation/queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useAction } from './useAction';
import { useCall } from './useCall';
import { createReader } from './useFetchedData';
import { useLiveQuery } from './useLiveData';

const PAGE_SIZE = latestHearingsByStudent.limit;

/** A student's diary, newest first. The first page is live, and older ones are fetched on request. */
export function useDiary(studentId) {
    const { backend } = useServices();
    const { institutionId } = useViewer();
    const firstPage = useLiveQuery(latestHearingsByStudent, { studentId });
    const [fetched, setFetched] = useState({ hearings: [], hasMore: true });
    const deletion = useCall('deleteHearing', { onError: showErrorToast });
    const isAfterFirstPage = ({ heardAt }) => heardAt < firstPage.data.at(-1)?.heardAt;
    const hearings = firstPage.data && [...firstPage.data, ...fetched.hearings.filter(isAfterFirstPage)];

    const loadMore = useAction(
        async () => {
            const parameters = { studentId, startAfter: [new Date(hearings.at(-1).heardAt)] };
            const page = await createReader(backend, institutionId).query(
                latestHearingsByStudent,
                parameters,
            );
            // The first page is kept too, since a new hearing pushes its last entry out.
            setFetched({ hearings: [...hearings, ...page], hasMore: page.length === PAGE_SIZE });
        },
        { onError: showErrorToast },
    );

    async function deleteHearing(hearingId) {
        if (!(await deletion.run({ studentId, hearingId }))) return;
        setFetched((state) => ({ ...state, hearings: state.hearings.filter(({ id }) => id !== hearingId) }));
    }

    return {
        result: { ...firstPage, data: hearings },
        hasMore: firstPage.data?.length === PAGE_SIZE && fetched.hasMore,
        loadMore,
        deleteHearing,
    };
}

/** 'verifyVerse' or 'recordHearing' as a useCall action. `run(input, message)` confirms with an Undo toast. */
export function useHearingCall(name) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const call = useCall(name);
    const deletion = useCall('deleteHearing', { onError: showErrorToast });

    async function run(input, message) {
        const response = await call.run(input);
        if (!response) return false;
        const { hearingId } = response;
        const undoHearing = async () => {
            if (await deletion.run({ studentId: input.studentId, hearingId }))
                showToast(t('memorisation.diary.deleted'));
        };
        haptics.playHaptic('success');
        showToast(message, hearingId ? { actionLabel: t('common.undo'), onAction: undoHearing } : {});
        return true;
    }

    return { ...call, run };
}
