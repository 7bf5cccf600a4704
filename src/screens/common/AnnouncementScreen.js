import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AnnouncementDetails from '../../components/announcements/AnnouncementDetails';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { showToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useWithdrawAnnouncement } from '../../hooks/useAnnouncementActions';
import { useAnnouncementReadMarks } from '../../hooks/useAnnouncements';
import { useLiveDocument } from '../../hooks/useLiveData';

function AnnouncementText({ announcement }) {
    const { institution } = useViewer();
    const authorName = institution.staffNames[announcement.authorId] || institution.name;
    return (
        <Card>
            <AppText role="heading" aria-level={2} variant="stat" selectable>
                {announcement.title}
            </AppText>
            <Row>
                <Avatar name={authorName} />
                <Column gap="none" isFlexible>
                    <AppText variant="label">{authorName}</AppText>
                    <AnnouncementDetails announcement={announcement} />
                </Column>
            </Row>
            <AppText selectable dataDetectorType="all">
                {announcement.body}
            </AppText>
        </Card>
    );
}

function StaffActions({ announcement, isAuthor, navigation }) {
    const { t } = useTranslation();
    const withdrawal = useWithdrawAnnouncement();

    async function withdrawAndLeave() {
        if (!(await withdrawal.run(announcement))) return;
        showToast(t('announcements.withdrawn'));
        if (navigation.isFocused()) navigation.goBack();
    }

    return (
        <ButtonRow>
            <Button
                label={t('announcements.withdraw')}
                variant="danger"
                requiresConnection
                isBusy={withdrawal.isPending}
                onPress={withdrawAndLeave}
            />
            {isAuthor && (
                <Button
                    label={t('common.edit')}
                    icon={Pencil}
                    onPress={() =>
                        navigation.navigate('AnnouncementEditor', { announcementId: announcement.id })
                    }
                />
            )}
        </ButtonRow>
    );
}

export default function AnnouncementScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { view, userId } = useViewer();
    const result = useLiveDocument('announcements', route.params.announcementId);
    const announcement = result.data;
    const { markRead } = useAnnouncementReadMarks();

    useEffect(() => {
        if (announcement) markRead(announcement.id);
    }, [announcement, markRead]);

    if (announcement === null) {
        return (
            <Screen title={t('announcements.detailTitle')}>
                <EmptyState icon={MegaphoneOff} tone="grey" title={t('announcements.missing')} />
            </Screen>
        );
    }
    const isAuthor = view !== 'student' && announcement?.authorId === userId;
    const canWithdraw = announcement && (isAuthor || view === 'admin');
    return (
        <Screen
            title={t('announcements.detailTitle')}
            result={result}
            footer={
                canWithdraw && (
                    <StaffActions announcement={announcement} isAuthor={isAuthor} navigation={navigation} />
                )
            }
        >
            {() => <AnnouncementText announcement={announcement} />}
        </Screen>
    );
}
