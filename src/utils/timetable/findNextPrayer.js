import { addDays, getDay } from '@rehal/functions/domain/time';
import { listPrayerTimes } from '@rehal/functions/domain/timetable/prayers';

/** The next entry of listPrayerTimes, or null. If today has no times, tomorrow's Fajr is not the next prayer. */
export function findNextPrayer(monthRecords, timezone, now) {
    const today = getDay(now, timezone);
    const prayers = listPrayerTimes(monthRecords, timezone, {
        fromDay: addDays(today, -1),
        toDay: addDays(today, 1),
    });
    const hasToday = prayers.some(({ day }) => day === today);
    return prayers.find(({ at, day }) => at >= now && (hasToday || day < today)) ?? null;
}
