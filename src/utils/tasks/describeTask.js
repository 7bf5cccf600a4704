import { listUnique } from '@rehal/functions/domain/arrays';
import { isOverdue } from '@rehal/functions/domain/tasks/assignments';
import { countDaysBetween, getClockTime, getDay } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { formatDay, formatList, formatWeekday, joinDetails, WEEKDAYS } from '../format';
import { isOnTime } from './taskStats';

const NOTE_PREVIEW_LENGTH = 80;

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Uses the key `yesterday`, `today`, `tomorrow` or `onDay` under `keyPrefix`. */
export function describeTimestamp(keyPrefix, timestamp, { today, timezone }) {
    const day = getDay(timestamp, timezone);
    const dayCount = countDaysBetween(today, day);
    const isWithinWeek = dayCount > 0 && dayCount < WEEKDAYS.length;
    return i18n.t([`${keyPrefix}.${RELATIVE_DAY_NAMES[dayCount]}`, `${keyPrefix}.onDay`], {
        day: formatDay(day, isWithinWeek ? 'weekday' : 'medium'),
        time: getClockTime(timestamp, timezone),
    });
}

export function describeDue({ dueAt }, clock) {
    return dueAt === null ? i18n.t('tasks.due.none') : describeTimestamp('tasks.due', dueAt, clock);
}

export function describeWeekdays(weekdays) {
    const chosenWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
    if (chosenWeekdays.length === WEEKDAYS.length) return i18n.t('tasks.everyDay');
    return formatList(chosenWeekdays.map((weekday) => formatWeekday(weekday)));
}

export function describeRepeat({ weekdays, untilDay }) {
    return i18n.t('tasks.repeatsUntil', {
        weekdays: describeWeekdays(weekdays),
        day: formatDay(untilDay, 'short'),
    });
}

export function describePathLink({ pathTitle, stepOrder }) {
    return pathTitle ? i18n.t('tasks.pathLink', { pathTitle, stepOrder }) : null;
}

/** The stored status, or 'overdue'. */
export function getDisplayStatus(assignment, now) {
    return isOverdue(assignment, now) ? 'overdue' : assignment.status;
}

export function describeReviewStatus(assignment, clock) {
    if (assignment.status !== 'submitted')
        return i18n.t(`tasks.statuses.${getDisplayStatus(assignment, clock.now)}`);
    return joinDetails(
        describeTimestamp('tasks.review.submittedAt', assignment.updatedAt, clock),
        isOnTime(assignment, clock.timezone) === false && i18n.t('tasks.review.late'),
    );
}

function describeNotePreview(note) {
    const characters = [...note.replace(/\s+/g, ' ')];
    const key = characters.length > NOTE_PREVIEW_LENGTH ? 'tasks.review.noteStart' : 'tasks.review.wholeNote';
    return i18n.t(key, { note: characters.slice(0, NOTE_PREVIEW_LENGTH).join('') });
}

/** Includes the start of a waiting note, so that approving many at once hides no message. */
export function describeReviewRow(assignment, clock) {
    const statusText = describeReviewStatus(assignment, clock);
    const hasWaitingNote = assignment.status === 'submitted' && assignment.note;
    return hasWaitingNote ? `${statusText}\n${describeNotePreview(assignment.note)}` : statusText;
}

/** `page` is undefined while it loads. A series and its copy count as one task. */
export function describeOpenTasks(page) {
    if (!page) return i18n.t('tasks.list.views.open');
    const count = listUnique(page.tasks.map((task) => task.seriesId ?? task.id)).length;
    const classCount = listUnique(page.tasks.map((task) => task.classId)).length;
    if (page.hasMore) return i18n.t('tasks.list.openAtLeast', { count });
    if (classCount <= 1) return i18n.t('tasks.list.openCount', { count });
    return i18n.t('tasks.list.openInClasses', { taskCount: count, count: classCount });
}
