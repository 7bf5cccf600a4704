import { HOUR_MS } from '@rehal/functions/domain/time';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '../context/AccountContext';
import { useIsForeground, useIsOnline } from '../context/deviceStore';
import { deliverNotifications } from '../context/notificationDelivery';
import { updateNotificationState, useNotificationStore } from '../context/notificationStore';
import { useServices } from '../context/ServicesContext';

// Start-up changes several parts of the store in quick succession.
const DELIVERY_DELAY_MS = 100;
const REFILL_INTERVAL_MS = HOUR_MS;

/** Brings the gateway in line with the store on opening, on leaving, on each change and hourly. */
export function useNotificationDelivery(permissionStatus) {
    const { pushGateway } = useServices();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (!permissionStatus) return undefined;
        const hasPermission = permissionStatus === 'granted';
        const deliver = (options) =>
            deliverNotifications(pushGateway, { hasPermission, ...options }).catch(console.warn);
        let delayTimer;
        const unsubscribe = useNotificationStore.subscribe((state, previousState) => {
            if (
                state.snapshots === previousState.snapshots &&
                state.preferences === previousState.preferences
            )
                return;
            clearTimeout(delayTimer);
            // Android pauses timers while the app is in the background.
            if (isForeground) delayTimer = setTimeout(deliver, DELIVERY_DELAY_MS);
            else deliver();
        });
        const refillTimer = setInterval(deliver, REFILL_INTERVAL_MS);
        deliver({ reschedulesAll: isForeground });
        return () => {
            unsubscribe();
            clearTimeout(delayTimer);
            clearInterval(refillTimer);
        };
    }, [pushGateway, permissionStatus, isForeground]);
}

/** Starts the background task, and lists this device under the login once. */
export function useDeviceRegistration() {
    const { backend, backgroundTask, createId } = useServices();
    const { userId } = useAccount();
    const isOnline = useIsOnline();

    useEffect(() => {
        backgroundTask?.register().catch(console.warn);
    }, [backgroundTask]);

    useEffect(() => {
        if (!isOnline || useNotificationStore.getState().deviceId) return;
        const id = createId();
        const data = { userId, platform: Platform.OS };
        backend
            .commit(null, [{ operation: 'set', collection: `/users/${userId}/devices`, id, data }])
            .then(() => updateNotificationState(userId, { deviceId: id }), console.warn);
    }, [backend, createId, userId, isOnline]);
}
