import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

// Two overlaid squares: the inner corners lie at cos(45°) / cos(22.5°) of the outer radius.
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

export function getStarPoints(centerX, centerY, radius) {
    return Array.from({ length: 16 }, (_, index) => {
        const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
        const angle = (index * Math.PI) / 8;
        return `${(centerX + distance * Math.sin(angle)).toFixed(2)},${(centerY - distance * Math.cos(angle)).toFixed(2)}`;
    }).join(' ');
}

const STAR_POINTS = getStarPoints(50, 50, 50);

/** The eight-pointed star, with `children` centred on it. */
export default function Star({ size, color, children }) {
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Polygon points={STAR_POINTS} fill={color} />
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', justifyContent: 'center' },
});
