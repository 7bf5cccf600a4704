import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/useTheme';
import { listItems } from '../../utils/remembrance/catalogue';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ProgressRing from '../common/ProgressRing';
import { CATEGORY_STYLES } from './categoryStyles';

export default function CategoryRow({ category, completedCount }) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const navigation = useNavigation();
    const itemCount = listItems(category).length;
    const ring = (
        <ProgressRing fraction={completedCount / itemCount} size={30} thickness={4} tone="green">
            {completedCount === itemCount && <Check size={14} strokeWidth={3} color={tones.green.text} />}
        </ProgressRing>
    );
    return (
        <ListRow
            title={t(`remembrance.categories.${category}`)}
            subtitle={t('remembrance.doneToday', { completedCount, itemCount })}
            leading={<IconTile {...CATEGORY_STYLES[category]} />}
            trailing={completedCount > 0 ? ring : undefined}
            onPress={() => navigation.navigate('RemembranceCategory', { category })}
        />
    );
}
