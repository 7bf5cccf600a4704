import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import NoticeRow from '../../components/notifications/NoticeRow';
import PermissionCard from '../../components/notifications/PermissionCard';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useNotices } from '../../hooks/useNotices';

export default function NoticesScreen({ navigation }) {
    const { t } = useTranslation();
    const { result, seenAt, markAllSeen } = useNotices();
    // The rows keep their "New" marks for as long as the screen is open.
    const [initialSeenAt] = useState(seenAt);
    const isVisible = useIsVisible();
    const openSettings = () => navigation.navigate('NotificationSettings');

    useEffect(() => {
        if (isVisible) markAllSeen();
    }, [isVisible, markAllSeen]);

    return (
        <Screen
            title={t('notifications.title')}
            action={
                <IconButton
                    icon={Settings}
                    label={t('notifications.settings.title')}
                    onPress={openSettings}
                />
            }
            result={result}
            isScrollable={false}
        >
            {(notices) => (
                <CardList
                    items={notices}
                    renderRow={(notice) => (
                        <NoticeRow notice={notice} isNew={notice.createdAt > initialSeenAt} />
                    )}
                    header={notices.length > 0 && <PermissionCard />}
                    empty={
                        <EmptyState
                            icon={Bell}
                            title={t('notifications.emptyTitle')}
                            message={t('notifications.emptyMessage')}
                            actionLabel={t('notifications.emptyAction')}
                            onAction={openSettings}
                        />
                    }
                />
            )}
        </Screen>
    );
}
