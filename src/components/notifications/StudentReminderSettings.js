import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { REMEMBRANCE_REMINDERS } from '../../utils/notifications/preferences';
import Card from '../common/Card';
import DateTimeField from '../common/DateTimeField';
import IconTile from '../common/IconTile';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import SwitchRow from '../common/SwitchRow';

const DUE_ICONS = { due24h: CalendarClock, due1h: AlarmClock };
const REMEMBRANCE_ICONS = { morning: Sunrise, evening: Sunset };

/** The reminders that apply to a login that holds a student. */
export default function StudentReminderSettings({ preferences, onChange }) {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('notifications.channels.due')} tone="amber" />
            <RowGroup>
                {Object.entries(DUE_ICONS).map(([preferenceName, icon]) => (
                    <SwitchRow
                        key={preferenceName}
                        title={t(`notifications.settings.${preferenceName}`)}
                        leading={<IconTile icon={icon} tone="amber" />}
                        value={preferences[preferenceName]}
                        onChange={(isOn) => onChange({ [preferenceName]: isOn })}
                    />
                ))}
            </RowGroup>
            <SectionHeader title={t('notifications.channels.remembrance')} tone="green" />
            {REMEMBRANCE_REMINDERS.map(({ preferenceName, category, suggestedTime }) => (
                <RowGroup key={preferenceName}>
                    <SwitchRow
                        title={t(`notifications.settings.${preferenceName}`)}
                        leading={<IconTile icon={REMEMBRANCE_ICONS[category]} tone="green" />}
                        value={preferences[preferenceName] !== null}
                        onChange={(isOn) => onChange({ [preferenceName]: isOn ? suggestedTime : null })}
                    />
                    {preferences[preferenceName] !== null && (
                        <Card>
                            <DateTimeField
                                mode="time"
                                label={t(`notifications.settings.${preferenceName}Time`)}
                                value={preferences[preferenceName]}
                                onChange={(clockTime) =>
                                    clockTime && onChange({ [preferenceName]: clockTime })
                                }
                            />
                        </Card>
                    )}
                </RowGroup>
            ))}
        </>
    );
}
