import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION, RADIUS } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';

function Segment({ fraction, tone }) {
    const backgroundColor = useTheme().tones[tone].fill;
    const animatedFraction = useSharedValue(0);
    useEffect(() => {
        // withTiming jumps to the end when the system asks for reduced motion.
        animatedFraction.set(withTiming(fraction, { duration: MOTION.fillDurationMs }));
    }, [animatedFraction, fraction]);
    const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
    return <Animated.View style={[{ backgroundColor }, animatedStyle]} />;
}

/** `segments` is a list of { fraction, tone }, drawn end to end. The first is the bar's value. */
export default function ProgressBar({ label, segments }) {
    const styles = useStyles(createStyles);
    const percent = Math.round((segments[0].fraction ?? 0) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            {segments.map(({ fraction, tone }) => (
                <Segment key={tone} fraction={fraction ?? 0} tone={tone} />
            ))}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: {
            height: 8,
            flexDirection: 'row',
            overflow: 'hidden',
            borderRadius: RADIUS.round,
            backgroundColor: colors.line,
        },
    });
