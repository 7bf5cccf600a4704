import { Platform, StyleSheet, Text } from 'react-native';
import { TYPOGRAPHY } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

const MAX_FONT_SCALE = 2;

function getTextColor(theme, variant, tone) {
    if (tone === 'primary') return theme.colors.text;
    if (tone === 'secondary') return theme.colors.secondaryText;
    if (tone) return theme.tones[tone].text;
    return variant === 'caption' ? theme.colors.secondaryText : theme.colors.text;
}

/** `variant` is a key of TYPOGRAPHY. `tone` is a theme tone, 'primary' or 'secondary'. */
export default function AppText({ variant = 'body', tone, isCentered = false, style, ...textProps }) {
    const color = getTextColor(useTheme(), variant, tone);
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[variant], isCentered ? styles.centered : styles.leading, { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    ...TYPOGRAPHY,
    centered: { textAlign: 'center' },
    // Aligns with the layout and not with the script, so an Arabic name lines up in an English list.
    leading: { textAlign: Platform.select({ web: 'start', default: 'left' }) },
});
