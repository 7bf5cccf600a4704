import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

export default function Notice({ message, tone = 'blue', icon: Icon = Info, actionLabel, onAction }) {
    const { colors, tones } = useTheme();
    const hasLargeText = useHasLargeText();
    const isAlert = tone === 'red';
    useScreenReaderMessage(isAlert && message);
    // The grey tint is too close to the page colour to read as a banner.
    const backgroundColor = tone === 'grey' ? colors.line : tones[tone].tint;
    return (
        <Row
            gap="sm"
            isWrapping={hasLargeText}
            role={isAlert ? 'alert' : 'status'}
            style={[styles.notice, { backgroundColor }]}
        >
            <View aria-hidden>
                <Icon size={18} color={tones[tone].text} />
            </View>
            <AppText
                variant="captionStrong"
                tone={tone}
                style={[styles.message, hasLargeText && styles.largeMessage]}
            >
                {message}
            </AppText>
            {onAction ? (
                <Touchable
                    onPress={() => onAction()}
                    style={[styles.action, hasLargeText && styles.largeAction]}
                >
                    <AppText variant="captionStrong" tone={tone} style={styles.actionLabel}>
                        {actionLabel}
                    </AppText>
                </Touchable>
            ) : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { minHeight: LAYOUT.touchTarget, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: {
        minWidth: LAYOUT.touchTarget,
        maxWidth: '40%',
        minHeight: LAYOUT.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    largeMessage: { minWidth: '80%' },
    largeAction: { maxWidth: '100%', marginStart: 'auto', marginBottom: SPACING.sm },
    actionLabel: { textDecorationLine: 'underline' },
});
