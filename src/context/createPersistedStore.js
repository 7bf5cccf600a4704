import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '../services/deviceStorage';

export function createPersistedStore({ name, version, initialState }) {
    const storage = createJSONStorage(() => deviceStorage);
    const store = create(
        persist(() => initialState, {
            name: `rehal/${name}`,
            version,
            storage,
            // zustand never reports hydration after a corrupt value, which would block start-up.
            onRehydrateStorage: () => (state, error) => {
                if (error instanceof SyntaxError)
                    deviceStorage.removeItem(`rehal/${name}`).then(store.persist.rehydrate);
            },
        }),
    );
    return store;
}

export function useHasHydrated(store) {
    return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
