import * as Linking from 'expo-linking';

// The launch URL stays the same for the life of the process, so it would be replayed after a sign-out.
let isLaunchUrlCleared = false;

/** Calls `listener` with the URL that launched the app, and with each one opened later. */
export function watchUrls(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl && !isLaunchUrlCleared) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
}

export function clearLaunchUrl() {
    isLaunchUrlCleared = true;
}

export function openUrl(url) {
    return Linking.openURL(url);
}

export const openSystemSettings = () => Linking.openSettings();
