import { listIds, toggleItem } from '@rehal/functions/domain/arrays';
import { REVIEW_MAX_ASSIGNMENT_COUNT } from '@rehal/functions/domain/tasks/schemas';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useSearch } from '../../hooks/useSearch';
import { useApproval } from '../../hooks/useTaskReview';
import Button from '../common/Button';
import CardList from '../common/CardList';
import NoMatches from '../common/NoMatches';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import SectionHeader from '../common/SectionHeader';
import SubmitFooter from '../common/SubmitFooter';
import ReviewRow from './ReviewRow';
import ReviewSheet from './ReviewSheet';

const getSearchText = ({ name, title, className }) => `${name} ${title} ${className}`;

/** Approves the selection, or all the submitted work if nothing is selected. */
function ApprovalFooter({ selectedIds, submittedIds, approval, onApproved }) {
    const { t } = useTranslation();
    const hasSelection = selectedIds.length > 0;
    const assignmentIds = (hasSelection ? selectedIds : submittedIds).slice(0, REVIEW_MAX_ASSIGNMENT_COUNT);

    async function approveAssignments() {
        if (await approval.run({ assignmentIds })) onApproved();
    }

    const labelKey = hasSelection ? 'tasks.review.approveSelected' : 'tasks.review.approveSubmitted';
    return (
        <SubmitFooter
            action={approval}
            label={t(labelKey, { count: assignmentIds.length })}
            icon={CheckCheck}
            onPress={approveAssignments}
        />
    );
}

/** A screen of pupils' assignments, to review one by one or approve together. `result` is from useWithPupilNames. */
export default function ReviewList({
    result,
    describeRow,
    listTitle,
    header,
    listFooter,
    empty,
    ...screenProps
}) {
    const { t } = useTranslation();
    const clock = useInstitutionClock();
    const approval = useApproval();
    const [checkedIds, setCheckedIds] = useState([]);
    const [openAssignment, setOpenAssignment] = useState(null);
    const assignments = result.data ?? [];
    const search = useSearch(assignments, { getText: getSearchText });

    const isApprovable = ({ status }) => status !== 'approved';
    const selectedIds = listIds(assignments.filter(isApprovable)).filter((id) => checkedIds.includes(id));
    const selectableIds = listIds(search.matches.filter(isApprovable));
    const submittedIds = listIds(search.matches.filter(({ status }) => status === 'submitted'));
    const hasSelection = selectedIds.length > 0;

    const selectionButton = selectableIds.length > 0 && (
        <Button
            label={t(hasSelection ? 'common.selectNone' : 'common.selectAll')}
            variant="plain"
            isCompact
            onPress={() => setCheckedIds(hasSelection ? [] : selectableIds)}
        />
    );
    const listHeader = (
        <>
            {header}
            {assignments.length > 0 && (
                <SectionHeader title={listTitle} count={assignments.length} action={selectionButton} />
            )}
            {search.isSearchable && <SearchField label={t('common.search')} {...search.fieldProps} />}
        </>
    );
    const renderRow = (assignment) => (
        <ReviewRow
            assignment={assignment}
            subtitle={describeRow(assignment, clock)}
            now={clock.now}
            isSelected={selectedIds.includes(assignment.id)}
            onToggle={() => setCheckedIds(toggleItem(selectedIds, assignment.id))}
            onOpen={() => setOpenAssignment(assignment)}
        />
    );
    const footer = (hasSelection || submittedIds.length > 0) && (
        <ApprovalFooter
            selectedIds={selectedIds}
            submittedIds={submittedIds}
            approval={approval}
            onApproved={() => setCheckedIds([])}
        />
    );
    return (
        <Screen {...screenProps} result={result} isScrollable={false} footer={footer}>
            {() => (
                <>
                    <CardList
                        items={search.matches}
                        renderRow={renderRow}
                        header={listHeader}
                        footer={listFooter}
                        empty={search.isSearching ? <NoMatches /> : empty}
                    />
                    {openAssignment && (
                        <ReviewSheet assignment={openAssignment} onClose={() => setOpenAssignment(null)} />
                    )}
                </>
            )}
        </Screen>
    );
}
