/**
 * The server's PushGateway. It writes a notice, which each phone in `audience` shows in its own language:
 * `titleKey` and `bodyKey` are i18n keys filled in from `values`, and `route` is the { name, params } of
 * the screen that a tap opens.
 */
export function createPushGateway(transaction, now) {
    return {
        /** An id is sent once, so a retried call or trigger notifies nobody twice. */
        async schedule({ id, audience, titleKey, bodyKey, values = {}, route }) {
            if (await transaction.get('notices', id)) return;
            transaction.set('notices', id, { audience, titleKey, bodyKey, values, route, createdAt: now });
        },

        cancel(id) {
            transaction.delete('notices', id);
        },
    };
}
