import { useTranslation } from 'react-i18next';
import MonthCalendar from '../common/MonthCalendar';
import { STATUS_STYLES } from './statusStyles';

// A day with two lessons shows the status that most needs attention.
const STATUS_PRIORITY = ['absent', 'late', 'present', 'excused'];

/** One student's month. `records` is a list of { day, status }, and `calendar` comes from useCalendar. */
export default function AttendanceCalendar({ calendar, records }) {
    const { t } = useTranslation();

    function getMarker(day) {
        const status = STATUS_PRIORITY.find((candidate) =>
            records.some((record) => record.day === day && record.status === candidate),
        );
        return status ? { ...STATUS_STYLES[status], label: t(`attendance.statuses.${status}`) } : null;
    }

    return <MonthCalendar {...calendar} getMarker={getMarker} />;
}
