import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import { formatDay } from '../../utils/format';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';

const CHART_HEIGHT = 88;
const AXIS_MAX_FONT_SCALE = 1.4;
const MIN_BAR_HEIGHT = 3;

/** One bar for each { day, points }. The last is today's. */
export default function PointsChart({ dailyPoints, totalPoints }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const maxPoints = Math.max(...dailyPoints.map(({ points }) => points));
    const getBarStyle = (points) =>
        points > 0 ? { height: (CHART_HEIGHT * points) / maxPoints } : styles.emptyBar;
    return (
        <Column gap="xs">
            {maxPoints === 0 && (
                <AppText variant="caption" isCentered style={styles.emptyMessage}>
                    {t('progress.chart.empty')}
                </AppText>
            )}
            <View
                accessible
                role="img"
                aria-label={t('progress.chart.label', { count: totalPoints })}
                style={styles.bars}
            >
                {dailyPoints.map(({ day, points }) => (
                    <View key={day} style={[styles.bar, getBarStyle(points)]} />
                ))}
            </View>
            <Row gap="sm" isWrapping style={styles.axis}>
                <AppText variant="caption" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
                    {formatDay(dailyPoints[0].day, 'short')}
                </AppText>
                {maxPoints > 0 && (
                    <AppText variant="caption" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
                        {t('progress.chart.bestDay', { points: maxPoints })}
                    </AppText>
                )}
                <AppText variant="caption" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
                    {t('common.today')}
                </AppText>
            </Row>
        </Column>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
        bar: {
            width: '2.2%',
            minHeight: MIN_BAR_HEIGHT,
            borderTopStartRadius: 4,
            borderTopEndRadius: 4,
            backgroundColor: tones.blue.fill,
        },
        emptyBar: { backgroundColor: colors.line },
        emptyMessage: { paddingBottom: SPACING.md },
        axis: { justifyContent: 'space-between' },
    });
