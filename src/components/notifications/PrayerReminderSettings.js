import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { PRAYER_OFFSET_MAX_MIN } from '../../utils/notifications/preferences';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import StepperField from '../common/StepperField';
import SwitchRow from '../common/SwitchRow';

function OffsetField({ value, onChange }) {
    const { t } = useTranslation();
    // An empty or oversized entry stays in the field, and is not saved.
    const [invalidEntry, setInvalidEntry] = useState(null);

    function changeOffset(minutes) {
        const isValid = minutes !== null && minutes <= PRAYER_OFFSET_MAX_MIN;
        setInvalidEntry(isValid ? null : { minutes });
        if (isValid) onChange(minutes);
    }

    return (
        <StepperField
            label={t('notifications.settings.prayerOffset')}
            value={invalidEntry ? invalidEntry.minutes : value}
            error={
                invalidEntry &&
                t('notifications.settings.prayerOffsetRange', { maximum: PRAYER_OFFSET_MAX_MIN })
            }
            step={5}
            max={PRAYER_OFFSET_MAX_MIN}
            onChange={changeOffset}
        />
    );
}

export default function PrayerReminderSettings({ preferences, onChange }) {
    const { t } = useTranslation();
    const { openAlarmSettings } = useServices().pushGateway;
    return (
        <RowGroup>
            <SwitchRow
                title={t('notifications.settings.prayer')}
                subtitle={t('notifications.settings.prayerHint')}
                leading={<IconTile icon={MoonStar} />}
                value={preferences.prayer}
                onChange={(prayer) => onChange({ prayer })}
            />
            {preferences.prayer && (
                <Card>
                    <OffsetField
                        value={preferences.prayerOffsetMin}
                        onChange={(prayerOffsetMin) => onChange({ prayerOffsetMin })}
                    />
                </Card>
            )}
            {preferences.prayer && openAlarmSettings && (
                <ListRow
                    title={t('notifications.settings.exactAlarms')}
                    subtitle={t('notifications.settings.exactAlarmsHint')}
                    leading={<IconTile icon={AlarmClock} tone="amber" />}
                    onPress={() => openAlarmSettings().catch(showErrorToast)}
                />
            )}
        </RowGroup>
    );
}
