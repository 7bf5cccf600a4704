import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncementReadMarks } from '../../hooks/useAnnouncements';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import Pill from '../common/Pill';
import Row from '../common/Row';
import AnnouncementDetails from './AnnouncementDetails';

export default function AnnouncementCard({ announcement }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isUnread = useAnnouncementReadMarks().isUnread(announcement);
    return (
        <Card
            edgeTone={isUnread ? 'blue' : undefined}
            onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
        >
            <Column gap="xs">
                <Row gap="sm">
                    <Column isFlexible>
                        <AppText variant="label" numberOfLines={2}>
                            {announcement.title}
                        </AppText>
                    </Column>
                    {isUnread && <Pill label={t('announcements.unread')} tone="blue" />}
                </Row>
                <AppText numberOfLines={2}>{announcement.body.replace(/\s+/g, ' ')}</AppText>
                <AnnouncementDetails announcement={announcement} />
            </Column>
        </Card>
    );
}
