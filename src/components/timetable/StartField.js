import { addMonths } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../utils/format';
import Card from '../common/Card';
import DateTimeField from '../common/DateTimeField';
import SelectField from '../common/SelectField';

const MONTH_OFFSETS = Array.from({ length: 25 }, (_, index) => index - 12);
const YEAR_OFFSETS = [-12, 0, 12];

/** Where a file without full dates begins. Renders nothing for a file that has them. */
export default function StartField({ importer }) {
    const { t } = useTranslation();
    const { firstDay, firstMonth, hasMonths } = importer.reading.start;
    if (firstDay !== undefined) {
        return (
            <Card>
                <DateTimeField
                    mode="date"
                    label={t('timetable.import.firstDay')}
                    hint={t('timetable.import.firstDayHint')}
                    value={firstDay}
                    max="2099-12-31"
                    onChange={(day) => importer.setChoice('firstDay', day ?? undefined)}
                />
            </Card>
        );
    }
    if (!firstMonth) return null;
    const months = (hasMonths ? YEAR_OFFSETS : MONTH_OFFSETS).map((offset) => addMonths(firstMonth, offset));
    return (
        <Card>
            <SelectField
                label={t('timetable.import.firstMonth')}
                hint={t('timetable.import.firstMonthHint')}
                options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
                value={firstMonth}
                onChange={(month) => importer.setChoice('firstMonth', month)}
            />
        </Card>
    );
}
