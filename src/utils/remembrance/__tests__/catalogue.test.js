import { getCurrentCategory } from '../catalogue';

const WINTER_TIMES = { fajr: '06:25', dhuhr: '12:12', asr: '13:52', isha: '17:49' };
const SUMMER_TIMES = { fajr: '02:30', dhuhr: '13:20', asr: '17:55', isha: '00:10' };

test.each([
    ['03:59', 'sleep'],
    ['04:00', 'morning'],
    ['12:00', 'after-prayer'],
    ['15:30', 'evening'],
    ['20:30', 'sleep'],
])('without a timetable, %s is the time for %s', (clockTime, expectedCategory) => {
    expect(getCurrentCategory(clockTime)).toBe(expectedCategory);
});

test('with a timetable, evening starts at Asr', () => {
    expect(getCurrentCategory('13:52', WINTER_TIMES)).toBe('evening');
});

test('evening lasts until midnight when Isha is after it', () => {
    expect(getCurrentCategory('23:30', SUMMER_TIMES)).toBe('evening');
});
