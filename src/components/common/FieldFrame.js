import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { getDirection } from '../../i18n/i18n';
import { FONTS, RADIUS, SPACING } from '../../theme/theme';
import AppText from './AppText';
import Column from './Column';

/** The label, hint and error around a control. Every field takes { label, value, onChange, error, hint }. */
export default function FieldFrame({ label, isLabelHidden = false, hint, error, children }) {
    useScreenReaderMessage(error && `${label}: ${error}`);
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

// Unlike Text, a TextInput on a phone does not swap left and right in a right-to-left layout.
const inputAlignments = StyleSheet.create({ ltr: { textAlign: 'left' }, rtl: { textAlign: 'right' } });

/** Aligns an input with the layout, whatever the script of its text. */
export function getInputAlignment() {
    return inputAlignments[getDirection()];
}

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
