import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` through VoiceOver or TalkBack whenever it changes to a non-empty string. Use it beside
 * `role="alert"`: a browser announces that role and ignores this call, and a phone does the opposite.
 */
export function useScreenReaderMessage(message) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
