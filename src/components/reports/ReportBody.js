import { useNavigation } from '@react-navigation/native';
import { getAttentionPercent } from '@rehal/functions/domain/reports/attention';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';
import { hasRecords, isLowAttendance, METRICS } from '../../utils/reports/metrics';
import { getRowSubtitle, getRowTitle, isTimeGrouping, listReportRows } from '../../utils/reports/reportRows';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import NoMatches from '../common/NoMatches';
import SearchField from '../common/SearchField';
import SegmentedControl from '../common/SegmentedControl';
import ReportChart from './ReportChart';
import ReportSummary from './ReportSummary';
import TableHeader from './TableHeader';
import TableRow from './TableRow';

const HEADER_ITEM = { id: 'header' };
const WIDE_CELL_WIDTH = 104;

// On a phone the value columns share this width, and the name takes the rest.
const NARROW_CELLS_WIDTH = 156;

function ReportOverview({ report, view, rows }) {
    const { t } = useTranslation();
    const { metric, grouping } = view;
    return (
        <ReportSummary metric={metric} report={report}>
            <SegmentedControl
                label={t('reports.groupBy')}
                options={view.groupings.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
                value={grouping}
                onChange={view.selectGrouping}
            />
            <ReportChart rows={rows} range={report.range} metric={metric} grouping={grouping} />
        </ReportSummary>
    );
}

/** The chart and its table. `view` is the result of useReportView, and `period` is passed to a student's page. */
export default function ReportBody({ report, view, period, onSelectClass }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attentionPercent = getAttentionPercent(useViewer().institution);
    const isWide = useIsWide();
    const { metric, grouping, sort } = view;
    const isEmpty = !hasRecords(metric, report.totals);
    const rows = useMemo(
        () => (isEmpty ? [] : listReportRows(report, { metric, grouping, sort })),
        [isEmpty, report, metric, grouping, sort],
    );
    const search = useSearch(isTimeGrouping(grouping) ? [] : rows);
    const tableRows = isTimeGrouping(grouping) ? rows : search.matches;
    const columns = metric.columns.filter((column) => isWide || !column.isWideOnly);
    const cellWidth = isWide
        ? WIDE_CELL_WIDTH
        : Math.min(WIDE_CELL_WIDTH, NARROW_CELLS_WIDTH / columns.length);

    function getPressHandler({ id }) {
        if (grouping === 'student') return () => navigation.navigate('Student', { studentId: id, ...period });
        if (grouping === 'class') return () => onSelectClass(id);
        const sessions = report.sessions.filter((session) => session.day === id);
        if (metric !== METRICS.attendance || sessions.length !== 1) return undefined;
        return () =>
            navigation.navigate('SessionReport', { classId: sessions[0].classId, sessionId: sessions[0].id });
    }

    function renderRow(row) {
        if (row === HEADER_ITEM) return <TableHeader view={view} columns={columns} cellWidth={cellWidth} />;
        return (
            <TableRow
                title={getRowTitle(row, grouping)}
                subtitle={getRowSubtitle(row, grouping, report)}
                counters={row.counters}
                columns={columns}
                cellWidth={cellWidth}
                isLow={isLowAttendance(metric, row.counters, attentionPercent)}
                onPress={getPressHandler(row)}
            />
        );
    }

    const header = (
        <>
            <SegmentedControl
                label={t('reports.metric')}
                options={Object.keys(METRICS).map((value) => ({
                    value,
                    label: t(`reports.metrics.${value}`),
                }))}
                value={metric.key}
                onChange={view.selectMetric}
            />
            {!isEmpty && <ReportOverview report={report} view={view} rows={rows} />}
            {!isEmpty && !isTimeGrouping(grouping) && search.isSearchable && (
                <SearchField label={t(`reports.search.${grouping}`)} {...search.fieldProps} />
            )}
        </>
    );
    const emptyState = (
        <EmptyState
            icon={ChartColumn}
            title={t(`reports.empty.${metric.key}`)}
            message={t(`reports.emptyHints.${metric.key}`)}
        />
    );
    return (
        <CardList
            items={tableRows.length > 0 ? [HEADER_ITEM, ...tableRows] : []}
            renderRow={renderRow}
            header={header}
            empty={isEmpty ? emptyState : <NoMatches />}
        />
    );
}
