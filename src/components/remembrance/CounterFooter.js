import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { isRepeatable, listItems } from '../../utils/remembrance/catalogue';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import { BackIcon, ForwardIcon } from '../common/directionalIcons';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** `isFinished` says whether every item of the category is at its target. */
export default function CounterFooter({ item, isFinished, onShowItem, onRestart, onDone }) {
    const { t } = useTranslation();
    const items = listItems(item.category);
    const index = items.indexOf(item);
    const finishButton = isRepeatable(item.category) ? (
        <Button label={t('remembrance.restart')} icon={Repeat} isCompact onPress={onRestart} />
    ) : (
        <Button label={t('remembrance.counter.finish')} isCompact onPress={onDone} />
    );
    return (
        <Row gap="sm">
            <IconButton
                icon={BackIcon}
                label={t('remembrance.counter.previous')}
                disabled={index === 0}
                onPress={() => onShowItem(items[index - 1])}
            />
            <Column isFlexible>
                {isFinished ? (
                    finishButton
                ) : (
                    <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
                        {t('remembrance.counter.hint')}
                    </AppText>
                )}
            </Column>
            <IconButton
                icon={ForwardIcon}
                label={t('remembrance.counter.next')}
                disabled={index === items.length - 1}
                onPress={() => onShowItem(items[index + 1])}
            />
        </Row>
    );
}
