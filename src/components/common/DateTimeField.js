import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LANGUAGES } from '../../i18n/languages';
import { formatDay, formatList } from '../../utils/format';
import Button from './Button';
import Column from './Column';
import FieldButton from './FieldButton';
import Sheet from './Sheet';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// A time is placed on a day with no clock change, so that every time of day exists.
const REFERENCE_DATE = new Date(2024, 0, 15);

/**
 * With `mode="date"` the value is a day ('YYYY-MM-DD'), and with `mode="time"` a clock time ('HH:mm').
 * Neither has a time zone. `min` and `max` bound a day. `isClearable` adds a button, since no picker can empty it.
 */
export default function DateTimeField({
    mode,
    value,
    onChange,
    min,
    max,
    isClearable = false,
    ...frameProps
}) {
    const { t, i18n } = useTranslation();
    const [draftDate, setDraftDate] = useState(null);
    const toDate = (text) => (text ? parse(text, VALUE_PATTERNS[mode], REFERENCE_DATE) : undefined);
    const closePicker = () => setDraftDate(null);

    function selectDate(date) {
        closePicker();
        onChange(format(date, VALUE_PATTERNS[mode]));
    }

    const pickerProps = { mode, value: draftDate, minimumDate: toDate(min), maximumDate: toDate(max) };
    return (
        <>
            <FieldButton
                text={value && mode === 'date' ? formatDay(value, 'withYear') : value}
                icon={mode === 'date' ? Calendar : Clock}
                onPress={() => setDraftDate(toDate(value) ?? new Date())}
                {...frameProps}
            />
            {isClearable && Boolean(value) && (
                <Button
                    label={t('common.clear')}
                    accessibilityLabel={formatList([t('common.clear'), frameProps.label])}
                    variant="plain"
                    isCompact
                    onPress={() => onChange(null)}
                />
            )}
            {draftDate && Platform.OS === 'android' && (
                <DateTimePicker
                    {...pickerProps}
                    is24Hour
                    onValueChange={(event, date) => selectDate(date)}
                    onDismiss={closePicker}
                />
            )}
            {draftDate && Platform.OS === 'ios' && (
                <Sheet
                    title={frameProps.label}
                    onClose={closePicker}
                    footer={<Button label={t('common.done')} onPress={() => selectDate(draftDate)} />}
                >
                    <Column isCentered>
                        <DateTimePicker
                            {...pickerProps}
                            locale={LANGUAGES[i18n.language].localeTag}
                            display={mode === 'date' ? 'inline' : 'spinner'}
                            onValueChange={(event, date) => setDraftDate(date)}
                        />
                    </Column>
                </Sheet>
            )}
        </>
    );
}
