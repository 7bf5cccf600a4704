import { defineCallable } from '../core/defineFunction.js';
import { withdrawAnnouncementSchema } from '../domain/announcements/schemas.js';
import { ADMIN_ROLES } from '../domain/people/access.js';

/** The rules let only its author delete an announcement, so an administrator needs this call. */
export const withdrawAnnouncement = defineCallable(
    { schema: withdrawAnnouncementSchema, roles: ADMIN_ROLES },
    ({ input, store }) =>
        store.runTransaction(async (transaction) =>
            transaction.delete('announcements', input.announcementId),
        ),
);
