import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TEXT_SCALES, useReadingPreferencesStore } from '../../context/readingPreferencesStore';
import { SPACING, TYPOGRAPHY } from '../../theme/theme';
import { describeItem } from '../../utils/remembrance/describeItem';
import { formatArabic } from '../../utils/remembrance/formatArabic';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { SCROLL_REGION_PROPS } from '../common/keyboardProps';
import SacredText from '../common/SacredText';

const SHORT_PHRASE_MAX_LENGTH = 30;
const ARABIC_SIZES = { shortPhrase: 40, passage: 26 };

/** The item's text, in a card that shrinks and scrolls so that the counter stays on screen. */
export default function ItemText({ item }) {
    const { textSize, showsTransliteration } = useReadingPreferencesStore();
    const scrollRef = useRef(null);
    const { title, reference, translation, transliteration } = describeItem(item);
    const scale = TEXT_SCALES[textSize];
    const arabicSize =
        item.arabic.length <= SHORT_PHRASE_MAX_LENGTH ? ARABIC_SIZES.shortPhrase : ARABIC_SIZES.passage;
    const arabicProps = { isQuran: Boolean(item.verses), isCentered: true, size: arabicSize * scale };
    const bodyStyle = {
        fontSize: TYPOGRAPHY.body.fontSize * scale,
        lineHeight: TYPOGRAPHY.body.lineHeight * scale,
    };
    return (
        <Card isPadded={false} style={styles.card}>
            <ScrollView
                ref={scrollRef}
                onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
                {...SCROLL_REGION_PROPS}
                persistentScrollbar
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" aria-level={2} variant="captionStrong" tone="blue" isCentered>
                    {title}
                </AppText>
                {item.basmala ? <SacredText {...arabicProps}>{item.basmala}</SacredText> : null}
                <SacredText {...arabicProps}>{formatArabic(item)}</SacredText>
                {showsTransliteration && transliteration ? (
                    <AppText tone="secondary" isCentered style={bodyStyle}>
                        {transliteration}
                    </AppText>
                ) : null}
                {translation ? (
                    <AppText isCentered style={bodyStyle}>
                        {translation}
                    </AppText>
                ) : null}
                <AppText variant="caption" isCentered>
                    {reference}
                </AppText>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexShrink: 1, overflow: 'hidden', marginHorizontal: SPACING.gutter },
    content: { gap: SPACING.sm, padding: SPACING.lg },
});
