import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useReviewSummary } from '../../hooks/useTaskLists';
import { describeTimestamp } from '../../utils/tasks/describeTask';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** Renders nothing while no work waits for a review. */
export default function ReviewSummaryCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const clock = useInstitutionClock();
    const { count, oldestAt } = useReviewSummary().data ?? {};
    if (!oldestAt) return null;
    return (
        <Card isPadded={false} edgeTone="amber">
            <ListRow
                title={t('tasks.review.waitingCount', { count })}
                subtitle={describeTimestamp('tasks.review.oldest', oldestAt, clock)}
                leading={<IconTile icon={Inbox} tone="amber" />}
                onPress={() => navigation.navigate('TaskReview')}
            />
        </Card>
    );
}
