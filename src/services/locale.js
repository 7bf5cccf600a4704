import { getCalendars, getLocales, useLocales } from 'expo-localization';

const listLanguageCodes = (locales) => locales.map((locale) => locale.languageCode);

export function getDeviceTimeZone() {
    return getCalendars()[0].timeZone;
}

export function getDeviceLanguages() {
    return listLanguageCodes(getLocales());
}

/** Android can change language while the app is running. */
export function useDeviceLanguages() {
    return listLanguageCodes(useLocales());
}
