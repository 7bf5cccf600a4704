import { StyleSheet } from 'react-native';
import { isRightToLeft } from '../i18n/i18n';

/** Flips a drawing horizontally in a right-to-left layout. */
export function getMirrorStyle() {
    return isRightToLeft() ? styles.mirrored : null;
}

const styles = StyleSheet.create({
    mirrored: { transform: [{ scaleX: -1 }] },
});
