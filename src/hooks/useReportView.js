import { useState } from 'react';
import { METRICS } from '../utils/reports/metrics';
import { getDefaultSort, LABEL_COLUMN_KEY } from '../utils/reports/reportRows';

const buildView = (metric, grouping = metric.defaultGrouping) => ({
    metric,
    grouping,
    sort: getDefaultSort(grouping),
});

/** What the Reports screen shows: { metric, grouping, sort }, limited to the available `groupings`. */
export function useReportView(groupings) {
    const [selectedView, setSelectedView] = useState(() => buildView(METRICS.attendance));
    const view = groupings.includes(selectedView.grouping) ? selectedView : buildView(selectedView.metric);
    const { metric, grouping, sort } = view;

    function selectMetric(metricKey) {
        const isDefaultGrouping = grouping === metric.defaultGrouping;
        setSelectedView(buildView(METRICS[metricKey], isDefaultGrouping ? undefined : grouping));
    }

    function sortByColumn(columnKey) {
        const isDescending =
            columnKey === sort.columnKey ? !sort.isDescending : columnKey !== LABEL_COLUMN_KEY;
        setSelectedView({ ...view, sort: { columnKey, isDescending } });
    }

    return {
        ...view,
        groupings,
        selectMetric,
        selectGrouping: (newGrouping) => setSelectedView(buildView(metric, newGrouping)),
        sortByColumn,
    };
}
