import { addDays, getWeekday, listDays, toTimestamp } from '@rehal/functions/domain/time';

export const QUICK_DUE_CHOICES = ['nextClass', 'tomorrow', 'nextWeek'];
export const DEFAULT_DUE_TIME = '20:00';

const meetsOn = (schoolClass, day) => Boolean(schoolClass?.meetingDays.includes(getWeekday(day)));

function findDueDay(dueChoice, schoolClass, today) {
    const comingDays = listDays(addDays(today, 1), addDays(today, 7));
    if (dueChoice === 'tomorrow') return comingDays[0];
    if (dueChoice === 'nextWeek') return comingDays.at(-1);
    return comingDays.find((day) => meetsOn(schoolClass, day));
}

/** Work is due when the class starts, if it meets that day. Null for 'nextClass' if it has no meeting days. */
export function getQuickDueAt(dueChoice, schoolClass, { today, timezone }) {
    const day = findDueDay(dueChoice, schoolClass, today);
    if (!day) return null;
    const meetingTime = meetsOn(schoolClass, day) ? schoolClass.meetingTime : null;
    return toTimestamp(day, meetingTime ?? DEFAULT_DUE_TIME, timezone);
}
