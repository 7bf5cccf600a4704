import { StyleSheet } from 'react-native';
import { FONTS, RADIUS, SPACING } from '../../theme/theme';
import AppText from './AppText';
import Column from './Column';

/** The label, hint and error around a control. Every field takes { label, value, onChange, error, hint }. */
export default function FieldFrame({ label, isLabelHidden = false, hint, error, children }) {
    return (
        <Column style={styles.frame}>
            {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
            {children}
            {error ? (
                <AppText role="alert" variant="caption" tone="red">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
        </Column>
    );
}

const styles = StyleSheet.create({
    frame: { gap: 6 },
});

export const createFieldStyles = ({ colors, tones }) =>
    StyleSheet.create({
        box: {
            minHeight: 48,
            paddingHorizontal: 14,
            borderWidth: 1,
            borderColor: colors.fieldBorder,
            borderRadius: RADIUS.control,
            backgroundColor: colors.card,
        },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        invalid: { borderColor: tones.red.text },
        // Safari zooms the page in on a field with text under 16 px.
        text: { fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
        flexible: { flex: 1, minWidth: 0 },
    });
