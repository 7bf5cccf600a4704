import { countCurrentStreak } from '@rehal/functions/domain/progress/days';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useProgress } from '../../hooks/useProgress';
import Pill from '../common/Pill';

export default function StreakPill() {
    const { t } = useTranslation();
    const today = useToday();
    const progress = useProgress(useViewer().studentId).data;
    const count = progress ? countCurrentStreak(progress, today) : 0;
    if (count === 0) return null;
    return (
        <View accessible role="img" aria-label={t('progress.streak.title', { count })}>
            <Pill icon={Flame} tone="gold" label={t('remembrance.streak', { count })} />
        </View>
    );
}
