import { Pressable, StyleSheet } from 'react-native';
import { useDeviceStore } from '../../context/deviceStore';
import { MOTION } from '../../theme/theme';

/** The base of everything that can be tapped. */
export default function Touchable({ style, disabled = false, role = 'button', ...pressableProps }) {
    const getStyle = ({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !useDeviceStore.getState().prefersReducedMotion && styles.scaled,
        disabled && styles.disabled,
    ];
    return <Pressable role={role} disabled={disabled} style={getStyle} {...pressableProps} />;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.8 },
    scaled: { transform: [{ scale: MOTION.pressScale }] },
    disabled: { opacity: 0.5 },
});
