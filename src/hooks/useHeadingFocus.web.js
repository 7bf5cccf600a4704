import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

/**
 * Returns the ref for a screen's heading. The keyboard focus moves there when the screen opens, and
 * returns to the control that opened another screen when that screen closes.
 */
export function useHeadingFocus() {
    const isFocused = useIsFocused();
    const headingRef = useRef(null);
    const openerRef = useRef(null);

    useLayoutEffect(() => {
        if (!isFocused) return undefined;
        const heading = headingRef.current;
        const screenElement = heading.closest('[role="main"]');
        const hasFocusWithin = () => screenElement.contains(document.activeElement);
        heading.tabIndex = -1;
        // A hidden element cannot take focus, and the navigator may reveal the screen in a later commit.
        const frameId = requestAnimationFrame(() => {
            const target = openerRef.current?.isConnected ? openerRef.current : heading;
            if (!hasFocusWithin()) target.focus({ preventScroll: true });
        });
        return () => {
            cancelAnimationFrame(frameId);
            openerRef.current = hasFocusWithin() ? document.activeElement : null;
        };
    }, [isFocused]);

    return headingRef;
}
