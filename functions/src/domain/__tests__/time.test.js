import fc from 'fast-check';
import { addMonths, getDay, getDayEnd, getDayStart, HOUR_MS, listMonthDays } from '../time.js';

test.each([
    ['Europe/London', '2027-03-28', 23],
    ['Europe/London', '2027-10-31', 25],
    ['Africa/Cairo', '2024-04-26', 23],
    ['Asia/Kolkata', '2027-03-28', 24],
])('in %s, %s lasts %i hours', (timezone, day, hourCount) => {
    expect(getDayEnd(day, timezone) - getDayStart(day, timezone)).toBe(hourCount * HOUR_MS);
});

test('a timestamp lies within the bounds of its own day', () => {
    const timezones = fc.constantFrom(
        'Europe/London',
        'Pacific/Auckland',
        'Asia/Kathmandu',
        'America/St_Johns',
        'Africa/Cairo',
        'Asia/Beirut',
    );
    const timestamps = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
    const property = fc.property(timezones, timestamps, (timezone, timestamp) => {
        const day = getDay(timestamp, timezone);
        expect(timestamp).toBeGreaterThanOrEqual(getDayStart(day, timezone));
        expect(timestamp).toBeLessThan(getDayEnd(day, timezone));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each(['Mars/Olympus', undefined])('the time zone %s throws', (timezone) => {
    expect(() => getDay(0, timezone)).toThrow(RangeError);
});

test('addMonths crosses a year', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('a leap February has 29 days', () => {
    expect(listMonthDays('2028-02').at(-1)).toBe('2028-02-29');
});
