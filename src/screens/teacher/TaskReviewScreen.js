import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import ReviewList from '../../components/tasks/ReviewList';
import ShowMoreButton from '../../components/tasks/ShowMoreButton';
import { useTaskReviewQueue } from '../../hooks/useTaskReview';
import { joinDetails } from '../../utils/format';
import { describeReviewRow } from '../../utils/tasks/describeTask';

function describeRow(assignment, clock) {
    return [joinDetails(assignment.title, assignment.className), describeReviewRow(assignment, clock)].join(
        '\n',
    );
}

export default function TaskReviewScreen() {
    const { t } = useTranslation();
    const result = useTaskReviewQueue();
    return (
        <ReviewList
            title={t('tasks.review.title')}
            result={result}
            describeRow={describeRow}
            listTitle={t('tasks.review.oldestFirst')}
            listFooter={result.hasMore && <ShowMoreButton onPress={result.showMore} />}
            empty={
                <EmptyState
                    icon={CheckCheck}
                    tone="green"
                    title={t('tasks.review.none')}
                    message={t('tasks.review.noneHint')}
                />
            }
        />
    );
}
