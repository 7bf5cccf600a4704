import { RANGE_PRESETS } from '@rehal/functions/domain/reports/ranges';
import { rangeSchema } from '@rehal/functions/domain/reports/schemas';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatRange } from '../../utils/reports/formatRange';
import Button from '../common/Button';
import ChipField from '../common/ChipField';
import DateTimeField from '../common/DateTimeField';
import FieldButton from '../common/FieldButton';
import FormField from '../common/FormField';
import SectionHeader from '../common/SectionHeader';
import Sheet from '../common/Sheet';

function PeriodSheet({ period, range, onSelect, onClose }) {
    const { t } = useTranslation();
    const form = useSchemaForm(rangeSchema, range);
    const options = Object.keys(RANGE_PRESETS).map((value) => ({
        value,
        label: t(`reports.presets.${value}`),
    }));
    return (
        <Sheet
            title={t('reports.period')}
            onClose={onClose}
            footer={<Button label={t('reports.useDates')} onPress={form.handleSubmit(onSelect)} />}
        >
            <ChipField
                label={t('reports.period')}
                isLabelHidden
                options={options}
                value={period.preset}
                onChange={(preset) => onSelect({ preset })}
            />
            <SectionHeader title={t('reports.customDates')} />
            <FormField
                form={form}
                name="fromDay"
                as={DateTimeField}
                mode="date"
                label={t('reports.fromDay')}
            />
            <FormField form={form} name="toDay" as={DateTimeField} mode="date" label={t('reports.toDay')} />
        </Sheet>
    );
}

/** Takes the result of usePeriod. */
export default function PeriodField({ period, range, setPeriod }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    function selectPeriod(newPeriod) {
        setPeriod(newPeriod);
        setIsOpen(false);
    }

    return (
        <>
            <FieldButton
                label={t('reports.period')}
                isLabelHidden
                text={period.preset ? t(`reports.presets.${period.preset}`) : formatRange(range)}
                icon={Calendar}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <PeriodSheet
                    period={period}
                    range={range}
                    onSelect={selectPeriod}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
