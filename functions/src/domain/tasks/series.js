// A "series" is a task with `repeat` ({ weekdays, untilDay, dueTime }). It has no assignments of its own:
// each matching day gets a "copy", which is a task that the server writes.
import { addDays, getDayEnd, getWeekday, listDays, MINUTE_MS, toTimestamp } from '../time.js';

export function repeatsOn({ weekdays, untilDay }, day) {
    return day <= untilDay && weekdays.includes(getWeekday(day));
}

/** The first day from `fromDay` that gets a copy, or null if there is none. */
export function findCopyDay(repeat, fromDay) {
    return listDays(fromDay, addDays(fromDay, 6)).find((day) => repeatsOn(repeat, day)) ?? null;
}

export function buildCopy({ id, series, day, timezone, createdAt }) {
    const scheduledDueAt = toTimestamp(day, series.repeat.dueTime, timezone);
    // A series created after its due time would otherwise begin with an overdue copy.
    const dueAt = scheduledDueAt > series.createdAt ? scheduledDueAt : getDayEnd(day, timezone) - MINUTE_MS;
    const { repeat, nextCopyAt, skippedDay, ...sharedFields } = series;
    return {
        ...sharedFields,
        id,
        seriesId: series.id,
        weekdays: repeat.weekdays,
        day,
        dueAt,
        closesAt: dueAt,
        createdBy: null,
        createdAt,
    };
}
