import { areTimesEqual } from '@rehal/functions/domain/timetable/prayers';

function getStatus(times, storedTimes) {
    if (!storedTimes) return 'new';
    return areTimesEqual(times, storedTimes) ? 'unchanged' : 'replaced';
}

/** Adds `storedTimes`, and a `status` of 'new', 'replaced' or 'unchanged', to each imported day. */
export function compareDays(days, storedTimesByDay) {
    return days.map(({ day, times }) => ({
        day,
        times,
        storedTimes: storedTimesByDay[day],
        status: getStatus(times, storedTimesByDay[day]),
    }));
}
