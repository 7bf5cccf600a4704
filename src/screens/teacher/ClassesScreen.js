import { splitIntoChunks } from '@rehal/functions/domain/arrays';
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
import SplitColumns from '../../components/common/SplitColumns';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useIsWide } from '../../hooks/useIsWide';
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

/** Only the first row has a `heading`. */
function listSectionRows(summaries, heading, columnCount) {
    return splitIntoChunks(summaries, columnCount).map((rowSummaries, index) => ({
        id: rowSummaries[0].id,
        summaries: rowSummaries,
        heading: heading && index === 0 && { ...heading, count: summaries.length },
    }));
}

export default function ClassesScreen({ navigation }) {
    const { t } = useTranslation();
    const isAdmin = useViewer().view === 'admin';
    const today = useToday();
    const result = useClassSummaries({ includesArchived: true });
    const search = useSearch(result.data ?? [], { getText: (summary) => summary.schoolClass.name });
    const summaries = search.matches.filter((summary) => !summary.schoolClass.isArchived);
    const archivedSummaries = search.matches.filter((summary) => summary.schoolClass.isArchived);
    const columnCount = useIsWide() ? 2 : 1;
    const todaySummaries = summaries.filter((summary) => summary.isToday);
    const otherSummaries = summaries.filter((summary) => !summary.isToday);
    const otherHeading = todaySummaries.length > 0 && { title: t('attendance.classes.other'), tone: 'grey' };
    const rows = [
        ...listSectionRows(todaySummaries, { title: t('common.today') }, columnCount),
        ...listSectionRows(otherSummaries, otherHeading, columnCount),
    ];

    const renderRow = ({ heading, summaries: [first, second] }) => (
        <Column>
            {heading && <SectionHeader {...heading} />}
            <SplitColumns
                first={<ClassCard summary={first} />}
                second={columnCount > 1 && <Column>{second && <ClassCard summary={second} />}</Column>}
            />
        </Column>
    );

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
            isWide
        >
            {() => (
                <CardList
                    items={rows}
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
