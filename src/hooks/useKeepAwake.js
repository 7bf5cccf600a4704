import { useEffect } from 'react';
import { keepScreenAwake } from '../services/keepAwake';
import { useIsVisible } from './useIsVisible';

/** Keeps the screen on while the calling screen is visible. */
export function useKeepAwake() {
    const isVisible = useIsVisible();
    useEffect(() => (isVisible ? keepScreenAwake() : undefined), [isVisible]);
}
