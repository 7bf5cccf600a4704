import { create } from 'zustand';

export const useDeviceStore = create(() => ({
    isOnline: true,
    isForeground: true,
    prefersReducedMotion: false,
}));

export function useIsOnline() {
    return useDeviceStore((state) => state.isOnline);
}

export function useIsForeground() {
    return useDeviceStore((state) => state.isForeground);
}
