import { groupBy, indexById } from '@rehal/functions/domain/arrays';
import ITEMS from '../../data/remembrances.json';

const ITEMS_BY_ID = indexById(ITEMS);
const ITEMS_BY_CATEGORY = groupBy(ITEMS, (item) => item.category);
const DEFAULT_PRAYER_TIMES = { fajr: '04:00', dhuhr: '12:00', asr: '15:30', isha: '20:30' };

export const CATEGORIES = [...ITEMS_BY_CATEGORY.keys()];

export function findItem(itemId) {
    return ITEMS_BY_ID.get(itemId) ?? null;
}

/** Empty for an unknown `category`. */
export function listItems(category) {
    return ITEMS_BY_CATEGORY.get(category) ?? [];
}

export function isRepeatable(category) {
    return category === 'after-prayer';
}

/** The category for `clockTime`. `prayerTimes` is the day's timetable row, if there is one. */
export function getCurrentCategory(clockTime, prayerTimes = DEFAULT_PRAYER_TIMES) {
    const { fajr, dhuhr, asr, isha } = prayerTimes;
    if (clockTime < fajr) return 'sleep';
    if (clockTime < dhuhr) return 'morning';
    if (clockTime < asr) return 'after-prayer';
    const isIshaAfterMidnight = isha < asr;
    return clockTime < isha || isIshaAfterMidnight ? 'evening' : 'sleep';
}
