import { listDailyPoints } from '@rehal/functions/domain/progress/days';
import { getWeekday } from '@rehal/functions/domain/time';
import StarIcon from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Star from '../common/Star';
import PointsChart from './PointsChart';

const CHART_DAY_COUNT = 30;

const sumPoints = (dailyPoints) => dailyPoints.reduce((sum, { points }) => sum + points, 0);

export default function PointsCard({ progress, today }) {
    const { t } = useTranslation();
    const { gold } = useTheme().tones;
    const dailyPoints = listDailyPoints(progress, today, CHART_DAY_COUNT);
    const weekPoints = sumPoints(dailyPoints.slice(-getWeekday(today)));
    return (
        <Card>
            <Row gap="sm" isWrapping>
                <Star size={48} color={gold.tint}>
                    <StarIcon size={20} color={gold.text} />
                </Star>
                <Row gap="xs" style={styles.total}>
                    <AppText variant="figure" testID="points-total" maxFontSizeMultiplier={1.4}>
                        {progress.points}
                    </AppText>
                    <AppText tone="secondary">{t('progress.points', { count: progress.points })}</AppText>
                </Row>
                {weekPoints > 0 && (
                    <Pill tone="green" label={t('progress.thisWeek', { points: weekPoints })} />
                )}
            </Row>
            <PointsChart dailyPoints={dailyPoints} totalPoints={sumPoints(dailyPoints)} />
        </Card>
    );
}

const styles = StyleSheet.create({
    total: { flexGrow: 1, alignItems: 'baseline' },
});
