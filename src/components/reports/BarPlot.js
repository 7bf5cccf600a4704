import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { getMirrorStyle } from '../../theme/getMirrorStyle';
import { FONTS } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';
import { formatPercent } from '../../utils/format';
import { AXIS_SECTION_COUNT, getAxisMaximum, Y_AXIS_WIDTH } from '../../utils/reports/chartData';
import { isTimeGrouping } from '../../utils/reports/reportRows';
import AppText from '../common/AppText';

const RATE_AXIS_MAXIMUM = 100;
const LABEL_LINE_HEIGHT = 16;
const ZERO_BAR_HEIGHT = 3;
const GAP_ITEM = { value: 0, frontColor: 'transparent' };

function PlotLabel({ text, width, lineCount = 1 }) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.labelBox, getMirrorStyle(), { width }]}>
            <AppText isCentered allowFontScaling={false} numberOfLines={lineCount} style={styles.label}>
                {text}
            </AppText>
        </View>
    );
}

/** Draws listBars' result. It is the only module that imports the chart library. */
export default function BarPlot({ bars, layout, isRate, grouping, height }) {
    const styles = useStyles(createStyles);
    const { colors, tones } = useTheme();
    const axisMaximum = isRate ? RATE_AXIS_MAXIMUM : getAxisMaximum(bars.map((bar) => bar.value));

    function toChartItem({ label, value, tone }, index) {
        const axisLabel = layout.hasLabel(index) && {
            labelComponent: () => (
                <PlotLabel text={label} width={layout.labelWidth} lineCount={layout.labelLineCount} />
            ),
        };
        if (value === null) return { ...GAP_ITEM, ...axisLabel };

        const valueLabel = layout.showsValues && {
            topLabelComponent: () => (
                <PlotLabel text={isRate ? formatPercent(value) : value} width={layout.labelWidth} />
            ),
        };
        // A zero keeps a short bar, which tells it apart from a gap.
        const minimumValue = (axisMaximum * ZERO_BAR_HEIGHT) / height;
        const axisValue = Math.max(isRate ? value * RATE_AXIS_MAXIMUM : value, minimumValue);
        return { value: axisValue, frontColor: tones[tone].fill, ...axisLabel, ...valueLabel };
    }

    // The library applies `initialSpacing` once on a phone and twice in a browser.
    const leadingSpacer = { ...GAP_ITEM, barWidth: layout.spacing / 2, spacing: 0 };
    return (
        <View dir="ltr" style={[styles.plot, getMirrorStyle()]}>
            <BarChart
                data={[leadingSpacer, ...bars.map(toChartItem)]}
                width={layout.plotWidth}
                height={height}
                barWidth={layout.barWidth}
                spacing={layout.spacing}
                initialSpacing={0}
                endSpacing={layout.spacing / 2}
                rulesLength={layout.plotWidth}
                xAxisLength={layout.plotWidth}
                barBorderTopLeftRadius={4}
                barBorderTopRightRadius={4}
                maxValue={axisMaximum}
                noOfSections={AXIS_SECTION_COUNT}
                yAxisLabelSuffix={isRate ? '%' : ''}
                yAxisLabelWidth={Y_AXIS_WIDTH}
                yAxisTextStyle={[styles.label, getMirrorStyle()]}
                yAxisThickness={0}
                yAxisExtraHeight={LABEL_LINE_HEIGHT}
                xAxisColor={colors.fieldBorder}
                xAxisTextNumberOfLines={layout.labelLineCount}
                rulesType="solid"
                rulesColor={colors.line}
                allowFontScaling={false}
                disablePress
                disableScroll={!layout.isScrollable}
                showScrollIndicator={layout.isScrollable}
                scrollToEnd={isTimeGrouping(grouping) && layout.isScrollable}
                scrollAnimation={false}
                nestedScrollEnabled
            />
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        // The library lays out only left to right, so the plot is flipped, and each label is flipped back.
        plot: Platform.select({ web: {}, default: { direction: 'ltr' } }),
        labelBox: { alignSelf: 'center', alignItems: 'center', paddingHorizontal: 3 },
        label: {
            fontFamily: FONTS.regular,
            fontSize: 12,
            lineHeight: LABEL_LINE_HEIGHT,
            maxWidth: '100%',
            color: colors.secondaryText,
            backgroundColor: colors.card,
        },
    });
