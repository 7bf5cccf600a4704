import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import { ForwardIcon } from './directionalIcons';
import Touchable from './Touchable';

/**
 * `trailing` is drawn inside the tappable area, and defaults to a chevron when there is `onPress`.
 * `action` is a separate control beside that area. `leading` must be decorative: large text takes its space.
 */
export default function ListRow({
    title,
    subtitle,
    titleTone,
    leading,
    trailing,
    action,
    onPress,
    style,
    ...touchableProps
}) {
    const { colors } = useTheme();
    const hasLargeText = useHasLargeText();
    const content = (
        <>
            {!hasLargeText && leading}
            <View style={[styles.text, hasLargeText && styles.largeText]}>
                <AppText variant="label" tone={titleTone} numberOfLines={hasLargeText ? 4 : 2}>
                    {title}
                </AppText>
                {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
            </View>
            {trailing === undefined && onPress ? (
                <ForwardIcon size={20} color={colors.secondaryText} />
            ) : (
                trailing
            )}
        </>
    );
    const contentStyle = [
        styles.content,
        action && styles.contentBesideAction,
        hasLargeText && styles.wrapping,
    ];
    return (
        <View style={[styles.row, style]}>
            {onPress ? (
                <Touchable onPress={() => onPress()} style={contentStyle} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View style={contentStyle}>{content}</View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
        flex: 1,
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    contentBesideAction: { paddingEnd: SPACING.sm },
    wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs },
    text: { flex: 1 },
    // Leaves room for a chevron or a check mark, and pushes a pill to the next line.
    largeText: { minWidth: '80%' },
    action: { paddingEnd: SPACING.md },
});
