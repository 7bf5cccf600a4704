import { listUnique } from '@rehal/functions/domain/arrays';
import { useTranslation } from 'react-i18next';
import ClassCard from '../../components/attendance/ClassCard';
import NoClasses from '../../components/attendance/NoClasses';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import StatStrip from '../../components/common/StatStrip';
import { useToday } from '../../hooks/useClock';
import { useClassSummaries } from '../../hooks/useSessions';
import { formatDay } from '../../utils/format';

function Overview({ summaries }) {
    const { t } = useTranslation();
    const todaySummaries = summaries.filter((summary) => summary.isToday);
    const stats = [
        { label: t('dashboard.classes'), value: summaries.length },
        {
            label: t('dashboard.pupils'),
            value: listUnique(summaries.flatMap((summary) => summary.schoolClass.studentIds)).length,
        },
        {
            label: t('dashboard.registersToday'),
            value: summaries.filter((summary) => summary.closedSession).length,
            tone: 'green',
        },
    ];
    return (
        <>
            <StatStrip stats={stats} />
            <SectionHeader title={t('common.today')} count={todaySummaries.length} />
            {todaySummaries.length === 0 && <Notice tone="grey" message={t('dashboard.noClassToday')} />}
            {todaySummaries.map((summary) => (
                <ClassCard key={summary.id} summary={summary} />
            ))}
        </>
    );
}

export default function DashboardScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const result = useClassSummaries();
    return (
        <Screen title={t('dashboard.title')} subtitle={formatDay(today)} result={result}>
            {(summaries) => (summaries.length === 0 ? <NoClasses /> : <Overview summaries={summaries} />)}
        </Screen>
    );
}
