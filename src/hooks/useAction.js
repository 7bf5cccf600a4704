import { useRef, useState } from 'react';

/**
 * Wraps an async function for a button. `run` resolves to the function's result (true if it returns
 * nothing), or to null if it failed or is already running, so a double tap runs it once.
 */
export function useAction(action, { onError } = {}) {
    const [state, setState] = useState({ isPending: false, error: null });
    const isRunningRef = useRef(false);

    async function run(...actionArguments) {
        if (isRunningRef.current) return null;
        isRunningRef.current = true;
        setState({ isPending: true, error: null });
        try {
            const result = await action(...actionArguments);
            setState({ isPending: false, error: null });
            return result ?? true;
        } catch (error) {
            setState({ isPending: false, error });
            onError?.(error);
            return null;
        } finally {
            isRunningRef.current = false;
        }
    }

    return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
}
