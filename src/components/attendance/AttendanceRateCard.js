import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { getRateTone } from '../../utils/attendance/getRateTone';
import { formatPercent } from '../../utils/format';
import { describeAttendanceTotals } from '../../utils/reports/describeTotals';
import FigureCard from '../common/FigureCard';

export default function AttendanceRateCard({ counts, ...cardProps }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { present = 0, late = 0, absent = 0 } = counts;
    const expectedCount = present + late + absent;
    const rate = getAttendanceRate(counts);
    const toFraction = (count) => (rate === null ? 0 : count / expectedCount);
    return (
        <FigureCard
            figure={formatPercent(rate)}
            tone={getRateTone(rate, institution)}
            title={t('attendance.rate')}
            subtitle={describeAttendanceTotals(counts)}
            segments={[
                { fraction: toFraction(present), tone: 'green' },
                { fraction: toFraction(late), tone: 'amber' },
            ]}
            {...cardProps}
        />
    );
}
