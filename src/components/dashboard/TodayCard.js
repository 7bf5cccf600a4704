import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { TREND_DAY_COUNT } from '@rehal/functions/domain/reports/dashboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { getRateTone } from '../../utils/attendance/getRateTone';
import { formatDay, formatList, formatPercent, joinDetails } from '../../utils/format';
import AppText from '../common/AppText';
import Column from '../common/Column';
import FigureCard from '../common/FigureCard';
import Row from '../common/Row';

/** Plain views, so that an administrator's first screen does not wait for the chart library. */
function Trend({ trend, trendRate }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { colors, tones } = useTheme();
    const description = formatList(
        trend.map(({ day, rate }) => `${formatDay(day, 'medium')} ${formatPercent(rate)}`),
    );
    return (
        <Column gap="sm">
            <View accessible role="img" aria-label={description} style={styles.bars}>
                {Array.from({ length: TREND_DAY_COUNT - trend.length }, (_, index) => (
                    <View key={index} style={[styles.bar, { backgroundColor: colors.line }]} />
                ))}
                {trend.map(({ day, rate }) => (
                    <View
                        key={day}
                        style={[
                            styles.bar,
                            {
                                height: `${rate * 100}%`,
                                backgroundColor: tones[getRateTone(rate, institution)].fill,
                            },
                        ]}
                    />
                ))}
            </View>
            <Row isWrapping style={styles.captions}>
                <AppText variant="caption">{t('dashboard.trend', { count: trend.length })}</AppText>
                <AppText variant="caption">
                    {t('dashboard.average', { rate: formatPercent(trendRate) })}
                </AppText>
            </Row>
        </Column>
    );
}

/** `attendance` comes from useRecentAttendance, and `summaries` from useClassSummaries. */
export default function TodayCard({ attendance: { todayCounts, trend, trendRate }, summaries }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const rate = getAttendanceRate(todayCounts);
    const attendedCount = todayCounts.present + todayCounts.late;
    const dueCount = summaries.filter((summary) => summary.isToday).length;
    const takenCount = summaries.filter((summary) => summary.closedSession).length;
    const emptyTitle = t(dueCount > 0 ? 'dashboard.noRegisterYet' : 'dashboard.noClassToday');
    const subtitleLines = [
        joinDetails(
            rate !== null &&
                t('dashboard.attended', {
                    attendedCount,
                    expectedCount: attendedCount + todayCounts.absent,
                }),
            todayCounts.excused > 0 && t('attendance.excusedCount', { excusedCount: todayCounts.excused }),
        ),
        dueCount > 0 && t('dashboard.registers', { takenCount, count: dueCount }),
    ];
    return (
        <FigureCard
            figure={formatPercent(rate)}
            tone={getRateTone(rate, institution)}
            title={rate === null && takenCount === 0 ? emptyTitle : t('dashboard.hereToday')}
            subtitle={subtitleLines.filter(Boolean).join('\n')}
        >
            {trend.length > 0 && <Trend trend={trend} trendRate={trendRate} />}
        </FigureCard>
    );
}

const styles = StyleSheet.create({
    bars: { height: 92, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
    bar: {
        flex: 1,
        minHeight: 3,
        borderRadius: 2,
        borderTopStartRadius: 6,
        borderTopEndRadius: 6,
    },
    captions: { justifyContent: 'space-between' },
});
