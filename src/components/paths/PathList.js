import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { usePaths } from '../../hooks/usePaths';
import { useSearch } from '../../hooks/useSearch';
import { joinDetails } from '../../utils/format';
import Button from '../common/Button';
import CardList from '../common/CardList';
import DataBoundary from '../common/DataBoundary';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import NoMatches from '../common/NoMatches';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import ShowMoreButton from '../tasks/ShowMoreButton';

/** The Tasks screen's list of the institution's learning paths. */
export default function PathList({ viewSwitch }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { staffNames } = useViewer().institution;
    const result = usePaths();
    const search = useSearch(result.data ?? [], { getText: (path) => path.title });
    const openEditor = () => navigation.navigate('PathEditor');

    const renderRow = ({ id, title, steps, createdBy }) => (
        <ListRow
            title={title}
            subtitle={joinDetails(t('paths.stepCount', { count: steps.length }), staffNames?.[createdBy])}
            leading={<IconTile icon={Route} />}
            onPress={() => navigation.navigate('Path', { pathId: id })}
        />
    );
    const renderEmptyState = () =>
        search.isSearching ? (
            <NoMatches />
        ) : (
            <EmptyState
                icon={Route}
                title={t('paths.none')}
                message={t('paths.noneHint')}
                actionLabel={t('paths.create')}
                onAction={openEditor}
            />
        );
    return (
        <Screen
            title={t('tasks.title')}
            subtitle={t('paths.title')}
            action={<Button label={t('paths.new')} icon={Plus} isCompact onPress={openEditor} />}
            headerResult={result}
            isScrollable={false}
        >
            <CardList
                items={search.matches}
                renderRow={renderRow}
                header={
                    <>
                        {viewSwitch}
                        {search.isSearchable && (
                            <SearchField label={t('common.search')} {...search.fieldProps} />
                        )}
                    </>
                }
                footer={result.hasMore && <ShowMoreButton onPress={result.showMore} />}
                empty={<DataBoundary result={result}>{renderEmptyState}</DataBoundary>}
            />
        </Screen>
    );
}
