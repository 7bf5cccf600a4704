import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import { describePassage } from '../../utils/memorisation/describePassage';
import { describePathLink } from '../../utils/tasks/describeTask';
import TextCard from './TextCard';

/** What a task asks for, as its teachers see it. */
export default function TaskInstructions({ task }) {
    const { t } = useTranslation();
    const lines = [task.passage && describePassage(task.passage), describePathLink(task), task.description];
    return (
        <TextCard
            label={joinDetails(t(`tasks.types.${task.type}`), t('tasks.points', { count: task.points }))}
            text={lines.filter(Boolean).join('\n') || task.title}
        />
    );
}
