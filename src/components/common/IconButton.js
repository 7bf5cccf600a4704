import { StyleSheet } from 'react-native';
import { LAYOUT, RADIUS } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import Touchable from './Touchable';

/** `variant` is 'round' (on the page), 'tinted' (on a card) or 'plain'. */
export default function IconButton({
    icon: Icon,
    label,
    onPress,
    variant = 'round',
    tone = 'blue',
    disabled,
    style,
}) {
    const { colors, tones } = useTheme();
    const backgroundColor = { round: colors.card, tinted: tones[tone].tint, plain: 'transparent' }[variant];
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.button, variant === 'round' && styles.round, { backgroundColor }, style]}
        >
            <Icon size={20} color={tones[tone].text} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: LAYOUT.touchTarget,
        height: LAYOUT.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
    round: { borderRadius: RADIUS.round },
});
