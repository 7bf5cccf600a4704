import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatWeekday, WEEKDAYS } from '../../utils/format';
import { QUICK_DUE_CHOICES } from '../../utils/tasks/dueChoices';
import { getDueAt } from '../../utils/tasks/taskForm';
import ChipField from '../common/ChipField';
import DateTimeField from '../common/DateTimeField';
import FormField from '../common/FormField';

function listDueChoices({ classId }, { classes, storedTask }) {
    const hasNoMeetingDays = classes.find(({ id }) => id === classId)?.meetingDays.length === 0;
    const quickChoices = QUICK_DUE_CHOICES.filter((choice) => choice !== 'nextClass' || !hasNoMeetingDays);
    // A stored task cannot change between single and repeating.
    return [...quickChoices, 'custom', 'none', ...(storedTask ? [] : ['repeat'])];
}

/** `context` is the one given to createTaskFormSchema. */
export default function DueFields({ form, context }) {
    const { t } = useTranslation();
    const values = useWatch({ control: form.control });
    const { today, timezone } = context.clock;
    const isCustom = values.dueChoice === 'custom';
    const isRepeating = values.dueChoice === 'repeat';
    const quickDueAt = isCustom ? null : getDueAt(values, context);
    const getFieldProps = (name) => ({ form, name, label: t(`tasks.editor.${name}`) });
    return (
        <>
            {!context.storedTask?.repeat && (
                <FormField
                    {...getFieldProps('dueChoice')}
                    as={ChipField}
                    options={listDueChoices(values, context).map((value) => ({
                        value,
                        label: t(`tasks.editor.dueChoices.${value}`),
                    }))}
                    hint={quickDueAt && formatDateTime(quickDueAt, timezone)}
                />
            )}
            {isCustom && (
                <FormField {...getFieldProps('dueDay')} as={DateTimeField} mode="date" min={today} />
            )}
            {isRepeating && (
                <>
                    <FormField
                        {...getFieldProps('weekdays')}
                        as={ChipField}
                        isMultiple
                        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
                    />
                    <FormField {...getFieldProps('untilDay')} as={DateTimeField} mode="date" min={today} />
                </>
            )}
            {(isCustom || isRepeating) && (
                <FormField {...getFieldProps('dueTime')} as={DateTimeField} mode="time" />
            )}
        </>
    );
}
