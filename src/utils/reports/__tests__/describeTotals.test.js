import { describeAttendanceTotals } from '../describeTotals';

test.each([
    [{}, 'Nothing recorded yet'],
    [{ excused: 2 }, '2 excused'],
    [{ present: 1, late: 1, absent: 1, excused: 1 }, '2 of 3 attended · 1 excused'],
])('attendance totals of %j read as "%s"', (totals, expectedText) => {
    expect(describeAttendanceTotals(totals)).toBe(expectedText);
});
