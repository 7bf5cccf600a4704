import { useItemCounter } from '../../hooks/useItemCounter';
import CounterButton from './CounterButton';
import CounterFooter from './CounterFooter';
import CounterOptionsSheet from './CounterOptionsSheet';

/** The parts of the counter screen that depend on the count. A tap renders nothing else on that screen. */
export default function ItemCounter({ item, areOptionsOpen, onCloseOptions }) {
    const { count, isCategoryFinished, incrementCount, resetCount } = useItemCounter(item);
    return (
        <>
            <CounterButton
                count={count}
                target={item.target}
                onIncrement={incrementCount}
                onReset={resetCount}
            />
            <CounterFooter item={item} isFinished={isCategoryFinished} />
            {areOptionsOpen && (
                <CounterOptionsSheet canReset={count > 0} onReset={resetCount} onClose={onCloseOptions} />
            )}
        </>
    );
}
