import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useDiary } from '../../hooks/useHearings';
import Button from '../common/Button';
import CardList from '../common/CardList';
import DataBoundary from '../common/DataBoundary';
import EmptyState from '../common/EmptyState';
import HearingCard from './HearingCard';

/** A student's hearings, as the list of a Screen with `isScrollable={false}`. */
export default function Diary({ studentId, header }) {
    const { t } = useTranslation();
    const { view, userId } = useViewer();
    const { result, hasMore, loadMore, deleteHearing } = useDiary(studentId);
    const canDelete = ({ heardBy }) => view === 'admin' || (view === 'teacher' && heardBy === userId);

    async function confirmDeletion(hearing) {
        const isConfirmed = await confirmAction({
            title: t('memorisation.diary.deleteTitle'),
            message: t('memorisation.diary.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await deleteHearing(hearing.id);
    }

    return (
        <CardList
            isGrouped={false}
            items={result.data ?? []}
            renderRow={(hearing) => (
                <HearingCard
                    hearing={hearing}
                    onDelete={canDelete(hearing) ? () => confirmDeletion(hearing) : null}
                />
            )}
            header={header}
            empty={
                <DataBoundary result={result}>
                    {() => (
                        <EmptyState
                            icon={NotebookText}
                            title={t('memorisation.diary.empty')}
                            message={t('memorisation.diary.emptyHint')}
                        />
                    )}
                </DataBoundary>
            }
            footer={
                hasMore && (
                    <Button
                        label={t('common.showMore')}
                        variant="secondary"
                        requiresConnection
                        isBusy={loadMore.isPending}
                        onPress={loadMore.run}
                    />
                )
            }
        />
    );
}
