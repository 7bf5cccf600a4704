import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import NoMatches from '../../components/common/NoMatches';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import AddPeopleMenu from '../../components/people/AddPeopleMenu';
import DirectoryFilterSheet from '../../components/people/DirectoryFilterSheet';
import DirectoryList from '../../components/people/DirectoryList';
import DuplicatesNotice from '../../components/people/DuplicatesNotice';
import MemberRow from '../../components/people/MemberRow';
import StudentRow from '../../components/people/StudentRow';
import { useViewer } from '../../context/ViewerContext';
import { usePeopleDirectory } from '../../hooks/usePeopleDirectory';
import { DEFAULT_FILTER, GROUP_NAMES } from '../../utils/people/directoryQueries';

export default function PeopleScreen({ navigation }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const [group, setGroup] = useState('students');
    const [filtersByGroup, setFiltersByGroup] = useState({});
    const [searchText, setSearchText] = useState('');
    const [openSheet, setOpenSheet] = useState(null);
    const defaultFilter = { value: DEFAULT_FILTER, label: t(`people.${group}.filters.${DEFAULT_FILTER}`) };
    const filter = filtersByGroup[group] ?? defaultFilter;
    const isFiltered = filter.value !== DEFAULT_FILTER;
    const directory = usePeopleDirectory({ group, filter: filter.value, searchText });
    const setFilter = (option) => setFiltersByGroup({ ...filtersByGroup, [group]: option });
    const closeSheet = () => setOpenSheet(null);

    const renderRow = (record) =>
        group === 'students' ? (
            <StudentRow
                student={record}
                onPress={() => navigation.navigate('StudentDetails', { studentId: record.id })}
            />
        ) : (
            <MemberRow
                member={record}
                onPress={() => navigation.navigate('MemberDetails', { userId: record.id })}
            />
        );

    function renderEmpty() {
        if (searchText) return <NoMatches />;
        return isFiltered ? (
            <EmptyState
                icon={ListFilter}
                tone="grey"
                title={t('people.emptyFilter')}
                actionLabel={t('people.clearFilter')}
                onAction={() => setFilter(defaultFilter)}
            />
        ) : (
            <EmptyState
                icon={Users}
                title={t(`people.${group}.emptyTitle`)}
                message={t(`people.${group}.emptyMessage`)}
                actionLabel={t('people.menu.title')}
                onAction={() => setOpenSheet('add')}
            />
        );
    }

    const header = (
        <>
            <SegmentedControl
                label={t('people.group')}
                options={GROUP_NAMES.map((value) => ({ value, label: t(`people.${value}.title`) }))}
                value={group}
                onChange={setGroup}
            />
            <Row gap="sm">
                <Column isFlexible>
                    <SearchField
                        label={t(`people.${group}.search`)}
                        value={searchText}
                        onChange={setSearchText}
                    />
                </Column>
                <IconButton
                    icon={ListFilter}
                    variant={isFiltered ? 'tinted' : 'round'}
                    tone={isFiltered ? 'violet' : 'blue'}
                    label={t('people.filter')}
                    onPress={() => setOpenSheet('filter')}
                />
            </Row>
            {group === 'students' && !searchText && <DuplicatesNotice />}
            <SectionHeader
                title={filter.label}
                count={directory.count}
                tone={isFiltered ? 'violet' : 'blue'}
            />
        </>
    );
    const actions = (
        <Row gap="sm">
            <IconButton
                icon={Ticket}
                label={t('people.invites.title')}
                onPress={() => navigation.navigate('Invites')}
            />
            <Button label={t('people.add')} icon={Plus} isCompact onPress={() => setOpenSheet('add')} />
        </Row>
    );
    return (
        <Screen
            title={t('people.title')}
            subtitle={institution.name}
            action={actions}
            headerResult={directory}
            isScrollable={false}
            isWide
        >
            <DirectoryList
                directory={directory}
                renderRow={renderRow}
                header={header}
                empty={renderEmpty()}
            />
            {openSheet === 'add' && <AddPeopleMenu title={t('people.menu.title')} onClose={closeSheet} />}
            {openSheet === 'filter' && (
                <DirectoryFilterSheet
                    group={group}
                    value={filter.value}
                    onChange={setFilter}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
}
