// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * The PushGateway in memory. Its reminders fire on the test's timers.
 * `permission` is its initial status, and `promptAnswer` is the status after a prompt.
 */
export function createMemoryPushGateway({ permission = 'denied', promptAnswer = 'granted' } = {}) {
    const pendingById = new Map();
    const tapListeners = new Set();
    let launchTarget = null;

    function removePending(id) {
        clearTimeout(pendingById.get(id)?.timer);
        pendingById.delete(id);
    }

    function showNotification(notification) {
        pendingById.delete(notification.id);
        gateway.shownNotifications.push(notification);
        gateway.trayNotifications.push(notification);
    }

    function showWhenDue(notification) {
        const delayMs = Math.min(notification.at - Date.now(), MAX_TIMER_DELAY_MS);
        if (delayMs <= 0) return showNotification(notification);
        pendingById.set(notification.id, {
            notification,
            timer: setTimeout(showWhenDue, delayMs, notification),
        });
    }

    const gateway = {
        permission,
        promptCount: 0,
        /** Everything ever shown, and the part of it that has not been cancelled since. */
        shownNotifications: [],
        trayNotifications: [],
        openAlarmSettings: null,

        async register({ mayPrompt }) {
            if (mayPrompt && gateway.permission === 'prompt') {
                gateway.promptCount += 1;
                gateway.permission = promptAnswer;
            }
            return gateway.permission;
        },

        async schedule(notification) {
            removePending(notification.id);
            if (notification.at === null) showNotification(notification);
            else showWhenDue(notification);
        },

        async cancel(id) {
            removePending(id);
            gateway.trayNotifications = gateway.trayNotifications.filter((shown) => shown.id !== id);
        },

        async cancelAll() {
            [...pendingById.keys()].forEach(removePending);
            gateway.trayNotifications = [];
        },

        onReceive(listener) {
            if (launchTarget) listener(launchTarget);
            launchTarget = null;
            tapListeners.add(listener);
            return () => tapListeners.delete(listener);
        },

        listPending: () => [...pendingById.values()].map(({ notification }) => notification),

        /** With no subscriber, the tap is kept for the first one, as on a cold start. */
        tapNotification({ target }) {
            if (tapListeners.size === 0) launchTarget = target;
            tapListeners.forEach((listener) => listener(target));
        },
    };
    return gateway;
}
