import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import { describeBadgeRule, getBadgeTitle } from '../../utils/progress/describeBadge';
import AppText from '../common/AppText';
import Column from '../common/Column';
import BadgeStar from './BadgeStar';

const ENTRY_SPRING = { duration: 700, dampingRatio: 0.55 };
const ENTRY_OFFSET = 48;

export default function CelebrationBanner({ badge }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const title = getBadgeTitle(badge);
    const announcement = t('progress.badges.announcement', { title });
    useScreenReaderMessage(announcement);

    const entry = useSharedValue(0);
    useEffect(() => {
        // withSpring jumps to the end when the system asks for reduced motion.
        entry.set(withSpring(1, ENTRY_SPRING));
    }, [entry, announcement]);
    const bannerStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (entry.get() - 1) * ENTRY_OFFSET }],
    }));
    const starStyle = useAnimatedStyle(() => ({
        transform: [{ scale: entry.get() }, { rotate: `${(entry.get() - 1) * 180}deg` }],
    }));

    return (
        <View testID="badge-celebration" style={[styles.overlay, { top: insets.top + SPACING.md }]}>
            <Animated.View role="alert" style={[styles.banner, bannerStyle]}>
                <Animated.View style={starStyle}>
                    <BadgeStar badge={badge} size={64} />
                </Animated.View>
                <Column gap="none" isFlexible>
                    <AppText variant="captionStrong" tone="gold">
                        {t('progress.badges.celebration')}
                    </AppText>
                    <AppText variant="heading">{title}</AppText>
                    <AppText variant="caption">{describeBadgeRule(badge)}</AppText>
                </Column>
            </Animated.View>
        </View>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        overlay: {
            position: 'absolute',
            start: SPACING.md,
            end: SPACING.md,
            alignItems: 'center',
            pointerEvents: 'none',
        },
        banner: {
            width: '100%',
            maxWidth: LAYOUT.formWidth,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            padding: SPACING.md,
            borderWidth: 2,
            borderColor: tones.gold.fill,
            borderRadius: RADIUS.sheet,
            backgroundColor: colors.card,
            boxShadow: '0 8px 24px rgba(15, 23, 42, 0.2)',
        },
    });
