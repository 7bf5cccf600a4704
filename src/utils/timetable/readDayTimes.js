import { findUnorderedPrayer, PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { isMajority, resolveDittoMarks } from '../imports/cells.js';
import { createMessage } from '../imports/messages.js';
import { formatClockTime, parsePrayerMinutes } from './parseTime.js';

// Wide enough for the Arctic in both seasons, and for zones that are hours from solar time.
const POSSIBLE_HOURS = {
    fajr: [0, 10],
    dhuhr: [10.5, 15.5],
    asr: [11, 21],
    maghrib: [12, 24],
    isha: [13, 27],
};
const MAX_MAGHRIB_TO_ISHA_MINUTES = 6 * 60;

export function isPossibleTime(minutes, prayer) {
    const [earliestHour, latestHour] = POSSIBLE_HOURS[prayer];
    return minutes >= earliestHour * 60 && minutes <= latestHour * 60;
}

/** Spreadsheets drop the trailing zeros of times kept as numbers: 6.00 becomes 6, and noon's 0.500 becomes 0.5. */
function restoreTrailingZeros(cells) {
    if (isMajority(cells, (cell) => /^0[.,]\d{3}/.test(cell)))
        return cells.map((cell) => cell.replace(/^0[.,]\d+$/, '$&00'));
    const hasDecimals = cells.some((cell) => /^\d+[.,]\d+$/.test(cell));
    return hasDecimals ? cells.map((cell) => cell.replace(/^[1-9]\d?$/, '$&.00')) : cells;
}

function listTimeCells(rows, columnIndex) {
    return restoreTrailingZeros(resolveDittoMarks(rows.map((row) => row.cells[columnIndex])));
}

function findCellFault(text, minutes, prayer) {
    if (text === '') return 'missingTime';
    if (minutes[prayer] === null) return 'notATime';
    const isIshaTooLate = prayer === 'isha' && minutes.isha - minutes.maghrib > MAX_MAGHRIB_TO_ISHA_MINUTES;
    return isPossibleTime(minutes[prayer], prayer) && !isIshaTooLate ? null : 'impossibleTime';
}

const mapPrayers = (getValue) => Object.fromEntries(PRAYERS.map((prayer) => [prayer, getValue(prayer)]));

function readRow(row, texts) {
    const reject = (fault, prayer) => ({
        ...row,
        problem: createMessage(`timetable.problems.${fault}`, { prayer, text: texts[prayer] }, row),
    });
    const minutes = mapPrayers((prayer) => parsePrayerMinutes(texts[prayer], prayer));
    for (const prayer of PRAYERS) {
        const fault = findCellFault(texts[prayer], minutes, prayer);
        if (fault) return reject(fault, prayer);
    }
    const times = mapPrayers((prayer) => formatClockTime(minutes[prayer]));
    const unorderedPrayer = findUnorderedPrayer(times);
    return unorderedPrayer ? reject('order', unorderedPrayer) : { ...row, minutes, times };
}

/** Gives each row its `times` and their `minutes`, or else a `problem`. */
export function readDayTimes(rows, mapping) {
    const cellsByPrayer = mapPrayers((prayer) => listTimeCells(rows, mapping[prayer]));
    return rows.map((row, index) =>
        readRow(
            row,
            mapPrayers((prayer) => cellsByPrayer[prayer][index]),
        ),
    );
}
