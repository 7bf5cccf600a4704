import { isOpen } from '@rehal/functions/domain/tasks/assignments';
import { submissionSchema } from '@rehal/functions/domain/tasks/schemas';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import AssignmentDetails from '../../components/tasks/AssignmentDetails';
import TextCard from '../../components/tasks/TextCard';
import { showToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAssignment, useUpdateAssignment } from '../../hooks/useAssignments';
import { useDraftForm } from '../../hooks/useDraftForm';

function SubmissionForm({ assignment, screenProps, onSubmitted }) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const updateAssignment = useUpdateAssignment(assignment);
    const { form, clearDraft } = useDraftForm(`taskNote/${assignment.id}`, submissionSchema, {
        note: assignment.note ?? '',
    });

    const submission = useAction(async ({ note }) => {
        if (!(await updateAssignment('submitted', note || null))) return;
        clearDraft();
        haptics.playHaptic('success');
        showToast(t('tasks.detail.submitted'));
        onSubmitted();
    });

    const footer = (
        <ButtonRow>
            {assignment.status === 'assigned' && (
                <Button
                    label={t('tasks.detail.start')}
                    variant="secondary"
                    onPress={() => updateAssignment('started')}
                />
            )}
            <Button
                label={t(assignment.status === 'returned' ? 'tasks.detail.resubmit' : 'tasks.detail.submit')}
                icon={Check}
                onPress={form.handleSubmit(submission.run)}
            />
        </ButtonRow>
    );
    return (
        <Screen {...screenProps} footer={footer}>
            <AssignmentDetails assignment={assignment} />
            <Card>
                <FormField form={form} name="note" label={t('tasks.detail.note')} multiline />
            </Card>
        </Screen>
    );
}

export default function TaskDetailScreen({ route, navigation }) {
    const { t } = useTranslation();
    const result = useAssignment(route.params.taskId);
    const assignment = result.data;
    const screenProps = {
        title: t('tasks.task'),
        subtitle: assignment && t(`tasks.types.${assignment.type}`),
    };

    if (assignment === undefined) return <Screen {...screenProps} result={result} />;
    if (assignment === null) {
        return (
            <Screen {...screenProps}>
                <EmptyState
                    icon={SearchX}
                    tone="grey"
                    title={t('tasks.detail.withdrawn')}
                    message={t('tasks.detail.withdrawnHint')}
                />
            </Screen>
        );
    }
    if (isOpen(assignment)) {
        return (
            <SubmissionForm
                key={assignment.id}
                assignment={assignment}
                screenProps={screenProps}
                onSubmitted={navigation.goBack}
            />
        );
    }
    return (
        <Screen {...screenProps}>
            <AssignmentDetails assignment={assignment} />
            <TextCard label={t('tasks.detail.yourNote')} text={assignment.note} />
            {assignment.status === 'submitted' && <Notice message={t('tasks.detail.awaitingReview')} />}
            {assignment.status === 'missed' && <Notice tone="grey" message={t('tasks.detail.missed')} />}
        </Screen>
    );
}
