import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useAnnouncementReadMarks, useLatestAnnouncements } from '../../hooks/useAnnouncements';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';

function AnnouncementsLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isUnread } = useAnnouncementReadMarks();
    const hasUnread = useLatestAnnouncements().some(isUnread);
    return (
        <ListRow
            title={t('announcements.title')}
            leading={<IconTile icon={Megaphone} tone="violet" />}
            trailing={hasUnread ? <Pill label={t('announcements.unread')} tone="blue" /> : undefined}
            onPress={() => navigation.navigate('Announcements')}
        />
    );
}

export default function ProfileNotificationLinks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasAnnouncementsTab = useViewer().view === 'admin';
    return (
        <RowGroup>
            {!hasAnnouncementsTab && <AnnouncementsLink />}
            <ListRow
                title={t('notifications.settings.title')}
                leading={<IconTile icon={Bell} />}
                onPress={() => navigation.navigate('NotificationSettings')}
            />
        </RowGroup>
    );
}
