import { createPersistedStore } from './createPersistedStore';

export const TEXT_SCALES = { standard: 1, large: 1.25, largest: 1.5 };

export const useReadingPreferencesStore = createPersistedStore({
    name: 'readingPreferences',
    version: 1,
    initialState: { textSize: 'standard', showsTransliteration: true },
});
