import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

export default function IconTile({ icon: Icon, tone = 'blue' }) {
    const { text, tint } = useTheme().tones[tone];
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
            <Icon size={20} color={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
});
