import { getCompletionRate } from '@rehal/functions/domain/reports/report';
import { useTranslation } from 'react-i18next';
import { useSubmittedCount } from '../../hooks/useReport';
import { formatPercent } from '../../utils/format';
import { describeTaskTotals } from '../../utils/reports/describeTotals';
import AttendanceRateCard from '../attendance/AttendanceRateCard';
import FigureCard from '../common/FigureCard';

function AttendanceSummary({ report, children }) {
    return (
        <AttendanceRateCard counts={report.totals} segments={null}>
            {children}
        </AttendanceRateCard>
    );
}

function TaskSummary({ report, children }) {
    const { t } = useTranslation();
    const submittedCount = useSubmittedCount(report);
    const rate = getCompletionRate(report.totals);
    const subtitleLines = [
        describeTaskTotals(report.totals),
        submittedCount > 0 && t('reports.summary.submitted', { count: submittedCount }),
    ];
    return (
        <FigureCard
            figure={formatPercent(rate)}
            tone={rate ? 'green' : 'grey'}
            title={t('reports.summary.completion')}
            subtitle={subtitleLines.filter(Boolean).join('\n')}
            segments={[
                { fraction: rate, tone: 'green' },
                { fraction: rate === null ? 0 : submittedCount / report.totals.tasksAssigned, tone: 'amber' },
            ]}
        >
            {children}
        </FigureCard>
    );
}

function MemorisationSummary({ report, children }) {
    const { t } = useTranslation();
    const { versesVerified } = report.totals;
    const students = report.rows.student;
    const activeCount = students.filter((student) => student.counters.versesVerified > 0).length;
    return (
        <FigureCard
            figure={versesVerified}
            tone={versesVerified > 0 ? 'green' : 'grey'}
            title={t('reports.columns.versesVerified')}
            subtitle={t('reports.summary.memorisers', { activeCount, count: students.length })}
        >
            {children}
        </FigureCard>
    );
}

const SUMMARIES = { attendance: AttendanceSummary, tasks: TaskSummary, memorisation: MemorisationSummary };

/** The card with a metric's headline figure, around `children`. */
export default function ReportSummary({ metric, ...summaryProps }) {
    const Summary = SUMMARIES[metric.key];
    return <Summary {...summaryProps} />;
}
