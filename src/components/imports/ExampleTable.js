import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import { formatList } from '../../utils/format';
import AppText from '../common/AppText';

/** A picture of a spreadsheet. `text` has a line for each row, and a bar between cells. */
export default function ExampleTable({ text }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const [headings, ...rows] = text.split('\n').map((line) => line.split('|'));
    return (
        <View
            accessible
            role="img"
            aria-label={t('imports.source.example', { headings: formatList(headings) })}
            style={styles.table}
        >
            {headings.map((heading, columnIndex) => (
                <View key={heading} style={styles.column}>
                    <AppText
                        variant="pill"
                        tone="blue"
                        allowFontScaling={false}
                        style={[styles.cell, styles.heading]}
                    >
                        {heading}
                    </AppText>
                    {rows.map((cells) => (
                        <AppText
                            key={cells[0]}
                            variant="caption"
                            allowFontScaling={false}
                            style={[styles.cell, styles.value]}
                        >
                            {cells[columnIndex]}
                        </AppText>
                    ))}
                </View>
            ))}
        </View>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        table: {
            flexDirection: 'row',
            overflow: 'hidden',
            borderWidth: 1,
            borderColor: colors.line,
            borderRadius: RADIUS.control,
        },
        column: { flexGrow: 1 },
        cell: { paddingVertical: SPACING.sm, paddingStart: SPACING.sm },
        heading: { backgroundColor: tones.blue.tint },
        value: { borderTopWidth: 1, borderTopColor: colors.line },
    });
