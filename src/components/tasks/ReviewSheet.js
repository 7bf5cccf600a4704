import { feedbackFormSchema } from '@rehal/functions/domain/tasks/schemas';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useApproval, useReturn, useRevocation } from '../../hooks/useTaskReview';
import { joinDetails } from '../../utils/format';
import { describeReviewStatus, getDisplayStatus } from '../../utils/tasks/describeTask';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import { UndoIcon } from '../common/directionalIcons';
import ErrorNotice from '../common/ErrorNotice';
import FormField from '../common/FormField';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import { STAFF_STATUS_STYLES } from './taskStyles';
import TextCard from './TextCard';

function RevocationButton({ assignment: { id, name, points }, onDone }) {
    const { t } = useTranslation();
    const revocation = useRevocation();

    async function revokeApproval() {
        if (await revocation.run({ assignmentIds: [id] }, { name, count: points })) onDone();
    }

    return (
        <Button
            label={t('tasks.revoke.action')}
            variant="danger"
            requiresConnection
            isBusy={revocation.isPending}
            onPress={revokeApproval}
        />
    );
}

function ReviewFooter({ assignment, form, onDone }) {
    const { t } = useTranslation();
    const approval = useApproval();
    const returning = useReturn();
    const isSubmitted = assignment.status === 'submitted';

    async function sendReview(action, feedback) {
        if (await action.run({ assignmentIds: [assignment.id], feedback })) onDone();
    }

    function returnWork({ feedback }) {
        if (feedback) return sendReview(returning, feedback);
        return form.setError(
            'feedback',
            { message: t('tasks.validation.feedbackRequired') },
            { shouldFocus: true },
        );
    }

    return (
        <>
            <ErrorNotice error={approval.error ?? returning.error} />
            <ButtonRow>
                {isSubmitted && (
                    <Button
                        label={t('tasks.review.return')}
                        icon={UndoIcon}
                        variant="danger"
                        requiresConnection
                        isBusy={returning.isPending}
                        disabled={approval.isPending}
                        onPress={form.handleSubmit(returnWork)}
                    />
                )}
                <Button
                    label={t(isSubmitted ? 'tasks.review.approve' : 'tasks.review.approveOnPaper')}
                    icon={Check}
                    requiresConnection
                    isBusy={approval.isPending}
                    disabled={returning.isPending}
                    onPress={form.handleSubmit(({ feedback }) => sendReview(approval, feedback))}
                />
            </ButtonRow>
        </>
    );
}

/** Reviews one assignment, which carries its student's `name`. */
export default function ReviewSheet({ assignment, onClose }) {
    const { t } = useTranslation();
    const clock = useInstitutionClock();
    const { form, clearDraft } = useDraftForm(`taskFeedback/${assignment.id}`, feedbackFormSchema, {
        feedback: '',
    });
    const { name, title, points, note, feedback } = assignment;
    const isApproved = assignment.status === 'approved';

    function finishReview() {
        clearDraft();
        onClose();
    }

    const footer = isApproved ? (
        <RevocationButton assignment={assignment} onDone={onClose} />
    ) : (
        <ReviewFooter assignment={assignment} form={form} onDone={finishReview} />
    );
    return (
        <Sheet
            title={name}
            subtitle={joinDetails(title, t('tasks.points', { count: points }))}
            onClose={onClose}
            footer={footer}
        >
            <Notice
                message={describeReviewStatus(assignment, clock)}
                {...STAFF_STATUS_STYLES[getDisplayStatus(assignment, clock.now)]}
            />
            <TextCard label={t('tasks.review.note')} text={note} />
            <TextCard
                label={t(isApproved ? 'tasks.review.feedback' : 'tasks.earlierFeedback')}
                text={feedback}
            />
            {!isApproved && (
                <FormField form={form} name="feedback" label={t('tasks.review.feedback')} multiline />
            )}
        </Sheet>
    );
}
