import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';
import { BRAND } from '../../theme/theme';
import { getStarPoints } from '../common/Star';

const ORNAMENT_SIZE = 200;
const STAR_OUTLINES = [98, 72, 46].map((radius) =>
    getStarPoints(ORNAMENT_SIZE / 2, ORNAMENT_SIZE / 2, radius),
);

export default function PrayerCardBackground() {
    const gradientId = `shade${useId().replace(/\W/g, '')}`;
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        <Stop offset="0" stopColor={BRAND.navy} stopOpacity={0.35} />
                        <Stop offset="1" stopColor={BRAND.navy} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width={1} height={1} fill={`url(#${gradientId})`} />
            </Svg>
            <View style={styles.ornament}>
                <Svg width={ORNAMENT_SIZE} height={ORNAMENT_SIZE}>
                    {STAR_OUTLINES.map((points) => (
                        <Polygon
                            key={points}
                            points={points}
                            fill="none"
                            stroke={BRAND.white}
                            strokeOpacity={0.16}
                            strokeWidth={1.5}
                        />
                    ))}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    background: { backgroundColor: BRAND.blue },
    ornament: { position: 'absolute', top: -56, end: -52 },
});
