import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/common/IconTile';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import PermissionBanner from '../../components/notifications/PermissionBanner';
import PrayerReminderSettings from '../../components/notifications/PrayerReminderSettings';
import StudentReminderSettings from '../../components/notifications/StudentReminderSettings';
import { useViewer } from '../../context/ViewerContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNotificationPreferences } from '../../hooks/useNotificationPreferences';
import { useEnqueue } from '../../hooks/useOutbox';
import { useViewers } from '../../hooks/useViewers';

export default function NotificationSettingsScreen() {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const holdsStudent = useViewers().data?.viewers.some((viewer) => viewer.view === 'student');
    const result = useNotificationPreferences();
    const permission = useNotificationPermission();
    const enqueue = useEnqueue();

    function saveChanges(changes) {
        enqueue('saveNotificationPreferences', changes);
        const isTurningOn = Object.entries(changes).some(([name, value]) => value && !result.data[name]);
        if (isTurningOn && permission.status === 'prompt') permission.request();
    }

    return (
        <Screen title={t('notifications.settings.title')} result={result} showsOfflineNotice={false}>
            {(preferences) => (
                <>
                    <PermissionBanner />
                    <RowGroup>
                        <SwitchRow
                            title={t('announcements.title')}
                            subtitle={t(`notifications.settings.announcementsHint.${institution.type}`)}
                            leading={<IconTile icon={Megaphone} tone="violet" />}
                            value={preferences.announcements}
                            onChange={(announcements) => saveChanges({ announcements })}
                        />
                    </RowGroup>
                    <PrayerReminderSettings preferences={preferences} onChange={saveChanges} />
                    {holdsStudent && (
                        <StudentReminderSettings preferences={preferences} onChange={saveChanges} />
                    )}
                </>
            )}
        </Screen>
    );
}
