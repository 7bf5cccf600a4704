import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

export default function Pill({ label, tone = 'grey', icon: Icon }) {
    const { text, tint } = useTheme().tones[tone];
    return (
        <View style={[styles.pill, { backgroundColor: tint }]}>
            {Icon && <Icon size={13} strokeWidth={2.5} color={text} />}
            <AppText variant="pill" tone={tone} maxFontSizeMultiplier={1.4}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: RADIUS.round,
    },
});
