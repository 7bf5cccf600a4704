import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';

/** The drawn state of a row whose role is checkbox or radio. */
export default function CheckMark({ isChecked }) {
    const styles = useStyles(createStyles);
    const { colors } = useTheme();
    return (
        <View aria-hidden style={[styles.circle, isChecked && styles.checked]}>
            {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        circle: {
            width: 24,
            height: 24,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 2,
            borderColor: colors.fieldBorder,
            borderRadius: RADIUS.round,
        },
        checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    });
