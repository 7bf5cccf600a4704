import { useTranslation } from 'react-i18next';
import { useRemembranceCounts } from '../../hooks/useRemembranceCounts';
import { CATEGORIES, listItems } from '../../utils/remembrance/catalogue';
import FocusedUpdates from '../common/FocusedUpdates';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import CategoryRow from './CategoryRow';
import CurrentCategoryCard from './CurrentCategoryCard';

export default function CategoryList({ currentCategory }) {
    const { t } = useTranslation();
    const { countCompleted, isBelowTarget } = useRemembranceCounts();
    const currentItems = listItems(currentCategory);
    return (
        <FocusedUpdates>
            <SectionHeader title={t('remembrance.now')} />
            <CurrentCategoryCard
                category={currentCategory}
                completedCount={countCompleted(currentItems)}
                nextItemId={currentItems.find(isBelowTarget)?.id}
            />
            <SectionHeader title={t('remembrance.otherTimes')} />
            <RowGroup>
                {CATEGORIES.filter((category) => category !== currentCategory).map((category) => (
                    <CategoryRow
                        key={category}
                        category={category}
                        completedCount={countCompleted(listItems(category))}
                    />
                ))}
            </RowGroup>
        </FocusedUpdates>
    );
}
