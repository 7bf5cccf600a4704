import { useNavigation } from '@react-navigation/native';
import { ACTIVE_STATUSES, isOverdue } from '@rehal/functions/domain/tasks/assignments';
import { assignmentsByPupilAndStatuses } from '@rehal/functions/domain/tasks/queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/useClasses';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { combineResults, useLiveQueries } from '../../hooks/useLiveData';
import { usePageLimit } from '../../hooks/usePaging';
import { useStudentEnrolments } from '../../hooks/usePaths';
import { useProgress } from '../../hooks/useProgress';
import { useWithPupilNames } from '../../hooks/useTaskReview';
import { formatPercent, joinDetails } from '../../utils/format';
import { ACTIVE_ASSIGNMENTS_MAX_COUNT } from '../../utils/tasks/assignmentSources';
import { describeDue, getDisplayStatus } from '../../utils/tasks/describeTask';
import { countStatuses, getCompletion } from '../../utils/tasks/taskStats';
import DataBoundary from '../common/DataBoundary';
import FigureCard from '../common/FigureCard';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import EnrolmentCard from '../paths/EnrolmentCard';
import ReviewSheet from './ReviewSheet';
import ShowMoreButton from './ShowMoreButton';
import { STAFF_STATUS_STYLES } from './taskStyles';

const ROW_PAGE_SIZE = 5;

/** The pupil's unapproved work in those of their classes that the viewer manages. */
function usePupilAssignments(studentId) {
    const parameterSets = (useClasses().data ?? [])
        .filter((schoolClass) => schoolClass.studentIds.includes(studentId))
        .map(({ id }) => ({
            classId: id,
            studentId,
            statuses: ACTIVE_STATUSES,
            limit: ACTIVE_ASSIGNMENTS_MAX_COUNT,
        }));
    return useWithPupilNames(useLiveQueries(assignmentsByPupilAndStatuses, parameterSets));
}

function CompletionAndWork({ assignments, progress }) {
    const { t } = useTranslation();
    const clock = useInstitutionClock();
    const { limit, showMore } = usePageLimit(ROW_PAGE_SIZE);
    const [openAssignment, setOpenAssignment] = useState(null);
    const { tasksAssigned: total = 0, tasksApproved: approved = 0 } = progress.totals;
    const { share, segments } = getCompletion({
        total,
        approved,
        submitted: countStatuses(assignments).submitted,
    });
    const overdueAssignments = assignments.filter((assignment) => isOverdue(assignment, clock.now));
    const otherAssignments = assignments.filter((assignment) => !overdueAssignments.includes(assignment));

    function renderRow(assignment) {
        const status = getDisplayStatus(assignment, clock.now);
        return (
            <ListRow
                key={assignment.id}
                title={assignment.title}
                subtitle={joinDetails(assignment.className, describeDue(assignment, clock))}
                trailing={<Pill label={t(`tasks.statuses.${status}`)} {...STAFF_STATUS_STYLES[status]} />}
                onPress={() => setOpenAssignment(assignment)}
            />
        );
    }

    return (
        <>
            <FigureCard
                figure={formatPercent(share)}
                tone={share ? 'green' : 'grey'}
                title={
                    total > 0
                        ? t('tasks.approvedOfTotal', { approvedCount: approved, count: total })
                        : t('tasks.none')
                }
                subtitle={total > 0 && t('tasks.overdueCount', { count: overdueAssignments.length })}
                segments={segments}
            />
            {assignments.length > 0 && (
                <RowGroup>
                    {[...overdueAssignments, ...otherAssignments].slice(0, limit).map(renderRow)}
                </RowGroup>
            )}
            {assignments.length > limit && <ShowMoreButton onPress={showMore} />}
            {openAssignment && (
                <ReviewSheet assignment={openAssignment} onClose={() => setOpenAssignment(null)} />
            )}
        </>
    );
}

/** A pupil's task completion, overdue and other unapproved work, and paths, for staff. */
export default function StudentTaskSummary({ studentId }) {
    const navigation = useNavigation();
    const result = combineResults({
        assignments: usePupilAssignments(studentId),
        progress: useProgress(studentId),
    });
    const enrolments = useStudentEnrolments(studentId).data ?? [];
    return (
        <>
            <DataBoundary result={result} skeletonRowCount={1}>
                {(data) => <CompletionAndWork {...data} />}
            </DataBoundary>
            {enrolments.map((enrolment) => (
                <EnrolmentCard
                    key={enrolment.id}
                    enrolment={enrolment}
                    onPress={() =>
                        navigation.navigate('PathEnrolment', { pathId: enrolment.pathId, studentId })
                    }
                />
            ))}
        </>
    );
}
