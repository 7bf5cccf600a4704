import { runSerially } from '@rehal/functions/domain/runSerially';
import { planDelivery } from '../utils/notifications/planDelivery';
import { updateNotificationState, useNotificationStore } from './notificationStore';

// Each reminder that this process has given to the gateway, as JSON.
let scheduledReminders = new Set();

// Overlapping operations would each see a notice as unhandled.
const QUEUE_KEY = 'notifications';

async function scheduleChanged(pushGateway, notifications) {
    const previousReminders = scheduledReminders;
    scheduledReminders = new Set();
    for (const notification of notifications) {
        const json = JSON.stringify(notification);
        try {
            if (!previousReminders.has(json)) await pushGateway.schedule(notification);
            if (notification.at !== null) scheduledReminders.add(json);
        } catch (error) {
            console.warn(`Cannot schedule notification "${notification.id}":`, error);
        }
    }
}

/**
 * Brings the gateway in line with the store. `reschedulesAll` also renews unchanged reminders: Android drops
 * alarms on a force stop, and makes exact only those that are set after the alarm permission is granted.
 */
export function deliverNotifications(pushGateway, { hasPermission, reschedulesAll = false }) {
    return runSerially(QUEUE_KEY, async () => {
        const { userId, snapshots, preferences, log } = useNotificationStore.getState();
        const plan = planDelivery({
            snapshots: Object.values(snapshots),
            preferences,
            log,
            hasPermission,
            now: Date.now(),
        });
        if (reschedulesAll) scheduledReminders.clear();
        await Promise.all(plan.cancelledIds.map((id) => pushGateway.cancel(id)));
        await updateNotificationState(userId, { log: plan.log });
        await scheduleChanged(pushGateway, plan.notifications);
    });
}

/** Gives the device's notifications to `userId`, or to nobody if it is null, cancelling another login's. */
export function setNotificationUser({ pushGateway, backgroundTask }, userId) {
    return runSerially(QUEUE_KEY, async () => {
        if (useNotificationStore.getState().userId === userId) return;
        scheduledReminders.clear();
        await Promise.all([pushGateway.cancelAll(), backgroundTask?.unregister()]);
        await useNotificationStore.setState({ ...useNotificationStore.getInitialState(), userId });
    });
}
