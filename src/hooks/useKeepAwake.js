import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

/** Keeps the screen on while the calling screen is visible. */
export function useKeepAwake() {
    const { display } = useServices();
    const isVisible = useIsVisible();
    useEffect(() => (isVisible ? display.keepScreenAwake() : undefined), [display, isVisible]);
}
