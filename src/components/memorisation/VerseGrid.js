import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Pill from '../common/Pill';
import Row from '../common/Row';
import GridCell, { GRID_COLUMN_COUNT, GRID_ROW_HEIGHT } from './GridCell';
import { VERSE_STATUS_STYLES } from './statusStyles';

// Below more rows than this, the legend and the notes would be out of sight, so they go above the grid.
const SHORT_GRID_MAX_ROW_COUNT = 3;

function Legend() {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Column gap="sm" style={styles.legend}>
            <Row gap="xs" isWrapping>
                {Object.entries(VERSE_STATUS_STYLES).map(([status, style]) => (
                    <Pill key={status} label={t(`memorisation.statuses.${status}`)} {...style} />
                ))}
            </Row>
            <AppText variant="caption">{t('memorisation.surah.selectionHint')}</AppText>
        </Column>
    );
}

// One element, so that React skips it when the selection changes.
const LEGEND = <Legend />;

/** A surah's verses as a virtualised grid, between `header` and `notes`. It opens at the selection. */
export default function VerseGrid({ statuses, selection, onSelectVerse, header, notes }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const listRef = useRef(null);
    const initialVerseRef = useRef(selection?.fromVerse ?? 1);
    const [headerHeight, setHeaderHeight] = useState(0);

    const rows = useMemo(() => {
        const cells = statuses.map((status, index) => ({
            number: index + 1,
            label: t('memorisation.surah.cellLabel', {
                verse: index + 1,
                status: t(`memorisation.statuses.${status}`),
            }),
            ...VERSE_STATUS_STYLES[status],
        }));
        return splitIntoChunks(cells, GRID_COLUMN_COUNT);
    }, [statuses, t]);
    const isShort = rows.length <= SHORT_GRID_MAX_ROW_COUNT;

    useEffect(() => {
        const index = Math.floor((initialVerseRef.current - 1) / GRID_COLUMN_COUNT);
        if (headerHeight === 0 || index === 0) return;
        initialVerseRef.current = 1;
        listRef.current.scrollToIndex({ index, viewOffset: GRID_ROW_HEIGHT, animated: false });
    }, [headerHeight]);

    const isSelected = (verse) =>
        selection !== null && selection.fromVerse <= verse && verse <= selection.toVerse;
    const renderRow = ({ item: cells }) => (
        <View style={[styles.card, styles.row]}>
            {cells.map((cell) => (
                <GridCell
                    key={cell.number}
                    isSelected={isSelected(cell.number)}
                    onPress={onSelectVerse}
                    {...cell}
                />
            ))}
        </View>
    );

    return (
        <FlatList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={([firstCell]) => String(firstCell.number)}
            getItemLayout={(data, index) => ({
                index,
                length: GRID_ROW_HEIGHT,
                offset: headerHeight + index * GRID_ROW_HEIGHT,
            })}
            windowSize={5}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <Column onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                    {header}
                    {!isShort && notes}
                    <View style={[styles.card, styles.cardTop]}>{!isShort && LEGEND}</View>
                </Column>
            }
            ListFooterComponent={
                <Column>
                    <View style={[styles.card, styles.cardBottom]}>{isShort && LEGEND}</View>
                    {isShort && notes}
                </Column>
            }
        />
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
        card: { paddingHorizontal: SPACING.md, backgroundColor: colors.card },
        cardTop: {
            paddingTop: SPACING.md,
            borderTopStartRadius: RADIUS.card,
            borderTopEndRadius: RADIUS.card,
        },
        cardBottom: {
            paddingBottom: SPACING.md,
            borderBottomStartRadius: RADIUS.card,
            borderBottomEndRadius: RADIUS.card,
        },
        row: { flexDirection: 'row' },
        legend: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
    });
