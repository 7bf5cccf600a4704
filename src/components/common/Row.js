import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';

/** Lays children out in a line, centred vertically. `gap` is a key of SPACING. */
export default function Row({ gap = 'md', isWrapping = false, style, ...viewProps }) {
    return (
        <View
            style={[styles.row, isWrapping && styles.wrapping, { gap: SPACING[gap] }, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
});
