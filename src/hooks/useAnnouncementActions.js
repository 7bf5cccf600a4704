import { getAnnouncementAudience } from '@rehal/functions/domain/announcements/audience';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createOnce } from '../services/senders/createOnce';
import { useAction } from './useAction';
import { useIdempotentRequest } from './useIdempotentRequest';

/** An action that takes { title, body, classId }. It edits `announcementId`, or publishes if there is none. */
export function useSaveAnnouncement(announcementId, recordKey) {
    const { backend } = useServices();
    const { institutionId, userId } = useViewer();
    const runRequest = useIdempotentRequest('announcements');
    const commitWrite = (write) => backend.commit(institutionId, [{ collection: 'announcements', ...write }]);

    function editAnnouncement(id, { title, body }) {
        return commitWrite({ operation: 'update', id, data: { title, body, editedAt: backend.serverTime } });
    }

    /** Resolves to false if it withdrew an earlier attempt instead, since an audience cannot be edited. */
    async function publishWithId(id, fields) {
        const audience = getAnnouncementAudience(fields);
        const record = { ...fields, id, audience, publishedAt: backend.serverTime };
        const earlierAttempt = await createOnce(
            { backend, institutionId, userId },
            { collection: 'announcements', ownerField: 'authorId', records: [record] },
        );
        if (!earlierAttempt) return true;
        if (earlierAttempt.audience !== audience) {
            await commitWrite({ operation: 'delete', id });
            return false;
        }
        const isEdited = earlierAttempt.title !== fields.title || earlierAttempt.body !== fields.body;
        if (isEdited) await editAnnouncement(id, fields);
        return true;
    }

    async function publishAnnouncement(fields) {
        const isPublished = await runRequest(fields, (id) => publishWithId(id, fields), recordKey);
        if (!isPublished) await publishAnnouncement(fields);
    }

    return useAction((fields) =>
        announcementId ? editAnnouncement(announcementId, fields) : publishAnnouncement(fields),
    );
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
