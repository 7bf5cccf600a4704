import { useNavigation } from '@react-navigation/native';
import { isUnsubmitted } from '@rehal/functions/domain/tasks/assignments';
import { useTranslation } from 'react-i18next';
import {
    describeDue,
    describePathLink,
    describeWeekdays,
    getDisplayStatus,
} from '../../utils/tasks/describeTask';
import { joinDetails } from '../../utils/format';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import AssignmentPill from './AssignmentPill';
import { getTaskIcon, STATUS_STYLES } from './taskStyles';

function describeSchedule(assignment, clock) {
    if (assignment.seriesId && assignment.day === clock.today) return describeWeekdays(assignment.weekdays);
    if (assignment.pathTitle && assignment.dueAt === null) return describePathLink(assignment);
    return describeDue(assignment, clock);
}

/** One of the student's own assignments. `namesOverdue` is for a list with no Overdue heading. */
export default function AssignmentCard({ assignment, clock, namesOverdue = false }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { taskId, title, points, isPending } = assignment;
    const status = getDisplayStatus(assignment, clock.now);
    const { tone } = STATUS_STYLES[status];
    const pointsPill = points > 0 && <Pill label={t('tasks.pointsGain', { points })} tone="gold" />;
    return (
        <Card isPadded={false} edgeTone={tone}>
            <ListRow
                title={title}
                subtitle={joinDetails(
                    namesOverdue && status === 'overdue' && t('tasks.statuses.overdue'),
                    assignment.status === 'started' && t('tasks.statuses.started'),
                    isPending ? t('common.waiting') : describeSchedule(assignment, clock),
                )}
                leading={<IconTile icon={getTaskIcon(assignment)} tone={tone} />}
                trailing={
                    isUnsubmitted(assignment) ? (
                        pointsPill
                    ) : (
                        <AssignmentPill status={status} isPending={isPending} />
                    )
                }
                onPress={() => navigation.navigate('TaskDetail', { taskId })}
            />
        </Card>
    );
}
