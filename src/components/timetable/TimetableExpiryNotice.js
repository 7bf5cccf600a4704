import { useNavigation } from '@react-navigation/native';
import { addDays, getMonth } from '@rehal/functions/domain/time';
import { findUpcomingGap } from '@rehal/functions/domain/timetable/coverage';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { formatDay } from '../../utils/format';
import Notice from '../common/Notice';

/** Renders nothing unless a timetable was entered and runs out within a week. */
export default function TimetableExpiryNotice() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timetableRanges } = useViewer().institution;
    const today = useToday();
    const gapDay = timetableRanges ? findUpcomingGap(timetableRanges, today) : null;
    if (!gapDay) return null;
    return (
        <Notice
            tone="amber"
            icon={CalendarClock}
            message={
                gapDay === today
                    ? t('timetable.expiry.ended')
                    : t('timetable.expiry.endsOn', { day: formatDay(addDays(gapDay, -1)) })
            }
            actionLabel={t('timetable.expiry.add')}
            onAction={() => navigation.navigate('Timetable', { month: getMonth(gapDay) })}
        />
    );
}
