import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLatestAnnouncements } from '../../hooks/useAnnouncements';
import { useNotices } from '../../hooks/useNotices';
import Button from '../common/Button';
import SectionHeader from '../common/SectionHeader';
import PermissionCard from '../notifications/PermissionCard';
import AnnouncementCard from './AnnouncementCard';

export default function TodayAnnouncements() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const announcements = useLatestAnnouncements();
    const hasNotices = useNotices().result.data?.length > 0;
    const seeAllButton = (
        <Button
            label={t('announcements.seeAll')}
            accessibilityLabel={t('announcements.seeAllLabel')}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('Announcements')}
        />
    );
    return (
        <>
            {announcements.length > 0 && (
                <SectionHeader title={t('announcements.title')} action={seeAllButton} />
            )}
            {announcements.map((announcement) => (
                <AnnouncementCard key={announcement.id} announcement={announcement} />
            ))}
            {hasNotices && <PermissionCard />}
        </>
    );
}
