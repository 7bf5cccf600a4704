import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import CardList from '../common/CardList';
import DataBoundary from '../common/DataBoundary';
import ErrorNotice from '../common/ErrorNotice';

/** A usePeopleDirectory result. The header stays mounted while it loads, so a search field keeps its focus. */
export default function DirectoryList({ directory, empty, ...listProps }) {
    const { t } = useTranslation();

    function renderFooter() {
        if (directory.data && directory.error)
            return <ErrorNotice error={directory.error} onRetry={directory.retry} />;
        if (!directory.hasMore) return null;
        return (
            <Button
                label={t('common.showMore')}
                variant="plain"
                requiresConnection
                isBusy={directory.isLoadingMore}
                onPress={directory.showMore}
            />
        );
    }

    return (
        <CardList
            items={directory.data ?? []}
            empty={<DataBoundary result={directory}>{() => empty}</DataBoundary>}
            footer={renderFooter()}
            onEndReached={directory.showMore}
            onEndReachedThreshold={0.2}
            {...listProps}
        />
    );
}
