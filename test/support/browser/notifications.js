/** Runs in the page. Records each notification, and still hands it to the browser. */
function installRecorder() {
    // A new page starts on about:blank, which has no service worker API.
    if (!window.isSecureContext) return;
    window.shownNotifications = [];
    window.Notification = class extends window.Notification {
        constructor(title, options) {
            super(title, options);
            window.shownNotifications.push(this);
        }
    };
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function showAndRecord(title, options) {
        window.shownNotifications.push({ title, ...options });
        return showNotification.call(this, title, options);
    };
}

/** A `prepareContext` for openDevice: grants the permission, and records what each page shows. */
export async function recordNotifications(context) {
    await context.grantPermissions(['notifications']);
    await context.addInitScript(installRecorder);
}

/** Resolves to the { title, body } of each notification since the page loaded, oldest first. */
export function listNotifications(page) {
    return page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body })));
}

/** Waits for a notification whose title or body contains `text`, and taps the latest such one. */
export async function tapNotification(page, text) {
    await page.waitForFunction((expectedText) => {
        const notification = window.shownNotifications.findLast(({ title, body }) =>
            `${title}\n${body}`.includes(expectedText),
        );
        if (!notification) return false;
        if (notification instanceof Notification) return notification.dispatchEvent(new Event('click'));
        // No script can click a service worker's notification, so this sends the worker's message.
        const data = { type: 'notificationclick', target: notification.data.target };
        return navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data }));
    }, text);
}

/** Waits until the page has its first copy of the notices. Only later ones become notifications. */
export async function waitForNoticeFeed(page) {
    await page.waitForFunction(() => localStorage.getItem('rehal/notifications')?.includes('"cursor"'));
}
