import { addDays, countDaysBetween } from '../time.js';

const WARNING_DAY_COUNT = 7;

/** Groups days into runs of consecutive ones: [{ firstDay, lastDay }], in order. */
export function listDayRanges(days) {
    const ranges = [];
    for (const day of [...days].sort()) {
        const range = ranges.at(-1);
        if (range && addDays(range.lastDay, 1) === day) range.lastDay = day;
        else ranges.push({ firstDay: day, lastDay: day });
    }
    return ranges;
}

/**
 * The first day without times, if it is at most a week away; otherwise null. A gap counts, so a Ramadan
 * timetable that was entered early does not hide the end of this month's.
 */
export function findUpcomingGap(ranges, today) {
    const currentRange = ranges.find(({ firstDay, lastDay }) => firstDay <= today && today <= lastDay);
    if (!currentRange) return today;
    return countDaysBetween(today, currentRange.lastDay) <= WARNING_DAY_COUNT
        ? addDays(currentRange.lastDay, 1)
        : null;
}
