import { applyQueuedClaim, buildSummary, getSurahEntry } from '@rehal/functions/domain/memorisation/summary';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { describeVerses } from '../utils/memorisation/describePassage';
import { useLiveDocument } from './useLiveData';
import { useEnqueue, useOutboxItems } from './useOutbox';

function applyOutboxItems(storedSummary, items) {
    // Claim ids sort in creation order, so the summary's latest tells which sent claims it includes.
    const isInSummary = ({ isPending, payload }) =>
        !isPending && payload.claimId <= getSurahEntry(storedSummary, payload.surah).claimId;
    return items
        .filter((item) => item.payload.studentId === storedSummary.studentId && !isInSummary(item))
        .reduce((summary, { payload }) => applyQueuedClaim(summary, payload), storedSummary);
}

/** A student's memorisation summary, with this device's queued claims applied. */
export function useMemorisationSummary(studentId) {
    const retention = useViewer().view === 'student' ? 'permanent' : 'recent';
    const result = useLiveDocument('memorisationSummaries', studentId, { retention });
    const items = useOutboxItems('saveVerseClaim');
    const data = useMemo(
        () =>
            result.data === undefined
                ? undefined
                : applyOutboxItems(buildSummary(studentId, result.data), items),
        [result.data, studentId, items],
    );
    return { ...result, data };
}

/** The holder's claims on one surah, through the outbox. */
export function useVerseClaims(summary, surah) {
    const { t } = useTranslation();
    const { createId, haptics } = useServices();
    const enqueue = useEnqueue();
    const { studentId } = useViewer();
    const hasPendingClaim = useOutboxItems('saveVerseClaim').some(
        ({ isPending, payload }) => isPending && payload.studentId === studentId && payload.surah === surah,
    );

    function claimVerses(verses, status) {
        const seenReturnTime = getSurahEntry(summary, surah).lastReturnTime;
        haptics.playHaptic('selection');
        enqueue(
            'saveVerseClaim',
            { claimId: createId(), studentId, surah, verses, status, seenReturnTime },
            t('memorisation.surah.outboxLabel', { passage: describeVerses(surah, verses) }),
        );
    }

    return { claimVerses, hasPendingClaim };
}
