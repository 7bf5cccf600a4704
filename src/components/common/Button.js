import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDeviceStore } from '../../context/deviceStore';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText, { MAX_FONT_SCALE } from './AppText';
import Touchable from './Touchable';

function getColors({ colors, tones }, variant) {
    return {
        primary: { backgroundColor: colors.primary, color: colors.onPrimary },
        secondary: { backgroundColor: colors.secondaryButton, color: tones.blue.text },
        danger: { backgroundColor: tones.red.tint, color: tones.red.text },
        plain: { backgroundColor: 'transparent', color: tones.blue.text },
        plainDanger: { backgroundColor: 'transparent', color: tones.red.text },
    }[variant];
}

/** `requiresConnection` disables the button while offline, and says why. */
export default function Button({
    label,
    accessibilityLabel = label,
    onPress,
    variant = 'primary',
    icon: Icon,
    isCompact = false,
    isBusy = false,
    disabled = false,
    requiresConnection = false,
    style,
}) {
    const { t } = useTranslation();
    const { backgroundColor, color } = getColors(useTheme(), variant);
    const isBlockedOffline = useDeviceStore((state) => requiresConnection && !state.isOnline);
    return (
        <View style={style}>
            <Touchable
                aria-label={accessibilityLabel}
                aria-busy={isBusy}
                disabled={disabled || isBusy || isBlockedOffline}
                onPress={() => onPress()}
                style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
            >
                {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
                {!isBusy && Icon && <Icon size={18} color={color} />}
                <AppText
                    variant="label"
                    isCentered
                    maxFontSizeMultiplier={isCompact ? 1.4 : MAX_FONT_SCALE}
                    style={[styles.label, { color }]}
                >
                    {label}
                </AppText>
            </Touchable>
            {isBlockedOffline && (
                <AppText variant="caption" isCentered style={styles.reason}>
                    {t('common.needsConnection')}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.control,
    },
    compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: 14 },
    label: { flexShrink: 1 },
    reason: { marginTop: SPACING.xs },
});
