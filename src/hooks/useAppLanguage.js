import { useEffect, useState } from 'react';
import { applyLanguage } from '../context/appLanguage';
import { useHasHydrated } from '../context/createPersistedStore';
import { usePreferencesStore } from '../context/preferencesStore';
import { resolveLanguage } from '../i18n/languages';
import { useDeviceLanguages } from '../services/locale';

/** Keeps the app in the chosen language, or else the device's. Returns whether text can be rendered. */
export function useAppLanguage() {
    const hasPreferences = useHasHydrated(usePreferencesStore);
    const languageMode = usePreferencesStore((state) => state.languageMode);
    const language = resolveLanguage(languageMode, useDeviceLanguages());
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        if (!hasPreferences) return;
        // After a failed download the app stays in the active language.
        applyLanguage(language)
            .catch(console.warn)
            .then(() => setIsReady(true));
    }, [hasPreferences, language]);

    return isReady;
}
