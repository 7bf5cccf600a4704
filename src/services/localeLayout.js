import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** React Native reads the layout direction once, at start-up. */
export function needsRestart(direction) {
    return I18nManager.isRTL !== (direction === 'rtl');
}

export function setLayoutLocale({ direction }) {
    // Both are set, so that English stays left to right on a phone that is set to Arabic or Urdu.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
}

export function restartApp() {
    return reloadAppAsync('Layout direction changed');
}
