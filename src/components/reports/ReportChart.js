import { getAttentionPercent } from '@rehal/functions/domain/reports/attention';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { useIsWide } from '../../hooks/useIsWide';
import { joinDetails } from '../../utils/format';
import { getBarLayout, listBars, Y_AXIS_WIDTH } from '../../utils/reports/chartData';
import AppText from '../common/AppText';
import Column from '../common/Column';
import BarPlot from './BarPlot';

const INITIAL_WIDTH = 280;
const PLOT_HEIGHTS = { narrow: 112, wide: 176 };
const AXIS_LABELS_HEIGHT = 40;

/** `rows` are the table's, which is also the chart's text alternative. */
function ReportChart({ rows, range, metric, grouping }) {
    const { t } = useTranslation();
    const attentionPercent = getAttentionPercent(useViewer().institution);
    const height = useIsWide() ? PLOT_HEIGHTS.wide : PLOT_HEIGHTS.narrow;
    const [width, setWidth] = useState(INITIAL_WIDTH);

    const bars = listBars({ rows, metric, grouping, range, attentionPercent });
    const layout = getBarLayout({ barCount: bars.length, plotWidth: width - Y_AXIS_WIDTH, grouping });
    const yAxisTitle = joinDetails(
        t(`reports.columns.${metric.mainColumn.key}`),
        bars.some((bar) => bar.tone !== metric.tone) && t('reports.chart.lowBars', { attentionPercent }),
    );
    const xAxisTitle = joinDetails(
        t(`reports.chart.axes.${grouping}`, { count: rows.length }),
        bars.length < rows.length && t('reports.chart.truncated', { shownCount: bars.length }),
        layout.isScrollable && t('reports.chart.scrollHint'),
    );
    // A screen that is covered by another has no width.
    const updateWidth = ({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width);

    return (
        <Column gap="xs">
            <AppText variant="caption">{yAxisTitle}</AppText>
            <View
                accessible
                role="img"
                aria-label={t('reports.chart.label', {
                    title: t(`reports.titles.${metric.key}.${grouping}`),
                })}
                onLayout={updateWidth}
                style={{ minHeight: height + AXIS_LABELS_HEIGHT }}
            >
                <BarPlot
                    key={grouping}
                    bars={bars}
                    layout={layout}
                    isRate={metric.mainColumn.isRate}
                    grouping={grouping}
                    width={width}
                    height={height}
                />
            </View>
            <AppText variant="caption" isCentered>
                {xAxisTitle}
            </AppText>
        </Column>
    );
}

// A year has 365 bars, which must not be redrawn when a menu opens or a search changes.
export default memo(ReportChart);
