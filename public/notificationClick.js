// Runs in the service worker. Hands a tapped notification's target to src/services/pushGateway.web.js.
async function openTarget(target) {
    const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    if (client) {
        client.postMessage({ type: 'notificationclick', target });
        await client.focus();
    } else {
        await self.clients.openWindow(`/?notification=${encodeURIComponent(JSON.stringify(target))}`);
    }
}

self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openTarget(event.notification.data.target));
});
