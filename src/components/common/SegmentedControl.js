import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of { value, label }. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
    const styles = useStyles(createStyles);
    const hasLargeText = useHasLargeText();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, !hasLargeText && styles.equalWidth]}
                    >
                        <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                            <AppText
                                variant="captionStrong"
                                tone={isSelected ? 'primary' : 'secondary'}
                                isCentered
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const createStyles = ({ colors, tones, isDark }) =>
    StyleSheet.create({
        track: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            borderRadius: RADIUS.control,
            backgroundColor: colors.line,
        },
        segment: {
            flexGrow: 1,
            maxWidth: '100%',
            minHeight: LAYOUT.touchTarget,
            padding: SPACING.xs,
            borderRadius: RADIUS.control,
        },
        equalWidth: { flexBasis: 0 },
        thumb: {
            flexGrow: 1,
            justifyContent: 'center',
            padding: SPACING.xs,
            borderRadius: RADIUS.control - 3,
        },
        // The thumb is lighter than the track in both themes.
        selectedThumb: { backgroundColor: isDark ? tones.grey.fill : colors.card },
    });
