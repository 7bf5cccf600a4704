import { FieldValue } from 'firebase-admin/firestore';
import { DAY_MS } from '../domain/time.js';

const NOTICE_RETENTION_MS = 365 * DAY_MS;

/**
 * The server's PushGateway. It writes a notice, which each phone in `audience` shows in its own language:
 * `titleKey` and `bodyKey` are i18n keys filled in from `values`, and `route` is the { name, params } of
 * the screen that a tap opens. docs/notifications.md lists the optional fields.
 */
export function createPushGateway(transaction, now) {
    // Phones ask for what changed after their last `updatedAt`, so it must follow commit order, unlike `now`.
    const changeTimes = { updatedAt: FieldValue.serverTimestamp(), deleteAt: now + NOTICE_RETENTION_MS };

    /** Writes the notice over any stored one. A phone that has shown its id does not show it again. */
    function replace(notice) {
        transaction.set('notices', notice.id, { values: {}, createdAt: now, ...notice, ...changeTimes });
    }

    return {
        replace,

        /** An id is sent once, so a retried call or trigger notifies nobody twice. */
        async schedule(notice) {
            const storedNotice = await transaction.get('notices', notice.id);
            if (!storedNotice || storedNotice.isCancelled) replace(notice);
        },

        /** Leaves a tombstone, because a query for changes cannot report a deleted document. */
        cancel(id) {
            transaction.merge('notices', id, {
                isCancelled: true,
                values: FieldValue.delete(),
                ...changeTimes,
            });
        },
    };
}
