import { createContext, memo, useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import Column from './Column';
import Divider from './Divider';
import { SCROLL_REGION_PROPS } from './keyboardProps';

// In screen heights. It holds a class of 30, where the default of 21 would hold all 114 surahs.
const WINDOW_SIZE = 7;

// FlatList renders a wrapper for every mounted row when any prop changes. It therefore receives only the
// keys, and its cells read the content from this context.
const ContentContext = createContext(null);

const getRecordId = (record) => record.id;

function RowFrame({ item, index, isLast, isGrouped, renderRow }) {
    const styles = useStyles(createStyles);
    if (!isGrouped) return <View style={index > 0 && styles.spaced}>{renderRow(item, index)}</View>;
    return (
        <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
            {index > 0 && <Divider />}
            {renderRow(item, index)}
        </View>
    );
}

function areRowPropsEqual({ item: previousItem, ...previousProps }, { item, ...props }) {
    return shallow(previousItem, item) && shallow(previousProps, props);
}

const MemoizedRowFrame = memo(RowFrame, areRowPropsEqual);

function RowCell({ index }) {
    const { items, isGrouped, renderRow } = useContext(ContentContext);
    return (
        <MemoizedRowFrame
            item={items[index]}
            index={index}
            isLast={index === items.length - 1}
            isGrouped={isGrouped}
            renderRow={renderRow}
        />
    );
}

function HeaderCell() {
    const { header } = useContext(ContentContext);
    return <Column style={useStyles(createStyles).header}>{header}</Column>;
}

function FooterCell() {
    const { footer } = useContext(ContentContext);
    return <Column style={useStyles(createStyles).spaced}>{footer}</Column>;
}

const renderCell = ({ index }) => <RowCell index={index} />;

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
    const selectKeys = useShallow((records) => records.map(getKey));
    return (
        <ContentContext value={{ items, isGrouped, renderRow, header, footer }}>
            <FlatList
                data={selectKeys(items)}
                renderItem={renderCell}
                keyExtractor={String}
                ListHeaderComponent={header ? HeaderCell : null}
                ListFooterComponent={footer ? FooterCell : null}
                ListEmptyComponent={items.length === 0 ? empty : null}
                initialNumToRender={12}
                windowSize={WINDOW_SIZE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                {...SCROLL_REGION_PROPS}
                {...listProps}
            />
        </ContentContext>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
        header: { marginBottom: SPACING.md },
        spaced: { marginTop: SPACING.md },
        row: { backgroundColor: colors.card },
        firstRow: { overflow: 'hidden', borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
        lastRow: {
            overflow: 'hidden',
            borderBottomStartRadius: RADIUS.card,
            borderBottomEndRadius: RADIUS.card,
        },
    });
