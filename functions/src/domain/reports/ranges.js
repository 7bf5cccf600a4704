// A range is { fromDay, toDay }. Both ends are inclusive.
import { listUnique } from '../arrays.js';
import { addDays, addMonths, getMonth, getWeekday, listDays, listMonthDays } from '../time.js';

export function getMonthRange(month) {
    const days = listMonthDays(month);
    return { fromDay: days[0], toDay: days.at(-1) };
}

export function getTrailingRange(toDay, dayCount) {
    return { fromDay: addDays(toDay, 1 - dayCount), toDay };
}

/** Maps each preset to a function from today to its range. */
export const RANGE_PRESETS = {
    thisWeek: (today) => getTrailingRange(today, getWeekday(today)),
    thisMonth: (today) => ({ ...getMonthRange(getMonth(today)), toDay: today }),
    lastMonth: (today) => getMonthRange(addMonths(getMonth(today), -1)),
    last30Days: (today) => getTrailingRange(today, 30),
    last90Days: (today) => getTrailingRange(today, 90),
    last365Days: (today) => getTrailingRange(today, 365),
};

export function isDayInRange(day, { fromDay, toDay }) {
    return day >= fromDay && day <= toDay;
}

export function listRangeMonths({ fromDay, toDay }) {
    return listUnique(listDays(fromDay, toDay).map(getMonth));
}
