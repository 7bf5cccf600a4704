import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';

/** Stacks children. `gap` is a key of SPACING or 'none'. `isFlexible` takes the parent's remaining space. */
export default function Column({ gap = 'md', isFlexible = false, isCentered = false, style, ...viewProps }) {
    return (
        <View
            style={[
                isFlexible && styles.flexible,
                isCentered && styles.centered,
                { gap: SPACING[gap] },
                style,
            ]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    flexible: { flex: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
});
