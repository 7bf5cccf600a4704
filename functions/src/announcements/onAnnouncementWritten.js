import { defineWriteTrigger } from '../core/defineFunction.js';
import { getAnnouncementAudience } from '../domain/announcements/audience.js';
import { createPushGateway } from '../notifications/pushGateway.js';

const PREVIEW_MAX_LENGTH = 200;

function buildPreview(body) {
    const characters = [...body.replace(/\s+/g, ' ')];
    const ellipsis = characters.length > PREVIEW_MAX_LENGTH ? '…' : '';
    return characters.slice(0, PREVIEW_MAX_LENGTH).join('') + ellipsis;
}

/** Keeps the announcement's one notice in step with it. The notice's id never changes, so it notifies once. */
export const onAnnouncementWritten = defineWriteTrigger(
    'announcements',
    ({ id, before, after, store, now }) =>
        store.runTransaction(async (transaction) => {
            const pushGateway = createPushGateway(transaction, now);
            // The rules keep the audience fixed, so even a stale event has the right one.
            const audience = getAnnouncementAudience(after ?? before);
            const noticeHeader = { id: `announcement_${id}`, kind: 'announcement', audience };
            const announcement = await transaction.get('announcements', id);
            if (!announcement) {
                // Unlike cancel, this addresses the tombstone even if the notice was never written.
                pushGateway.replace({ ...noticeHeader, isCancelled: true });
                return;
            }

            if (!announcement.audience) transaction.update('announcements', id, { audience });
            pushGateway.replace({
                ...noticeHeader,
                authorId: announcement.authorId,
                titleKey: 'announcements.notice.title',
                bodyKey: 'announcements.notice.body',
                values: { title: announcement.title, preview: buildPreview(announcement.body) },
                route: { name: 'Announcement', params: { announcementId: id } },
                createdAt: announcement.publishedAt,
            });
        }),
);
