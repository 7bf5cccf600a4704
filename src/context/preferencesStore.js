import { createPersistedStore } from './createPersistedStore';

export const THEME_MODES = ['system', 'light', 'dark'];

export const usePreferencesStore = createPersistedStore({
    name: 'preferences',
    version: 1,
    initialState: { themeMode: 'system' },
});

export function setThemeMode(themeMode) {
    usePreferencesStore.setState({ themeMode });
}
