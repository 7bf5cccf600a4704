import { findUpcomingGap, listDayRanges } from '../coverage.js';
import { findUnorderedPrayer, listPrayerTimes } from '../prayers.js';

const TIMES = { fajr: '02:40', dhuhr: '13:10', asr: '17:30', maghrib: '21:30', isha: '22:50' };

function getInstant(day, prayer, overrides) {
    const prayers = listPrayerTimes([{ days: { [day]: { ...TIMES, ...overrides } } }], 'Europe/London');
    return new Date(prayers.find((entry) => entry.prayer === prayer).at).toISOString();
}

test.each([
    ['2027-03-27', '2027-03-27T13:10:00.000Z'],
    ['2027-03-28', '2027-03-28T12:10:00.000Z'],
])('a wall-clock time on %s takes that day’s offset', (day, expected) => {
    expect(getInstant(day, 'dhuhr')).toBe(expected);
});

test('an Isha after midnight falls on the next day', () => {
    expect(getInstant('2027-06-30', 'isha', { isha: '01:10' })).toBe('2027-07-01T00:10:00.000Z');
});

test.each([
    [{ isha: '21:30' }, null],
    [{ isha: '00:20' }, null],
    [{ isha: '10:50' }, 'isha'],
    [{ asr: '13:10' }, 'asr'],
])('findUnorderedPrayer with %j is %s', (overrides, expected) => {
    expect(findUnorderedPrayer({ ...TIMES, ...overrides })).toBe(expected);
});

test('listDayRanges splits at a missing day', () => {
    expect(listDayRanges(['2027-02-03', '2027-01-31', '2027-02-01'])).toEqual([
        { firstDay: '2027-01-31', lastDay: '2027-02-01' },
        { firstDay: '2027-02-03', lastDay: '2027-02-03' },
    ]);
});

test.each([
    ['2027-01-23', null],
    ['2027-01-24', '2027-02-01'],
    ['2027-02-05', '2027-02-05'],
])('findUpcomingGap on %s is %s, although a later month is entered', (today, expected) => {
    const ranges = [
        { firstDay: '2027-01-01', lastDay: '2027-01-31' },
        { firstDay: '2027-03-01', lastDay: '2027-03-31' },
    ];
    expect(findUpcomingGap(ranges, today)).toBe(expected);
});
