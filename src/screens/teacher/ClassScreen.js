import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import SessionButton from '../../components/attendance/SessionButton';
import Avatar from '../../components/common/Avatar';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import SplitColumns from '../../components/common/SplitColumns';
import ClassPeopleActions from '../../components/people/ClassPeopleActions';
import { useViewer } from '../../context/ViewerContext';
import { useSearch } from '../../hooks/useSearch';
import { useClassSummaries } from '../../hooks/useSessions';
import { describeSchedule } from '../../utils/attendance/describeAttendance';
import { formatList, joinDetails } from '../../utils/format';
import { listPupils } from '../../utils/roster';

export default function ClassScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { view, institution } = useViewer();
    const { classId } = route.params;
    const result = useClassSummaries({ includesArchived: true });
    const summary = result.data && (result.data.find(({ id }) => id === classId) ?? null);
    const schoolClass = summary?.schoolClass;
    const search = useSearch(schoolClass ? listPupils(schoolClass) : []);
    const isAdmin = view === 'admin';
    const teacherNames = schoolClass?.teacherIds.flatMap((userId) => institution.staffNames?.[userId] ?? []);

    const links = (
        <RowGroup>
            <ListRow
                title={t('attendance.registers.title')}
                subtitle={t('attendance.class.registersHint')}
                leading={<IconTile icon={CalendarDays} />}
                onPress={() => navigation.navigate('Registers', { classId })}
            />
            {isAdmin && (
                <ListRow
                    title={t('attendance.cards.title')}
                    subtitle={t('attendance.class.cardsHint')}
                    leading={<IconTile icon={IdCard} />}
                    onPress={() => navigation.navigate('Cards', { classId })}
                />
            )}
        </RowGroup>
    );
    const renderHeader = () => (
        <>
            <SplitColumns
                first={links}
                second={isAdmin && <ClassPeopleActions schoolClass={schoolClass} />}
            />
            <SectionHeader title={t('attendance.class.pupils')} count={schoolClass.studentIds.length} />
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
        </>
    );
    const empty = search.isSearching ? (
        <NoMatches />
    ) : (
        <EmptyState
            icon={Users}
            title={t('attendance.class.noPupils')}
            message={t(isAdmin ? 'attendance.class.noPupilsAdminHint' : 'attendance.class.noPupilsHint')}
        />
    );

    return (
        <Screen
            title={schoolClass?.name ?? t('attendance.columns.class')}
            subtitle={schoolClass && joinDetails(describeSchedule(schoolClass), formatList(teacherNames))}
            action={
                isAdmin &&
                schoolClass && (
                    <IconButton
                        icon={Pencil}
                        label={t('attendance.class.edit')}
                        onPress={() => navigation.navigate('ClassEditor', { classId })}
                    />
                )
            }
            result={{ ...result, data: summary }}
            isScrollable={false}
            isWide
            footer={schoolClass && !schoolClass.isArchived && <SessionButton summary={summary} />}
        >
            {() => (
                <CardList
                    items={search.matches}
                    renderRow={({ id, name }) => (
                        <ListRow
                            title={name}
                            leading={<Avatar name={name} />}
                            onPress={() => navigation.navigate('Student', { studentId: id })}
                        />
                    )}
                    header={renderHeader()}
                    empty={empty}
                />
            )}
        </Screen>
    );
}
