import { toggleItem } from '@rehal/functions/domain/arrays';
import { CARDS_MAX_PER_CALL } from '@rehal/functions/domain/attendance/schemas';
import { compareByName } from '@rehal/functions/domain/text';
import IdCard from 'lucide-react-native/icons/id-card';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import CheckMark from '../../components/common/CheckMark';
import EmptyState from '../../components/common/EmptyState';
import ErrorNotice from '../../components/common/ErrorNotice';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import { confirmAction } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useClass } from '../../hooks/useClasses';
import { useLiveDocuments } from '../../hooks/useLiveData';
import { useSearch } from '../../hooks/useSearch';
import { useShare } from '../../hooks/useShare';
import { renderCardSheet } from '../../utils/attendance/cardSheet';
import { formatDateTime } from '../../utils/format';

const listIds = (students) => students.slice(0, CARDS_MAX_PER_CALL).map((student) => student.id);

export default function CardsScreen({ route }) {
    const { t } = useTranslation();
    const { institution, timezone } = useViewer();
    const { printHtml } = useShare();
    const classResult = useClass(route.params.classId);
    const schoolClass = classResult.data;
    const studentsResult = useLiveDocuments('students', schoolClass?.studentIds ?? []);
    const students = [...(studentsResult.data ?? [])].sort(compareByName);
    const search = useSearch(students);
    const issuing = useCall('issueCards');
    const [chosenIds, setChosenIds] = useState(null);
    // The server keeps only hashes, so a cancelled print can be repeated only from this copy.
    const [sheetHtml, setSheetHtml] = useState(null);
    const selectedIds = chosenIds ?? listIds(students.filter((student) => !student.cardIssuedAt));
    const selectedStudents = students.filter((student) => selectedIds.includes(student.id));

    async function issueCards() {
        const count = selectedStudents.filter((student) => student.cardIssuedAt).length;
        const question = {
            title: t('attendance.cards.replaceTitle', { count }),
            message: t('attendance.cards.replaceMessage', { count }),
            confirmLabel: t('attendance.cards.replace'),
            isDestructive: true,
        };
        if (count > 0 && !(await confirmAction(question))) return;
        const response = await issuing.run({ studentIds: listIds(selectedStudents) });
        if (!response) return;
        const html = renderCardSheet({
            cards: response.cards,
            className: schoolClass.name,
            institutionName: institution.name,
        });
        setChosenIds([]);
        setSheetHtml(html);
        await printHtml(html);
    }

    const renderRow = ({ id, name, cardIssuedAt }) => (
        <ListRow
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            title={name}
            subtitle={
                cardIssuedAt
                    ? t('attendance.cards.issuedAt', { time: formatDateTime(cardIssuedAt, timezone) })
                    : t('attendance.cards.noCard')
            }
            leading={<Avatar name={name} tone={cardIssuedAt ? 'green' : 'grey'} />}
            trailing={<CheckMark isChecked={selectedIds.includes(id)} />}
            onPress={() => setChosenIds(toggleItem(selectedIds, id).slice(0, CARDS_MAX_PER_CALL))}
        />
    );
    const hasSelection = selectedStudents.length > 0;
    const header = students.length > 0 && (
        <>
            <Notice icon={IdCard} message={t('attendance.cards.explanation')} />
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
            <SectionHeader
                title={t('attendance.class.pupils')}
                count={students.length}
                action={
                    <Button
                        label={t(hasSelection ? 'common.selectNone' : 'common.selectAll')}
                        variant="plain"
                        isCompact
                        onPress={() => setChosenIds(hasSelection ? [] : listIds(students))}
                    />
                }
            />
        </>
    );
    const footer = students.length > 0 && (
        <>
            <ErrorNotice error={issuing.error} />
            {sheetHtml && (
                <Notice
                    tone="green"
                    icon={Printer}
                    message={t('attendance.cards.issued')}
                    actionLabel={t('attendance.cards.printAgain')}
                    onAction={() => printHtml(sheetHtml)}
                />
            )}
            <Button
                label={t('attendance.cards.issue', { count: selectedStudents.length })}
                icon={Printer}
                requiresConnection
                disabled={!hasSelection}
                isBusy={issuing.isPending}
                onPress={issueCards}
            />
        </>
    );
    const empty = search.isSearching ? (
        <NoMatches />
    ) : (
        <EmptyState
            icon={IdCard}
            title={t('attendance.class.noPupils')}
            message={t('attendance.cards.noPupilsHint')}
        />
    );
    return (
        <Screen
            title={t('attendance.cards.title')}
            subtitle={schoolClass?.name}
            result={schoolClass ? studentsResult : classResult}
            isScrollable={false}
            footer={footer}
        >
            {() => <CardList items={search.matches} renderRow={renderRow} header={header} empty={empty} />}
        </Screen>
    );
}
