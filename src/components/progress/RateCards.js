import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { getCompletionRate } from '@rehal/functions/domain/reports/report';
import { useTranslation } from 'react-i18next';
import Row from '../common/Row';
import RateCard from './RateCard';

export default function RateCards({ totals, onOpenAttendance }) {
    const { t } = useTranslation();
    const { present = 0, late = 0, absent = 0, tasksAssigned = 0, tasksApproved = 0 } = totals;
    const describeShare = (doneCount, totalCount) =>
        totalCount > 0 ? t('progress.share', { doneCount, totalCount }) : t('progress.noneYet');
    return (
        <Row>
            <RateCard
                title={t('attendance.rate')}
                detail={describeShare(present + late, present + late + absent)}
                rate={getAttendanceRate(totals)}
                tone="green"
                onPress={onOpenAttendance}
            />
            <RateCard
                title={t('progress.tasksDone')}
                detail={describeShare(tasksApproved, tasksAssigned)}
                rate={getCompletionRate({ tasksAssigned, tasksApproved })}
                tone="blue"
            />
        </Row>
    );
}
