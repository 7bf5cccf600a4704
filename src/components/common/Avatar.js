import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { getInitials } from '../../utils/names';
import AppText from './AppText';

export default function Avatar({ name, tone = 'blue', isLarge = false }) {
    const { tint } = useTheme().tones[tone];
    return (
        <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor: tint }]}>
            <AppText variant={isLarge ? 'heading' : 'captionStrong'} tone={tone} allowFontScaling={false}>
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
    },
    large: { width: 56, height: 56 },
});
