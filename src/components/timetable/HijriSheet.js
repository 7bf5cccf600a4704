import { HIJRI_SHIFT_MAX_DAYS } from '@rehal/functions/domain/timetable/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useToday } from '../../hooks/useClock';
import { formatHijriDate } from '../../utils/timetable/formatHijriDate';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';

const SHIFTS = Array.from(
    { length: 2 * HIJRI_SHIFT_MAX_DAYS + 1 },
    (_, index) => index - HIJRI_SHIFT_MAX_DAYS,
);

function describeShift(shiftDays, t) {
    if (shiftDays === 0) return t('timetable.hijri.unshifted');
    return t(shiftDays < 0 ? 'timetable.hijri.behind' : 'timetable.hijri.ahead', {
        count: Math.abs(shiftDays),
    });
}

export default function HijriSheet({ onClose }) {
    const { t } = useTranslation();
    const today = useToday();
    const { institution } = useViewer();
    const [hijriShiftDays, setHijriShiftDays] = useState(institution.hijriShiftDays ?? 0);
    const saving = useCall('setHijriShift');

    async function saveShift() {
        if (await saving.run({ hijriShiftDays })) onClose();
    }

    return (
        <Sheet
            title={t('timetable.hijri.title')}
            subtitle={t('timetable.hijri.explanation')}
            onClose={onClose}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveShift} />}
        >
            <RowGroup>
                {SHIFTS.map((shiftDays) => (
                    <ListRow
                        key={shiftDays}
                        role="radio"
                        aria-checked={shiftDays === hijriShiftDays}
                        title={formatHijriDate(today, shiftDays)}
                        subtitle={describeShift(shiftDays, t)}
                        trailing={<CheckMark isChecked={shiftDays === hijriShiftDays} />}
                        onPress={() => setHijriShiftDays(shiftDays)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
