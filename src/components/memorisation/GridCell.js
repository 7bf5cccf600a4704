import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles } from '../../theme/useTheme';
import Touchable from '../common/Touchable';
import NumberTile, { TILE_RADIUS } from './NumberTile';

export const GRID_COLUMN_COUNT = 6;
export const GRID_ROW_HEIGHT = 54;

/** One selectable cell of the verse or juz grid. With a stable `onPress`, it renders only when it changes. */
function GridCell({ number, label, role = 'checkbox', isSelected, onPress, ...tileProps }) {
    const styles = useStyles(createStyles);
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onPress(number)}
            style={[styles.cell, isSelected && styles.selectedCell]}
        >
            <NumberTile number={number} style={styles.tile} {...tileProps} />
        </Touchable>
    );
}

export default memo(GridCell);

const createStyles = ({ colors }) =>
    StyleSheet.create({
        cell: {
            width: `${100 / GRID_COLUMN_COUNT}%`,
            height: GRID_ROW_HEIGHT,
            padding: 1,
            borderWidth: 2,
            borderColor: 'transparent',
            borderRadius: TILE_RADIUS + 3,
        },
        selectedCell: { borderColor: colors.primary },
        tile: { flex: 1 },
    });
