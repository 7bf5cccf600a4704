import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import AnnouncementCard from '../../components/announcements/AnnouncementCard';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import NoMatches from '../../components/common/NoMatches';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import PermissionCard from '../../components/notifications/PermissionCard';
import { useViewer } from '../../context/ViewerContext';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { useSearch } from '../../hooks/useSearch';

const getSearchText = ({ title, body }) => `${title} ${body}`;

export default function AnnouncementsScreen({ navigation }) {
    const { t } = useTranslation();
    const { view, userId, membership, institution } = useViewer();
    const { result, showMore } = useAnnouncements();
    const announcements = result.data ?? [];
    const search = useSearch(announcements, { getText: getSearchText });
    const canPublish = view === 'admin' || (view === 'teacher' && membership.classIds.length > 0);

    const header = (
        <>
            {announcements.some(({ authorId }) => authorId !== userId) && <PermissionCard />}
            {search.isSearchable && <SearchField label={t('announcements.search')} {...search.fieldProps} />}
        </>
    );
    const emptyState = (
        <EmptyState
            icon={Megaphone}
            title={t('announcements.emptyTitle')}
            message={t(canPublish ? 'announcements.emptyForAuthors' : 'announcements.emptyForReaders')}
        />
    );
    return (
        <Screen
            title={t('announcements.title')}
            subtitle={institution.name}
            result={result}
            isScrollable={false}
            isWide={view === 'admin'}
            footer={
                canPublish && (
                    <Button
                        label={t('announcements.new')}
                        icon={Plus}
                        onPress={() => navigation.navigate('AnnouncementEditor')}
                    />
                )
            }
        >
            {() => (
                <CardList
                    items={search.matches}
                    renderRow={(announcement) => <AnnouncementCard announcement={announcement} />}
                    isGrouped={false}
                    header={header}
                    empty={search.isSearching ? <NoMatches /> : emptyState}
                    footer={
                        showMore && (
                            <Button label={t('announcements.showOlder')} variant="plain" onPress={showMore} />
                        )
                    }
                />
            )}
        </Screen>
    );
}
