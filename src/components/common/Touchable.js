import { Pressable, StyleSheet } from 'react-native';
import { useDeviceStore } from '../../context/deviceStore';
import { MOTION } from '../../theme/theme';
import { CHOICE_KEY_PROPS } from './keyboardProps';

/** The base of everything that can be tapped. */
export default function Touchable({ style, disabled = false, role = 'button', ...pressableProps }) {
    const getStyle = ({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !useDeviceStore.getState().prefersReducedMotion && styles.scaled,
        disabled && styles.disabled,
    ];
    const keyProps = role === 'button' ? null : CHOICE_KEY_PROPS;
    return <Pressable role={role} disabled={disabled} style={getStyle} {...keyProps} {...pressableProps} />;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.8 },
    scaled: { transform: [{ scale: MOTION.pressScale }] },
    disabled: { opacity: 0.5 },
});
