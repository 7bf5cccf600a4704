import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

export const IDLE_TIMEOUT_MS = 180_000;

/** Keeps the screen on while the calling screen is visible. */
export function useKeepAwake() {
    const { display } = useServices();
    const isVisible = useIsVisible();
    useEffect(() => (isVisible ? display.keepScreenAwake() : undefined), [display, isVisible]);
}

/** As useKeepAwake, but only for IDLE_TIMEOUT_MS after each change of `activity`. */
export function useKeepAwakeUntilIdle(activity) {
    const { display } = useServices();
    const isVisible = useIsVisible();
    useEffect(() => {
        if (!isVisible) return undefined;
        const releaseLock = display.keepScreenAwake();
        const idleTimer = setTimeout(releaseLock, IDLE_TIMEOUT_MS);
        return () => {
            clearTimeout(idleTimer);
            releaseLock();
        };
    }, [display, isVisible, activity]);
}
