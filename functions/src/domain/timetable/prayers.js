// "Times" are one day's { fajr, dhuhr, asr, maghrib, isha }, each a wall-clock time ('HH:mm').
import { addDays, toTimestamp } from '../time.js';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

const LATEST_ISHA_AFTER_MIDNIGHT = '03:00';

export function isIshaAfterMidnight({ maghrib, isha }) {
    return isha < maghrib && isha <= LATEST_ISHA_AFTER_MIDNIGHT;
}

/** The first prayer that is not after the previous one, or null. Isha may equal Maghrib or follow midnight. */
export function findUnorderedPrayer(times) {
    const isOrdered = (prayer, index) =>
        prayer === 'isha'
            ? times.isha >= times.maghrib || isIshaAfterMidnight(times)
            : index === 0 || times[prayer] > times[PRAYERS[index - 1]];
    return PRAYERS.find((prayer, index) => !isOrdered(prayer, index)) ?? null;
}

export function areTimesEqual(first, second) {
    return PRAYERS.every((prayer) => first[prayer] === second[prayer]);
}

/** Joins `prayerTimes` records into one object of times by day. */
export function mergeMonthRecords(monthRecords) {
    return Object.assign({}, ...monthRecords.map((record) => record.days));
}

function listDayPrayers(day, times, timezone) {
    return PRAYERS.map((prayer) => {
        const calendarDay = prayer === 'isha' && isIshaAfterMidnight(times) ? addDays(day, 1) : day;
        const clockTime = times[prayer];
        return { day, prayer, clockTime, at: toTimestamp(calendarDay, clockTime, timezone) };
    });
}

/**
 * Returns [{ day, prayer, clockTime, at }] in order of `at`. `day` is the timetable's row, so an Isha after
 * midnight has an `at` on the next day. `fromDay` and `toDay` are inclusive, and save time zone conversions.
 */
export function listPrayerTimes(monthRecords, timezone, { fromDay, toDay } = {}) {
    return Object.entries(mergeMonthRecords(monthRecords))
        .filter(([day]) => day >= (fromDay ?? day) && day <= (toDay ?? day))
        .flatMap(([day, times]) => listDayPrayers(day, times, timezone))
        .sort((first, second) => first.at - second.at);
}
