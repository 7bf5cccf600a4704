// Fills in the months and years that a timetable leaves out. A missing entry in a list of date parts is null.
import { addMonths } from '@rehal/functions/domain/time';

// A fall of more than this, as from 30 to 1, starts the next month. A smaller one is a misplaced row.
const MONTH_ROLLOVER_MIN_FALL = 20;
const RECENT_MONTH_COUNT = 3;

const formatMonth = (year, monthNumber) => `${year}-${String(monthNumber).padStart(2, '0')}`;

/** The month numbered `monthNumber` that is at most `maxMonthsBack` before `month`, or else the next after it. */
function findMonth(month, monthNumber, maxMonthsBack) {
    const monthsBack = (Number(month.slice(5)) - monthNumber + 12) % 12;
    return addMonths(month, monthsBack <= maxMonthsBack ? -monthsBack : 12 - monthsBack);
}

function startsNextMonth(parts, previousParts) {
    return previousParts !== undefined && previousParts.date - parts.date > MONTH_ROLLOVER_MIN_FALL;
}

/** Without a year, a file is placed so that it covers `visibleMonth`, or else is recent or upcoming. */
export function inferFirstMonth(allParts, visibleMonth) {
    const partsList = allParts.filter(Boolean);
    const anchorIndex = partsList.findIndex((parts) => parts.month !== null);
    if (anchorIndex === -1) return visibleMonth;
    const rollovers = partsList.map((parts, index) => startsNextMonth(parts, partsList[index - 1]));
    const countRollovers = (endIndex) => rollovers.slice(0, endIndex).filter(Boolean).length;
    const { year, month } = partsList[anchorIndex];
    const anchorMonth = year
        ? formatMonth(year, month)
        : findMonth(visibleMonth, month, Math.max(RECENT_MONTH_COUNT, countRollovers(rollovers.length)));
    return addMonths(anchorMonth, -countRollovers(anchorIndex + 1));
}

/** A 'YYYY-MM-DD' text, or null, for each entry. The day may not exist, as with 31 April. */
export function completeDates(partsList, firstMonth) {
    let month = firstMonth;
    let previousParts;
    return partsList.map((parts) => {
        if (parts === null) return null;
        if (parts.month && parts.year) month = formatMonth(parts.year, parts.month);
        else if (parts.month) month = findMonth(month, parts.month, RECENT_MONTH_COUNT);
        else if (startsNextMonth(parts, previousParts)) month = addMonths(month, 1);
        previousParts = parts;
        return `${month}-${String(parts.date).padStart(2, '0')}`;
    });
}
