import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONTS, RADIUS } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import ProgressRing from '../common/ProgressRing';
import Touchable from '../common/Touchable';

const MAX_RING_SIZE = 252;
const MIN_RING_SIZE = 132;
// The window height that the header, the footer and the text keep for themselves.
const RESERVED_HEIGHT = 470;
const FILL_DURATION_MS = 150;
// Longer than the default, because a thumb often rests on the counter during a phrase.
const LONG_PRESS_DELAY_MS = 800;

/** The whole area below the text is the target, so that a student can count without looking. */
export default function CounterButton({ count, target, onIncrement, onReset }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { height } = useWindowDimensions();
    const size = Math.max(MIN_RING_SIZE, Math.min(MAX_RING_SIZE, height - RESERVED_HEIGHT));
    const isAtTarget = count >= target;
    const values = { current: count, total: target };
    const fontSize = size * (isAtTarget ? 0.17 : 0.28);
    return (
        <Touchable
            aria-label={t('remembrance.counter.label', values)}
            accessibilityActions={[{ name: 'reset', label: t('remembrance.counter.reset') }]}
            onAccessibilityAction={onReset}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onPress={onIncrement}
            onLongPress={onReset}
            style={styles.area}
        >
            <View style={styles.disc}>
                <ProgressRing
                    fraction={count / target}
                    size={size}
                    thickness={12}
                    tone={isAtTarget ? 'green' : 'blue'}
                    durationMs={FILL_DURATION_MS}
                >
                    <AppText
                        testID="counter-value"
                        allowFontScaling={false}
                        style={[styles.value, { fontSize, lineHeight: fontSize * 1.15 }]}
                    >
                        {isAtTarget ? t('remembrance.fraction', values) : count}
                    </AppText>
                    <AppText tone={isAtTarget ? 'green' : 'secondary'} maxFontSizeMultiplier={1.4}>
                        {isAtTarget
                            ? t('remembrance.counter.complete')
                            : t('remembrance.counter.ofTarget', values)}
                    </AppText>
                </ProgressRing>
            </View>
        </Touchable>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
        disc: { borderRadius: RADIUS.round, backgroundColor: colors.card },
        value: { fontFamily: FONTS.bold },
    });
