import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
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
        <Screen
            title={t('progress.title')}
            subtitle={t('progress.subtitle')}
            result={result}
            action={
                <Button
                    label={t('progress.history.open')}
                    variant="secondary"
                    isCompact
                    onPress={() => navigation.navigate('PointsHistory')}
                />
            }
        >
            {(progress) => (
                <>
                    <PointsCard progress={progress} today={today} />
                    <RateCards
                        totals={progress.totals}
                        onOpenAttendance={() => navigation.navigate('MyAttendance')}
                    />
                    <BadgeGrid progress={progress} today={today} />
                    <StreakCard
                        progress={progress}
                        today={today}
                        onPress={() => navigation.navigate('Remembrance')}
                    />
                </>
            )}
        </Screen>
    );
}
