import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../../theme/theme';
import { formatList, formatPercent } from '../../utils/format';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

export const CELL_MAX_FONT_SCALE = 1.3;

/** `isLow` colours the rate. */
export default function TableRow({ title, subtitle, counters, columns, cellWidth, isLow, onPress }) {
    const { t } = useTranslation();
    const cells = columns.map(({ key, getValue, isRate }) => ({
        key,
        isRate,
        text: isRate ? formatPercent(getValue(counters)) : String(getValue(counters)),
    }));
    const cellLabels = cells.map(({ key, text }) => `${t(`reports.shortColumns.${key}`)} ${text}`);
    const Container = onPress ? Touchable : View;
    const containerProps = onPress ? { onPress } : { accessible: true, role: 'group' };
    return (
        <Container
            aria-label={formatList([title, subtitle, ...cellLabels].filter(Boolean))}
            style={[tableStyles.row, styles.row]}
            {...containerProps}
        >
            <View style={tableStyles.labelCell}>
                <AppText variant="label" numberOfLines={2}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="caption" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {cells.map(({ key, isRate, text }) => (
                <View key={key} style={[styles.valueCell, { minWidth: cellWidth }]}>
                    <AppText
                        variant={isRate ? 'label' : 'body'}
                        tone={isRate && isLow ? 'amber' : 'primary'}
                        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
                    >
                        {text}
                    </AppText>
                </View>
            ))}
        </Container>
    );
}

export const tableStyles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
    labelCell: { flex: 1 },
});

const styles = StyleSheet.create({
    row: { minHeight: LAYOUT.touchTarget, paddingVertical: SPACING.sm },
    valueCell: { alignItems: 'flex-end' },
});
