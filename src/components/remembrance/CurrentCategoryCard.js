import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { listItems } from '../../utils/remembrance/catalogue';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import { CATEGORY_STYLES } from './categoryStyles';

/** `nextItemId` is the first item below its target, if any. */
export default function CurrentCategoryCard({ category, completedCount, nextItemId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const itemCount = listItems(category).length;
    const title = t(`remembrance.categories.${category}`);
    return (
        <Card isPadded={false} edgeTone={nextItemId ? 'blue' : 'green'} style={styles.card}>
            <ListRow
                title={title}
                subtitle={t(`remembrance.categoryHints.${category}`)}
                leading={<IconTile {...CATEGORY_STYLES[category]} />}
                onPress={() => navigation.navigate('RemembranceCategory', { category })}
            />
            <Column style={styles.body}>
                <Column gap="sm">
                    <ProgressBar
                        label={title}
                        segments={[{ fraction: completedCount / itemCount, tone: 'green' }]}
                    />
                    <AppText variant="caption">
                        {t('remembrance.doneToday', { completedCount, itemCount })}
                    </AppText>
                </Column>
                {nextItemId ? (
                    <Button
                        label={t(completedCount > 0 ? 'remembrance.continue' : 'remembrance.start')}
                        onPress={() => navigation.navigate('RemembranceCounter', { itemId: nextItemId })}
                    />
                ) : (
                    <Notice tone="green" icon={Check} message={t('remembrance.finished')} />
                )}
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: SPACING.xs },
    body: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
