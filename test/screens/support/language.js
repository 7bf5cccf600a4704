import { I18nManager } from 'react-native';
import { usePreferencesStore } from '../../../src/context/preferencesStore';

/** Puts the phone in the state that it has after a restart in `language`. Call it before rendering. */
export function setSavedLanguage(language) {
    I18nManager.isRTL = language === 'ar';
    usePreferencesStore.setState({ languageMode: language, restartDirection: null });
}
