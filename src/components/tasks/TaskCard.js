import { useNavigation } from '@react-navigation/native';
import { listTargetStudentIds } from '@rehal/functions/domain/tasks/tasks';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { formatPercent, joinDetails } from '../../utils/format';
import { describeDue, describeRepeat } from '../../utils/tasks/describeTask';
import { getCompletion } from '../../utils/tasks/taskStats';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

/** A task from useTaskLists, with its completion. A series has none of its own. */
export default function TaskCard({ task, title = task.title, schoolClass, clock }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openTask = () => navigation.push('Task', { taskId: task.id });

    if (task.repeat) {
        return (
            <Card isPadded={false}>
                <ListRow
                    title={title}
                    subtitle={joinDetails(schoolClass?.name, describeRepeat(task.repeat))}
                    leading={<IconTile icon={Repeat} />}
                    onPress={openTask}
                />
            </Card>
        );
    }

    const { approvedCount: approved, submittedCount: submitted } = task;
    // `assignedCount` is missing until the task's trigger has run.
    const total = task.assignedCount ?? listTargetStudentIds(task, schoolClass).length;
    const { share, segments } = getCompletion({ total, approved, submitted });
    return (
        <Card onPress={openTask} style={styles.card}>
            <Row>
                <Column gap="none" isFlexible>
                    <AppText variant="label" numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="caption">
                        {joinDetails(schoolClass?.name, describeDue(task, clock))}
                    </AppText>
                </Column>
                <AppText variant="stat">{formatPercent(share)}</AppText>
            </Row>
            <ProgressBar label={t('tasks.completion')} segments={segments} />
            <AppText variant="caption">
                {joinDetails(
                    t('tasks.list.approvedCount', { count: approved }),
                    t('tasks.list.submittedCount', { count: submitted }),
                    t('tasks.list.outstandingCount', { count: total - approved - submitted }),
                )}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, paddingVertical: 14 },
});
