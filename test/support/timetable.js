import { countDaysBetween } from '../../functions/src/domain/time.js';

export const WINTER_TIMES = { fajr: '06:25', dhuhr: '12:12', asr: '13:52', maghrib: '16:12', isha: '17:49' };

// Minutes after midnight at the winter and summer solstices, close to those of a mosque in England.
const SOLSTICE_MINUTES = {
    fajr: [383, 165],
    sunrise: [483, 283],
    dhuhr: [724, 788],
    asr: [820, 1045],
    maghrib: [957, 1285],
    isha: [1055, 1365],
};

export function formatMinutes(minutes) {
    return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

/** Invented times, with sunrise, that change smoothly through the year. They are not for worship. */
export function generateTimes(day) {
    const yearFraction = countDaysBetween('2000-12-21', day) / 365.2425;
    const summerWeight = (1 - Math.cos(2 * Math.PI * yearFraction)) / 2;
    return Object.fromEntries(
        Object.entries(SOLSTICE_MINUTES).map(([name, [winter, summer]]) => [
            name,
            formatMinutes(Math.round(winter + (summer - winter) * summerWeight)),
        ]),
    );
}

/** The `days` input of savePrayerTimes. */
export function generateTimesByDay(days) {
    return Object.fromEntries(
        days.map((day) => {
            const { sunrise, ...times } = generateTimes(day);
            return [day, times];
        }),
    );
}
