import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { describeLastHeard, getLastHeardDay } from '../../utils/memorisation/pupilActivity';
import { countQuranStatuses, listBarSegments } from '../../utils/memorisation/verseCounts';
import FigureCard from '../common/FigureCard';

export default function QuranTotalCard({ summary, onPress }) {
    const { t } = useTranslation();
    const today = useToday();
    const counts = countQuranStatuses(summary);
    return (
        <FigureCard
            figure={String(counts.verified)}
            title={t('memorisation.list.versesVerified', { count: counts.verified })}
            subtitle={describeLastHeard(getLastHeardDay(summary), today)}
            segments={listBarSegments(counts)}
            onPress={onPress}
        />
    );
}
