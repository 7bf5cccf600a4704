import { addMonths } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../utils/format';
import AppText from './AppText';
import Column from './Column';
import { BackIcon, ForwardIcon } from './directionalIcons';
import IconButton from './IconButton';
import Row from './Row';

export default function MonthSwitcher({ month, onMonthChange, maxMonth }) {
    const { t } = useTranslation();
    return (
        <Row>
            <IconButton
                icon={BackIcon}
                variant="plain"
                label={t('common.previousMonth')}
                onPress={() => onMonthChange(addMonths(month, -1))}
            />
            <Column isFlexible>
                <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
                    {formatMonth(month)}
                </AppText>
            </Column>
            <IconButton
                icon={ForwardIcon}
                variant="plain"
                label={t('common.nextMonth')}
                disabled={month === maxMonth}
                onPress={() => onMonthChange(addMonths(month, 1))}
            />
        </Row>
    );
}
