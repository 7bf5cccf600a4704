import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import Column from './Column';
import Divider from './Divider';
import { SCROLL_REGION_PROPS } from './keyboardProps';

const getRecordId = (record) => record.id;

function Cell({ item, index, isLast, isGrouped, renderRow }) {
    const styles = useStyles(createStyles);
    if (!isGrouped) return <View style={index > 0 && styles.spaced}>{renderRow(item, index)}</View>;
    return (
        <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
            {index > 0 && <Divider />}
            {renderRow(item, index)}
        </View>
    );
}

function areCellsEqual({ item: previousItem, ...previousProps }, { item, ...props }) {
    return shallow(previousItem, item) && shallow(previousProps, props);
}

const MemoizedCell = memo(Cell, areCellsEqual);

/**
 * A virtualised list, for a Screen or Sheet with `isScrollable={false}`. Its rows are drawn as one card,
 * or spaced apart with `isGrouped={false}` when each row is a card of its own. With a stable
 * `renderRow`, only the rows whose items changed render again.
 */
export default function CardList({
    items,
    renderRow,
    getKey = getRecordId,
    header,
    footer,
    empty,
    isGrouped = true,
    ...listProps
}) {
    const styles = useStyles(createStyles);

    const renderItem = ({ item, index }) => (
        <MemoizedCell
            item={item}
            index={index}
            isLast={index === items.length - 1}
            isGrouped={isGrouped}
            renderRow={renderRow}
        />
    );

    return (
        <FlatList
            data={items}
            renderItem={renderItem}
            keyExtractor={getKey}
            ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
            ListFooterComponent={footer ? <Column style={styles.spaced}>{footer}</Column> : null}
            ListEmptyComponent={empty}
            initialNumToRender={12}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...SCROLL_REGION_PROPS}
            {...listProps}
        />
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
        header: { marginBottom: SPACING.md },
        spaced: { marginTop: SPACING.md },
        row: { backgroundColor: colors.card, overflow: 'hidden' },
        firstRow: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
        lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
    });
