// Times that are valid but unlikely. They are saved as written, after the preview has pointed them out.
import { addDays, countDaysBetween } from '@rehal/functions/domain/time';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { isMajority } from '../imports/cells.js';
import { createMessage } from '../imports/messages.js';

const ROUNDED_MIN_DAY_COUNT = 7;
const STEADY_MAX_MINUTES = 6;
const OUTLIER_MIN_MINUTES = 8;
const MIN_FAJR_TO_SUNRISE_MINUTES = 30;

/** Congregation times are set to round minutes, whereas start times drift from day to day. */
export function areRoundedTimes(minutesList) {
    return minutesList.length >= ROUNDED_MIN_DAY_COUNT && minutesList.every((minutes) => minutes % 5 === 0);
}

function listColumnWarnings(rows) {
    const getFajrToSunrise = ({ fajr, dhuhr, maghrib }) => dhuhr - (maghrib - dhuhr) - fajr;
    if (isMajority(rows, (row) => getFajrToSunrise(row.minutes) < MIN_FAJR_TO_SUNRISE_MINUTES)) {
        return [createMessage('timetable.warnings.sunrise')];
    }
    return PRAYERS.filter((prayer) => areRoundedTimes(rows.map((row) => row.minutes[prayer]))).map((prayer) =>
        createMessage('timetable.warnings.rounded', { prayer }),
    );
}

/** A time far from both of its nearest days, which agree with each other, is probably a typing mistake. */
function listOutlierWarnings(row, index, rows) {
    const startIndex = Math.max(0, Math.min(index - 1, rows.length - 3));
    const threeRows = rows.slice(startIndex, startIndex + 3);
    if (threeRows.length < 3 || countDaysBetween(threeRows[0].day, threeRows[2].day) !== 2) return [];
    const [first, second] = threeRows.filter((other) => other !== row);
    const outliers = PRAYERS.filter((prayer) => {
        const getDistance = (one, other) => Math.abs(one.minutes[prayer] - other.minutes[prayer]);
        return (
            getDistance(first, second) <= STEADY_MAX_MINUTES &&
            Math.min(getDistance(row, first), getDistance(row, second)) >= OUTLIER_MIN_MINUTES
        );
    });
    const isClockChange = row !== threeRows[1] && outliers.length === PRAYERS.length;
    return (isClockChange ? [] : outliers).map((prayer) =>
        createMessage(
            'timetable.warnings.outlier',
            { prayer, time: row.times[prayer], nearbyTime: first.times[prayer] },
            row,
        ),
    );
}

function listGapWarnings(row, index, rows) {
    const count = index === 0 ? 0 : countDaysBetween(rows[index - 1].day, row.day) - 1;
    return count > 0
        ? [createMessage('timetable.warnings.gap', { count, day: addDays(row.day, -count) })]
        : [];
}

/** `validRows` have times, and `datedRows` also include the rejected ones. Both are in order of day. */
export function listTimetableWarnings(validRows, datedRows) {
    return [
        ...listColumnWarnings(validRows),
        ...validRows.flatMap(listOutlierWarnings),
        ...datedRows.flatMap(listGapWarnings),
    ];
}
