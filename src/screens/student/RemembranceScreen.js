import { getClockTime } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Screen from '../../components/common/Screen';
import CategoryList from '../../components/remembrance/CategoryList';
import StreakPill from '../../components/remembrance/StreakPill';
import { useViewer } from '../../context/ViewerContext';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useNearbyPrayerMonths } from '../../hooks/useTimetable';
import { getCurrentCategory } from '../../utils/remembrance/catalogue';

export default function RemembranceScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const clockTime = getClockTime(useCurrentMinute(), useViewer().timezone);
    const timetable = useNearbyPrayerMonths().data?.find(({ days }) => days[today]);
    return (
        <Screen
            title={t('remembrance.title')}
            subtitle={t('remembrance.subtitle')}
            action={<StreakPill />}
            showsOfflineNotice={false}
        >
            <CategoryList currentCategory={getCurrentCategory(clockTime, timetable?.days[today])} />
            <AppText variant="caption" isCentered>
                {t('remembrance.privacy')}
            </AppText>
        </Screen>
    );
}
