import { getEnrolmentId } from '@rehal/functions/domain/paths/enrolments';
import { canManageClass } from '@rehal/functions/domain/people/access';
import { getAssignmentId } from '@rehal/functions/domain/tasks/assignments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import EnrolmentSteps from '../../components/paths/EnrolmentSteps';
import ReviewSheet from '../../components/tasks/ReviewSheet';
import { showErrorToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmedCall } from '../../hooks/useConfirmedCall';
import { useLiveDocuments } from '../../hooks/useLiveData';
import { useWithPupilNames } from '../../hooks/useTaskReview';

function StopButton({ enrolment: { id: enrolmentId, name } }) {
    const { t } = useTranslation();
    const stopping = useConfirmedCall('stopEnrolment', { textKey: 'paths.stop' });
    return (
        <Button
            label={t('paths.stop.action')}
            variant="danger"
            requiresConnection
            isBusy={stopping.isPending}
            onPress={() => stopping.run({ enrolmentId }, { name })}
        />
    );
}

/** One pupil's steps on a path. A released step opens its review. */
export default function PathEnrolmentScreen({ route }) {
    const { t } = useTranslation();
    const { backend } = useServices();
    const { institutionId, membership } = useViewer();
    const { pathId, studentId } = route.params;
    const result = useWithPupilNames(useLiveDocuments('pathEnrolments', [getEnrolmentId(pathId, studentId)]));
    const enrolment = result.data && (result.data[0] ?? null);
    const [openAssignment, setOpenAssignment] = useState(null);

    async function openStep(taskId) {
        const id = getAssignmentId(taskId, studentId);
        setOpenAssignment(await backend.fetch({ institutionId, collection: 'assignments', id }));
    }
    const opening = useAction(openStep, { onError: showErrorToast });

    return (
        <Screen
            title={enrolment?.name ?? t('paths.path')}
            subtitle={enrolment?.className}
            result={{ ...result, data: enrolment }}
        >
            {() => (
                <>
                    <EnrolmentSteps enrolment={enrolment} onOpenStep={opening.run} />
                    {enrolment.status === 'active' && canManageClass(membership, enrolment.classId) && (
                        <StopButton enrolment={enrolment} />
                    )}
                    {openAssignment && (
                        <ReviewSheet
                            assignment={{ ...openAssignment, name: enrolment.name }}
                            onClose={() => setOpenAssignment(null)}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}
