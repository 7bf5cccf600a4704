// The Task Editor's values. `dueChoice` is a quick choice, 'custom', 'none' or 'repeat'. A quick choice
// becomes a time only on saving, so it stays right in an old draft.
import { passageSchema } from '@rehal/functions/domain/memorisation/schemas';
import { clockTimeSchema, daySchema, idSchema, weekdaysSchema } from '@rehal/functions/domain/schemas';
import { CHOSEN_STUDENTS_MAX_COUNT, taskContentSchema } from '@rehal/functions/domain/tasks/schemas';
import { findCopyDay } from '@rehal/functions/domain/tasks/series';
import { getClosesAt } from '@rehal/functions/domain/tasks/tasks';
import { addDays, getClockTime, getDay, toTimestamp } from '@rehal/functions/domain/time';
import { z } from 'zod';
import { WEEKDAYS } from '../format';
import { DEFAULT_DUE_TIME, getQuickDueAt, QUICK_DUE_CHOICES } from './dueChoices';

const DEFAULT_REPEAT_DAY_COUNT = 28;
const SCHEDULE_MAX_DAY_COUNT = 366;

export const DEFAULT_CONTENT = { title: '', description: '', type: 'reading', points: 10, passage: null };

export function pickContent({ title, description, type, points, passage = null }) {
    return { title, description, type, points, passage };
}

/** The passage field is hidden for the other types, so its value must be neither validated nor saved. */
export function dropHiddenPassage(values) {
    return values.type === 'memorisation' ? values : { ...values, passage: null };
}

function buildNewTaskValues({ content, classId, today }) {
    return {
        ...pickContent(content),
        classId,
        studentIds: null,
        dueChoice: content.repeat ? 'repeat' : 'tomorrow',
        dueDay: addDays(today, 1),
        dueTime: content.repeat?.dueTime ?? DEFAULT_DUE_TIME,
        weekdays: content.repeat?.weekdays ?? WEEKDAYS,
        untilDay: addDays(today, DEFAULT_REPEAT_DAY_COUNT),
        pathLink: null,
    };
}

function getDueValues({ repeat, dueAt }, timezone) {
    if (repeat) return repeat;
    if (dueAt === null) return { dueChoice: 'none' };
    return { dueChoice: 'custom', dueDay: getDay(dueAt, timezone), dueTime: getClockTime(dueAt, timezone) };
}

function buildEditValues(task, { today, timezone }) {
    const { classId, studentIds = null, pathId, pathTitle = null, stepOrder = null } = task;
    return {
        ...buildNewTaskValues({ content: task, classId, today }),
        ...getDueValues(task, timezone),
        studentIds,
        pathLink: pathId ? { pathId, pathTitle, stepOrder } : null,
    };
}

/** `sourceTask` is the task to duplicate, or null. A class is preselected only if it is the one likely choice. */
export function buildInitialValues({ sourceTask, classId }, { classes, clock, storedTask }) {
    if (storedTask) return buildEditValues(storedTask, clock);
    const likelyClasses =
        classes.length === 1 ? classes : classes.filter(({ id }) => id !== sourceTask?.classId);
    return buildNewTaskValues({
        content: sourceTask ?? DEFAULT_CONTENT,
        classId: classId ?? (likelyClasses.length === 1 ? likelyClasses[0].id : null),
        today: clock.today,
    });
}

/** Null if the task has no due time, or the values do not give one yet. */
export function getDueAt({ dueChoice, dueDay, dueTime, classId }, { classes, clock }) {
    if (QUICK_DUE_CHOICES.includes(dueChoice))
        return getQuickDueAt(
            dueChoice,
            classes.find(({ id }) => id === classId),
            clock,
        );
    const isComplete = dueChoice === 'custom' && daySchema.safeParse(dueDay).success && dueTime;
    return isComplete ? toTimestamp(dueDay, dueTime, clock.timezone) : null;
}

function findRepeatIssue(values, { clock: { today }, storedTask }) {
    if (values.weekdays.length === 0) return ['weekdays', 'validation.chooseOne'];
    if (!values.dueTime) return ['dueTime', 'validation.required'];
    if (!values.untilDay) return ['untilDay', 'validation.required'];
    if (values.untilDay > addDays(today, SCHEDULE_MAX_DAY_COUNT))
        return ['untilDay', 'tasks.validation.tooFar'];
    // A stored series may be ended early, but a new one needs at least one day.
    return storedTask || findCopyDay(values, today) ? null : ['untilDay', 'tasks.validation.noDays'];
}

function findCustomDueIssue(values, context) {
    const { clock, storedTask } = context;
    if (!values.dueDay) return ['dueDay', 'validation.required'];
    if (!values.dueTime) return ['dueTime', 'validation.required'];
    if (values.dueDay > addDays(clock.today, SCHEDULE_MAX_DAY_COUNT))
        return ['dueDay', 'tasks.validation.tooFar'];
    const storedValues = storedTask && getDueValues(storedTask, clock.timezone);
    const isUnchanged = values.dueDay === storedValues?.dueDay && values.dueTime === storedValues.dueTime;
    return getDueAt(values, context) <= clock.now && !isUnchanged
        ? ['dueDay', 'tasks.validation.past']
        : null;
}

/** Returns [field, i18n key], or null. */
function findDueIssue(values, context) {
    if (values.dueChoice === 'custom') return findCustomDueIssue(values, context);
    if (values.dueChoice === 'nextClass' && values.classId && getDueAt(values, context) === null)
        return ['dueChoice', 'tasks.validation.noMeetingDays'];
    return values.dueChoice === 'repeat' ? findRepeatIssue(values, context) : null;
}

/** `context` is { classes, clock, storedTask }. `storedTask` is null for a new task. */
export function createTaskFormSchema(context) {
    const schema = taskContentSchema
        .extend({
            passage: passageSchema.nullable(),
            classId: idSchema
                .nullable()
                .refine(
                    (classId) => context.classes.some(({ id }) => id === classId),
                    'tasks.validation.classRequired',
                ),
            studentIds: z.array(idSchema).min(1).max(CHOSEN_STUDENTS_MAX_COUNT).nullable(),
            dueChoice: z.string(),
            dueDay: daySchema.nullable(),
            dueTime: clockTimeSchema.nullable(),
            weekdays: weekdaysSchema,
            untilDay: daySchema.nullable(),
            pathLink: z.looseObject({ pathId: idSchema }).nullable(),
        })
        .superRefine((values, refinement) => {
            const [field, message] = findDueIssue(values, context) ?? [];
            if (field) refinement.addIssue({ code: 'custom', path: [field], message });
        });
    return z.preprocess(dropHiddenPassage, schema);
}

/** The task document's fields, apart from its author and creation time. */
export function toTaskFields(values, context) {
    const { classId, studentIds, dueChoice, weekdays, untilDay, dueTime, pathLink } = values;
    const { clock, storedTask } = context;
    const fields = {
        ...pickContent(values),
        ...(pathLink ?? { pathId: null, pathTitle: null, stepOrder: null }),
        classId,
        studentIds,
        dueAt: getDueAt(values, context),
        repeat: dueChoice === 'repeat' ? { weekdays, untilDay, dueTime } : null,
    };
    // The server derives `closesAt` too. Writing it here lists the task before its trigger has run.
    const createdAt = storedTask?.createdAt ?? clock.now;
    return { ...fields, closesAt: getClosesAt({ ...fields, createdAt }, clock.timezone) };
}
