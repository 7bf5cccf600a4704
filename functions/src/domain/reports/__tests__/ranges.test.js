import { listRangeMonths, RANGE_PRESETS } from '../ranges.js';
import { rangeSchema } from '../schemas.js';

test.each([
    ['thisWeek', '2028-02-28', '2028-03-02'],
    ['thisMonth', '2028-03-01', '2028-03-02'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['last30Days', '2028-02-02', '2028-03-02'],
    ['last90Days', '2027-12-04', '2028-03-02'],
    ['last365Days', '2027-03-04', '2028-03-02'],
])('on Thursday 2 March 2028, %s runs from %s to %s', (preset, fromDay, toDay) => {
    expect(RANGE_PRESETS[preset]('2028-03-02')).toEqual({ fromDay, toDay });
});

test('a range includes the months of both its ends', () => {
    expect(listRangeMonths({ fromDay: '2026-11-30', toDay: '2027-01-01' })).toEqual([
        '2026-11',
        '2026-12',
        '2027-01',
    ]);
});

test.each([
    ['2028-01-01', '2028-01-01', undefined],
    ['2028-01-01', '2028-12-31', undefined],
    ['2028-01-01', '2029-01-01', 'reports.validation.rangeTooLong'],
    ['2028-01-02', '2028-01-01', 'reports.validation.rangeReversed'],
])('the range from %s to %s has the error %s', (fromDay, toDay, expectedMessage) => {
    expect(rangeSchema.safeParse({ fromDay, toDay }).error?.issues[0].message).toBe(expectedMessage);
});
