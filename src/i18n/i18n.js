import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React and the `html` template tag escape text where it is rendered.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation key "${key}"`),
});

export default i18n;
