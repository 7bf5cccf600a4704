import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuranText } from '../../hooks/useQuranText';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import { getVerseKey } from '../../utils/memorisation/verseReferences';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import DataBoundary from '../common/DataBoundary';
import Divider from '../common/Divider';
import SacredText from '../common/SacredText';
import Touchable from '../common/Touchable';
import NumberTile from './NumberTile';

// The basmala is verse 1 of al-Fatiha, and at-Tawba has none.
const SURAHS_WITHOUT_BASMALA = [1, 9];

function VerseRow({ reference, text, marking }) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const isMarked = Boolean(marking?.keys.includes(getVerseKey(reference)));
    const label = t('memorisation.reader.verseLabel', { verse: reference.verse, text });
    const content = (
        <>
            <NumberTile
                number={reference.verse}
                tone={isMarked ? marking.tone : 'grey'}
                icon={isMarked ? marking.icon : null}
            />
            <SacredText isQuran style={styles.text}>
                {text}
            </SacredText>
        </>
    );
    if (!marking) {
        return (
            <View accessible role="group" aria-label={label} style={styles.row}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isMarked}
            onPress={() => marking.onToggle(getVerseKey(reference))}
            style={[styles.row, isMarked && { backgroundColor: tones[marking.tone].tint }]}
        >
            {content}
        </Touchable>
    );
}

/**
 * The text of `references`, a list of { surah, verse }. With `marking`, { keys, tone, icon, onToggle },
 * a tap toggles a verse's key.
 */
export default function VerseList({ references, marking, ...listProps }) {
    const quranText = useQuranText();
    const hasSeveralSurahs = references[0]?.surah !== references.at(-1)?.surah;

    function renderRow(reference, index) {
        const { surah, verse } = reference;
        const showsName = hasSeveralSurahs && surah !== references[index - 1]?.surah;
        const showsBasmala = verse === 1 && !SURAHS_WITHOUT_BASMALA.includes(surah);
        return (
            <>
                {showsName && (
                    <AppText variant="captionStrong" tone="blue" isCentered style={styles.surahName}>
                        {getSurahName(surah)}
                    </AppText>
                )}
                {showsBasmala && (
                    <>
                        <SacredText isQuran isCentered tone="secondary" style={styles.basmala}>
                            {quranText.data[0][0]}
                        </SacredText>
                        <Divider />
                    </>
                )}
                <VerseRow
                    reference={reference}
                    text={quranText.data[surah - 1][verse - 1]}
                    marking={marking}
                />
            </>
        );
    }

    return (
        <CardList
            items={quranText.data ? references : []}
            getKey={getVerseKey}
            renderRow={renderRow}
            empty={<DataBoundary result={quranText}>{() => null}</DataBoundary>}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.md,
    },
    text: { flex: 1 },
    basmala: { paddingBottom: SPACING.md },
    surahName: { marginTop: SPACING.md },
});
