import { toTimestamp } from '@rehal/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useCurrentMinute } from '../../hooks/useClock';
import { useStartSession } from '../../hooks/useStartSession';
import { formatDay } from '../../utils/format';
import Button from '../common/Button';
import DateTimeField from '../common/DateTimeField';
import Sheet from '../common/Sheet';

const DEFAULT_START_TIME = '17:00';

export default function PastRegisterSheet({ schoolClass, day, onClose }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const now = useCurrentMinute();
    const startSession = useStartSession();
    const [startTime, setStartTime] = useState(schoolClass.meetingTime ?? DEFAULT_START_TIME);
    const startedAt = startTime && toTimestamp(day, startTime, timezone);
    const isValid = Boolean(startedAt) && startedAt <= now;

    async function openRegister() {
        await startSession(schoolClass, startedAt);
        onClose();
    }

    return (
        <Sheet
            title={formatDay(day)}
            subtitle={schoolClass.name}
            onClose={onClose}
            footer={
                <Button label={t('attendance.registers.open')} disabled={!isValid} onPress={openRegister} />
            }
        >
            <DateTimeField
                mode="time"
                label={t('attendance.registers.startTime')}
                value={startTime}
                onChange={setStartTime}
                error={isValid ? null : t('attendance.registers.startTimeInvalid')}
            />
        </Sheet>
    );
}
