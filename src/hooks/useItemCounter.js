import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { listItems } from '../utils/remembrance/catalogue';
import { useRemembranceCounts } from './useRemembranceCounts';

// Long enough to see the full ring, and for surplus taps to miss the next item.
export const ADVANCE_DELAY_MS = 1000;

/** A tap that reaches the target plays the haptic and moves on. An Undo that restores it does neither. */
export function useItemCounter(item) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const navigation = useNavigation();
    const counts = useRemembranceCounts();
    const [tappedItem, setTappedItem] = useState(null);
    const items = listItems(item.category);
    const { count, isCompleted } = counts.getState(item);
    const hasReachedTarget = tappedItem === item && count >= item.target;
    if (tappedItem && tappedItem !== item) setTappedItem(null);

    const showNextUnfinishedItem = useEffectEvent(() => {
        const index = items.indexOf(item);
        const nextItem = [...items.slice(index + 1), ...items.slice(0, index)].find(counts.isBelowTarget);
        // After Back, the screen stays mounted until its transition ends.
        if (nextItem && navigation.isFocused()) navigation.setParams({ itemId: nextItem.id });
    });
    useEffect(() => {
        if (!hasReachedTarget) return undefined;
        haptics.playHaptic('success');
        const timer = setTimeout(() => showNextUnfinishedItem(), ADVANCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [hasReachedTarget, haptics]);

    function incrementCount() {
        if (count >= item.target) return;
        // The Undo of an earlier reset would discard this tap.
        hideToast();
        setTappedItem(item);
        counts.incrementCount(item);
    }

    function resetCount() {
        if (count === 0) return;
        setTappedItem(null);
        counts.setCount(item, 0);
        showToast(t(isCompleted ? 'remembrance.counter.wasResetWithPoint' : 'remembrance.counter.wasReset'), {
            actionLabel: t('common.undo'),
            onAction: () => counts.setCount(item, count),
        });
    }

    return { count, isCategoryFinished: !items.some(counts.isBelowTarget), incrementCount, resetCount };
}
