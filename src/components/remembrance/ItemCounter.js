import { useEffect, useEffectEvent, useState } from 'react';
import { hideToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import CounterButton from './CounterButton';

// Long enough to see the full ring, and for surplus taps to miss the next item.
export const ADVANCE_DELAY_MS = 1000;

/** Plays the haptic and calls `onAdvance` when a tap reaches the target. An Undo that restores it does neither. */
export default function ItemCounter({ itemId, count, target, onIncrement, onReset, onAdvance }) {
    const { haptics } = useServices();
    const [tappedItemId, setTappedItemId] = useState(null);
    const hasReachedTarget = tappedItemId === itemId && count >= target;

    const advanceItem = useEffectEvent(onAdvance);
    useEffect(() => {
        if (!hasReachedTarget) return undefined;
        haptics.playHaptic('success');
        const timer = setTimeout(() => {
            setTappedItemId(null);
            advanceItem();
        }, ADVANCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [hasReachedTarget, haptics]);

    function handleTap() {
        if (count >= target) return;
        // The Undo of an earlier reset would discard this tap.
        hideToast();
        setTappedItemId(itemId);
        onIncrement();
    }

    return <CounterButton count={count} target={target} onIncrement={handleTap} onReset={onReset} />;
}
