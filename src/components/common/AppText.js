import { Platform, StyleSheet, Text } from 'react-native';
import { isArabic } from '../../i18n/i18n';
import { ARABIC_TYPOGRAPHY, TYPOGRAPHY } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

export const MAX_FONT_SCALE = 2;

const ARABIC_START_PATTERN = /^[\u0600-\u06ff]/;

const startsInArabic = (children) => typeof children === 'string' && ARABIC_START_PATTERN.test(children);

function getTextColor(theme, variant, tone) {
    if (tone === 'primary') return theme.colors.text;
    if (tone === 'secondary') return theme.colors.secondaryText;
    if (tone) return theme.tones[tone].text;
    return variant === 'caption' ? theme.colors.secondaryText : theme.colors.text;
}

/** `variant` is a key of TYPOGRAPHY. `tone` is a theme tone, 'primary' or 'secondary'. */
export default function AppText({ variant = 'body', tone, isCentered = false, style, ...textProps }) {
    const color = getTextColor(useTheme(), variant, tone);
    const variantStyles =
        isArabic() || startsInArabic(textProps.children) ? arabicVariantStyles : latinVariantStyles;
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[variantStyles[variant], isCentered ? styles.centered : styles.leading, { color }, style]}
            {...textProps}
        />
    );
}

const latinVariantStyles = StyleSheet.create(TYPOGRAPHY);
const arabicVariantStyles = StyleSheet.create(ARABIC_TYPOGRAPHY);

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    // Aligns with the layout and not with the script, so an Arabic name lines up in an English list.
    leading: { textAlign: Platform.select({ web: 'start', default: 'left' }) },
});
