import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import CardList from '../../components/common/CardList';
import FocusedUpdates from '../../components/common/FocusedUpdates';
import NoMatches from '../../components/common/NoMatches';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import ItemRow from '../../components/remembrance/ItemRow';
import RestartButton from '../../components/remembrance/RestartButton';
import { useRemembranceCounts } from '../../hooks/useRemembranceCounts';
import { useSearch } from '../../hooks/useSearch';
import { isRepeatable, listItems } from '../../utils/remembrance/catalogue';

const getSearchText = ({ title, transliteration, translation }) =>
    `${title} ${transliteration} ${translation}`;

export default function RemembranceCategoryScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { category } = route.params;
    const items = listItems(category);
    const counts = useRemembranceCounts();
    const search = useSearch(items, { getText: getSearchText });
    if (items.length === 0) return <Screen title={t('remembrance.title')} result={{ data: null }} />;

    const completedCount = counts.countCompleted(items);
    const nextItem = items.find(counts.isBelowTarget);
    const hasStarted = items.some((item) => counts.getState(item).count > 0);
    const canRestart = hasStarted && isRepeatable(category);
    const openCounter = (item) => navigation.navigate('RemembranceCounter', { itemId: item.id });

    const footer =
        nextItem || canRestart ? (
            <ButtonRow>
                {canRestart && <RestartButton items={items} variant="secondary" />}
                {nextItem && (
                    <Button
                        label={t(hasStarted ? 'remembrance.continue' : 'remembrance.start')}
                        onPress={() => openCounter(nextItem)}
                    />
                )}
            </ButtonRow>
        ) : (
            <Notice tone="green" icon={Check} message={t('remembrance.finished')} />
        );
    return (
        <FocusedUpdates>
            <Screen
                title={t(`remembrance.categories.${category}`)}
                subtitle={t('remembrance.doneToday', { completedCount, itemCount: items.length })}
                isScrollable={false}
                showsOfflineNotice={false}
                footer={footer}
            >
                <CardList
                    items={search.matches}
                    isGrouped={false}
                    header={
                        search.isSearchable && (
                            <SearchField label={t('common.search')} {...search.fieldProps} />
                        )
                    }
                    empty={<NoMatches />}
                    renderRow={(item) => <ItemRow item={item} {...counts.getState(item)} />}
                />
            </Screen>
        </FocusedUpdates>
    );
}
