import { groupBy, indexById } from '@rehal/functions/domain/arrays';
import { useClasses } from '../../hooks/useClasses';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import CardList from '../common/CardList';
import Column from '../common/Column';
import DataBoundary from '../common/DataBoundary';
import ErrorNotice from '../common/ErrorNotice';
import SectionHeader from '../common/SectionHeader';
import ShowMoreButton from './ShowMoreButton';
import TaskCard from './TaskCard';

/** The pages of a useTaskLists `result`, in sections named by `getSectionTitle(task, clock)`. */
export default function TaskCardList({ result, getSectionTitle, getCardTitle, header, empty }) {
    const clock = useInstitutionClock();
    const classesById = indexById(useClasses({ includesArchived: true }).data ?? []);
    const { tasks = [], hasMore } = result.data ?? {};
    const tasksBySection = groupBy(tasks, (task) => getSectionTitle(task, clock));

    function renderRow(task) {
        const sectionTitle = getSectionTitle(task, clock);
        const sectionTasks = tasksBySection.get(sectionTitle);
        return (
            <Column>
                {task === sectionTasks[0] && (
                    <SectionHeader title={sectionTitle} count={hasMore ? undefined : sectionTasks.length} />
                )}
                <TaskCard
                    task={task}
                    title={getCardTitle?.(task)}
                    schoolClass={classesById.get(task.classId)}
                    clock={clock}
                />
            </Column>
        );
    }

    return (
        <CardList
            items={[...tasksBySection.values()].flat()}
            renderRow={renderRow}
            isGrouped={false}
            header={
                <>
                    {header}
                    {result.data && <ErrorNotice error={result.error} onRetry={result.retry} />}
                </>
            }
            footer={hasMore && <ShowMoreButton onPress={result.showMore} />}
            empty={<DataBoundary result={result}>{() => empty}</DataBoundary>}
            refreshing={false}
            onRefresh={result.retry}
        />
    );
}
