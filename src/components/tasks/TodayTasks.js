import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useOpenAssignments } from '../../hooks/useAssignments';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { useProgress } from '../../hooks/useProgress';
import { buildTodaySections } from '../../utils/tasks/todaySections';
import Button from '../common/Button';
import DataBoundary from '../common/DataBoundary';
import EmptyState from '../common/EmptyState';
import TodayTaskSection from './TodayTaskSection';

function AllTasksButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            label={t('tasks.today.allTasks')}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('MyTasks')}
        />
    );
}

function NoOpenTasks() {
    const { t } = useTranslation();
    const hasHistory = useProgress(useViewer().studentId).data?.totals.tasksAssigned > 0;
    if (!hasHistory)
        return <EmptyState icon={ListChecks} title={t('tasks.none')} message={t('tasks.today.noneHint')} />;
    return (
        <>
            <EmptyState
                icon={CheckCheck}
                tone="green"
                title={t('tasks.today.nothingToDo')}
                message={t('tasks.today.noneHint')}
            />
            <AllTasksButton />
        </>
    );
}

export default function TodayTasks() {
    const result = useOpenAssignments();
    const clock = useInstitutionClock();

    function renderSections(assignments) {
        if (assignments.length === 0) return <NoOpenTasks />;
        return (
            <>
                {buildTodaySections(assignments, clock).map((section) => (
                    <TodayTaskSection key={section.name} section={section} clock={clock} />
                ))}
                <AllTasksButton />
            </>
        );
    }

    return (
        <DataBoundary result={result} skeletonRowCount={2}>
            {renderSections}
        </DataBoundary>
    );
}
