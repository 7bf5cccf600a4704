/** Registers the service worker, which exists only in an exported site and runs only over HTTPS or on localhost. */
export function enableOfflineStart() {
    if (!__DEV__) window.navigator.serviceWorker?.register('/sw.js').catch(console.warn);
}
