import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { isRepeatable, listItems } from '../../utils/remembrance/catalogue';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import { BackIcon, ForwardIcon } from '../common/directionalIcons';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import RestartButton from './RestartButton';

/** `isFinished` says whether every item of the category is at its target. */
export default memo(function CounterFooter({ item, isFinished }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const items = listItems(item.category);
    const index = items.indexOf(item);
    const getStepProps = (otherItem) => ({
        disabled: !otherItem,
        onPress: () => navigation.setParams({ itemId: otherItem.id }),
    });
    const finishButton = isRepeatable(item.category) ? (
        <RestartButton items={items} isCompact />
    ) : (
        <Button label={t('remembrance.counter.finish')} isCompact onPress={navigation.goBack} />
    );
    return (
        <Row gap="sm" style={styles.footer}>
            <IconButton
                icon={BackIcon}
                label={t('remembrance.counter.previous')}
                {...getStepProps(items[index - 1])}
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
                {...getStepProps(items[index + 1])}
            />
        </Row>
    );
});

const styles = StyleSheet.create({
    footer: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
});
