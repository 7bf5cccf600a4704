import { useNavigation } from '@react-navigation/native';
import { countDaysBetween, getDay, getMonth } from '@rehal/functions/domain/time';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/useClasses';
import { useTaskList } from '../../hooks/useTaskLists';
import { formatMonth, WEEKDAYS } from '../../utils/format';
import { describeOpenTasks } from '../../utils/tasks/describeTask';
import NoClasses from '../attendance/NoClasses';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import SelectField from '../common/SelectField';
import ReviewSummaryCard from './ReviewSummaryCard';
import TaskCardList from './TaskCardList';

const CLASS_FILTER_MIN_COUNT = 3;

function getOpenSectionName({ repeat, dueAt }, { today, timezone }) {
    if (repeat) return 'repeating';
    if (dueAt === null) return 'undated';
    return countDaysBetween(today, getDay(dueAt, timezone)) < WEEKDAYS.length ? 'thisWeek' : 'later';
}

/** The Tasks screen for the `period` 'open' or 'past'. */
export default function TaskPeriodList({ period, viewSwitch }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const classes = useClasses().data;
    const [classId, setClassId] = useState(null);
    const result = useTaskList(period, classId);
    const isOpenPeriod = period === 'open';
    const openEditor = () => navigation.navigate('TaskEditor', classId ? { classId } : undefined);

    function getSectionTitle(task, clock) {
        if (isOpenPeriod) return t(`tasks.list.sections.${getOpenSectionName(task, clock)}`);
        return formatMonth(getMonth(getDay(task.closesAt, clock.timezone)));
    }

    function renderEmptyState() {
        if (classes?.length === 0) return <NoClasses />;
        if (!isOpenPeriod)
            return (
                <EmptyState
                    icon={ListChecks}
                    tone="grey"
                    title={t('tasks.list.nonePast')}
                    message={t('tasks.list.nonePastHint')}
                />
            );
        return (
            <EmptyState
                icon={ListChecks}
                title={t('tasks.none')}
                message={t('tasks.list.noneHint')}
                actionLabel={t('tasks.list.create')}
                onAction={openEditor}
            />
        );
    }

    const header = (
        <>
            {viewSwitch}
            {isOpenPeriod && <ReviewSummaryCard />}
            {classes?.length >= CLASS_FILTER_MIN_COUNT && (
                <SelectField
                    label={t('tasks.editor.class')}
                    isLabelHidden
                    options={[
                        { value: null, label: t('tasks.list.allClasses') },
                        ...classes.map(({ id, name }) => ({ value: id, label: name })),
                    ]}
                    value={classId}
                    onChange={setClassId}
                />
            )}
        </>
    );
    return (
        <Screen
            title={t('tasks.title')}
            subtitle={isOpenPeriod ? describeOpenTasks(result.data) : t('tasks.list.pastSubtitle')}
            action={
                classes?.length > 0 && (
                    <Button label={t('tasks.list.new')} icon={Plus} isCompact onPress={openEditor} />
                )
            }
            headerResult={result}
            isScrollable={false}
        >
            <TaskCardList
                result={result}
                getSectionTitle={getSectionTitle}
                header={header}
                empty={renderEmptyState()}
            />
        </Screen>
    );
}
