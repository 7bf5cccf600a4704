import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { formatList } from '../../utils/format';
import { describeItem } from '../../utils/remembrance/describeItem';
import { formatArabicPreview } from '../../utils/remembrance/formatArabic';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import SacredText from '../common/SacredText';

function getStatusTone(count, isCompleted) {
    if (isCompleted) return 'green';
    return count > 0 ? 'blue' : undefined;
}

export default function ItemRow({ item, count, isCompleted }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { title, translation } = describeItem(item);
    const tone = getStatusTone(count, isCompleted);
    const values = { current: count, total: item.target };
    return (
        <Card
            edgeTone={tone}
            aria-label={formatList([
                title,
                t(isCompleted ? 'remembrance.countCompleted' : 'remembrance.position', values),
            ])}
            onPress={() => navigation.navigate('RemembranceCounter', { itemId: item.id })}
            style={styles.card}
        >
            <Row>
                <AppText variant="label" style={styles.title}>
                    {title}
                </AppText>
                <Pill
                    label={t('remembrance.fraction', values)}
                    tone={tone}
                    icon={isCompleted ? Check : undefined}
                />
            </Row>
            <SacredText isQuran={Boolean(item.verses)}>{formatArabicPreview(item)}</SacredText>
            {translation ? (
                <AppText variant="caption" numberOfLines={1}>
                    {translation}
                </AppText>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACING.md },
    title: { flex: 1 },
});
