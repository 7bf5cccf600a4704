/** A browser loads a new page for each link, so there is only the launch URL. */
export function watchUrls(listener) {
    listener(window.location.href);
    return () => {};
}

export function clearLaunchUrl() {
    window.history.replaceState(null, '', '/');
}

export async function openUrl(url) {
    window.location.assign(url);
}

/** A page cannot open the browser's settings. */
export const openSystemSettings = null;
