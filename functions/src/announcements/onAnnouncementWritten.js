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
export const onAnnouncementWritten = defineWriteTrigger('announcements', ({ id, store, now }) =>
    store.runTransaction(async (transaction) => {
        const pushGateway = createPushGateway(transaction, now);
        const noticeId = `announcement_${id}`;
        const announcement = await transaction.get('announcements', id);
        if (!announcement) {
            pushGateway.cancel(noticeId);
            return;
        }

        const audience = getAnnouncementAudience(announcement);
        if (!announcement.audience) transaction.update('announcements', id, { audience });
        pushGateway.replace({
            id: noticeId,
            kind: 'announcement',
            audience,
            authorId: announcement.authorId,
            titleKey: 'announcements.notice.title',
            bodyKey: 'announcements.notice.body',
            values: { title: announcement.title, preview: buildPreview(announcement.body) },
            route: { name: 'Announcement', params: { announcementId: id } },
            createdAt: announcement.publishedAt,
        });
    }),
);
