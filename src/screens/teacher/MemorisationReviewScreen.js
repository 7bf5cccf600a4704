import { getDay } from '@rehal/functions/domain/time';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ear from 'lucide-react-native/icons/ear';
import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import { useViewer } from '../../context/ViewerContext';
import { useClasses } from '../../hooks/useClasses';
import { useToday } from '../../hooks/useClock';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { useSearch } from '../../hooks/useSearch';
import { formatRelativeDay, joinDetails } from '../../utils/format';
import { describeVerses } from '../../utils/memorisation/describePassage';

export default function MemorisationReviewScreen({ navigation }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const today = useToday();
    const queue = useReviewQueue();
    const search = useSearch(queue.data ?? []);
    const classes = useClasses().data;

    if (classes?.length === 0 && queue.data?.length === 0) {
        return (
            <Screen title={t('memorisation.review.title')}>
                <NoClasses />
            </Screen>
        );
    }

    const renderPupil = ({ id: studentId, name, claims }) => (
        <RowGroup edgeTone="amber">
            <ListRow title={name} leading={<Avatar name={name} tone="amber" />} />
            {claims.map(({ surah, verses, pendingAt }) => (
                <ListRow
                    key={surah}
                    aria-label={joinDetails(name, describeVerses(surah, verses))}
                    title={describeVerses(surah, verses)}
                    titleTone="blue"
                    subtitle={joinDetails(
                        t('memorisation.verseCount', { count: verses.length }),
                        formatRelativeDay(getDay(pendingAt, timezone), today),
                    )}
                    onPress={() => navigation.navigate('ClaimReview', { studentId, surah })}
                />
            ))}
        </RowGroup>
    );

    const renderHeader = (pupils) => (
        <>
            <RowGroup>
                <ListRow
                    title={t('memorisation.analytics.title')}
                    subtitle={t('memorisation.analytics.hint')}
                    leading={<IconTile icon={ChartColumn} />}
                    onPress={() => navigation.navigate('ClassMemorisation')}
                />
            </RowGroup>
            {pupils.length > 0 && (
                <SectionHeader title={t('memorisation.review.waiting')} count={pupils.length} tone="amber" />
            )}
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
        </>
    );

    return (
        <Screen
            title={t('memorisation.review.title')}
            subtitle={t('memorisation.review.subtitle')}
            result={queue}
            isScrollable={false}
            footer={
                <Button
                    label={t('memorisation.hearing.title')}
                    icon={Ear}
                    onPress={() => navigation.navigate('HearingList')}
                />
            }
        >
            {(pupils) => (
                <CardList
                    isGrouped={false}
                    items={search.matches}
                    renderRow={renderPupil}
                    header={renderHeader(pupils)}
                    empty={
                        search.isSearching ? (
                            <NoMatches />
                        ) : (
                            <EmptyState
                                icon={BookOpenCheck}
                                tone="green"
                                title={t('memorisation.review.empty')}
                                message={t('memorisation.review.emptyHint')}
                            />
                        )
                    }
                    footer={queue.isAtLimit && <Notice message={t('memorisation.review.limitReached')} />}
                />
            )}
        </Screen>
    );
}
