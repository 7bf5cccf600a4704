import { assignmentsByTask } from '@rehal/functions/domain/tasks/queries';
import { compareByName } from '@rehal/functions/domain/text';
import { getMonth } from '@rehal/functions/domain/time';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ReviewList from '../../components/tasks/ReviewList';
import TaskCardList from '../../components/tasks/TaskCardList';
import TaskFigures from '../../components/tasks/TaskFigures';
import TaskInstructions from '../../components/tasks/TaskInstructions';
import TaskMenuButton from '../../components/tasks/TaskMenuButton';
import { useClass } from '../../hooks/useClasses';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useLiveDocument, useLiveQuery } from '../../hooks/useLiveData';
import { useSeriesCopies } from '../../hooks/useTaskLists';
import { useWithPupilNames } from '../../hooks/useTaskReview';
import { formatDay, formatMonth, joinDetails } from '../../utils/format';
import { describeDue, describeRepeat, describeReviewRow } from '../../utils/tasks/describeTask';

// Work to review comes first, then who is outstanding.
const STATUS_RANKS = { submitted: 0, returned: 1, started: 1, assigned: 1, missed: 1, approved: 2 };

function compareAssignments(first, second) {
    return STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || compareByName(first, second);
}

function SingleTask({ task, screenProps }) {
    const { t } = useTranslation();
    const result = useWithPupilNames(
        useLiveQuery(assignmentsByTask, { classId: task.classId, taskId: task.id }),
    );
    const assignments = result.data && [...result.data].sort(compareAssignments);
    return (
        <ReviewList
            {...screenProps}
            result={{ ...result, data: assignments }}
            describeRow={describeReviewRow}
            listTitle={t('tasks.pupils')}
            header={assignments?.length > 0 && <TaskFigures assignments={assignments} />}
            listFooter={<TaskInstructions task={task} />}
            empty={<EmptyState icon={Users} title={t('tasks.noPupils')} message={t('tasks.noPupilsHint')} />}
        />
    );
}

function RepeatingTask({ task, screenProps }) {
    const { t } = useTranslation();
    const result = useSeriesCopies(task);
    return (
        <Screen {...screenProps} isScrollable={false}>
            <TaskCardList
                result={result}
                getSectionTitle={({ day }) => formatMonth(getMonth(day))}
                getCardTitle={({ day }) => formatDay(day)}
                header={<TaskInstructions task={task} />}
                empty={
                    <EmptyState icon={Repeat} title={t('tasks.noCopies')} message={t('tasks.noCopiesHint')} />
                }
            />
        </Screen>
    );
}

export default function TaskScreen({ route }) {
    const { t } = useTranslation();
    const clock = useInstitutionClock();
    const result = useLiveDocument('tasks', route.params.taskId);
    const task = result.data;
    const schoolClass = useClass(task?.classId).data;
    if (!task) return <Screen title={t('tasks.task')} result={result} />;

    const screenProps = {
        title: task.title,
        subtitle: joinDetails(
            schoolClass?.name,
            task.repeat ? describeRepeat(task.repeat) : describeDue(task, clock),
        ),
        action: <TaskMenuButton task={task} schoolClass={schoolClass} />,
    };
    const Content = task.repeat ? RepeatingTask : SingleTask;
    return <Content task={task} screenProps={screenProps} />;
}
