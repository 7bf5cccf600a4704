// expo-localization builds an Intl.NumberFormat for each language, which delays the first screen.
import { useSyncExternalStore } from 'react';

const getLanguageTags = () => window.navigator.languages.join();
const listLanguageCodes = (languageTags) => languageTags.split(',').map((tag) => tag.split('-')[0]);

function subscribeToLanguages(notify) {
    window.addEventListener('languagechange', notify);
    return () => window.removeEventListener('languagechange', notify);
}

export function getDeviceTimeZone() {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getDeviceLanguages() {
    return listLanguageCodes(getLanguageTags());
}

export function useDeviceLanguages() {
    return listLanguageCodes(useSyncExternalStore(subscribeToLanguages, getLanguageTags));
}
