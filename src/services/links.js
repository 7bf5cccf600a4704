import * as Linking from 'expo-linking';

/** Calls `listener` with the URL that launched the app, and with each one opened later. */
export function watchUrls(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
}

/** Stops a used sign-in link from being replayed after a sign-out. */
export function clearLaunchUrl() {
    Linking.clearInitialURL();
}

export function openUrl(url) {
    return Linking.openURL(url);
}

export const openSystemSettings = () => Linking.openSettings();
