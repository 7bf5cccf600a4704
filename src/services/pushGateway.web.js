// The browser's PushGateway. A page cannot schedule a notification, so reminders need an open tab.
const CLOCK_CHECK_INTERVAL_MS = 30_000;
const MAX_LATENESS_MS = 5 * 60_000;
const TARGET_PARAMETER = 'notification';

const timersById = new Map();
const shownNotificationsById = new Map();
const tapListeners = new Set();

/** A service worker that finds no open tab passes the target in the URL of the one that it opens. */
function takeLaunchTarget() {
    const targetJson = new URLSearchParams(window.location.search).get(TARGET_PARAMETER);
    if (!targetJson) return null;
    window.history.replaceState(null, '', '/');
    try {
        return JSON.parse(targetJson);
    } catch {
        return null;
    }
}

// Read on load, before the navigator rewrites the URL.
let launchTarget = takeLaunchTarget();

async function getActiveRegistration() {
    const registration = await navigator.serviceWorker?.getRegistration();
    return registration?.active ? registration : null;
}

async function showNotification({ id, title, body, target, isSilent = false }) {
    // With the same tag, a second tab's copy replaces the first instead of alerting again.
    const options = { body, tag: id, silent: isSilent, data: { target } };
    const registration = await getActiveRegistration();
    // Chrome on Android refuses the Notification constructor.
    if (registration) return registration.showNotification(title, options);

    const notification = new Notification(title, options);
    shownNotificationsById.set(id, notification);
    notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        tapListeners.forEach((listener) => listener(target));
    });
}

/** Timers pause while a computer sleeps, so a long wait is a series of short ones that check the clock. */
function showWhenDue(notification) {
    const remainingMs = notification.at - Date.now();
    timersById.delete(notification.id);
    if (remainingMs > 0) {
        const delayMs = Math.min(remainingMs, CLOCK_CHECK_INTERVAL_MS);
        timersById.set(notification.id, setTimeout(showWhenDue, delayMs, notification));
    } else if (-remainingMs <= MAX_LATENESS_MS) {
        showNotification(notification).catch(console.warn);
    }
}

function cancelInPage(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
    shownNotificationsById.get(id)?.close();
    shownNotificationsById.delete(id);
}

async function closeWorkerNotifications(filter) {
    // Safari on iOS has getNotifications only in an app added to the home screen.
    const notifications = await (await getActiveRegistration())?.getNotifications?.(filter);
    notifications?.forEach((notification) => notification.close());
}

export async function register({ mayPrompt }) {
    if (!('Notification' in window)) return 'unsupported';
    const permission = mayPrompt ? await Notification.requestPermission() : Notification.permission;
    return permission === 'default' ? 'prompt' : permission;
}

export async function schedule(notification) {
    clearTimeout(timersById.get(notification.id));
    if (notification.at === null) await showNotification(notification);
    else showWhenDue(notification);
}

export function cancel(id) {
    cancelInPage(id);
    return closeWorkerNotifications({ tag: id });
}

export function cancelAll() {
    [...timersById.keys(), ...shownNotificationsById.keys()].forEach(cancelInPage);
    return closeWorkerNotifications({});
}

export function onReceive(listener) {
    const handleMessage = ({ data }) => data?.type === 'notificationclick' && listener(data.target);
    if (launchTarget) listener(launchTarget);
    launchTarget = null;
    tapListeners.add(listener);
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () => {
        tapListeners.delete(listener);
        navigator.serviceWorker?.removeEventListener('message', handleMessage);
    };
}

export const openAlarmSettings = null;
