// progress.days holds recent days only. Once it has been pruned, `firstDay` is the earliest day that it
// covers, and `prunedStreak` is the length of the remembrance streak that ended on the day before that.
import { addDays, addMonths, listDays } from '../time.js';

const RETAINED_MONTH_COUNT = 13;

export function getRetentionStartDay(currentMonth) {
    return `${addMonths(currentMonth, -RETAINED_MONTH_COUNT)}-01`;
}

/** A correction to a pruned day leaves a partial entry before `firstDay`, which this omits. */
export function getRetainedDays({ days = {}, firstDay = '' }) {
    return Object.fromEntries(Object.entries(days).filter(([day]) => day >= firstDay));
}

export function hasDaysBefore({ days = {} }, firstDay = '') {
    return Object.keys(days).some((day) => day < firstDay);
}

/** The number of consecutive days, ending on `lastDay`, with at least one completed remembrance. */
export function countStreakEndingOn({ days = {}, firstDay = '', prunedStreak = 0 }, lastDay) {
    let streak = 0;
    for (let day = lastDay; day >= firstDay; day = addDays(day, -1)) {
        if (!days[day]?.remembrances) return streak;
        streak += 1;
    }
    return streak + prunedStreak;
}

/** A streak that ended yesterday is still current, because `today` can extend it. */
export function countCurrentStreak(progress, today) {
    return countStreakEndingOn(progress, today) || countStreakEndingOn(progress, addDays(today, -1));
}

export function countLongestStreak(progress) {
    const days = getRetainedDays(progress);
    const isStreakEnd = (day) => days[day].remembrances && !days[addDays(day, 1)]?.remembrances;
    const streakEndDays = Object.keys(days).filter(isStreakEnd);
    return Math.max(0, ...streakEndDays.map((day) => countStreakEndingOn(progress, day)));
}

/** The fields of `progress` that change when the days before `firstDay` are dropped. */
export function pruneDays(progress, firstDay) {
    return {
        firstDay,
        days: getRetainedDays({ days: progress.days, firstDay }),
        prunedStreak: countStreakEndingOn(progress, addDays(firstDay, -1)),
    };
}

/** { day, points } for each of the `dayCount` days that end on `today`, oldest first. */
export function listDailyPoints({ days }, today, dayCount) {
    return listDays(addDays(today, 1 - dayCount), today).map((day) => ({
        day,
        points: days[day]?.points ?? 0,
    }));
}
