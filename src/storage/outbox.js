import { createStore } from 'zustand/vanilla';
import { createAppError, getErrorCode, getErrorKey } from '../utils/describeError';
import { createOutboxStorage, OUTBOX_FORMAT_VERSION } from './outboxStorage';

const RETRY_DELAYS_MS = [1000, 2000, 5000, 15_000, 30_000];
const SENT_ITEMS_MAX_COUNT = 200;

/** The server's final answers. Any other failure is retried. */
const REJECTION_CODES = ['permission-denied', 'invalid-argument', 'failed-precondition', 'out-of-range'];

/**
 * A durable, serial queue of writes. An item is saved before it is sent and removed only on an answer.
 * The store holds `pendingItems`, `rejectedItems` (kept until dismissed) and `sentItems` (in memory, so
 * that a screen can keep showing a change until its listener reports it).
 */
export function createOutbox({ storage, userId, createId, sendItem, isOnline }) {
    const outboxStorage = createOutboxStorage(storage, userId);
    const store = createStore(() => ({ pendingItems: [], sentItems: [], rejectedItems: [] }));
    const unsavedIds = new Set();
    let lastSequence = 0;
    let isRunning = false;
    let isSending = false;
    let failureCount = 0;
    let retryTimer = null;

    function removeFromState(shouldRemove) {
        const filterItems = (items) => items.filter((item) => !shouldRemove(item));
        store.setState(({ pendingItems, sentItems, rejectedItems }) => ({
            pendingItems: filterItems(pendingItems),
            sentItems: filterItems(sentItems),
            rejectedItems: filterItems(rejectedItems),
        }));
    }

    /** Resolves to the server's rejection, or to null on success. Throws if there was no final answer. */
    async function requestAnswer(item) {
        try {
            await sendItem(item);
            return null;
        } catch (error) {
            if (REJECTION_CODES.includes(getErrorCode(error))) return error;
            throw error;
        }
    }

    async function sendAndRecord(item) {
        const rejection = await requestAnswer(item);
        const wasDiscarded = !store.getState().pendingItems.includes(item);
        // A login that expires stops the outbox, and a request sent without its token is denied.
        if (wasDiscarded || (rejection && !isRunning)) return;

        const rejectedItems = rejection && item.label ? [{ ...item, errorKey: getErrorKey(rejection) }] : [];
        if (rejectedItems.length > 0) await outboxStorage.saveItem(rejectedItems[0]);
        else await outboxStorage.removeItems([item]);
        store.setState((state) => ({
            pendingItems: state.pendingItems.filter(({ id }) => id !== item.id),
            sentItems: rejection ? state.sentItems : [...state.sentItems, item].slice(-SENT_ITEMS_MAX_COUNT),
            rejectedItems: [...state.rejectedItems, ...rejectedItems],
        }));
    }

    function findSendableItem() {
        const [item] = store.getState().pendingItems;
        return item && isRunning && isOnline() && !unsavedIds.has(item.id) ? item : null;
    }

    async function flush() {
        if (isSending) return;
        isSending = true;
        clearTimeout(retryTimer);
        try {
            for (let item = findSendableItem(); item; item = findSendableItem()) {
                await sendAndRecord(item);
                failureCount = 0;
            }
        } catch {
            if (isRunning)
                retryTimer = setTimeout(flush, RETRY_DELAYS_MS[failureCount] ?? RETRY_DELAYS_MS.at(-1));
            failureCount += 1;
        } finally {
            isSending = false;
        }
    }

    return {
        store,
        flush,

        async restore() {
            const items = await outboxStorage.loadItems();
            lastSequence = items.at(-1)?.sequence ?? 0;
            store.setState({
                pendingItems: items.filter((item) => !item.errorKey),
                rejectedItems: items.filter((item) => item.errorKey),
            });
        },

        start() {
            isRunning = true;
            flush();
        },

        stop() {
            isRunning = false;
            clearTimeout(retryTimer);
        },

        /** The item is in the store at once. `label` names it if it is rejected; without one it is silent. */
        async enqueue({ institutionId, type, payload, label = null }) {
            const queuedAt = Date.now();
            lastSequence = Math.max(queuedAt, lastSequence + 1);
            const item = {
                version: OUTBOX_FORMAT_VERSION,
                id: createId(),
                sequence: lastSequence,
                institutionId,
                type,
                payload,
                label,
                queuedAt,
            };
            unsavedIds.add(item.id);
            store.setState((state) => ({ pendingItems: [...state.pendingItems, item] }));
            try {
                await outboxStorage.saveItem(item);
            } catch (error) {
                removeFromState(({ id }) => id === item.id);
                throw createAppError(
                    `Cannot save outbox item of type "${type}": ${error.message}`,
                    'errors.storage',
                );
            } finally {
                unsavedIds.delete(item.id);
                flush();
            }
        },

        discardItems(shouldDiscard) {
            const { pendingItems, rejectedItems } = store.getState();
            removeFromState(shouldDiscard);
            return outboxStorage.removeItems([...pendingItems, ...rejectedItems].filter(shouldDiscard));
        },
    };
}
