import { getAnnouncementAudience } from '@rehal/functions/domain/announcements/audience';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createOnce } from '../services/senders/createOnce';
import { useAction } from './useAction';

/** An action that takes { title, body, classId }. It edits `announcementId`, or publishes if there is none. */
export function useSaveAnnouncement(announcementId) {
    const { backend, createId } = useServices();
    const { institutionId, userId } = useViewer();
    const lastAttemptRef = useRef(null);

    function editAnnouncement({ title, body }) {
        const data = { title, body, editedAt: backend.serverTime };
        return backend.commit(institutionId, [
            { operation: 'update', collection: 'announcements', id: announcementId, data },
        ]);
    }

    function publishAnnouncement(fields) {
        // A retry of the same input keeps its id, so a lost response publishes nothing twice.
        const inputText = JSON.stringify(fields);
        if (lastAttemptRef.current?.inputText !== inputText)
            lastAttemptRef.current = { inputText, id: createId() };
        const record = {
            ...fields,
            id: lastAttemptRef.current.id,
            audience: getAnnouncementAudience(fields),
            publishedAt: backend.serverTime,
        };
        return createOnce(
            { backend, institutionId, userId },
            { collection: 'announcements', ownerField: 'authorId', records: [record] },
        );
    }

    return useAction(announcementId ? editAnnouncement : publishAnnouncement);
}

/** An action that takes an announcement, asks, and resolves to whether it was withdrawn. */
export function useWithdrawAnnouncement() {
    const { t } = useTranslation();
    const { backend } = useServices();
    const { institutionId, userId } = useViewer();

    async function withdrawAnnouncement({ id, authorId }) {
        const isConfirmed = await confirmAction({
            title: t('announcements.withdrawTitle'),
            message: t('announcements.withdrawMessage'),
            confirmLabel: t('announcements.withdraw'),
            isDestructive: true,
        });
        if (!isConfirmed) return false;
        await (authorId === userId
            ? backend.commit(institutionId, [{ operation: 'delete', collection: 'announcements', id }])
            : backend.call('withdrawAnnouncement', { institutionId, announcementId: id }));
        return true;
    }

    return useAction(withdrawAnnouncement, { onError: showErrorToast });
}
