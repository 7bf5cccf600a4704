import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { LABEL_COLUMN_KEY } from '../../utils/reports/reportRows';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import { CELL_MAX_FONT_SCALE, tableStyles } from './TableRow';

function HeaderCell({ columnKey, label, view, style }) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const isSorted = view.sort.columnKey === columnKey;
    const SortIcon = view.sort.isDescending ? ArrowDown : ArrowUp;
    const sortedKey = view.sort.isDescending ? 'descending' : 'ascending';
    return (
        <Touchable
            aria-label={t(`reports.sort.${isSorted ? sortedKey : 'unsorted'}`, { name: label })}
            onPress={() => view.sortByColumn(columnKey)}
            style={[styles.cell, style]}
        >
            <AppText
                variant="pill"
                tone={isSorted ? 'blue' : 'secondary'}
                maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
            >
                {label}
            </AppText>
            {isSorted && <SortIcon size={12} strokeWidth={2.5} color={tones.blue.text} />}
        </Touchable>
    );
}

/** `view` is the result of useReportView. */
export default function TableHeader({ view, columns, cellWidth }) {
    const { t } = useTranslation();
    return (
        <View style={tableStyles.row}>
            <HeaderCell
                columnKey={LABEL_COLUMN_KEY}
                label={t(`reports.columns.${view.grouping}`)}
                view={view}
                style={tableStyles.labelCell}
            />
            {columns.map(({ key }) => (
                <HeaderCell
                    key={key}
                    columnKey={key}
                    label={t(`reports.shortColumns.${key}`)}
                    view={view}
                    style={[styles.valueCell, { minWidth: cellWidth }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
    valueCell: { justifyContent: 'flex-end' },
});
