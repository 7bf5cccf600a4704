import { getCompletionRate } from '@rehal/functions/domain/reports/report';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../utils/format';
import AttendanceRateCard from '../attendance/AttendanceRateCard';
import StatusCounts from '../attendance/StatusCounts';
import StatStrip from '../common/StatStrip';

/** `report` is a result of buildStudentReport. */
export default function StudentFigures({ report: { totals, progress } }) {
    const { t } = useTranslation();
    const stats = [
        {
            label: t('reports.student.tasksDone'),
            value: formatPercent(getCompletionRate(totals)),
            tone: totals.tasksApproved > 0 ? 'green' : 'grey',
        },
        {
            label: t('reports.shortColumns.versesVerified'),
            value: totals.versesVerified,
            tone: totals.versesVerified > 0 ? 'green' : 'grey',
        },
        progress && { label: t('reports.student.points'), value: progress.rangePoints, tone: 'gold' },
    ];
    return (
        <>
            <AttendanceRateCard counts={totals} />
            <StatusCounts counts={totals} />
            <StatStrip stats={stats.filter(Boolean)} />
        </>
    );
}
