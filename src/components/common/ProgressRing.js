import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring filled clockwise to `fraction`. It is decorative: `children`, centred in it, state the value. */
export default function ProgressRing({
    fraction,
    size,
    thickness,
    tone = 'blue',
    durationMs = MOTION.fillDurationMs,
    children,
}) {
    const { colors, tones } = useTheme();
    const radius = (size - thickness) / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: 'none' };

    const animatedFraction = useSharedValue(0);
    useEffect(() => {
        animatedFraction.set(withTiming(fraction, { duration: durationMs }));
    }, [animatedFraction, fraction, durationMs]);
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - animatedFraction.get()),
        // A round cap would draw a dot at zero length.
        strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
    }));

    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.line} />
                    <AnimatedCircle
                        {...circleProps}
                        stroke={tones[tone].fill}
                        strokeLinecap="round"
                        strokeDasharray={[circumference, circumference]}
                        animatedProps={animatedProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    // An SVG circle starts at three o'clock.
    rotated: { transform: [{ rotate: '-90deg' }] },
});
