import { useTranslation } from 'react-i18next';
import AttendanceRateCard from '../../components/attendance/AttendanceRateCard';
import FigureCard from '../../components/common/FigureCard';
import Screen from '../../components/common/Screen';
import { useViewer } from '../../context/ViewerContext';
import { useProgress } from '../../hooks/useProgress';

export default function ProgressScreen({ navigation }) {
    const { t } = useTranslation();
    const result = useProgress(useViewer().studentId);
    return (
        <Screen title={t('progress.title')} result={result}>
            {({ points, totals }) => (
                <>
                    <FigureCard
                        figure={points}
                        figureTestID="points-total"
                        tone="gold"
                        title={t('progress.points', { count: points })}
                        subtitle={t('progress.pointsHint')}
                    />
                    <AttendanceRateCard counts={totals} onPress={() => navigation.navigate('MyAttendance')} />
                </>
            )}
        </Screen>
    );
}
