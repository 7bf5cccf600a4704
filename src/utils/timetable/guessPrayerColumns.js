import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { parsePrayerMinutes } from './parseTime.js';
import { isPossibleTime } from './readDayTimes.js';

// The shortest gaps, in minutes, that tell the next event from a congregation time.
const MIN_DHUHR_TO_ASR = 80;
const MIN_TWILIGHT = 50;

// Sunrise and sunset are equally far from noon, apart from the minutes that mosques add for caution.
const SUNSET_TOLERANCE_MINUTES = 25;

const getMinutes = (column, prayer) => (column ? parsePrayerMinutes(column.sample, prayer) : NaN);

function findByIntervals(columns) {
    const findAfter = (previousColumn, predicate) =>
        previousColumn && columns.slice(columns.indexOf(previousColumn) + 1).find(predicate);
    const [fajr] = columns;
    const dhuhr = findAfter(fajr, (column) => isPossibleTime(getMinutes(column, 'dhuhr'), 'dhuhr'));
    const noonMinutes = getMinutes(dhuhr, 'dhuhr');
    const sunsetMinutes = 2 * noonMinutes - getMinutes(columns[columns.indexOf(dhuhr) - 1], 'fajr');
    const asr = findAfter(dhuhr, (column) => getMinutes(column, 'asr') >= noonMinutes + MIN_DHUHR_TO_ASR);
    const maghrib = findAfter(
        asr,
        (column) => Math.abs(getMinutes(column, 'maghrib') - sunsetMinutes) <= SUNSET_TOLERANCE_MINUTES,
    );
    const isha = findAfter(
        maghrib,
        (column) => getMinutes(column, 'isha') >= getMinutes(maghrib, 'maghrib') + MIN_TWILIGHT,
    );
    return [fajr, dhuhr, asr, maghrib, isha];
}

/** Maps columns of times that have no headings. It is certain only for the five prayers, or those and sunrise. */
export function guessPrayerColumns(columns) {
    const hasOnlyPrayers = columns.length === PRAYERS.length;
    const prayerColumns = hasOnlyPrayers ? columns : findByIntervals(columns);
    const hasOnlySunriseBesides = columns.every(
        (column, index) => prayerColumns.includes(column) === (index !== 1),
    );
    return {
        mapping: Object.fromEntries(
            PRAYERS.map((prayer, index) => [prayer, prayerColumns[index]?.index ?? null]),
        ),
        isCertain: hasOnlyPrayers || hasOnlySunriseBesides,
    };
}
