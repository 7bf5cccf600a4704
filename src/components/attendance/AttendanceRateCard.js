import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../utils/format';
import FigureCard from '../common/FigureCard';

export default function AttendanceRateCard({ counts, ...cardProps }) {
    const { t } = useTranslation();
    const { present = 0, late = 0, absent = 0 } = counts;
    const expectedCount = present + late + absent;
    const rate = getAttendanceRate(counts);
    const toFraction = (count) => (rate === null ? 0 : count / expectedCount);
    return (
        <FigureCard
            figure={formatPercent(rate)}
            tone={rate ? 'green' : 'grey'}
            title={t('attendance.rate')}
            subtitle={
                rate === null
                    ? t('attendance.noRecords')
                    : t('attendance.attended', { attendedCount: present + late, expectedCount })
            }
            segments={[
                { fraction: toFraction(present), tone: 'green' },
                { fraction: toFraction(late), tone: 'amber' },
            ]}
            {...cardProps}
        />
    );
}
