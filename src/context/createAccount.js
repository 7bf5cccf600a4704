import { focusManager, onlineManager } from '@tanstack/react-query';
import { deviceStorage } from '../services/deviceStorage';
import { SENDERS } from '../services/senders';
import { createDeviceRecords } from '../storage/deviceRecords';
import { createListeners } from '../storage/listeners';
import { createOutbox } from '../storage/outbox';
import { createQueryCache } from '../storage/queryCache';
import { useAuthStore } from './authStore';
import { useDeviceStore } from './deviceStore';

/** Everything that the app keeps for one login. */
export function createAccount({ backend, createId, files }, userId) {
    const queryCache = createQueryCache(deviceStorage, userId);
    const deviceRecords = createDeviceRecords(deviceStorage, userId);
    const listeners = createListeners({ backend, queryCache });
    const outbox = createOutbox({
        storage: deviceStorage,
        userId,
        createId,
        sendItem: (item) => SENDERS[item.type]({ ...item, backend, userId }),
        isOnline: () => useDeviceStore.getState().isOnline,
    });

    const deleteExportFiles = () => files.deleteExportFiles().catch(console.warn);

    function applyDeviceState({ isOnline, isForeground }) {
        onlineManager.setOnline(isOnline);
        focusManager.setFocused(isForeground);
        outbox.flush();
    }

    return {
        userId,
        deviceRecords,
        outbox,
        listeners,
        queryCache,

        async restore() {
            await Promise.all([queryCache.restore(), outbox.restore(), deviceRecords.restore()]);
            outbox.flush();
        },

        /** Starts syncing, and returns the function that stops it. */
        start() {
            const stopSaving = queryCache.startSaving();
            const unsubscribeFromDevice = useDeviceStore.subscribe(applyDeviceState);
            applyDeviceState(useDeviceStore.getState());
            outbox.start();
            return () => {
                outbox.stop();
                unsubscribeFromDevice();
                stopSaving();
                listeners.closeWhere(() => true);
                if (useAuthStore.getState().user?.userId === userId) return;
                deviceRecords.clear();
                deleteExportFiles();
            };
        },

        async clearInstitution(institutionId) {
            const belongsToInstitution = (entry) => entry.institutionId === institutionId;
            listeners.closeWhere(belongsToInstitution);
            await Promise.all([
                queryCache.clearInstitution(institutionId),
                deviceRecords.clearInstitution(institutionId),
                outbox.discardItems(belongsToInstitution),
                deleteExportFiles(),
            ]);
        },
    };
}
