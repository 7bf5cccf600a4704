import { createPersistedStore } from './createPersistedStore';

export const THEME_MODES = ['system', 'light', 'dark'];

/** `languageMode` is a language code or 'system'. `restartDirection` is set during a restart to that direction. */
export const usePreferencesStore = createPersistedStore({
    name: 'preferences',
    version: 1,
    initialState: { themeMode: 'system', languageMode: 'system', restartDirection: null },
});

export function setThemeMode(themeMode) {
    usePreferencesStore.setState({ themeMode });
}
