import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadGuard(isEnabled) {
    useEffect(() => {
        if (!isEnabled) return undefined;
        const requestConfirmation = (event) => event.preventDefault();
        window.addEventListener('beforeunload', requestConfirmation);
        return () => window.removeEventListener('beforeunload', requestConfirmation);
    }, [isEnabled]);
}
