import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from './bidi';
import { INITIAL_BUNDLES } from './initialBundles';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

const i18n = createInstance();
const requestedBundleNames = new Set(Object.keys(INITIAL_BUNDLES));

function addBundle(language, { strings }) {
    i18n.addResourceBundle(language, 'translation', strings);
}

async function loadBundle(language, bundleName) {
    addBundle(language, await LANGUAGES[language].bundleLoaders[bundleName]());
}

i18n.use(initReactI18next).init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {},
    initAsync: false,
    // React and the `html` template tag escape markup where text is rendered, so values need only bidi isolation.
    interpolation: { escape: (value) => isolateText(value, getDirection()) },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation key "${key}"`),
});
Object.values(INITIAL_BUNDLES).forEach((bundle) => addBundle(DEFAULT_LANGUAGE, bundle));

/** Loads the bundles of `language` that the app has needed so far, without switching to it. */
export async function loadLanguage(language) {
    // Iterating the live set also covers a bundle that is requested during the download.
    for (const bundleName of requestedBundleNames) await loadBundle(language, bundleName);
}

export async function activateLanguage(language) {
    await loadLanguage(language);
    if (i18n.language !== language) await i18n.changeLanguage(language);
}

export async function loadSignedInStrings() {
    requestedBundleNames.add('signedIn');
    await loadLanguage(i18n.language);
}

/** 'ltr' or 'rtl'. Use it instead of i18n.dir(), which constructs an Intl.Locale on each call. */
export function getDirection() {
    return LANGUAGES[i18n.language].direction;
}

export function isRightToLeft() {
    return getDirection() === 'rtl';
}

export function isArabic() {
    return i18n.language === 'ar';
}

export default i18n;
