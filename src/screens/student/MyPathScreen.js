import { getEnrolmentId } from '@rehal/functions/domain/paths/enrolments';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import EnrolmentSteps from '../../components/paths/EnrolmentSteps';
import { useViewer } from '../../context/ViewerContext';
import { useLiveDocument } from '../../hooks/useLiveData';

export default function MyPathScreen({ route, navigation }) {
    const { t } = useTranslation();
    const enrolmentId = getEnrolmentId(route.params.pathId, useViewer().studentId);
    const result = useLiveDocument('pathEnrolments', enrolmentId);
    return (
        <Screen title={t('paths.path')} result={result}>
            {(enrolment) => (
                <EnrolmentSteps
                    enrolment={enrolment}
                    onOpenStep={(taskId) => navigation.navigate('TaskDetail', { taskId })}
                />
            )}
        </Screen>
    );
}
