import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import AppText from '../common/AppText';

export const TILE_RADIUS = 10;

// Three digits must fit a sixth of a small phone's width.
const MAX_FONT_SCALE = 1.3;

/** A tinted square holding a verse, surah or juz number, over an optional icon or `detail`. */
function NumberTile({ number, tone, icon: Icon, detail, style }) {
    const { text, tint } = useTheme().tones[tone];
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: tint }, style]}>
            <AppText variant="label" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {number}
            </AppText>
            {Icon && <Icon size={12} strokeWidth={2.5} color={text} />}
            {detail && (
                <AppText variant="pill" tone={tone} allowFontScaling={false}>
                    {detail}
                </AppText>
            )}
        </View>
    );
}

export default memo(NumberTile);

const styles = StyleSheet.create({
    tile: {
        minWidth: 36,
        minHeight: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TILE_RADIUS,
    },
});
