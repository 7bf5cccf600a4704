export const DEFAULT_LANGUAGE = 'en';

/**
 * `name` is in the language itself, and `localeTag` is for native pickers.
 * Each bundle exports `strings`.
 */
export const LANGUAGES = {
    en: {
        name: 'English',
        direction: 'ltr',
        localeTag: 'en-GB',
        bundleLoaders: {
            signIn: () => import('./en/signInBundle'),
            signedIn: () => import('./en/signedInBundle'),
        },
    },
    ar: {
        name: 'العربية',
        direction: 'rtl',
        localeTag: 'ar-u-nu-latn',
        bundleLoaders: {
            signIn: () => import('./ar/signInBundle'),
            signedIn: () => import('./ar/signedInBundle'),
        },
    },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** `languageMode` is a language code or 'system'. `deviceLanguages` is in order of preference. */
export function resolveLanguage(languageMode, deviceLanguages) {
    const candidates = [languageMode, ...deviceLanguages];
    return candidates.find((code) => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE;
}
