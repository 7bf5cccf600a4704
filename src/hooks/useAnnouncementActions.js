import { getAnnouncementAudience } from '@rehal/functions/domain/announcements/audience';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createOnce } from '../services/senders/createOnce';
import { useAction } from './useAction';
import { useIdempotentRequest } from './useIdempotentRequest';

/** An action that takes { title, body, classId }. It edits `announcementId`, or publishes if there is none. */
export function useSaveAnnouncement(announcementId) {
    const { backend } = useServices();
    const { institutionId, userId } = useViewer();
    const runRequest = useIdempotentRequest('announcements');

    function editAnnouncement({ title, body }) {
        const data = { title, body, editedAt: backend.serverTime };
        return backend.commit(institutionId, [
            { operation: 'update', collection: 'announcements', id: announcementId, data },
        ]);
    }

    function publishAnnouncement(fields) {
        const record = {
            ...fields,
            audience: getAnnouncementAudience(fields),
            publishedAt: backend.serverTime,
        };
        return runRequest(fields, (id) =>
            createOnce(
                { backend, institutionId, userId },
                { collection: 'announcements', ownerField: 'authorId', records: [{ ...record, id }] },
            ),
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
