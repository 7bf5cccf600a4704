import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { formatPercent } from '../../utils/format';
import { countStatuses, getCompletion, getOnTimeShare } from '../../utils/tasks/taskStats';
import FigureCard from '../common/FigureCard';
import StatStrip from '../common/StatStrip';
import { STAFF_STATUS_STYLES } from './taskStyles';

/** One task's completion, on-time share and split by status. */
export default function TaskFigures({ assignments }) {
    const { t } = useTranslation();
    const counts = countStatuses(assignments);
    const { share, segments } = getCompletion(counts);
    const onTimeShare = getOnTimeShare(assignments, useViewer().timezone);
    const buildStat = (status, value = counts[status]) => ({
        label: t(`tasks.statuses.${status}`),
        value,
        tone: STAFF_STATUS_STYLES[status].tone,
    });
    return (
        <>
            <FigureCard
                figure={formatPercent(share)}
                title={t('tasks.approvedOfTotal', { approvedCount: counts.approved, count: counts.total })}
                subtitle={
                    onTimeShare !== null && t('tasks.onTimeShare', { percent: formatPercent(onTimeShare) })
                }
                segments={segments}
            />
            <StatStrip
                stats={[
                    buildStat('submitted'),
                    buildStat('returned'),
                    buildStat('started'),
                    buildStat(
                        counts.missed > 0 && counts.assigned === 0 ? 'missed' : 'assigned',
                        counts.assigned + counts.missed,
                    ),
                ]}
            />
        </>
    );
}
