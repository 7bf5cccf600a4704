import { indexById } from '@rehal/functions/domain/arrays';
import { listRangeMonths } from '@rehal/functions/domain/reports/ranges';
import { listDays } from '@rehal/functions/domain/time';
import { formatDay } from '../format';
import { isLowAttendance } from './metrics';
import { getRowTitle, isTimeGrouping } from './reportRows';

export const AXIS_SECTION_COUNT = 4;
export const Y_AXIS_WIDTH = 40;

const MAX_NAMED_BAR_COUNT = 60;
const MAX_BAR_WIDTH = 40;
const BAR_SLOT_FRACTION = 0.7;
const MIN_TIME_SLOT_WIDTH = 7;
const DATE_LABEL_WIDTH = 52;
const NAME_LABEL_WIDTH = 72;
const VALUE_LABEL_WIDTH = 36;

function getBarLabel(row, grouping) {
    return grouping === 'day' ? formatDay(row.id, 'axisLabel') : getRowTitle(row, grouping);
}

function listChartRows({ rows, grouping, range }) {
    if (!isTimeGrouping(grouping)) return rows.slice(0, MAX_NAMED_BAR_COUNT);
    const rowsById = indexById(rows);
    const ids = grouping === 'day' ? listDays(range.fromDay, range.toDay) : listRangeMonths(range);
    // Empty ends are trimmed, so that a chart which scrolls never opens on a holiday.
    const hasRow = (id) => rowsById.has(id);
    return ids
        .slice(ids.findIndex(hasRow), ids.findLastIndex(hasRow) + 1)
        .map((id) => rowsById.get(id) ?? { id });
}

/**
 * The chart's bars as { label, value, tone }. Days and months run in time order, and other rows keep the
 * table's order. A null `value` is a gap, such as a day without a class.
 */
export function listBars({ rows, metric, grouping, range, attentionPercent }) {
    return listChartRows({ rows, grouping, range }).map((row) => {
        const value = row.counters ? metric.mainColumn.getValue(row.counters) : null;
        const isLow = isLowAttendance(metric, row.counters, attentionPercent);
        return { label: getBarLabel(row, grouping), value, tone: isLow ? 'amber' : metric.tone };
    });
}

/** Bars share `plotWidth` while they stay legible, and scroll beyond that. Only days and months may skip labels. */
export function getBarLayout({ barCount, plotWidth, grouping }) {
    const minSlotWidth = isTimeGrouping(grouping) ? MIN_TIME_SLOT_WIDTH : NAME_LABEL_WIDTH;
    const slotWidth = Math.max(minSlotWidth, plotWidth / barCount);
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SLOT_FRACTION);
    const labelWidth = Math.max(slotWidth, grouping === 'day' ? DATE_LABEL_WIDTH : NAME_LABEL_WIDTH);
    const labelStep = Math.ceil(labelWidth / slotWidth);
    // A label is centred on its bar, so it would be clipped on this many bars at each end.
    const edgeCount = Math.ceil((labelWidth / slotWidth - 1) / 2);
    return {
        plotWidth,
        barWidth,
        spacing: slotWidth - barWidth,
        labelWidth,
        labelLineCount: grouping === 'day' ? 1 : 2,
        isScrollable: minSlotWidth * barCount > plotWidth,
        showsValues: slotWidth >= VALUE_LABEL_WIDTH,
        hasLabel: (index) => index % labelStep === edgeCount && index < barCount - edgeCount,
    };
}

/** The top of an axis of counts: it covers `values`, in steps that are round whole numbers. */
export function getAxisMaximum(values) {
    const minimumStep = Math.max(1, ...values.map((value) => (value ?? 0) / AXIS_SECTION_COUNT));
    const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
    return Math.ceil(minimumStep / magnitude) * magnitude * AXIS_SECTION_COUNT;
}
