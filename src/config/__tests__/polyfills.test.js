import '../polyfills';
import { getClockTime, isTimeZone, toTimestamp } from '@rehal/functions/domain/time';

test('the tests below run on the phones’ DateTimeFormat', () => {
    expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
    ['Europe/London', '2027-01-07', '12:00'],
    ['Europe/London', '2027-07-07', '13:00'],
    ['Asia/Kolkata', '2027-01-07', '17:30'],
    ['Asia/Calcutta', '2027-01-07', '17:30'],
    ['America/St_Johns', '2027-01-07', '08:30'],
    ['America/Los_Angeles', '2027-07-07', '05:00'],
    ['UTC', '2027-01-07', '12:00'],
])('in %s, noon UTC on %s is %s', (timezone, day, clockTime) => {
    const timestamp = Date.parse(`${day}T12:00:00Z`);
    expect(getClockTime(timestamp, timezone)).toBe(clockTime);
    expect(toTimestamp(day, clockTime, timezone)).toBe(timestamp);
});

test('the phones’ PluralRules has the six Arabic forms', () => {
    const rules = new Intl.PluralRules('ar');
    const categories = [0, 1, 2, 3, 11, 100].map((count) => rules.select(count));
    expect(categories).toEqual(['zero', 'one', 'two', 'few', 'many', 'other']);
});

test('an unknown time zone is refused', () => {
    expect(isTimeZone('Mars/Olympus')).toBe(false);
});
