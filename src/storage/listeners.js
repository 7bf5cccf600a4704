import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { getErrorCode } from '../utils/describeError';

// A new listener pays for its whole result, so an unused one stays open for a return to its screen.
const IDLE_TIMEOUT_MS = 5 * 60_000;

export function getSourceKey({ institutionId = null, ...target }) {
    return [institutionId, 'live', target];
}

/**
 * Shares one Firestore listener among the users of a source, and feeds its data to the query cache.
 * The store maps a key hash to { isConfirmed } once the server has answered, or to { error }.
 */
export function createListeners({ backend, queryCache }) {
    const store = createStore(() => ({}));
    const listenersByHash = new Map();

    function clearStatus(hash) {
        store.setState(({ [hash]: removedStatus, ...statuses }) => statuses, true);
    }

    function connect(listener) {
        const { source, hash } = listener;
        const queryKey = getSourceKey(source);
        const handleData = (data) => {
            queryCache.queryClient.setQueryData(queryKey, data);
            if (!store.getState()[hash]?.isConfirmed) store.setState({ [hash]: { isConfirmed: true } });
        };
        const handleError = (error) => {
            if (getErrorCode(error) === 'permission-denied') queryCache.clearQuery(queryKey);
            store.setState({ [hash]: { error } });
        };
        listener.unsubscribe?.();
        clearStatus(hash);
        listener.unsubscribe = backend.watch(source, handleData, handleError);
    }

    function close(listener) {
        clearTimeout(listener.idleTimer);
        listener.unsubscribe();
        listenersByHash.delete(listener.hash);
        clearStatus(listener.hash);
    }

    const hasFailed = (listener) => Boolean(store.getState()[listener.hash]?.error);

    return {
        store,

        /** Keeps the source's listener open until the returned function is called. */
        retain(source) {
            const hash = hashKey(getSourceKey(source));
            if (!listenersByHash.has(hash)) listenersByHash.set(hash, { source, hash, referenceCount: 0 });
            const listener = listenersByHash.get(hash);
            listener.referenceCount += 1;
            clearTimeout(listener.idleTimer);
            if (!listener.unsubscribe || hasFailed(listener)) connect(listener);
            return () => {
                listener.referenceCount -= 1;
                if (listener.referenceCount === 0 && listenersByHash.get(hash) === listener) {
                    listener.idleTimer = setTimeout(() => close(listener), IDLE_TIMEOUT_MS);
                }
            };
        },

        reconnectFailed() {
            [...listenersByHash.values()]
                .filter((listener) => listener.referenceCount > 0 && hasFailed(listener))
                .forEach(connect);
        },

        closeWhere(shouldClose) {
            [...listenersByHash.values()].filter(({ source }) => shouldClose(source)).forEach(close);
        },
    };
}
