import { countCurrentStreak } from '@rehal/functions/domain/progress/days';
import { addDays, listDays } from '@rehal/functions/domain/time';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BRAND } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { formatDay } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Star from '../common/Star';

const SHOWN_DAY_COUNT = 7;

function getHintKey(streak, isTodayCounted) {
    if (isTodayCounted) return 'progress.streak.counted';
    return streak > 0 ? 'progress.streak.extend' : 'progress.streak.start';
}

export default function StreakCard({ progress, today, onPress }) {
    const { t } = useTranslation();
    const { colors, tones } = useTheme();
    const streak = countCurrentStreak(progress, today);
    const isCounted = (day) => progress.days[day]?.remembrances > 0;
    return (
        <Card onPress={onPress}>
            <Row>
                <IconTile icon={Flame} tone={streak > 0 ? 'gold' : 'grey'} />
                <Column gap="none" isFlexible>
                    <AppText variant="label">
                        {streak > 0
                            ? t('progress.streak.title', { count: streak })
                            : t('progress.streak.none')}
                    </AppText>
                    <AppText variant="caption">{t(getHintKey(streak, isCounted(today)))}</AppText>
                </Column>
            </Row>
            <Row aria-hidden gap="xs" style={styles.week}>
                {listDays(addDays(today, 1 - SHOWN_DAY_COUNT), today).map((day) => (
                    <Column key={day} gap="xs" isCentered>
                        <Star size={30} color={isCounted(day) ? tones.gold.fill : colors.line}>
                            {isCounted(day) && <Check size={14} strokeWidth={3} color={BRAND.navy} />}
                        </Star>
                        <AppText variant={day === today ? 'captionStrong' : 'caption'}>
                            {formatDay(day, 'weekdayNarrow')}
                        </AppText>
                    </Column>
                ))}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    week: { justifyContent: 'space-between' },
});
