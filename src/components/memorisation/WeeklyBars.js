import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/useTheme';
import { formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Row from '../common/Row';

const BAR_MIN_HEIGHT = 2;
const BAR_MAX_HEIGHT = 22;

/** One labelled bar for each week, oldest first. Rows that share `maxCount` share a scale. */
export default function WeeklyBars({ verseCounts, maxCount }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('memorisation.analytics.barsLabel', { counts: formatList(verseCounts) })}
            style={styles.bars}
        >
            {verseCounts.map((count, index) => (
                <View key={index} style={styles.week}>
                    <View
                        style={[
                            styles.bar,
                            count === 0 && styles.emptyBar,
                            { height: Math.max(BAR_MIN_HEIGHT, (BAR_MAX_HEIGHT * count) / maxCount) },
                        ]}
                    />
                    <AppText variant="pill" tone="secondary" isCentered maxFontSizeMultiplier={1.2}>
                        {count}
                    </AppText>
                </View>
            ))}
        </Row>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        bars: { alignItems: 'flex-end' },
        week: { minWidth: 24 },
        bar: { borderRadius: 3, backgroundColor: tones.green.fill },
        emptyBar: { backgroundColor: colors.line },
    });
