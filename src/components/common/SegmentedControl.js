import { StyleSheet, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of { value, label }. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
    const styles = useStyles(createStyles);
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
                        style={styles.segment}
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

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.line },
        segment: { flex: 1, minHeight: LAYOUT.touchTarget, padding: SPACING.xs },
        thumb: {
            flexGrow: 1,
            justifyContent: 'center',
            padding: SPACING.xs,
            borderRadius: RADIUS.control - 3,
        },
        selectedThumb: { backgroundColor: colors.card },
    });
