import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import ClassCard from '../../components/attendance/ClassCard';
import NoClasses from '../../components/attendance/NoClasses';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import Column from '../../components/common/Column';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useSearch } from '../../hooks/useSearch';
import { useClassSummaries } from '../../hooks/useSessions';
import { formatDay } from '../../utils/format';

function ArchivedClasses({ summaries, onOpen }) {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('attendance.classes.archived')} count={summaries.length} tone="grey" />
            <RowGroup>
                {summaries.map(({ id, schoolClass }) => (
                    <ListRow
                        key={id}
                        title={schoolClass.name}
                        leading={<IconTile icon={Archive} tone="grey" />}
                        onPress={() => onOpen(id)}
                    />
                ))}
            </RowGroup>
        </>
    );
}

export default function ClassesScreen({ navigation }) {
    const { t } = useTranslation();
    const isAdmin = useViewer().view === 'admin';
    const today = useToday();
    const result = useClassSummaries({ includesArchived: true });
    const search = useSearch(result.data ?? [], { getText: (summary) => summary.schoolClass.name });
    const summaries = search.matches.filter((summary) => !summary.schoolClass.isArchived);
    const archivedSummaries = search.matches.filter((summary) => summary.schoolClass.isArchived);
    const todayCount = summaries.filter((summary) => summary.isToday).length;

    function renderRow(summary, index) {
        return (
            <Column>
                {todayCount > 0 && index === 0 && (
                    <SectionHeader title={t('common.today')} count={todayCount} />
                )}
                {todayCount > 0 && index === todayCount && (
                    <SectionHeader
                        title={t('attendance.classes.other')}
                        count={summaries.length - todayCount}
                        tone="grey"
                    />
                )}
                <ClassCard summary={summary} />
            </Column>
        );
    }

    return (
        <Screen
            title={t('attendance.classes.title')}
            subtitle={formatDay(today)}
            action={
                isAdmin && (
                    <Button
                        label={t('attendance.classes.new')}
                        icon={Plus}
                        isCompact
                        onPress={() => navigation.navigate('ClassEditor')}
                    />
                )
            }
            result={result}
            isScrollable={false}
        >
            {() => (
                <CardList
                    items={summaries}
                    renderRow={renderRow}
                    isGrouped={false}
                    initialNumToRender={6}
                    header={
                        search.isSearchable && (
                            <SearchField label={t('attendance.classes.search')} {...search.fieldProps} />
                        )
                    }
                    footer={
                        archivedSummaries.length > 0 && (
                            <ArchivedClasses
                                summaries={archivedSummaries}
                                onOpen={(classId) => navigation.navigate('Class', { classId })}
                            />
                        )
                    }
                    empty={search.isSearching ? <NoMatches /> : <NoClasses />}
                />
            )}
        </Screen>
    );
}
