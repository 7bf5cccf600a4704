import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import CounterFooter from '../../components/remembrance/CounterFooter';
import CounterOptionsSheet from '../../components/remembrance/CounterOptionsSheet';
import ItemCounter from '../../components/remembrance/ItemCounter';
import ItemText from '../../components/remembrance/ItemText';
import StreakPill from '../../components/remembrance/StreakPill';
import { showToast } from '../../context/feedbackStore';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRemembranceCounts } from '../../hooks/useRemembranceCounts';
import { findItem, listItems } from '../../utils/remembrance/catalogue';

export default function RemembranceCounterScreen({ navigation, route }) {
    const { t } = useTranslation();
    const counts = useRemembranceCounts();
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);
    useKeepAwake();
    const item = findItem(route.params.itemId);
    if (!item) return <Screen title={t('remembrance.title')} result={{ data: null }} />;

    const items = listItems(item.category);
    const index = items.indexOf(item);
    const { count, isCompleted } = counts.getState(item);
    const showItem = ({ id }) => navigation.setParams({ itemId: id });

    function showNextUnfinishedItem() {
        const nextItem = [...items.slice(index + 1), ...items.slice(0, index)].find(counts.isBelowTarget);
        if (nextItem) showItem(nextItem);
    }

    function resetCount() {
        if (count === 0) return;
        counts.setCount(item, 0);
        showToast(t(isCompleted ? 'remembrance.counter.wasResetWithPoint' : 'remembrance.counter.wasReset'), {
            actionLabel: t('common.undo'),
            onAction: () => counts.setCount(item, count),
        });
    }

    function restartRound() {
        counts.resetCounts(items);
        showItem(items[0]);
    }

    return (
        <Screen
            title={t(`remembrance.categories.${item.category}`)}
            subtitle={t('remembrance.position', { current: index + 1, total: items.length })}
            isScrollable={false}
            showsOfflineNotice={false}
            action={
                <Row gap="sm">
                    <StreakPill />
                    <IconButton
                        icon={ALargeSmall}
                        label={t('remembrance.options.title')}
                        onPress={() => setAreOptionsOpen(true)}
                    />
                </Row>
            }
            footer={
                <CounterFooter
                    item={item}
                    isFinished={!items.some(counts.isBelowTarget)}
                    onShowItem={showItem}
                    onRestart={restartRound}
                    onDone={navigation.goBack}
                />
            }
        >
            <ItemText key={item.id} item={item} />
            <ItemCounter
                itemId={item.id}
                count={count}
                target={item.target}
                onIncrement={() => counts.incrementCount(item)}
                onReset={resetCount}
                onAdvance={showNextUnfinishedItem}
            />
            {areOptionsOpen && (
                <CounterOptionsSheet
                    canReset={count > 0}
                    onReset={resetCount}
                    onClose={() => setAreOptionsOpen(false)}
                />
            )}
        </Screen>
    );
}
