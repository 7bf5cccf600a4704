import i18n, { activateLanguage, loadLanguage } from '../i18n/i18n';
import { LANGUAGES, resolveLanguage } from '../i18n/languages';
import { getDeviceLanguages } from '../services/locale';
import { needsRestart, restartApp, setLayoutLocale } from '../services/localeLayout';
import { confirmAction, showToast } from './feedbackStore';
import { usePreferencesStore } from './preferencesStore';

/** Restarts at most once for a direction, so a host that ignores I18nManager cannot cause a restart loop. */
async function restartIfNeeded(direction) {
    const restartDirection = needsRestart(direction) ? direction : null;
    if (restartDirection === usePreferencesStore.getState().restartDirection) return;
    await usePreferencesStore.setState({ restartDirection });
    if (restartDirection) await restartApp();
}

function confirmRestart(language) {
    return confirmAction({
        title: i18n.t('language.restartTitle', { name: LANGUAGES[language].name }),
        message: i18n.t('language.restartMessage'),
        confirmLabel: i18n.t('language.restart'),
    });
}

/** Switches the text and the layout to `language`. */
export async function applyLanguage(language) {
    const { direction } = LANGUAGES[language];
    await activateLanguage(language);
    setLayoutLocale({ language, direction });
    await restartIfNeeded(direction);
}

/** Saves the user's choice, which useAppLanguage then applies. */
export async function chooseLanguageMode(languageMode) {
    const language = resolveLanguage(languageMode, getDeviceLanguages());
    if (needsRestart(LANGUAGES[language].direction) && !(await confirmRestart(language))) return;
    try {
        await loadLanguage(language);
        usePreferencesStore.setState({ languageMode });
    } catch {
        showToast(i18n.t('errors.network'), { tone: 'red' });
    }
}

/** For a headless start, which mounts no component and has no layout. */
export async function activateSavedLanguage() {
    const { persist, getState } = usePreferencesStore;
    if (!persist.hasHydrated()) await persist.rehydrate();
    await activateLanguage(resolveLanguage(getState().languageMode, getDeviceLanguages()));
}
