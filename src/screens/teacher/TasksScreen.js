import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../components/common/SegmentedControl';
import PathList from '../../components/paths/PathList';
import TaskPeriodList from '../../components/tasks/TaskPeriodList';

const VIEWS = ['open', 'past', 'paths'];

export default function TasksScreen() {
    const { t } = useTranslation();
    const [view, setView] = useState('open');
    const viewSwitch = (
        <SegmentedControl
            label={t('tasks.title')}
            options={VIEWS.map((value) => ({ value, label: t(`tasks.list.views.${value}`) }))}
            value={view}
            onChange={setView}
        />
    );
    if (view === 'paths') return <PathList viewSwitch={viewSwitch} />;
    return <TaskPeriodList period={view} viewSwitch={viewSwitch} />;
}
