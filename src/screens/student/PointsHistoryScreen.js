import Info from 'lucide-react-native/icons/info';
import StarIcon from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Sheet from '../../components/common/Sheet';
import PointsEventRow from '../../components/progress/PointsEventRow';
import PointsGuide from '../../components/progress/PointsGuide';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { usePointsHistory } from '../../hooks/usePointsHistory';
import { useHeldStudent } from '../../hooks/useViewers';

export default function PointsHistoryScreen() {
    const { t } = useTranslation();
    const viewer = useViewer();
    const today = useToday();
    const enrolments = useHeldStudent(viewer).data?.enrolments ?? [];
    const result = usePointsHistory(viewer.studentId);
    const [isGuideOpen, setIsGuideOpen] = useState(false);
    const guideTitle = t('progress.history.guide');
    const openGuide = () => setIsGuideOpen(true);

    const emptyState = (
        <EmptyState
            icon={StarIcon}
            tone="gold"
            title={t('progress.history.emptyTitle')}
            message={t('progress.history.emptyMessage')}
            actionLabel={t('progress.history.emptyAction')}
            onAction={openGuide}
        />
    );
    const moreButton = result.hasMore && (
        <Button
            label={t('common.showMore')}
            variant="secondary"
            isBusy={result.isLoadingMore}
            requiresConnection
            onPress={result.loadMore}
        />
    );
    return (
        <>
            <Screen
                title={t('progress.history.title')}
                subtitle={t('progress.history.subtitle')}
                action={<IconButton icon={Info} label={guideTitle} onPress={openGuide} />}
                result={result}
                isScrollable={false}
            >
                {(events) => (
                    <CardList
                        items={events}
                        empty={emptyState}
                        footer={moreButton}
                        renderRow={(event) => (
                            <PointsEventRow event={event} enrolments={enrolments} today={today} />
                        )}
                    />
                )}
            </Screen>
            {isGuideOpen && (
                <Sheet title={guideTitle} onClose={() => setIsGuideOpen(false)}>
                    <PointsGuide />
                </Sheet>
            )}
        </>
    );
}
