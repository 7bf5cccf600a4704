import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import EnrolmentCard from '../../components/paths/EnrolmentCard';
import AssignmentCard from '../../components/tasks/AssignmentCard';
import ShowMoreButton from '../../components/tasks/ShowMoreButton';
import { useViewer } from '../../context/ViewerContext';
import { useAssignmentHistory } from '../../hooks/useAssignments';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useStudentEnrolments } from '../../hooks/usePaths';

export default function MyTasksScreen({ navigation }) {
    const { t } = useTranslation();
    const clock = useInstitutionClock();
    const result = useAssignmentHistory();
    const enrolments = useStudentEnrolments(useViewer().studentId).data ?? [];

    const header = enrolments.length > 0 && (
        <>
            <SectionHeader title={t('paths.title')} count={enrolments.length} />
            {enrolments.map((enrolment) => (
                <EnrolmentCard
                    key={enrolment.id}
                    enrolment={enrolment}
                    onPress={() => navigation.navigate('MyPath', { pathId: enrolment.pathId })}
                />
            ))}
            <SectionHeader title={t('tasks.title')} />
        </>
    );
    return (
        <Screen title={t('tasks.myTasks')} result={result} isScrollable={false}>
            {(assignments) => (
                <CardList
                    items={assignments}
                    renderRow={(assignment) => (
                        <AssignmentCard assignment={assignment} clock={clock} namesOverdue />
                    )}
                    isGrouped={false}
                    header={header}
                    footer={result.hasMore && <ShowMoreButton onPress={result.showMore} />}
                    empty={
                        <EmptyState
                            icon={ListChecks}
                            title={t('tasks.none')}
                            message={t('tasks.today.noneHint')}
                        />
                    }
                />
            )}
        </Screen>
    );
}
