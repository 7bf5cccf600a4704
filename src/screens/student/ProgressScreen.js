import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import BadgeGrid from '../../components/progress/BadgeGrid';
import PointsCard from '../../components/progress/PointsCard';
import RateCards from '../../components/progress/RateCards';
import StreakCard from '../../components/progress/StreakCard';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useProgress } from '../../hooks/useProgress';

export default function ProgressScreen({ navigation }) {
    const { t } = useTranslation();
    const today = useToday();
    const result = useProgress(useViewer().studentId);
    return (
        <Screen title={t('progress.title')} subtitle={t('progress.subtitle')} result={result}>
            {(progress) => (
                <>
                    <PointsCard progress={progress} today={today} />
                    <RateCards
                        totals={progress.totals}
                        onOpenAttendance={() => navigation.navigate('MyAttendance')}
                    />
                    <BadgeGrid progress={progress} today={today} />
                    <StreakCard progress={progress} today={today} />
                </>
            )}
        </Screen>
    );
}
