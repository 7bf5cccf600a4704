import { MARKED_STATUSES } from '@rehal/functions/domain/attendance/statuses';
import { useTranslation } from 'react-i18next';
import StatStrip from '../common/StatStrip';
import { STATUS_STYLES } from './statusStyles';

export default function StatusCounts({ counts, showsUnmarked = false }) {
    const { t } = useTranslation();
    const stats = MARKED_STATUSES.map((status) => ({
        label: t(`attendance.statuses.${status}`),
        value: counts[status],
        tone: STATUS_STYLES[status].tone,
    }));
    const unmarkedStat = { label: t('attendance.session.toMark'), value: counts.unmarked };
    return <StatStrip stats={showsUnmarked ? [...stats, unmarkedStat] : stats} />;
}
