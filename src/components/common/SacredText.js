import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { useFonts } from 'expo-font';
import { Children } from 'react';
import { I18nManager, Platform, StyleSheet } from 'react-native';
import AppText from './AppText';

const FONT_SOURCES = { Amiri_400Regular, AmiriQuran_400Regular };

// Stacked vowel and pause marks are clipped in a shorter line.
const LINE_HEIGHT_RATIOS = { Amiri_400Regular: 2, AmiriQuran_400Regular: 2.4 };

// The Uthmani text sets a pause or sajda mark on a space. A line break there would part it from its word.
const SPACE_BEFORE_MARK_PATTERN = / (?=[\u06D6-\u06DC\u06E9])/g;
const NO_BREAK_SPACE = '\u00A0';

const attachMarks = (child) =>
    typeof child === 'string' ? child.replace(SPACE_BEFORE_MARK_PATTERN, NO_BREAK_SPACE) : child;

/** Vowelled Arabic. Its font loads on first use, and `isQuran` selects the one with the Uthmani marks. */
export default function SacredText({
    isQuran = false,
    size = 26,
    isCentered = false,
    style,
    children,
    ...textProps
}) {
    const fontFamily = isQuran ? 'AmiriQuran_400Regular' : 'Amiri_400Regular';
    const [isLoaded] = useFonts({ [fontFamily]: FONT_SOURCES[fontFamily] });
    const sizeStyle = { fontSize: size, lineHeight: size * LINE_HEIGHT_RATIOS[fontFamily] };
    return (
        <AppText
            lang="ar"
            accessibilityLanguage="ar"
            isCentered={isCentered}
            style={[
                styles.text,
                !isCentered && styles.alignedRight,
                sizeStyle,
                isLoaded && { fontFamily },
                style,
            ]}
            {...textProps}
        >
            {Children.map(children, attachMarks)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { writingDirection: 'rtl' },
    // A phone in a right-to-left layout swaps the meaning of left and right.
    alignedRight: { textAlign: Platform.OS !== 'web' && I18nManager.isRTL ? 'left' : 'right' },
});
