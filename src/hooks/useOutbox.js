import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/AccountContext';
import { showErrorToast } from '../context/feedbackStore';
import { useViewer } from '../context/ViewerContext';

export function useOutboxState(selector) {
    return useStore(useAccount().outbox.store, useShallow(selector));
}

/** Returns enqueue(type, payload, label), which resolves to whether the item was saved on the device. */
export function useEnqueue() {
    const { outbox } = useAccount();
    const { institutionId } = useViewer();
    return useCallback(
        async (type, payload, label) => {
            try {
                await outbox.enqueue({ institutionId, type, payload, label });
                return true;
            } catch (error) {
                showErrorToast(error);
                return false;
            }
        },
        [outbox, institutionId],
    );
}

/** This institution's recently sent and pending items of the given types, oldest first, with `isPending`. */
export function useOutboxItems(...types) {
    const { institutionId } = useViewer();
    const isRelevant = (item) => item.institutionId === institutionId && types.includes(item.type);
    const sentItems = useOutboxState((state) => state.sentItems.filter(isRelevant));
    const pendingItems = useOutboxState((state) => state.pendingItems.filter(isRelevant));
    return useMemo(
        () => [
            ...sentItems.map((item) => ({ ...item, isPending: false })),
            ...pendingItems.map((item) => ({ ...item, isPending: true })),
        ],
        [sentItems, pendingItems],
    );
}
