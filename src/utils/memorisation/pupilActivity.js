import { getWeekStart } from '@rehal/functions/domain/memorisation/summary';
import { addDays, countDaysBetween } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { formatDay } from '../format';

const WEEK_DAY_COUNT = 7;
const RECENT_HEARD_KEYS = ['memorisation.lastHeard.today', 'memorisation.lastHeard.yesterday'];
const RECENT_WEEK_COUNT = 4;

export function getLastHeardDay(summary) {
    const days = Object.values(summary.surahs).flatMap(({ lastHeardDay }) => lastHeardDay ?? []);
    return days.sort().at(-1) ?? null;
}

/** A pupil of a weekly class who was heard at its last meeting is not flagged. */
export function isUnheardLately(lastHeardDay, today) {
    return lastHeardDay === null || countDaysBetween(lastHeardDay, today) > WEEK_DAY_COUNT;
}

/** The verses earned in each recent week, oldest first. The last is the current week. */
export function listWeeklyVerseCounts(summary, today) {
    return Array.from({ length: RECENT_WEEK_COUNT }, (_, index) => {
        const weekStart = addDays(getWeekStart(today), (index + 1 - RECENT_WEEK_COUNT) * WEEK_DAY_COUNT);
        return summary.versesByWeek[weekStart] ?? 0;
    });
}

export function describeLastHeard(day, today) {
    if (day === null) return i18n.t('memorisation.lastHeard.never');
    const dayCount = countDaysBetween(day, today);
    return i18n.t(RECENT_HEARD_KEYS[dayCount] ?? 'memorisation.lastHeard.onDay', {
        day: formatDay(day, dayCount < WEEK_DAY_COUNT ? 'weekday' : 'short'),
    });
}
